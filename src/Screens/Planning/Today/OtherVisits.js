import { addDays } from '@tidyround/domain/time/dates';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Caption, Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { TARGET } from '../../../Themes/metrics.js';
import { VisitState } from '../Controls/VisitState.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { usePlanWords } from '../usePlanWords.js';
import { useVisits } from '../useVisits.js';

const VisitLine = ({ visit }) => {
  const words = usePlanWords();
  const open = useOpenVisit();
  const { assignment, state } = visit;
  const isPlanned = state === 'planned';
  return (
    <Touchable onPress={() => open(visit)} style={styles.line}>
      <Text variant="label" style={styles.time}>
        {assignment.start}
      </Text>
      <Line fill spread wrap gap={4}>
        <Text numberOfLines={1}>
          {words.site(assignment)}
          {isPlanned && (
            <Text variant="secondary"> · {words.sector(assignment)}</Text>
          )}
        </Text>
        {!isPlanned && <VisitState state={state} />}
      </Line>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
};

const VisitLines = ({ visits }) =>
  visits.length > 0 && (
    <Column>
      {visits.map(visit => (
        <VisitLine key={visit.id} visit={visit} />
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
