import { plannedMinutes } from '../interventions/workTimes.js';
import { getInactiveReason } from '../people/inactivePeriods.js';
import { getClosedState } from '../planning/closedDays.js';
import { getAssignmentTime } from '../planning/history.js';
import { visitTimes } from '../planning/visits.js';
import { groupBy } from '../records/groupBy.js';
import { findAbsence, isAbsent } from '../requests/absences.js';
import { compareValues } from '../text/sorting.js';
import { findPeriod } from './people.js';
import { NO_TIME } from './times.js';

const getOrCreate = (map, key, create) =>
  map.get(key) ?? map.set(key, create()).get(key);

const createMap = () => new Map();

// Thousands of visits share a few slots, and time zones are slow to work out.
const createSlotLookup = timeZone => {
  const slotsByTimes = new Map();
  const slotsByAssignment = new Map();
  return visit => {
    const { assignment, date } = visit;
    const slotsByDate = getOrCreate(slotsByAssignment, assignment, () =>
      getOrCreate(slotsByTimes, assignment.start + assignment.end, createMap),
    );
    return getOrCreate(slotsByDate, date, () => getSlot(visit, timeZone));
  };
};

const getSlot = (visit, timeZone) => {
  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  const slot = { plannedStart: startsAt, plannedEnd: endsAt };
  return { ...slot, plannedMin: plannedMinutes(slot) };
};

const buildEntry = (time, teamId, plan) => ({
  userId: time.userId,
  teamId,
  date: time.date,
  siteId: time.siteId,
  interventionId: time.interventionId,
  workTimeId: time.workTimeId,
  // Only unworked visits have these two, which would add a fifth to a month's size.
  assignmentId: plan.assignmentId,
  plannedStart: plan.plannedStart,
  plannedMin: plan.plannedMin,
  workedMin: time.workedMin,
  differenceMin: plan.isDue ? time.workedMin - plan.plannedMin : null,
  recordedMin: time.recordedMin,
  clock: time.clock,
  presence: time.presence,
  absenceKind: plan.absenceKind ?? null,
  startedAt: time.startedAt,
  endedAt: time.endedAt,
  flags: time.flags,
  needsReview: time.needsReview,
  correction: time.correction,
});

/** The entry of recorded `time`, of which `plannedMin` minutes were planned. */
export const buildWorkedEntry = (time, teamId, plannedMin) =>
  buildEntry(time, teamId, {
    plannedMin,
    isDue: time.clock !== 'running' && time.clock !== 'paused',
  });

/** The entry of someone who is on `visit` and has not worked on it. */
export const buildUnworkedEntry = (
  { visit, userId, teamId, time = NO_TIME },
  { records, now, timeZone, slot = getSlot(visit, timeZone) },
) => {
  const { id: interventionId, date, assignment } = visit;
  const absence = findAbsence(records, userId, date);
  const isOver = slot.plannedEnd <= now || time.clock === 'stopped';
  return buildEntry(
    { ...time, userId, date, siteId: assignment.siteId, interventionId },
    teamId,
    {
      assignmentId: assignment.id,
      plannedStart: slot.plannedStart,
      plannedMin: slot.plannedMin,
      absenceKind: absence?.absenceKind,
      isDue: isOver && !absence,
    },
  );
};

// Nobody is expected on a visit that they were given after its end, or once they have
// left. While an account is only disabled, an accepted absence still counts its visits.
const isPlannedFor = (records, userId, { assignment, date }, slot) => {
  if (getAssignmentTime(assignment, userId) >= slot.plannedEnd) return false;
  const user = records.get('users', userId);
  const reason = getInactiveReason(user, date, slot.plannedStart);
  return !reason || (reason === 'disabled' && isAbsent(records, userId, date));
};

// The keys are the two parts of a visit's id, which repeat. Hashing each whole id
// would be the largest cost of a year's figures.
const indexTimes = times => {
  const index = new Map();
  for (const time of times) {
    const timesByUser = getOrCreate(index, time.seriesId, createMap);
    getOrCreate(timesByUser, time.userId, createMap).set(
      time.originalDate,
      time,
    );
  }
  return index;
};

/**
 * Returns a function of `{ visits, times }` that calls `onEntry` once per person and
 * visit, planned or worked, in no order. It may be given one series at a time.
 * Work counts at the site and date of its time, which may no longer be its visit's.
 * `differenceMin` is null for an absence, and for work to come or under way.
 *
 * `scope` is `{ from, to, siteId?, periodsByUser, records, now, timeZone }`,
 * where `records` holds the accepted absences, inactive users and closed days.
 */
export const createEntryEmitter = (scope, onEntry) => {
  const { from, to, siteId, periodsByUser, records, now, timeZone } = scope;
  const lookUpSlot = createSlotLookup(timeZone);
  const isAtSite = work => !siteId || work.siteId === siteId;

  const addWorked = (time, plannedMin) => {
    const { userId, date } = time;
    if (date < from || date > to || !isAtSite(time)) return;
    const period = findPeriod(periodsByUser, userId, date);
    if (period) onEntry(buildWorkedEntry(time, period.teamId, plannedMin));
  };

  const addUnworked = (visit, userId, time) => {
    const period = findPeriod(periodsByUser, userId, visit.date);
    if (!period || !isAtSite(visit.assignment)) return;
    const slot = lookUpSlot(visit);
    if (!isPlannedFor(records, userId, visit, slot)) return;
    onEntry(
      buildUnworkedEntry(
        { visit, userId, teamId: period.teamId, time },
        { records, now, timeZone, slot },
      ),
    );
  };

  const addPlanned = (visit, userId, timesByDate) => {
    const originalDate = visit.assignment.originalDate ?? visit.date;
    const time = timesByDate?.get(originalDate);
    if (time) timesByDate.set(originalDate, null);
    if (!time?.hasWorked) addUnworked(visit, userId, time ?? NO_TIME);
    else addWorked(time, time.date === visit.date ? time.plannedMin : 0);
  };

  const getAssignmentIfPlanned = visit =>
    visit.assignment.cancelled || getClosedState(records, visit)
      ? []
      : [visit.assignment];

  return ({ visits, times }) => {
    const unmatchedTimes = indexTimes(times);
    const visitsByAssignment = groupBy(visits, getAssignmentIfPlanned);
    for (const [{ seriesId, agentIds }, plannedVisits] of visitsByAssignment) {
      for (const userId of agentIds) {
        const timesByDate = unmatchedTimes.get(seriesId)?.get(userId);
        plannedVisits.forEach(visit => addPlanned(visit, userId, timesByDate));
      }
    }
    for (const timesByUser of unmatchedTimes.values()) {
      for (const timesByDate of timesByUser.values()) {
        timesByDate.forEach(time => time && addWorked(time, 0));
      }
    }
  };
};

/** Emits the entries of `work`, which is `{ visits, times }`, all at once. */
export const forEachEntry = (work, scope, onEntry) =>
  createEntryEmitter(scope, onEntry)(work);

const getStart = entry => entry.plannedStart ?? entry.startedAt ?? '';

/** Sorts `entries` in place: those that need review first, then by date and start. */
export const sortEntries = entries =>
  entries.sort(
    (a, b) =>
      b.needsReview - a.needsReview ||
      compareValues(a.date, b.date) ||
      compareValues(getStart(a), getStart(b)),
  );

/** Returns the entries of `forEachEntry`, sorted. */
export const listEntries = (work, scope) => {
  const entries = [];
  forEachEntry(work, scope, entry => entries.push(entry));
  return sortEntries(entries);
};
