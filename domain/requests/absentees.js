import { reaches } from '../people/roles.js';
import { getAttendanceState, isUnavailable } from '../planning/attendance.js';
import { isOneOff } from '../planning/parts.js';
import { expandVisits, isRepeating } from '../planning/visits.js';
import { byName, sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { absencesBetween } from './absences.js';

export const MAX_PERIOD_DAYS = 62;

/** Returns a lookup from a user id to the non-cancelled assignments that list it. */
export const indexAssignmentsByUser = (records, getUserIds) => {
  const lists = new Map();
  for (const assignment of records.all('assignments')) {
    for (const userId of assignment.cancelled ? [] : getUserIds(assignment)) {
      if (!lists.has(userId)) lists.set(userId, []);
      lists.get(userId).push(assignment);
    }
  }
  return userId => lists.get(userId) ?? [];
};

const getCurrentAndReplacedIds = (records, assignment) => {
  const { agentIds, formerAgentIds, seriesId } = assignment;
  if (isRepeating(assignment)) return agentIds;
  // Someone who left the series for good was not replaced on this day.
  const isReplacedForOneDay = userId =>
    isOneOff(assignment) ||
    records
      .where('assignments', { seriesId })
      .some(
        run =>
          run.agentIds.includes(userId) &&
          run.skippedDates.includes(assignment.originalDate),
      );
  return [...agentIds, ...formerAgentIds.filter(isReplacedForOneDay)];
};

// A disabled account has no last day, so only an absence yields later visits.
const findLaterVisits = (userId, absences, assignments, period) => {
  const lastDay = addDays(period.from, MAX_PERIOD_DAYS - 1);
  const ownAssignments = assignments.filter(({ agentIds }) =>
    agentIds.includes(userId),
  );
  const visits = expandVisits(ownAssignments, addDays(period.to, 1), lastDay);
  return sortBy(
    visits.filter(({ date }) =>
      absences.some(absence => date <= absence.lastDay),
    ),
    ({ date }) => date,
  );
};

/**
 * Returns `{ user, absences, visits, toCover, laterVisits }` for each of the
 * actor's people who is absent or disabled between `from` and `to`. `visits`
 * includes reassigned ones. `laterVisits` are those of `absences` after `to`.
 */
export const findAbsentees = (from, to, context) => {
  const { records, actor, now, timeZone } = context;
  const getAssignments = indexAssignmentsByUser(records, assignment =>
    getCurrentAndReplacedIds(records, assignment),
  );
  // A night shift that started yesterday may still be running.
  const firstDate = from === dateAt(now, timeZone) ? addDays(from, -1) : from;

  const buildAbsentee = user => {
    const absences = absencesBetween(records, user.id, firstDate, to);
    if (user.active && absences.length === 0) return null;

    const assignments = getAssignments(user.id);
    const isAssigned = visit => visit.assignment.agentIds.includes(user.id);
    const visits = sortBy(
      expandVisits(assignments, firstDate, to)
        .filter(({ date }) => isUnavailable(records, user.id, date))
        .filter(visit =>
          isAssigned(visit)
            ? getAttendanceState(visit, user.id, context) === 'to_cover'
            : visit.date >= from,
        ),
      ({ date, assignment }) => date + assignment.start,
    );
    const hasReturned = absences.every(({ lastDay }) => lastDay < from);
    if (hasReturned && visits.length === 0) return null;
    return {
      user,
      absences,
      visits,
      toCover: visits.filter(isAssigned),
      laterVisits: findLaterVisits(user.id, absences, assignments, {
        from,
        to,
      }),
    };
  };

  const people = records
    .all('users')
    .filter(({ id }) => reaches(records, actor, id));
  return byName(people).map(buildAbsentee).filter(Boolean);
};
