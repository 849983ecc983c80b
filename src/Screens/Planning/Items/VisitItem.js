import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { workTimesOf } from '@tidyround/domain/interventions/interventions';
import { isLead } from '@tidyround/domain/people/roles';
import { isUnavailable } from '@tidyround/domain/planning/attendance';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { StyleSheet } from 'react-native';
import { useMinute } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { VisitState } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { endText, usePlanWords } from '../usePlanWords.js';

const FACES = 3;

/** Returns a short description of the visit's state, or undefined. */
const useProgressText = ({ id, date, state, assignment }, lastContactOf) => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const labels = usePlanWords();
  const now = useMinute();
  const intervention = records.get('interventions', id);

  if (state === 'no_start') return lastContactOf(assignment.agentIds);
  if (state === 'to_cover') {
    const agentIds = assignment.agentIds.filter(userId =>
      isUnavailable(records, userId, date),
    );
    return t('planning.without', { names: labels.crew({ agentIds }) });
  }
  if (state === 'cancelled') return (intervention ?? assignment).cancelReason;
  if (!intervention?.startedAt) return undefined;
  if (state !== 'done')
    return t('planning.since', { time: format.time(intervention.startedAt) });
  const minutes = workTimesOf(records, intervention).map(
    time => getCountedTime(time, now).workedMin,
  );
  return minutes.length > 0 ? formatMinutes(Math.max(...minutes)) : undefined;
};

export const VisitItem = ({ visit, lastContactOf }) => {
  const words = usePlanWords();
  const open = useOpenVisit();
  const progress = useProgressText(visit, lastContactOf);
  const { assignment } = visit;
  const { agentIds } = assignment;
  const rhythm = !isLead(useMe()) && words.rhythm(assignment);

  return (
    <Card onPress={() => open(visit)}>
      <Line gap={10} style={styles.top}>
        <Column style={styles.slot}>
          <Text variant="title">{assignment.start}</Text>
          <Text variant="secondary">{endText(assignment)}</Text>
        </Column>
        <Column fill>
          <Text variant="title">{words.site(assignment)}</Text>
          <Text variant="secondary">{words.sector(assignment)}</Text>
        </Column>
      </Line>
      <Line wrap>
        <Line gap={4} style={styles.crew}>
          {agentIds.slice(0, FACES).map(id => (
            <Avatar key={id} name={words.nameOf(id)} />
          ))}
          {agentIds.length > FACES && (
            <Text variant="caption">+{agentIds.length - FACES}</Text>
          )}
          <Text variant="secondary" numberOfLines={2} style={styles.note}>
            {progress || rhythm || words.crew(assignment)}
          </Text>
        </Line>
        <VisitState state={visit.state} />
        <VisitSyncMark visit={visit} />
      </Line>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  slot: { minWidth: 56 },
  crew: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  note: { flex: 1, marginStart: 4 },
});
