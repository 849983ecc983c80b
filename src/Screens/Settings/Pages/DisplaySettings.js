import { useNavigation } from '@react-navigation/native';
import { editUser } from '@tidyround/domain/people/users';
import { WIDGETS, widgetsOf } from '@tidyround/domain/preferences/layout';
import { THEMES } from '@tidyround/domain/preferences/preferences';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { joinList } from '@tidyround/domain/text/joinList';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { usePreferences } from '../../../Hooks/usePreferences.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { usePins } from '../../../Navigation/usePins.js';
import { LanguageSheet } from '../../SignIn/Controls/LanguageSheet.js';
import { Group } from '../Controls/Group.js';

export const DisplaySettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const run = useRun();
  const [{ theme, dashboardWidgets }, change] = usePreferences();
  const pinTitles = usePins().pinned.map(({ name }) => t(`menu.${name}`));
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const themeTitle = name => t(`settings.themes.${name}`);

  return (
    <>
      <Group title={t('settings.display')}>
        <Row
          icon="translate"
          title={t('common.language')}
          subtitle={LANGUAGE_NAMES[me.locale]}
          onPress={() => setSheet('language')}
        />
        <Row
          icon="theme-light-dark"
          title={t('fieldNames.theme')}
          subtitle={themeTitle(theme)}
          onPress={() => setSheet('theme')}
        />
        <Row
          icon="view-dashboard-outline"
          title={t('fieldNames.dashboardWidgets')}
          subtitle={t('settings.widgetsShown', {
            shown: widgetsOf(me, dashboardWidgets).length,
            total: WIDGETS.length,
          })}
          onPress={() => navigation.navigate('HomeWidgets')}
        />
        <Row
          icon="pin-outline"
          title={t('fieldNames.sidebarPins')}
          subtitle={joinList(pinTitles) || t('common.none')}
          onPress={() => navigation.navigate('Pins')}
        />
      </Group>
      {sheet === 'language' && (
        <LanguageSheet
          onChange={locale =>
            run(editUser, { id: me.id, ...buildPatch(me, { locale }) })
          }
          onClose={close}
        />
      )}
      {sheet === 'theme' && (
        <PickerSheet
          title={t('fieldNames.theme')}
          options={THEMES.map(value => ({ value, title: themeTitle(value) }))}
          value={theme}
          onChange={value => change({ theme: value })}
          onClose={close}
        />
      )}
    </>
  );
};
