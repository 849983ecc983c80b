import { getCountedTime } from '../interventions/countedTime.js';
import { EMPTY_WORK_TIME, plannedMinutes } from '../interventions/workTimes.js';
import { expandVisits, visitTimes } from '../planning/visits.js';

export const needsReview = entry => entry.needsReview;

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

const NO_SLOT = { plannedMin: 0 };

const entryOf = (work, slot, workTime, now) => {
  const { intervals, ...time } = getCountedTime(workTime, now);
  const isUnstarted = time.clock === 'idle';
  const isOver =
    time.correction ||
    time.clock === 'stopped' ||
    (isUnstarted && slot.plannedEnd <= now);
  return {
    userId: work.userId,
    date: work.date,
    siteId: work.siteId,
    interventionId: work.interventionId,
    // Only unstarted visits need these two, which would add a fifth to a month's size.
    assignmentId: isUnstarted ? work.assignmentId : undefined,
    plannedStart: isUnstarted ? slot.plannedStart : undefined,
    plannedMin: slot.plannedMin,
    differenceMin: isOver ? time.workedMin - slot.plannedMin : null,
    ...time,
  };
};

const compare = (a, b) => (a < b ? -1 : Number(a > b));

const startOf = entry => entry.plannedStart ?? entry.startedAt ?? '';

const inReviewOrder = (a, b) =>
  needsReview(b) - needsReview(a) ||
  compare(a.date, b.date) ||
  compare(startOf(a), startOf(b));

const byPersonAndVisit = workTimes => {
  const people = new Map();
  for (const time of workTimes) {
    if (!people.has(time.userId)) people.set(time.userId, new Map());
    people.get(time.userId).set(time.interventionId, time);
  }
  return people;
};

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
  const unmatched = byPersonAndVisit(
    workTimes.filter(
      ({ date, userId }) => date >= from && date <= to && includes(userId),
    ),
  );
  const slotOf = slotFinder(timeZone);
  const live = assignments.filter(({ cancelled }) => !cancelled);
  const entries = [];

  for (const visit of expandVisits(live, from, to)) {
    const { id: interventionId, date, assignment } = visit;
    const { id: assignmentId, siteId, agentIds } = assignment;
    for (const userId of agentIds.filter(includes)) {
      const times = unmatched.get(userId);
      const work = { userId, date, siteId, interventionId, assignmentId };
      const workTime = times?.get(interventionId) ?? EMPTY_WORK_TIME;
      entries.push(entryOf(work, slotOf(visit), workTime, now));
      times?.delete(interventionId);
    }
  }
  for (const times of unmatched.values()) {
    times.forEach(time => entries.push(entryOf(time, NO_SLOT, time, now)));
  }
  return entries.sort(inReviewOrder);
};

/** A test for the entries of a person, a site and a team, each of which is optional. */
export const entryFilter =
  (records, { userId, siteId, teamId }) =>
  entry =>
    (!userId || entry.userId === userId) &&
    (!siteId || entry.siteId === siteId) &&
    (!teamId || records.get('users', entry.userId)?.teamId === teamId);
