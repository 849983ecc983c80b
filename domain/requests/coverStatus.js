import { getWorkStatus, hasStarted } from '../planning/attendance.js';
import { isClosedState } from '../planning/closedDays.js';
import { getVisitOn, hasEnded, inTimeOrder } from '../planning/visits.js';

export const listRequestVisits = (records, { assignmentIds }) =>
  inTimeOrder(
    assignmentIds
      .map(id => records.get('assignments', id))
      .map(assignment => assignment && getVisitOn(assignment, assignment.date))
      .filter(Boolean),
  );

/** Returns asked, accepted or declined. Starting one of the visits accepts. */
export const getCoverStatus = (records, request) => {
  const { status, userId } = request;
  // `map` rather than `some`, so that the server fetches every work time in one round.
  const isStarted =
    status === 'asked' &&
    listRequestVisits(records, request)
      .map(visit => hasStarted(records, visit, userId))
      .includes(true);
  return isStarted ? 'accepted' : status;
};

/** The visits of `request` that its replacement still has to do at `context.now`. */
export const listOpenVisits = (request, context) =>
  listRequestVisits(context.records, request).filter(visit => {
    const status = getWorkStatus(context.records, visit);
    return (
      visit.assignment.agentIds.includes(request.userId) &&
      status !== 'cancelled' &&
      !isClosedState(status) &&
      !hasEnded(visit, context)
    );
  });
