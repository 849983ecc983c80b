import { useTranslation } from '../../Context/Language.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { SwitchRow } from '../../Controls/SwitchRow.js';
import { usePins } from '../../Navigation/usePins.js';
import { Group } from './Controls/Group.js';

export const PinsScreen = () => {
  const { t } = useTranslation();
  const { items, toggle } = usePins();
  return (
    <Screen title={t('fieldNames.sidebarPins')}>
      <Group hint={t('settings.pinsHint')}>
        {items.map(({ name, icon, isPinned }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`menu.${name}`)}
            value={isPinned}
            onChange={() => toggle(name)}
          />
        ))}
      </Group>
    </Screen>
  );
};
