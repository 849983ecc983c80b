import { hasWorked } from '../interventions/clock.js';
import { workTimeId } from '../interventions/workTimes.js';
import { getInactiveReason } from '../people/inactivePeriods.js';
import { hasLeftBy } from '../people/leaving.js';
import { indexAbsencesByUser } from '../requests/absences.js';
import { minutesBetween } from '../time/dates.js';
import { getClosedState } from './closedDays.js';
import { getAssignmentTime } from './history.js';
import { visitTimes } from './visits.js';

export const NO_START_MINUTES = 15;

// It runs for every visit of a week, so it uses an index rather than a query each time.
const hasAbsence = (records, userId, date) =>
  Boolean(
    indexAbsencesByUser(records.all('requests'))
      .get(userId)
      ?.some(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay),
  );

/** Whether the person is disabled, has left by `date`, or is absent on it. */
export const isUnavailable = (records, userId, date) => {
  const user = records.get('users', userId);
  return (
    user?.active === false ||
    hasLeftBy(user, date) ||
    hasAbsence(records, userId, date)
  );
};

/** Whether `userId` has tapped Start on `visit`, or had time entered for it. */
export const hasStarted = (records, visit, userId) => {
  const workTime = records.get('work-times', workTimeId(visit.id, userId));
  if (!workTime) return false;
  return workTime.workedMin > 0 || hasWorked(workTime);
};

/** Returns planned, in_progress, paused, done, cancelled, closed or to_reschedule, whatever the time. */
export const getWorkStatus = (records, visit) => {
  const intervention = records.get('interventions', visit.id);
  const status = intervention?.outcome ?? intervention?.status ?? 'planned';
  if (status !== 'planned') return status;
  if (visit.assignment.cancelled) return 'cancelled';
  return getClosedState(records, visit) ?? 'planned';
};

const isStartOverdue = (instant, now) =>
  instant < now && minutesBetween(instant, now) >= NO_START_MINUTES;

/** One crew member's state: started, cancelled, closed, absent, to_cover, missed, no_start or planned. */
export const getAttendanceState = (visit, userId, context) => {
  const { records, now, timeZone } = context;
  const { assignment, date } = visit;
  const status = getWorkStatus(records, visit);
  if (status !== 'planned' && hasStarted(records, visit, userId)) {
    return 'started';
  }
  if (status === 'cancelled') return 'cancelled';
  if (getClosedState(records, visit)) return 'closed';

  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  if (endsAt <= now) {
    const isAway =
      getInactiveReason(records.get('users', userId), date, startsAt) ||
      hasAbsence(records, userId, date);
    if (isAway) return 'absent';
    return getAssignmentTime(assignment, userId) < endsAt
      ? 'missed'
      : 'planned';
  }
  if (isUnavailable(records, userId, date)) {
    return status === 'done' ? 'absent' : 'to_cover';
  }
  // Someone who joins a visit that has begun gets the same grace period.
  const joinedAt = assignment.crewChangeTimes[userId] ?? startsAt;
  const isLate = isStartOverdue(startsAt, now) && isStartOverdue(joinedAt, now);
  return isLate ? 'no_start' : 'planned';
};

/** Returns `{ userId, state }` for each member of the crew. */
export const getAttendance = (visit, context) =>
  visit.assignment.agentIds.map(userId => ({
    userId,
    state: getAttendanceState(visit, userId, context),
  }));
