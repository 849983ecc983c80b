import { getAppointmentSlot } from '../appointments/appointments.js';
import { groupBy } from '../records/groupBy.js';
import { absencesBetween } from '../requests/absences.js';
import { sortBy } from '../text/sorting.js';
import { addDays } from '../time/dates.js';
import { memoize } from '../time/memoize.js';
import { getClosedState } from './closedDays.js';
import { createPlan, listOverlappingVisits } from './overlaps.js';
import { MAX_DATE, isRepeating, listVisits } from './visits.js';

/**
 * Why a person is not free for a plan.
 *
 * @typedef {object} Conflict
 * @property {'left' | 'absent' | 'unavailable' | 'visit' | 'appointment'} kind
 * @property {string} date The first day of the conflict. For `left`, the person's last day.
 * @property {number} dayCount At most the search's `maxDayCount`.
 * @property {object} [slot] The assignment, unavailability or appointment that overlaps, as a plan.
 */

/** Returns a lookup from a user id to the non-cancelled assignments that list it. */
export const indexAssignmentsByUser = (
  records,
  getUserIds = ({ agentIds }) => agentIds,
) => {
  const lists = groupBy(
    records.all('assignments').filter(({ cancelled }) => !cancelled),
    getUserIds,
  );
  return userId => lists.get(userId) ?? [];
};

const createUnavailabilityPlan = ({ weekdays, start, end, endsNextDay }) =>
  createPlan({
    date: '2000-01-01',
    weeklyRepeat: true,
    weekdays,
    everyWeeks: 1,
    repeatUntil: null,
    isAllDay: !start,
    start: start ?? '00:00',
    end: end ?? '24:00',
    endsNextDay,
  });

const buildConflicts = (kind, visits, slot) =>
  visits.length > 0
    ? [{ kind, date: visits[0].date, dayCount: visits.length, slot }]
    : [];

const findDeparture = (records, userId, plan) => {
  const lastDay = records.get('users', userId)?.lastDay;
  const isPlannedLater =
    lastDay &&
    listVisits(plan, { from: addDays(lastDay, 1), limit: 1 }).length > 0;
  return isPlannedLater ? [{ kind: 'left', date: lastDay, dayCount: 1 }] : [];
};

const findAbsences = (records, userId, plan, isCounted) => {
  const lastDate = isRepeating(plan) ? MAX_DATE : plan.date;
  return absencesBetween(records, userId, plan.date, lastDate).flatMap(
    ({ firstDay: from, lastDay: to }) => {
      const visits = listVisits(plan, { from, to, limit: Infinity });
      return buildConflicts('absent', visits.filter(isCounted));
    },
  );
};

const isReplacedBy = (plan, { id, assignment }) =>
  Boolean(plan.replacedId) &&
  assignment !== plan &&
  [id, assignment.seriesId].includes(plan.replacedId);

/**
 * Returns `findConflicts(userId, plan, { maxDayCount? })`, which lists a
 * person's {@link Conflict}s with `plan`. Closed visits do not count, nor does the visit
 * or series whose id is `plan.replacedId`. One finder shares its indexes between calls.
 */
export const createConflictFinder = ({ records, timeZone }) => {
  const getAssignments = indexAssignmentsByUser(records);
  const listCommitments = memoize(userId => [
    ...records.where('unavailabilities', { userId }).map(each => ({
      kind: 'unavailable',
      slot: createUnavailabilityPlan(each),
    })),
    ...getAssignments(userId).map(slot => ({ kind: 'visit', slot })),
    ...records
      .where('appointments', { agentId: userId, status: 'scheduled' })
      .map(each => ({
        kind: 'appointment',
        slot: createPlan(getAppointmentSlot(each, timeZone)),
      })),
  ]);

  return (userId, plan, { maxDayCount: limit = 1 } = {}) => {
    const isCounted = visit =>
      !isReplacedBy(plan, visit) && !getClosedState(records, visit);
    const overlaps = listCommitments(userId).flatMap(({ kind, slot }) =>
      buildConflicts(
        kind,
        listOverlappingVisits(plan, slot, { isCounted, limit }),
        slot,
      ),
    );
    return [
      ...findDeparture(records, userId, plan),
      ...sortBy(
        [...findAbsences(records, userId, plan, isCounted), ...overlaps],
        ({ date }) => date,
      ),
    ];
  };
};
