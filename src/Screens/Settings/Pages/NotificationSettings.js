import { CATEGORIES } from '@tidyround/domain/notifications/categories';
import { useTranslation } from '../../../Context/Language.js';
import { SwitchRow } from '../../../Controls/SwitchRow.js';
import { usePreferences } from '../../../Hooks/usePreferences.js';
import {
  categoryIcon,
  categoryTitle,
} from '../../Notifications/categoryLists.js';
import { Group } from '../Controls/Group.js';

export const NotificationSettings = () => {
  const { t } = useTranslation();
  const [{ notifyCategories }, change] = usePreferences();
  return (
    <Group
      title={t('fieldNames.notifyCategories')}
      hint={t('settings.notificationsHint')}
    >
      {CATEGORIES.map(category => (
        <SwitchRow
          key={category}
          icon={categoryIcon(category)}
          title={categoryTitle(t, category)}
          value={notifyCategories[category]}
          onChange={isOn =>
            change({
              notifyCategories: { ...notifyCategories, [category]: isOn },
            })
          }
        />
      ))}
    </Group>
  );
};
