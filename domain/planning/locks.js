import { Refusal } from '../records/refusal.js';
import { getWorkStatus, hasStarted } from './attendance.js';
import { isBackdated } from './history.js';
import { isStartedLater } from './laterStarts.js';
import { isOneOff } from './parts.js';
import { hasEnded } from './visits.js';
import { isStarted } from './visitState.js';

/** A backdated one-off stays editable, because its date may be a typing error. */
export const isCorrectable = (visit, { timeZone }) =>
  isOneOff(visit.assignment) && isBackdated(visit, timeZone);

export const isToReschedule = (records, visit) =>
  getWorkStatus(records, visit) === 'to_reschedule';

/** Returns the refusal reason if `visit` has started or ended, otherwise undefined. */
export const getLockReason = (visit, context) => {
  if (isStarted(context.records, visit) && !isStartedLater(visit, context)) {
    return 'visit_started';
  }
  const isPast = hasEnded(visit, context) && !isCorrectable(visit, context);
  return isPast ? 'visit_past' : undefined;
};

// Removing someone who worked, or who missed the whole visit, would erase that fact.
const isReplacement = (visit, changes, { records, time, timeZone }) => {
  const { agentIds, ...otherChanges } = changes;
  if (!agentIds || Object.keys(otherChanges).length > 0) return false;

  const crewIds = visit.assignment.agentIds;
  const isRemovable = userId =>
    !hasStarted(records, visit, userId) &&
    !hasEnded(visit, { now: time, timeZone });
  return (
    agentIds.some(userId => !crewIds.includes(userId)) &&
    crewIds.every(userId => agentIds.includes(userId) || isRemovable(userId))
  );
};

const isCancellation = ({ cancelled, cancelReason, ...otherChanges }) =>
  cancelled && Object.keys(otherChanges).length === 0;

/**
 * A locked visit accepts only a replacement or, if nobody started it, a
 * cancellation. One that is to reschedule can also be moved.
 */
export const checkLock = (visit, changes, context) => {
  const reason = getLockReason(visit, context);
  const isAllowed =
    !reason ||
    isReplacement(visit, changes, context) ||
    (reason === 'visit_past' && isCancellation(changes)) ||
    (changes.date && isToReschedule(context.records, visit));
  if (!isAllowed) {
    throw new Refusal('changed', { reason, current: visit.assignment });
  }
};
