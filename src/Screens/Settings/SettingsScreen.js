import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { Identity } from '../../Navigation/Sidebar/Identity.js';
import { MissingPermission } from './Controls/MissingPermission.js';
import { AccountSettings } from './Pages/AccountSettings.js';
import { DisplaySettings } from './Pages/DisplaySettings.js';
import { NotificationSettings } from './Pages/NotificationSettings.js';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('menu.Settings')}>
      <Card style={{ marginBottom: 6 }}>
        <Identity size={48} />
      </Card>
      <DisplaySettings />
      <MissingPermission />
      <NotificationSettings />
      <AccountSettings />
    </Screen>
  );
};
