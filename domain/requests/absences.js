import { groupBy } from '../records/groupBy.js';
import { countDaysBetween } from '../time/dates.js';
import { memoizeByIdentity } from '../time/memoize.js';

export const ABSENCE_OUTCOMES = ['accepted', 'refused'];

export const ABSENCE_KINDS = ['paid_leave', 'sick', 'unpaid', 'other'];

// Catches a mistyped year.
const LONGEST_DAYS = 366;

const lastDayProblem = (firstDay, lastDay) => {
  if (!lastDay) return 'required';
  if (lastDay < firstDay) return 'before_first_day';
  return countDaysBetween(firstDay, lastDay) >= LONGEST_DAYS && 'over_a_year';
};

export const getDayRangeProblems = ({ firstDay, lastDay }) => ({
  firstDay: !firstDay && 'required',
  lastDay: lastDayProblem(firstDay, lastDay),
});

/** A person's accepted absences that touch these days. */
export const absencesBetween = (records, userId, from, to) =>
  records
    .where('requests', { authorId: userId, outcome: 'accepted' })
    .filter(({ firstDay, lastDay }) => firstDay <= to && from <= lastDay);

/** Returns the person's accepted absence on `date`, if any. */
export const findAbsence = (records, userId, date) =>
  absencesBetween(records, userId, date, date)[0];

export const isAbsent = (records, userId, date) =>
  Boolean(findAbsence(records, userId, date));

/** Returns the accepted absences among `requests`, as a Map by user id. */
export const indexAbsencesByUser = memoizeByIdentity(requests =>
  groupBy(
    requests.filter(({ outcome }) => outcome === 'accepted'),
    ({ authorId }) => [authorId],
  ),
);

/** Returns the author's other absences, pending or accepted, that share a day with this one. */
export const findOverlappingAbsences = (
  records,
  { id, authorId, firstDay, lastDay },
) =>
  records
    .where('requests', { authorId, type: 'absence' })
    .filter(other => other.id !== id && other.outcome !== 'refused')
    .filter(other => other.firstDay <= lastDay && firstDay <= other.lastDay);

/** Returns the `{ firstDay, lastDay }` that an absence had before each amendment, oldest first. */
export const listPreviousDays = ({ history }) =>
  history.flatMap(({ previousDays }) => previousDays ?? []);
