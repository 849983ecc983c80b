import { WIDGETS, widgetsOf } from '@tidyround/domain/preferences/layout';
import { useTranslation } from '../../Context/Language.js';
import { Button, IconButton } from '../../Controls/Button.js';
import { CheckRow } from '../../Controls/CheckRow.js';
import { Column, Line } from '../../Controls/Layout.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { toggled } from '../../Controls/Sheets/PickerSheet.js';
import { usePreferences } from '../../Hooks/usePreferences.js';
import { useMe } from '../../Hooks/useRecords.js';
import { Group } from './Controls/Group.js';

const MOVES = [
  { step: -1, icon: 'arrow-up', label: 'settings.moveUp' },
  { step: 1, icon: 'arrow-down', label: 'settings.moveDown' },
];

const movedTo = (names, name, place) => {
  const others = names.filter(other => other !== name);
  return [...others.slice(0, place), name, ...others.slice(place)];
};

const WidgetRow = ({ name, shown, onChange }) => {
  const { t } = useTranslation();
  const title = t(`home.widgets.${name}`);
  const isShown = shown.includes(name);

  const renderMove = ({ step, icon, label }) => {
    const place = shown.indexOf(name) + step;
    const isAtEdge = !shown[place];
    return (
      <IconButton
        key={step}
        icon={icon}
        tone={isAtEdge ? 'muted' : 'brand'}
        label={t(label, { title })}
        disabled={isAtEdge}
        onPress={() => onChange(movedTo(shown, name, place))}
      />
    );
  };

  return (
    <Line gap={0}>
      <Column fill>
        <CheckRow
          title={title}
          isChecked={isShown}
          // A toggle moves the row, and another takes its position.
          isRepeatable={false}
          onPress={() => onChange(toggled(shown, name))}
        />
      </Column>
      {isShown && MOVES.map(renderMove)}
    </Line>
  );
};

export const HomeWidgetsScreen = () => {
  const { t } = useTranslation();
  const [{ dashboardWidgets }, change] = usePreferences();
  const shown = widgetsOf(useMe(), dashboardWidgets);
  const hidden = WIDGETS.filter(name => !shown.includes(name));
  const choose = names => change({ dashboardWidgets: names });

  return (
    <Screen title={t('fieldNames.dashboardWidgets')}>
      <Group hint={t('settings.widgetsHint')}>
        {[...shown, ...hidden].map(name => (
          <WidgetRow key={name} name={name} shown={shown} onChange={choose} />
        ))}
      </Group>
      {dashboardWidgets && (
        <Button
          small
          kind="plain"
          icon="restore"
          title={t('settings.restoreWidgets')}
          onPress={() => choose(null)}
        />
      )}
    </Screen>
  );
};
