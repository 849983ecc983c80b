import { getClockState } from '../interventions/clock.js';
import { getAttendanceState } from '../planning/attendance.js';
import { expandVisits, visitTimes } from '../planning/visits.js';
import { sortBy } from '../text/sorting.js';
import { addDays, addMinutes } from '../time/dates.js';
import { dateAt } from '../time/zone.js';

const MINUTES_BEFORE_VISIT = 15;
const MINUTES_BEFORE_APPOINTMENT = 60;
const MINUTES_PAST_PLANNED_END = 15;

const DAYS_AHEAD = 7;

// iOS keeps 64 waiting notifications, and Android 50.
export const MOST_REMINDERS = 40;

const listVisitReminders = ({ records, userId, now, timeZone }) => {
  const today = dateAt(now, timeZone);
  const ownAssignments = records
    .all('assignments')
    .filter(each => !each.cancelled && each.agentIds.includes(userId));

  return expandVisits(ownAssignments, today, addDays(today, DAYS_AHEAD))
    .map(visit => ({ ...visit, ...visitTimes(visit, timeZone) }))
    .filter(
      visit =>
        visit.startsAt > now &&
        getAttendanceState(visit, userId, { records, now, timeZone }) ===
          'planned',
    )
    .map(({ id, date, startsAt, assignment }) => ({
      id: `visit ${id}`,
      dueAt: addMinutes(startsAt, -MINUTES_BEFORE_VISIT),
      category: 'assignment',
      code: 'reminder.visit',
      params: { siteId: assignment.siteId, date, at: startsAt },
      targetType: 'assignments',
      targetId: assignment.id,
    }));
};

const listAppointmentReminders = ({ records, userId, now }) =>
  records
    .all('appointments')
    .filter(
      ({ status, at, agentId, organiserId }) =>
        status === 'scheduled' &&
        at > now &&
        [agentId, organiserId].includes(userId),
    )
    .map(({ id, at, agentId, organiserId }) => ({
      id: `appointment ${id}`,
      dueAt: addMinutes(at, -MINUTES_BEFORE_APPOINTMENT),
      category: 'appointment',
      code: 'reminder.appointment',
      params: { at, userId: userId === agentId ? organiserId : agentId },
      targetType: 'appointments',
      targetId: id,
    }));

const listClockReminders = ({ records, userId }) =>
  records
    .where('work-times', { userId })
    .filter(workTime => getClockState(workTime) === 'running')
    .map(({ interventionId }) => records.get('interventions', interventionId))
    .filter(intervention => intervention?.plannedEnd)
    .map(({ id, siteId, plannedEnd }) => ({
      id: `clock ${id}`,
      dueAt: addMinutes(plannedEnd, MINUTES_PAST_PLANNED_END),
      category: 'intervention',
      code: 'reminder.clock',
      params: { siteId, at: plannedEnd },
      targetType: 'interventions',
      targetId: id,
    }));

/**
 * What a user's own phone should tell them, soonest first: notifications with a
 * `dueAt`. One that is overdue stays while it is still true, as phones may ring late.
 */
export const remindersFor = context => {
  const { records, userId } = context;
  const switches = records.get('preferences', userId)?.notifyCategories;
  const reminders = [
    listVisitReminders,
    listAppointmentReminders,
    listClockReminders,
  ]
    .flatMap(find => find(context))
    .filter(({ category }) => switches?.[category] !== false);
  return sortBy(reminders, ({ dueAt }) => dueAt).slice(0, MOST_REMINDERS);
};
