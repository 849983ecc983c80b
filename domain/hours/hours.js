import { clockState, workedMinutes } from '../interventions/clock.js';
import { isLeftRunning } from '../interventions/flags.js';
import { plannedMinutes, workTimeId } from '../interventions/workTimes.js';
import { expandVisits, visitTimes } from '../planning/visits.js';
import { sortBy } from '../text/sorting.js';

const NO_TIME = { events: [], flags: [], corrections: [] };

/**
 * What one work time counts for. Nobody knows when a clock left running should
 * have stopped, so its last stretch counts for nothing.
 */
export const countedTime = (workTime, now) => {
  const { events, flags, corrections } = workTime;
  const isForgotten = isLeftRunning(workTime, now);
  const recordedMin = workedMinutes(events, isForgotten ? undefined : now);
  const correction = corrections.at(-1) ?? null;
  const clock = clockState(events);
  return {
    workedMin: correction?.workedMin ?? recordedMin,
    recordedMin,
    clock,
    startedAt: events[0]?.at ?? null,
    endedAt: clock === 'stopped' ? events.at(-1).at : null,
    flags: isForgotten ? [...flags, 'left_running'] : flags,
    correction,
  };
};

export const needsReview = ({ flags, correction }) =>
  flags.length > 0 && !correction;

// Thousands of visits share a few slots, and time zones are slow to work out.
const slotFinder = timeZone => {
  const slots = new Map();
  return visit => {
    const { start, end } = visit.assignment;
    const name = visit.date + start + end;
    if (!slots.has(name)) {
      const { startsAt, endsAt } = visitTimes(visit, timeZone);
      const slot = { plannedStart: startsAt, plannedEnd: endsAt };
      slots.set(name, { ...slot, plannedMin: plannedMinutes(slot) });
    }
    return slots.get(name);
  };
};

const NO_SLOT = { plannedStart: null, plannedMin: 0 };

const entryOf = (work, slot, workTime, now) => {
  const time = countedTime(workTime, now);
  const isOver =
    time.correction ||
    time.clock === 'stopped' ||
    (time.clock === 'idle' && slot.plannedEnd <= now);
  return {
    userId: work.userId,
    date: work.date,
    siteId: work.siteId,
    interventionId: work.interventionId,
    assignmentId: work.assignmentId ?? null,
    plannedStart: slot.plannedStart,
    plannedMin: slot.plannedMin,
    differenceMin: isOver ? time.workedMin - slot.plannedMin : null,
    ...time,
  };
};

const orderOf = entry =>
  (needsReview(entry) ? '0' : '1') +
  entry.date +
  (entry.plannedStart ?? entry.startedAt);

/**
 * One entry per person and visit, planned or worked, for the people that
 * `includes` lets through. Those to review come first, then the rest by date.
 * `differenceMin` is null while the work is still to come or under way.
 */
export const hoursOf = ({
  assignments,
  workTimes,
  from,
  to,
  now,
  timeZone,
  includes = () => true,
}) => {
  const unplanned = new Map(
    workTimes
      .filter(
        ({ date, userId }) => date >= from && date <= to && includes(userId),
      )
      .map(time => [workTimeId(time.interventionId, time.userId), time]),
  );
  const slotOf = slotFinder(timeZone);
  const live = assignments.filter(({ cancelled }) => !cancelled);
  const entries = [];

  for (const visit of expandVisits(live, from, to)) {
    const { id: interventionId, date, assignment } = visit;
    const { id: assignmentId, siteId, agentIds } = assignment;
    for (const userId of agentIds.filter(includes)) {
      const id = workTimeId(interventionId, userId);
      const work = { userId, date, siteId, interventionId, assignmentId };
      const workTime = unplanned.get(id) ?? NO_TIME;
      entries.push(entryOf(work, slotOf(visit), workTime, now));
      unplanned.delete(id);
    }
  }
  unplanned.forEach(time => entries.push(entryOf(time, NO_SLOT, time, now)));
  return sortBy(entries, orderOf);
};

/** A test for the entries of a person, a site and a team, each of which is optional. */
export const entryFilter =
  (records, { userId, siteId, teamId }) =>
  entry =>
    (!userId || entry.userId === userId) &&
    (!siteId || entry.siteId === siteId) &&
    (!teamId || records.get('users', entry.userId)?.teamId === teamId);
