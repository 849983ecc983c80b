import { Linking } from 'react-native';
import { useServices } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { useAttempt } from '../Hooks/useFailure.js';
import { Button } from './Button.js';

export const PrivacyLink = () => {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = useServices();
  const attempt = useAttempt();
  if (!privacyPolicyUrl) return null;
  return (
    <Button
      small
      role="link"
      kind="plain"
      title={t('settings.privacyPolicy')}
      onPress={() => attempt(() => Linking.openURL(privacyPolicyUrl))}
    />
  );
};
