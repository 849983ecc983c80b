import isEqual from 'fast-deep-equal';
import { hasChanged } from '../records/hasChanged.js';
import { getFormerAgentIds, hasEnded } from './visits.js';

// An offline phone may still show a visit as it was before an edit, so each
// assignment keeps its former schedules, slots and agents.

const MAX_FORMER_VALUES = 20;
const MAX_FORMER_AGENTS = 200;

const getSchedule = part => ({
  date: part.date,
  weeklyRepeat: part.weeklyRepeat,
  weekdays: part.weekdays,
  everyWeeks: part.everyWeeks,
  monthlyRepeat: part.monthlyRepeat,
  rhythmFrom: part.rhythmFrom,
  repeatUntil: part.repeatUntil,
});

const getSlot = ({ siteId, sectorId, start, end, endsNextDay }) => ({
  siteId,
  sectorId,
  start,
  end,
  endsNextDay,
});

const getSnapshot = ({ siteId, sectorId, start, end }) => ({
  siteId,
  sectorId,
  start,
  end,
});

const appendFormerValue = (formerValues, previous, next) => {
  if (isEqual(previous, next)) return formerValues;
  const others = formerValues.filter(value => !isEqual(value, previous));
  return [...others, previous].slice(-MAX_FORMER_VALUES);
};

const buildCrewHistory = (part, agentIds, now) => {
  const formerAgentIds = getFormerAgentIds([part], agentIds).slice(
    -MAX_FORMER_AGENTS,
  );
  const hasJoinedOrLeft = id =>
    agentIds.includes(id) !== part.agentIds.includes(id);
  const changeTimes = [...agentIds, ...formerAgentIds]
    .map(id => [id, hasJoinedOrLeft(id) ? now : part.crewChangeTimes[id]])
    .filter(([, time]) => time);
  return {
    formerAgentIds,
    revertedAgentIds: part.revertedAgentIds.filter(id =>
      formerAgentIds.includes(id),
    ),
    crewChangeTimes: Object.fromEntries(changeTimes),
  };
};

// A change to one of these can create a visit that has already ended.
const RESCHEDULING_FIELDS = [
  'date',
  'weeklyRepeat',
  'weekdays',
  'everyWeeks',
  'monthlyRepeat',
  'end',
  'endsNextDay',
];

/** Returns `part` with `changes` applied at `now`, and the replaced values in its history. */
export const revisePart = (part, changes, now) => {
  const next = { ...part, ...changes };
  const isRescheduled = hasChanged(part, next, RESCHEDULING_FIELDS);
  return {
    ...next,
    ...buildCrewHistory(part, next.agentIds, now),
    cancelReason: next.cancelled ? next.cancelReason : null,
    scheduledAt: isRescheduled ? now : part.scheduledAt,
    formerSchedules: appendFormerValue(
      part.formerSchedules,
      getSchedule(part),
      getSchedule(next),
    ),
    formerSlots: appendFormerValue(
      part.formerSlots,
      getSlot(part),
      getSlot(next),
    ),
  };
};

/** Marks a revision as an undo: those whom it takes off the visit are not replaced on it. */
export const markAsUndo = ({ before, after }) => {
  const removedIds = before.agentIds.filter(id => !after.agentIds.includes(id));
  const revertedAgentIds = [...after.revertedAgentIds, ...removedIds];
  return { before, after: { ...after, revertedAgentIds } };
};

/** The former agents of `assignment`, apart from those whom an undo took off it. */
export const getRemovedAgentIds = ({ formerAgentIds, revertedAgentIds }) =>
  formerAgentIds.filter(id => !revertedAgentIds.includes(id));

/** Returns the current or former slot of `visit` that matches `snapshot`, if any. */
export const findSlot = ({ assignment }, snapshot) =>
  [getSlot(assignment), ...assignment.formerSlots].find(slot =>
    isEqual(getSnapshot(slot), getSnapshot(snapshot)),
  );

/** The instant at which `userId` was taken off `visit`, or undefined. */
export const getRemovalTime = ({ assignment }, userId) =>
  assignment.formerAgentIds.includes(userId)
    ? // Without an entry, they were on another part that once held this date.
      (assignment.crewChangeTimes[userId] ?? assignment.createdAt)
    : undefined;

/** The instant from which a crew member has been expected on `assignment`. */
export const getAssignmentTime = ({ scheduledAt, crewChangeTimes }, userId) =>
  crewChangeTimes[userId] > scheduledAt ? crewChangeTimes[userId] : scheduledAt;

/** Whether `visit` had already ended when it was scheduled. */
export const isBackdated = (visit, timeZone) =>
  hasEnded(visit, { now: visit.assignment.scheduledAt, timeZone });
