import { isUnavailable } from '../planning/attendance.js';
import { getRemovalTime, getRemovedAgentIds } from '../planning/history.js';
import { getLockReason } from '../planning/locks.js';
import { findParentRun, isOneOff } from '../planning/parts.js';
import { expandVisits, inTimeOrder, isRepeating } from '../planning/visits.js';
import { sortBy } from '../text/sorting.js';
import { listPreviousDays } from './absences.js';

// Someone who has left the series for good was not replaced for one day.
const wasReplacedOn = (records, assignment, userId) =>
  !assignment.cancelled &&
  !isRepeating(assignment) &&
  getRemovedAgentIds(assignment).includes(userId) &&
  (isOneOff(assignment) ||
    findParentRun(records, assignment)?.agentIds.includes(userId));

/**
 * Returns the coming visits that were given to someone else for the absence `request`,
 * on days that it no longer covers because it was shortened, moved or refused.
 */
export const findReturnableVisits = (request, context) => {
  const { records } = context;
  const { authorId, history } = request;
  if (!history.some(({ outcome }) => outcome === 'accepted')) return [];

  const periods = [...listPreviousDays(request), request];
  const days = periods
    .flatMap(({ firstDay, lastDay }) => [firstDay, lastDay])
    .sort();
  const assignments = records
    .all('assignments')
    .filter(assignment => wasReplacedOn(records, assignment, authorId));
  const visits = expandVisits(assignments, days[0], days.at(-1)).filter(
    visit =>
      periods.some(
        ({ firstDay, lastDay }) =>
          firstDay <= visit.date && visit.date <= lastDay,
      ) &&
      getRemovalTime(visit, authorId) >= request.createdAt &&
      !isUnavailable(records, authorId, visit.date) &&
      !getLockReason(visit, context),
  );
  return inTimeOrder(visits);
};

/** Returns the first person who joined `visit` once `absenteeId` was taken off it, if any. */
export const findReplacementId = (visit, absenteeId) => {
  const { agentIds, crewChangeTimes } = visit.assignment;
  const removalTime = getRemovalTime(visit, absenteeId);
  const laterIds = agentIds.filter(id => crewChangeTimes[id] >= removalTime);
  return sortBy(laterIds, id => crewChangeTimes[id])[0];
};

/** The fields of the `editAssignment` that puts `absenteeId` back in their replacement's place. */
export const buildReturnFields = (visit, absenteeId) => {
  const { id, agentIds } = visit.assignment;
  const replacementId = findReplacementId(visit, absenteeId);
  return {
    id,
    scope: 'day',
    on: visit.date,
    isUndo: true,
    agentIds: [
      ...agentIds.filter(userId => userId !== replacementId),
      absenteeId,
    ],
    base: { agentIds },
  };
};
