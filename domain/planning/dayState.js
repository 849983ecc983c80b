import { isClosedState } from './closedDays.js';
import { ATTENTION_STATES, hasState } from './visitState.js';

/** Whether `visit` counts as planned work. */
export const isOnPlan = ({ state }) =>
  state !== 'cancelled' && !isClosedState(state);

/**
 * Sums up one day's `visits`: their most urgent problem, otherwise planned until
 * all are done. Returns undefined for a day with no work.
 */
export const getDayState = visits => {
  const problem = ATTENTION_STATES.find(state =>
    visits.some(visit => hasState(visit, state)),
  );
  if (problem) return problem;
  const plannedVisits = visits.filter(isOnPlan);
  if (plannedVisits.length === 0) return undefined;
  return plannedVisits.every(({ state }) => state === 'done')
    ? 'done'
    : 'planned';
};
