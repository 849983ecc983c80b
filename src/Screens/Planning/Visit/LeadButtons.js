import { useNavigation } from '@react-navigation/native';
import { hoursOf } from '@tidyround/domain/hours/hours';
import { isLead, leads } from '@tidyround/domain/people/roles';
import { isUnavailable } from '@tidyround/domain/planning/attendance';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { useCorrection } from '../../Hours/Controls/Correction.js';
import { usePlanWords } from '../usePlanWords.js';

/** `select(title, agentIds, onSelect)` opens `sheet`, unless `agentIds` has one element. */
const useAgentSelection = () => {
  const { nameOf } = usePlanWords();
  const [sheet, setSheet] = useState(null);

  const select = (title, agentIds, onSelect) => {
    if (agentIds.length === 1) return onSelect(agentIds[0]);
    const items = agentIds.map(agentId => ({
      leading: <Avatar name={nameOf(agentId)} size={38} />,
      title: nameOf(agentId),
      onPress: () => onSelect(agentId),
    }));
    return setSheet(
      <MenuSheet title={title} items={items} onClose={() => setSheet(null)} />,
    );
  };
  return { select, sheet };
};

export const LeadButtons = ({
  visit: { date, assignment, state },
  changes,
}) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const records = useRecords();
  const me = useMe();
  const now = useMinute();
  const today = useToday();
  const { timeZone } = useFormat();
  const agentSelection = useAgentSelection();
  const correction = useCorrection();
  if (!isLead(me)) return null;

  const { id, siteId, sectorId, agentIds } = assignment;
  const ledIds = agentIds.filter(
    agentId => agentId !== me.id && leads(records, me, agentId),
  );
  const unavailableIds = ledIds.filter(agentId =>
    isUnavailable(records, agentId, date),
  );
  const showsAgentActions = ledIds.length > 0 && state !== 'cancelled';

  const openCover = () =>
    agentSelection.select(
      t('planning.whoIsAbsent'),
      unavailableIds.length > 0 ? unavailableIds : ledIds,
      agentId => navigate('Cover', { agentId, from: date, to: date }),
    );

  const openHoursEntry = () => {
    const entries = hoursOf({
      assignments: [assignment],
      workTimes: [],
      from: date,
      to: date,
      now,
      timeZone,
    });
    agentSelection.select(t('planning.whoWorked'), ledIds, agentId =>
      correction.open(entries.find(({ userId }) => userId === agentId)),
    );
  };

  const buttons = [
    showsAgentActions &&
      state === 'missed' && {
        icon: 'clock-edit-outline',
        title: t('planning.enterHours'),
        onPress: openHoursEntry,
      },
    showsAgentActions &&
      date <= today && {
        icon: 'star-check-outline',
        title: t('planning.newCheck'),
        onPress: () =>
          navigate('CheckForm', { siteId, sectorId, agentId: ledIds[0] }),
      },
    showsAgentActions &&
      date >= today && {
        icon: 'account-switch-outline',
        title: t('planning.absenceAndCover'),
        kind: state === 'to_cover' ? 'solid' : 'outline',
        onPress: openCover,
      },
    {
      icon: 'content-copy',
      title: t('planning.duplicate'),
      onPress: () =>
        navigate('AssignmentForm', {
          copyOf: id,
          date: date < today ? today : date,
        }),
    },
    changes.cancel && {
      icon: 'calendar-remove-outline',
      tone: 'bad',
      ...changes.cancel,
    },
    changes.restore && { icon: 'restore', ...changes.restore },
  ];

  return (
    <Line wrap style={styles.grid}>
      {buttons.filter(Boolean).map(button => (
        <Button
          key={button.icon}
          small
          kind="outline"
          style={styles.button}
          {...button}
        />
      ))}
      {agentSelection.sheet}
      {correction.sheet}
    </Line>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexBasis: 150, gap: 6, paddingHorizontal: 6 },
});
