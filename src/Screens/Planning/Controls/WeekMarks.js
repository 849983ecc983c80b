import { interventions } from '@tidyround/domain/interventions/interventions';
import { filterVisits } from '@tidyround/domain/planning/board';
import { getDayState } from '@tidyround/domain/planning/dayState';
import { ATTENTION_STATES } from '@tidyround/domain/planning/visitState';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { windowStart } from '@tidyround/domain/records/window';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Icon } from '../../../Controls/Icon.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { selectPlannedVisits, selectVisitStates } from '../selectors.js';

const selectDayStates = (records, weekVisits, { days, filters }, context) => {
  const firstDate = windowStart(
    interventions,
    context.actor.role,
    context.today,
  );
  const visits = selectVisitStates(records, weekVisits, context, { firstDate });
  const visitsByDate = groupBy(
    filterVisits(records, visits, filters),
    ({ date }) => [date],
  );
  return days.map(day => getDayState(visitsByDate.get(day) ?? []));
};

/** Lies over the week strip: a dot under each of `days` that has visits, and an alert under one with a problem. */
export const WeekMarks = ({ days, filters }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const weekVisits = useRecordSelector(
    selectPlannedVisits,
    days[0],
    days.at(-1),
  );
  const states = useRecordSelector(
    selectDayStates,
    weekVisits,
    { days, filters },
    useRuleContext(),
  );

  const renderMark = (day, index) => {
    if (!states[index]) return <View key={day} style={styles.mark} />;
    const hasProblem = ATTENTION_STATES.includes(states[index]);
    const label = t(hasProblem ? 'planning.needsAttention' : 'insights.visits');
    return (
      <View
        key={day}
        accessible
        role="img"
        aria-label={joinLabels(format.date(day, 'day'), label)}
        style={styles.mark}
      >
        {hasProblem ? (
          <Icon name="alert-circle" size={14} tone="sparkle" />
        ) : (
          <Icon name="circle-medium" size={14} tone="onHeader" />
        )}
      </View>
    );
  };
  return <View style={styles.marks}>{days.map(renderMark)}</View>;
};

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: '100%',
    start: 0,
    end: 0,
    flexDirection: 'row',
  },
  mark: { flex: 1, alignItems: 'center', paddingTop: 2 },
});
