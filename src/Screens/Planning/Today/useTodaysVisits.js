import { isClosedState } from '@tidyround/domain/planning/closedDays';
import {
  filterTodaysVisits,
  findActiveIntervention,
  findNextVisit,
} from '@tidyround/domain/planning/today';
import { addDays } from '@tidyround/domain/time/dates';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { useVisits } from '../useVisits.js';

const selectToday = (records, candidates, planContext) => {
  const context = { ...planContext, records };
  const visits = filterTodaysVisits(candidates, context);
  const activeIntervention = findActiveIntervention(context);
  return {
    visits,
    expectedVisits: visits.filter(
      ({ state }) => state !== 'cancelled' && !isClosedState(state),
    ),
    activeIntervention,
    nextVisit: activeIntervention
      ? undefined
      : findNextVisit(candidates, context),
  };
};

/** At most one of `activeIntervention` and `nextVisit` is defined. */
export const useTodaysVisits = () => {
  const context = useRuleContext();
  const { today } = context;
  const { visits } = useVisits(addDays(today, -1), addDays(today, 1));
  return useRecordSelector(selectToday, visits, context);
};
