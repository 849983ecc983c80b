import { isClosedState } from '../planning/closedDays.js';
import { isBackdated } from '../planning/history.js';
import { getVisitState } from '../planning/visitState.js';
import { isAbsent } from '../requests/absences.js';

/** Returns done, cancelled or unfinished, for a visit's started or closed `intervention`. */
export const getStartedOutcome = intervention =>
  intervention.outcome ?? 'unfinished';

/**
 * Returns missed, cancelled, closed, to_reschedule, open, or unrecorded for a visit
 * that was scheduled after its end. `context` is `{ records, now, timeZone }`.
 */
const getUnstartedOutcome = (visit, context) => {
  const state = getVisitState(visit, context);
  if (state === 'missed' || state === 'cancelled' || isClosedState(state))
    return state;
  return isBackdated(visit, context.timeZone) ? 'unrecorded' : 'open';
};

/** A visit that nobody started, as lists show it. `absentIds` had an accepted absence. */
export const describeUnstartedVisit = (visit, context) => {
  const { id, date, assignment } = visit;
  const { siteId, sectorId, agentIds, start, end } = assignment;
  return {
    id,
    date,
    assignmentId: assignment.id,
    siteId,
    sectorId,
    agentIds,
    absentIds: agentIds.filter(userId =>
      isAbsent(context.records, userId, date),
    ),
    start,
    end,
    outcome: getUnstartedOutcome(visit, context),
    isOnTime: null,
  };
};
