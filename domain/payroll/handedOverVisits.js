import { getAssignmentTime } from '../planning/history.js';
import { reachesDate } from '../planning/parts.js';
import { expandVisits, isRepeating } from '../planning/visits.js';
import { absencesBetween, isAbsent } from '../requests/absences.js';
import { addDays } from '../time/dates.js';

// A long weekend before an absence, or between two, is no return to work.
const MAX_GAP_DAYS = 3;

/** The day after the absences of `userId` that follow each other from `date`, or `date` without any. */
const getReturnDate = (records, userId, date) => {
  const gapEnd = addDays(date, MAX_GAP_DAYS);
  const [absence] = absencesBetween(records, userId, date, gapEnd);
  return absence
    ? getReturnDate(records, userId, addDays(absence.lastDay, 1))
    : date;
};

/**
 * The visits in `period` that `handover` took from its person, on the days of an
 * absence that it began with. A series that they were given since takes their place.
 */
export const listHandedOverVisits = (records, handover, period) => {
  const { userId, createdAt } = handover;
  const assignments = records.all('assignments');
  const formerParts = assignments.filter(
    part =>
      part.formerAgentIds.includes(userId) &&
      part.crewChangeTimes[userId] >= createdAt,
  );
  const newRuns = assignments.filter(
    part =>
      isRepeating(part) &&
      part.agentIds.includes(userId) &&
      getAssignmentTime(part, userId) > createdAt,
  );
  const returnDate = getReturnDate(records, userId, handover.from);

  return expandVisits(formerParts, period.from, period.to).filter(
    ({ date }) =>
      handover.from <= date &&
      date < returnDate &&
      isAbsent(records, userId, date) &&
      !newRuns.some(run => run.date <= date && reachesDate(run, date)),
  );
};
