import { hasLeftBy } from '../people/leaving.js';
import { reaches } from '../people/roles.js';
import { getAttendanceState, isUnavailable } from '../planning/attendance.js';
import { getClosedState } from '../planning/closedDays.js';
import { indexAssignmentsByUser } from '../planning/conflicts.js';
import { getRemovedAgentIds } from '../planning/history.js';
import { isOneOff } from '../planning/parts.js';
import {
  expandVisits,
  inTimeOrder,
  isRepeating,
  isScheduledOn,
} from '../planning/visits.js';
import { getVisitState } from '../planning/visitState.js';
import { byName, sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { absencesBetween } from './absences.js';

export const MAX_PERIOD_DAYS = 62;

/** Who was taken off the single visit of `assignment`, by Cover or by a one-day change. */
export const getReplacedIds = (records, assignment) => {
  const { id, seriesId, originalDate } = assignment;
  if (isRepeating(assignment)) return [];
  // Someone who left the series for good was not replaced on this day, unless
  // they had been taken off the day first.
  const wasOnRun = (run, userId) =>
    !run.formerAgentIds.includes(userId) ||
    assignment.crewChangeTimes[userId] < run.crewChangeTimes[userId];
  const isReplacedForOneDay = userId =>
    isOneOff(assignment) ||
    records
      .where('assignments', { seriesId })
      .some(
        run =>
          isRepeating(run) &&
          isScheduledOn(run, originalDate) &&
          wasOnRun(run, userId),
      );
  const hasDeclined = userId =>
    records
      .where('cover-requests', { userId, status: 'declined' })
      .some(({ assignmentIds }) => assignmentIds.includes(id));
  return getRemovedAgentIds(assignment).filter(
    userId => isReplacedForOneDay(userId) && !hasDeclined(userId),
  );
};

// A night shift that started yesterday may still be running.
const getFirstDate = (from, { now, timeZone }) =>
  from === dateAt(now, timeZone) ? addDays(from, -1) : from;

/** The visits to cover between `from` and `to` that have nobody on them, in time order. */
export const findUnassignedVisits = (from, to, context) => {
  const assignments = context.records
    .all('assignments')
    .filter(({ agentIds }) => agentIds.length === 0);
  return inTimeOrder(
    expandVisits(assignments, getFirstDate(from, context), to).filter(
      visit => getVisitState(visit, context) === 'to_cover',
    ),
  );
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
 * actor's people who is absent, disabled or gone between `from` and `to`. `visits`
 * includes reassigned ones. `laterVisits` are those of `absences` after `to`.
 */
export const findAbsentees = (from, to, context) => {
  const { records, actor } = context;
  const getAssignments = indexAssignmentsByUser(records, assignment => [
    ...assignment.agentIds,
    ...getReplacedIds(records, assignment),
  ]);
  const firstDate = getFirstDate(from, context);

  const buildAbsentee = user => {
    const absences = absencesBetween(records, user.id, firstDate, to);
    const isEmployed = user.active && !hasLeftBy(user, to);
    if (isEmployed && absences.length === 0) return null;

    const assignments = getAssignments(user.id);
    const isAssigned = visit => visit.assignment.agentIds.includes(user.id);
    const visits = inTimeOrder(
      expandVisits(assignments, firstDate, to)
        .filter(({ date }) => isUnavailable(records, user.id, date))
        .filter(visit =>
          isAssigned(visit)
            ? getAttendanceState(visit, user.id, context) === 'to_cover'
            : visit.date >= from &&
              visit.assignment.agentIds.length > 0 &&
              !getClosedState(records, visit),
        ),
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
