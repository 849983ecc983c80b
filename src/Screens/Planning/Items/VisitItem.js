import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { workTimesOf } from '@tidyround/domain/interventions/interventions';
import { isLead } from '@tidyround/domain/people/roles';
import { getStateWithoutProblems } from '@tidyround/domain/planning/visitState';
import { joinList } from '@tidyround/domain/text/joinList';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { AvatarList } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { selectDisplayNames } from '../../../Redux/selectUserNames.js';
import { VisitState } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { formatRhythm } from '../formatRhythm.js';
import { selectPlace } from '../selectors.js';
import { formatSlotEnd } from '../formatSlot.js';
import { useOpenVisit } from '../useOpenVisit.js';

const MAX_AVATARS = 3;

const selectProgressText = (records, visit, { t, format, now }) => {
  const { id, state, assignment } = visit;
  const intervention = records.get('interventions', id);
  if (state === 'cancelled') {
    return intervention?.cancelReason ?? assignment.cancelReason;
  }
  if (!intervention?.startedAt) return undefined;
  if (state !== 'done') {
    return t('planning.since', { time: format.time(intervention.startedAt) });
  }
  const minutes = workTimesOf(records, intervention).map(
    workTime => getCountedTime(workTime, now).workedMin,
  );
  return minutes.length > 0
    ? formatMinutes(Math.max(...minutes), t)
    : undefined;
};

/** People who share a `state`. An agent who is alone in it needs no name. */
const CrewLine = ({ userIds, state, detail }) => {
  const names = useRecordSelector(selectDisplayNames, userIds);
  const me = useMe();
  const isOnlyMe = !isLead(me) && userIds.every(id => id === me.id);
  const lines = [!(isOnlyMe && detail) && joinList(names), detail];
  return (
    <Line wrap>
      <Line gap={4} style={styles.crew}>
        <AvatarList names={names} maxCount={MAX_AVATARS} />
        <Text variant="secondary" numberOfLines={3} style={styles.note}>
          {lines.filter(Boolean).join('\n')}
        </Text>
      </Line>
      <VisitState state={state} />
    </Line>
  );
};

const VisitCard = ({ visit, formatLastContact, isSelected, onToggle }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useMinute();
  const me = useMe();
  const openVisit = useOpenVisit();
  const { assignment, problems } = visit;
  const { siteName, sectorName } = useRecordSelector(selectPlace, assignment);
  const progress = useRecordSelector(selectProgressText, visit, {
    t,
    format,
    now,
  });
  const otherIds = assignment.agentIds.filter(
    id => !problems.some(({ userId }) => userId === id),
  );
  const rhythm = !isLead(me) && formatRhythm(assignment, { t, format });
  const isSelecting = isSelected !== undefined;

  return (
    <Card
      {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
      onPress={() => (isSelecting ? onToggle(visit) : openVisit(visit))}
      onLongPress={onToggle && (() => onToggle(visit))}
    >
      <Line gap={10} style={styles.top}>
        <Column style={styles.slot}>
          <Text variant="title">{assignment.start}</Text>
          <Text variant="secondary">{formatSlotEnd(assignment)}</Text>
        </Column>
        <Column fill>
          <Text variant="title">{siteName}</Text>
          <Line spread wrap gap={4}>
            <Text variant="secondary">{sectorName}</Text>
            <VisitSyncMark visit={visit} />
          </Line>
        </Column>
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={28}
            tone="brand"
          />
        )}
      </Line>
      {(otherIds.length > 0 || problems.length === 0) && (
        <CrewLine
          userIds={otherIds}
          state={getStateWithoutProblems(visit)}
          detail={progress || rhythm}
        />
      )}
      {problems.map(problem => (
        <CrewLine
          key={problem.userId}
          userIds={[problem.userId]}
          state={problem.state}
          detail={formatLastContact(problem)}
        />
      ))}
    </Card>
  );
};

/** `isSelected` is undefined unless visits are being selected. */
export const VisitItem = memo(function VisitItem({
  assignmentId,
  formatLastContact,
  isSelected,
  onToggle,
  ...fields
}) {
  const assignment = useRecord('assignments', assignmentId);
  if (!assignment) return null;
  return (
    <VisitCard
      visit={{ ...fields, assignment }}
      formatLastContact={formatLastContact}
      isSelected={isSelected}
      onToggle={onToggle}
    />
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  slot: { minWidth: 56 },
  crew: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  note: { flex: 1, marginStart: 4 },
});
