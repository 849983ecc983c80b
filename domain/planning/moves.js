import isEqual from 'fast-deep-equal';
import { buildPatch } from '../records/mergeEdit.js';
import { Refusal } from '../records/refusal.js';
import { getWeekday, mondayOf } from '../time/dates.js';
import { getWorkStatus, isUnavailable } from './attendance.js';
import { findClosure } from './closedDays.js';
import { getRemovedAgentIds } from './history.js';
import { getLockReason, isCorrectable } from './locks.js';
import { createPlan } from './overlaps.js';
import { findRunsFrom } from './parts.js';
import { replaceInCrew } from './planEdits.js';
import { buildVisit, hasEnded, isRepeating, isScheduledOn } from './visits.js';

/**
 * A one-day change of a visit's date, of one person in its crew, or of both.
 *
 * @typedef {object} Move
 * @property {object} visit The visit before the move.
 * @property {string} [date] Its new date.
 * @property {string} [fromUserId] Who is replaced. Without it, `toUserId` is added.
 * @property {?string} [toUserId] The replacement. Null only removes `fromUserId`.
 */

const getCrew = (agentIds, { fromUserId, toUserId }) => {
  if (toUserId === undefined) return agentIds;
  return fromUserId
    ? replaceInCrew(agentIds, fromUserId, toUserId)
    : agentIds.concat(toUserId ?? []);
};

const getValuesBefore = ({ visit }) => ({
  date: visit.date,
  agentIds: visit.assignment.agentIds,
});

const getValuesAfter = move => ({
  date: move.date ?? move.visit.date,
  agentIds: getCrew(move.visit.assignment.agentIds, move),
});

export const changesDate = move =>
  getValuesAfter(move).date !== move.visit.date;

export const changesCrew = move =>
  !isEqual(getValuesAfter(move).agentIds, move.visit.assignment.agentIds);

/** Whom a reassignment of `visit` replaces by default: its only person, or one who is unavailable. */
export const findReplacedId = (records, { date, assignment: { agentIds } }) =>
  agentIds.find(
    id => agentIds.length === 1 || isUnavailable(records, id, date),
  );

/** Returns the refusal reason if `visit` cannot be moved anywhere. */
export const getImmovableReason = (visit, context) => {
  const status = getWorkStatus(context.records, visit);
  if (status === 'cancelled') return 'move_cancelled';
  return status === 'to_reschedule' ? undefined : getLockReason(visit, context);
};

/** Returns the refusal reason if `move` is not possible. */
export const getMoveProblem = (move, context) => {
  const { visit, date, fromUserId, toUserId } = move;
  const reason = getImmovableReason(visit, context);
  if (reason) return reason;
  if (toUserId !== fromUserId && visit.assignment.agentIds.includes(toUserId)) {
    return 'already_in_crew';
  }
  // Such a visit would be locked at once, so the move could not be undone.
  const isMovedToPast =
    changesDate(move) &&
    hasEnded({ ...visit, date }, context) &&
    !isCorrectable(visit, context);
  return isMovedToPast ? 'slot_past' : undefined;
};

/** The `editAssignment` fields that perform `move`, apart from `newId`. */
export const buildMoveEdit = move => ({
  id: move.visit.assignment.id,
  scope: 'day',
  on: move.visit.date,
  ...buildPatch(getValuesBefore(move), getValuesAfter(move)),
});

/** The part that holds the visit of `move` once it is saved. */
const findMovedPart = (records, { visit }) =>
  records
    .where('assignments', { seriesId: visit.assignment.seriesId })
    .find(
      part => !isRepeating(part) && buildVisit(part, part.date).id === visit.id,
    );

/** The edit that reverts the saved `move`. Throws a Refusal if the server has refused that move. */
export const buildUndoEdit = (records, move) => {
  const part = findMovedPart(records, move);
  if (!part) throw new Refusal('not_found');
  return {
    id: part.id,
    scope: 'day',
    on: part.date,
    // Someone who had been replaced on the visit before the move stays replaced.
    isUndo: !getRemovedAgentIds(move.visit.assignment).includes(move.toUserId),
    ...buildPatch(getValuesAfter(move), getValuesBefore(move)),
  };
};

/** The weekdays of `run` with the visit's own replaced, or undefined if that would lose or double a visit. */
const getMovedWeekdays = (run, { visit, date }) => {
  const [oldWeekday, newWeekday] = [visit.date, date].map(getWeekday);
  const isReplaceable =
    run.weeklyRepeat &&
    mondayOf(date) === mondayOf(visit.date) &&
    (visit.assignment.originalDate ?? visit.date) === visit.date &&
    isScheduledOn(run, visit.date) &&
    isScheduledOn({ ...run, weekdays: [newWeekday] }, date) &&
    !run.weekdays.includes(newWeekday);
  if (!isReplaceable) return undefined;
  return run.weekdays
    .map(weekday => (weekday === oldWeekday ? newWeekday : weekday))
    .sort();
};

/** The edits that extend the saved `move` to the rest of its series. Empty if the series cannot follow it. */
export const buildFollowingEdits = (records, move) => {
  const { visit, fromUserId, toUserId } = move;
  const [on] = [visit.date, getValuesAfter(move).date].sort();
  const [run] = findRunsFrom(records, visit.assignment.seriesId, on);
  const part = findMovedPart(records, move);
  if (!run || !part) return [];

  const canFollowCrew =
    (fromUserId
      ? run.agentIds.includes(fromUserId)
      : run.agentIds.length === 0) && !run.agentIds.includes(toUserId);
  if (changesCrew(move) && !canFollowCrew) return [];
  const weekdays = changesDate(move)
    ? getMovedWeekdays(run, move)
    : run.weekdays;
  if (!weekdays) return [];

  const seriesEdit = {
    id: part.id,
    scope: 'following',
    on,
    ...buildPatch(run, { weekdays, agentIds: getCrew(run.agentIds, move) }),
  };
  // The series now has a visit on the new date, so the moved one goes back and leaves the plan.
  return changesDate(move)
    ? [buildUndoEdit(records, move), seriesEdit]
    : [seriesEdit];
};

/** The visit after `move`, as a plan for `findConflicts`. */
export const createMovedPlan = move => {
  const { start, end, endsNextDay } = move.visit.assignment;
  const { date } = getValuesAfter(move);
  return createPlan({
    date,
    start,
    end,
    endsNextDay,
    replacedId: move.visit.id,
  });
};

/** What the planner must know about the saved `move`: `{ closure }`, `{ userId, conflict }` or undefined. */
export const findMoveWarning = (move, { records, findConflicts }) => {
  const { date, agentIds } = getValuesAfter(move);
  const closure = findClosure(records, move.visit.assignment.siteId, date);
  if (closure) return { closure };

  const plan = createMovedPlan(move);
  return agentIds
    .filter(userId => changesDate(move) || userId === move.toUserId)
    .map(userId => ({ userId, conflict: findConflicts(userId, plan)[0] }))
    .find(({ conflict }) => conflict);
};
