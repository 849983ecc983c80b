import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Column } from '../../Controls/Layout.js';
import { Logo } from '../../Controls/Logo.js';
import { PrivacyLink } from '../../Controls/PrivacyLink.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { Text } from '../../Controls/Text.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';
import { RELEASE } from '../../release.js';
import { Group } from './Controls/Group.js';

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { serverUrl, timeZone } = useUserSession().account;
  const { orgId, login } = useMe();
  const organization = useRecord('organizations', orgId);

  return (
    <Screen title={t('settings.about')}>
      <Column gap={8} style={{ alignItems: 'center', paddingVertical: 20 }}>
        <Logo size={72} />
        <Text variant="heading">{RELEASE}</Text>
        <Text tone="muted" center>
          {t('signIn.motto')}
        </Text>
      </Column>
      <Group hint={t('settings.whoHoldsData')}>
        <Row
          icon="domain"
          title={t('settings.organization')}
          subtitle={organization?.name}
        />
        <Row
          icon="account-outline"
          title={t('settings.signedInAs')}
          subtitle={login}
        />
        <Row icon="earth" title={t('settings.timeZone')} subtitle={timeZone} />
        <Row
          icon="server-outline"
          title={t('settings.server')}
          subtitle={serverUrl}
        />
      </Group>
      <PrivacyLink />
    </Screen>
  );
};
