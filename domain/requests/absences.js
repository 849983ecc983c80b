import { daysBetween } from '../time/dates.js';

export const ABSENCE_OUTCOMES = ['accepted', 'refused'];

// Catches a mistyped year.
const LONGEST_DAYS = 366;

const lastDayProblem = (firstDay, lastDay) => {
  if (!lastDay) return 'required';
  if (lastDay < firstDay) return 'before_first_day';
  return daysBetween(firstDay, lastDay) >= LONGEST_DAYS && 'over_a_year';
};

export const absenceProblems = ({ firstDay, lastDay }) => ({
  firstDay: !firstDay && 'required',
  lastDay: lastDayProblem(firstDay, lastDay),
});

/** The accepted absence that keeps this person away on a date, if there is one. */
export const absenceOn = (records, userId, date) =>
  records
    .where('requests', { authorId: userId, outcome: 'accepted' })
    .find(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);

export const isAbsent = (records, userId, date) =>
  Boolean(absenceOn(records, userId, date));
