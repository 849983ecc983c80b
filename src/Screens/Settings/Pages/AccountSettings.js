import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Row } from '../../../Controls/Row.js';
import { RELEASE } from '../../../release.js';
import { SignOutSheet } from '../../SignIn/SignOutSheet.js';
import { Group } from '../Controls/Group.js';

export const AccountSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <Group title={t('settings.account')}>
        <Row
          icon="lock-outline"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="account-remove-outline"
          title={t('erasure.ask')}
          onPress={() => navigation.navigate('DeleteMyData')}
        />
        <Row
          icon="information-outline"
          title={t('settings.about')}
          subtitle={RELEASE}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
      <Button
        kind="outline"
        tone="bad"
        icon="logout"
        title={t('signIn.signOut')}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </>
  );
};
