import { sortBy } from '../text/sorting.js';
import {
  addDays,
  datesBetween,
  getWeekNumber,
  getWeekday,
} from '../time/dates.js';
import { memoize } from '../time/memoize.js';
import { instantOf } from '../time/zone.js';
import { isMonthlyDate } from './monthlyRepeat.js';

/** The slowest rhythm has a visit within this many days. */
export const LONGEST_GAP_DAYS = 371;

export const MAX_DATE = '2099-12-31';

const parseDay = memoize(date => ({
  date,
  weekday: getWeekday(date),
  week: getWeekNumber(date),
}));

/** Whether `schedule` has more than one date. */
export const isRepeating = schedule =>
  schedule.weeklyRepeat || Boolean(schedule.monthlyRepeat);

const isScheduled = (schedule, { date, weekday, week }) => {
  const { repeatUntil, everyWeeks } = schedule;
  if (repeatUntil !== null && date > repeatUntil) return false;
  if (date < schedule.date) return false;
  if (!schedule.weeklyRepeat) {
    return schedule.monthlyRepeat
      ? isMonthlyDate(schedule, date)
      : schedule.date === date;
  }
  return (
    schedule.weekdays.includes(weekday) &&
    (everyWeeks === 1 ||
      (week - getWeekNumber(schedule.rhythmFrom)) % everyWeeks === 0)
  );
};

/** Whether `schedule` includes `date`, even if an exception replaces that visit. */
export const isScheduledOn = (schedule, date) =>
  isScheduled(schedule, parseDay(date));

const occursOn = (assignment, day) =>
  isScheduled(assignment, day) && !assignment.skippedDates.includes(day.date);

export const buildVisit = (assignment, date) => ({
  id: `${assignment.seriesId}_${assignment.originalDate ?? date}`,
  date,
  assignment,
});

/** Returns `expandVisits` for one period, as a function of the assignments. */
export const createVisitExpander = (from, to) => {
  const days = datesBetween(from, to).map(parseDay);
  return assignments => {
    const visits = [];
    for (const day of days) {
      for (const assignment of assignments) {
        if (occursOn(assignment, day))
          visits.push(buildVisit(assignment, day.date));
      }
    }
    return visits;
  };
};

/**
 * The dated occurrences of assignments, as `{ id, date, assignment }`. A visit
 * is known by its series and original date; its intervention takes that id.
 */
export const expandVisits = (assignments, from, to) =>
  createVisitExpander(from, to)(assignments);

/** Returns the assignment's visit on `date`, or undefined if it has none. */
export const getVisitOn = (assignment, date) =>
  occursOn(assignment, parseDay(date))
    ? buildVisit(assignment, date)
    : undefined;

/** Returns up to `limit` visits of `assignment` between the dates `from` and `to`. */
export const listVisits = (
  assignment,
  { from = assignment.date, to = MAX_DATE, limit },
) => {
  const visits = [];
  const lastDate = isRepeating(assignment)
    ? assignment.repeatUntil
    : assignment.date;
  let date = from > assignment.date ? from : assignment.date;
  while (visits.length < limit && date <= to && date <= (lastDate ?? to)) {
    const visit = getVisitOn(assignment, date);
    if (visit) visits.push(visit);
    date = addDays(date, 1);
  }
  return visits;
};

export const inTimeOrder = visits =>
  sortBy(visits, ({ id, date, assignment }) => date + assignment.start + id);

/** An assignment's next visit, or its last once it has ended. */
export const nearestVisit = (assignment, today) => {
  const { date, repeatUntil } = assignment;
  const from = date > today ? date : today;
  const last = repeatUntil ?? date;
  return (
    expandVisits([assignment], from, addDays(from, LONGEST_GAP_DAYS))[0] ??
    expandVisits([assignment], addDays(last, -LONGEST_GAP_DAYS), last).at(-1)
  );
};

export const firstVisitDate = (from, weekdays) =>
  datesBetween(from, addDays(from, 6)).find(day =>
    weekdays.includes(getWeekday(day)),
  );

/** Returns everyone who was ever on `parts` and is not in `agentIds`. */
export const getFormerAgentIds = (parts, agentIds) => {
  const everyone = parts.flatMap(part => [
    ...part.formerAgentIds,
    ...part.agentIds,
  ]);
  return [...new Set(everyone)].filter(id => !agentIds.includes(id));
};

/** Whether the current or a former schedule of `assignment` includes `date`. */
const wasScheduledOn = (assignment, date) => {
  const day = parseDay(date);
  return [assignment, ...assignment.formerSchedules].some(schedule =>
    isScheduled(schedule, day),
  );
};

const locateVisit = (records, assignmentId, date) => {
  const named = records.get('assignments', assignmentId);
  const seriesId = named?.seriesId ?? assignmentId;
  const day = parseDay(date);
  const parts = records.where('assignments', { seriesId });
  const holders = [named, ...parts].filter(
    part => part && wasScheduledOn(part, date),
  );
  const holder =
    holders.find(part => part === named && !isRepeating(part)) ??
    parts.find(part => part.originalDate === date) ??
    parts.find(part => isRepeating(part) && occursOn(part, day)) ??
    holders[0];
  if (!holder) return {};

  const visit = buildVisit(holder, isRepeating(holder) ? date : holder.date);
  return { visit, holders, isPlanned: occursOn(holder, parseDay(visit.date)) };
};

/** The visit of a series on a date, or moved from it, by the id of any of its parts. */
export const findPlannedVisit = (records, assignmentId, date) => {
  const { visit, isPlanned } = locateVisit(records, assignmentId, date);
  return isPlanned ? visit : undefined;
};

/**
 * The same for a phone that was offline while the series was edited. A visit
 * that is off the plan comes back as cancelled, and whoever ever had it is
 * among its former agents.
 */
export const findVisit = (records, assignmentId, date) => {
  const { visit, holders, isPlanned } = locateVisit(
    records,
    assignmentId,
    date,
  );
  if (!visit) return undefined;

  const { assignment } = visit;
  return {
    ...visit,
    assignment: {
      ...assignment,
      cancelled: assignment.cancelled || !isPlanned,
      formerAgentIds: getFormerAgentIds(
        [assignment, ...holders],
        assignment.agentIds,
      ),
    },
  };
};

export const lastDayOf = ({ date, assignment }) =>
  assignment.endsNextDay ? addDays(date, 1) : date;

// Nested, so that a lookup builds no key.
const getInstantsInZone = memoize(timeZone =>
  memoize(date => memoize(time => instantOf(date, time, timeZone))),
);

const getInstant = (date, time, timeZone) =>
  getInstantsInZone(timeZone)(date)(time);

const getEndInstant = (visit, timeZone) =>
  getInstant(lastDayOf(visit), visit.assignment.end, timeZone);

export const visitTimes = (visit, timeZone) => ({
  startsAt: getInstant(visit.date, visit.assignment.start, timeZone),
  endsAt: getEndInstant(visit, timeZone),
});

export const hasEnded = (visit, { now, timeZone }) =>
  getEndInstant(visit, timeZone) <= now;

/**
 * The last day on which `assignment` shows, or null while it goes on.
 * A cancelled series shows for a week, not for ever.
 */
export const getLastShownDay = assignment => {
  if (!isRepeating(assignment)) return assignment.date;
  return assignment.cancelled
    ? addDays(assignment.date, 6)
    : assignment.repeatUntil;
};
