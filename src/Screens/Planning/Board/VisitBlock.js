import { useTheme } from '@rneui/themed';
import { getStateWithoutProblems } from '@tidyround/domain/planning/visitState';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup, useRecord } from '../../../Hooks/useRecords.js';
import { RADIUS, TARGET } from '../../../Themes/metrics.js';
import { useStateLook } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { slotText } from '../slotText.js';
import { useOpenVisit } from '../useOpenVisit.js';

const ORDINARY_STATES = ['planned', 'done', 'unknown'];

const isRowProblem = ({ userId, state }, rowKind, rowId) => {
  if (rowKind === 'agent') return userId === rowId;
  return rowKind === 'site' || state === 'to_cover';
};

/** A visit in one row. The attendance of that row's people outranks the visit's state. */
export const VisitBlock = memo(function VisitBlock({
  id,
  assignmentId,
  date,
  state: visitState,
  problems,
  rowKind,
  rowId,
  isCarriedOver,
  formatLastContact,
}) {
  const { colors } = useTheme().theme;
  const format = useFormat();
  const openVisit = useOpenVisit();
  const getUser = useLookup('users');
  const assignment = useRecord('assignments', assignmentId);
  const site = useRecord('sites', assignment?.siteId);
  const rowProblems = problems.filter(problem =>
    isRowProblem(problem, rowKind, rowId),
  );
  const state =
    rowProblems[0]?.state ??
    getStateWithoutProblems({ state: visitState, problems });
  const { label, icon, tone } = useStateLook(state);
  if (!assignment) return null;

  const visit = { id, date, assignment };
  const formatNames = userIds =>
    userIds.map(userId => getUser(userId)?.displayName).join(', ');
  const missingIds = rowProblems
    .filter(problem => problem.state === state)
    .map(({ userId }) => userId);
  const formatRemark = () => {
    if (rowKind === 'cover') return formatNames(missingIds) || label;
    const isPartOfCrew = missingIds.length < assignment.agentIds.length;
    return joinLabels(
      rowKind === 'site' && isPartOfCrew && formatNames(missingIds),
      label,
    );
  };
  const dayName = format.date(date, 'weekday');
  const lines = [
    isCarriedOver && dayName,
    rowKind === 'site' ? formatNames(assignment.agentIds) : site?.name,
    !ORDINARY_STATES.includes(state) && formatRemark(),
    rowProblems.length === 1 && formatLastContact(rowProblems[0]),
  ].filter(Boolean);

  return (
    <Touchable
      label={joinLabels(
        ...new Set([dayName, slotText(assignment), ...lines, label]),
      )}
      onPress={() => openVisit(visit)}
      style={[styles.block, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Line gap={2}>
        {state !== 'planned' && <Icon name={icon} size={13} tone={tone} />}
        <Text
          variant="small"
          tone={tone}
          style={state === 'cancelled' && styles.struck}
        >
          {slotText(assignment)}
        </Text>
      </Line>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="small"
          tone={tone}
          numberOfLines={3}
          style={styles.plain}
        >
          {line}
        </Text>
      ))}
      <VisitSyncMark visit={visit} isIconOnly />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
  },
  plain: { fontWeight: '400' },
  struck: { textDecorationLine: 'line-through' },
});
