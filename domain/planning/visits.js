import { addDays, datesBetween, weekNumber, weekdayOf } from '../time/dates.js';
import { instantOf } from '../time/zone.js';

const dayOf = date => ({
  date,
  weekday: weekdayOf(date),
  week: weekNumber(date),
});

const occursOn = (assignment, { date, weekday, week }) => {
  if (!assignment.weeklyRepeat) return assignment.date === date;
  const { repeatUntil, everyWeeks } = assignment;
  return (
    date >= assignment.date &&
    (repeatUntil === null || date <= repeatUntil) &&
    assignment.weekdays.includes(weekday) &&
    !assignment.skippedDates.includes(date) &&
    (everyWeeks === 1 ||
      (week - weekNumber(assignment.rhythmFrom)) % everyWeeks === 0)
  );
};

/**
 * The dated occurrences of assignments, as `{ id, date, assignment }`. A visit
 * is known by its series and original date; its intervention takes that id.
 */
export const expandVisits = (assignments, from, to) => {
  const visits = [];
  for (const day of datesBetween(from, to).map(dayOf)) {
    for (const assignment of assignments) {
      if (!occursOn(assignment, day)) continue;
      const id = `${assignment.seriesId}_${assignment.originalDate ?? day.date}`;
      visits.push({ id, date: day.date, assignment });
    }
  }
  return visits;
};

/** The visit of a series on a date, from the id of any part of that series. */
export const findVisit = (records, assignmentId, date) => {
  const seriesId =
    records.get('assignments', assignmentId)?.seriesId ?? assignmentId;
  const parts = records.where('assignments', { seriesId });
  const moved = parts.find(({ originalDate }) => originalDate === date);
  const [visit] = moved
    ? expandVisits([moved], moved.date, moved.date)
    : expandVisits(parts, date, date);
  return visit;
};

export const visitTimes = ({ date, assignment }, timeZone) => ({
  startsAt: instantOf(date, assignment.start, timeZone),
  endsAt: instantOf(
    assignment.endsNextDay ? addDays(date, 1) : date,
    assignment.end,
    timeZone,
  ),
});
