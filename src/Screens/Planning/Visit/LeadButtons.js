import { useNavigation } from '@react-navigation/native';
import { isLead, leads } from '@tidyround/domain/people/roles';
import {
  hasStarted,
  isUnavailable,
} from '@tidyround/domain/planning/attendance';
import { isClosedState } from '@tidyround/domain/planning/closedDays';
import { hasEnded } from '@tidyround/domain/planning/visits';
import { hasState } from '@tidyround/domain/planning/visitState';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useLookup, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { useCorrection } from '../../Hours/Controls/Correction.js';

const selectLedIds = (records, { assignment }, actor) =>
  assignment.agentIds.filter(
    id => id !== actor.id && leads(records, actor, id),
  );

const selectUnavailableIds = (records, visit, userIds) =>
  userIds.filter(id => isUnavailable(records, id, visit.date));

const selectUnstartedIds = (records, visit, userIds) =>
  userIds.filter(id => !hasStarted(records, visit, id));

/** `select(title, agentIds, onSelect)` opens `sheet`, unless `agentIds` has one element. */
const useAgentSelection = () => {
  const getUser = useLookup('users');
  const [sheet, setSheet] = useState(null);

  const select = (title, agentIds, onSelect) => {
    if (agentIds.length === 1) return onSelect(agentIds[0]);
    const items = agentIds.map(agentId => ({
      leading: <Avatar name={getUser(agentId)?.displayName} size={38} />,
      title: getUser(agentId)?.displayName,
      onPress: () => onSelect(agentId),
    }));
    return setSheet(
      <MenuSheet title={title} items={items} onClose={() => setSheet(null)} />,
    );
  };
  return { select, sheet };
};

export const LeadButtons = ({ visit, changes }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { actor, now, today, timeZone } = useRuleContext();
  const ledIds = useRecordSelector(selectLedIds, visit, actor);
  const unavailableIds = useRecordSelector(selectUnavailableIds, visit, ledIds);
  const unstartedIds = useRecordSelector(selectUnstartedIds, visit, ledIds);
  const agentSelection = useAgentSelection();
  const correction = useCorrection();
  if (!isLead(actor)) return null;

  const { date, assignment, state } = visit;
  const { id, siteId, sectorId } = assignment;
  const isEnded = hasEnded(visit, { now, timeZone });
  // An ended visit is still planned only if it is backdated.
  const lacksHours =
    hasState(visit, 'missed') || (isEnded && state === 'planned');
  const showsAgentActions =
    ledIds.length > 0 && state !== 'cancelled' && !isClosedState(state);

  const openCover = () =>
    agentSelection.select(
      t('planning.whoIsAbsent'),
      unavailableIds.length > 0 ? unavailableIds : ledIds,
      agentId => navigate('Cover', { agentId, from: date, to: date }),
    );

  const openHoursEntry = () =>
    agentSelection.select(t('planning.whoWorked'), unstartedIds, agentId =>
      correction.openForVisit(visit, agentId),
    );

  const buttons = [
    lacksHours &&
      unstartedIds.length > 0 && {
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
      (date >= today || !isEnded) && {
        icon: 'account-switch-outline',
        title: t('pages.absence'),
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
