import { addDays } from '@tidyround/domain/time/dates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Caption, Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { TARGET } from '../../../Themes/metrics.js';
import { VisitState } from '../Controls/VisitState.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { useVisits } from '../useVisits.js';

const VisitLine = memo(function VisitLine({ assignmentId, date, state }) {
  const openVisit = useOpenVisit();
  const assignment = useRecord('assignments', assignmentId);
  const site = useRecord('sites', assignment?.siteId);
  const sector = useRecord('sectors', assignment?.sectorId);
  if (!assignment) return null;

  const isPlanned = state === 'planned';
  return (
    <Touchable
      onPress={() => openVisit({ assignment, date })}
      style={styles.line}
    >
      <Text variant="label" style={styles.time}>
        {assignment.start}
      </Text>
      <Line fill spread wrap gap={4}>
        <Text numberOfLines={1}>
          {site?.name}
          {isPlanned && <Text variant="secondary"> · {sector?.name}</Text>}
        </Text>
        {!isPlanned && <VisitState state={state} />}
      </Line>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
});

const VisitLines = ({ visits }) =>
  visits.length > 0 && (
    <Column>
      {visits.map(({ id, assignment, date, state }) => (
        <VisitLine
          key={id}
          assignmentId={assignment.id}
          date={date}
          state={state}
        />
      ))}
    </Column>
  );

const NextWorkingDay = () => {
  const format = useFormat();
  const today = useToday();
  const { visits } = useVisits(addDays(today, 1), addDays(today, 7));
  const day = visits.find(({ state }) => state === 'planned')?.date;
  if (!day) return null;
  return (
    <>
      <Divider />
      <Caption>{format.date(day, 'weekday')}</Caption>
      <VisitLines visits={visits.filter(({ date }) => date === day)} />
    </>
  );
};

/** The rest of an agent's day, and the next one once nothing is left to do. */
export const OtherVisits = ({ visits, showsNextDay }) => (
  <>
    <VisitLines visits={visits} />
    {showsNextDay && <NextWorkingDay />}
  </>
);

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  time: { minWidth: 46, flexShrink: 0 },
});
