import { OPEN_STATUSES } from '../interventions/interventions.js';
import { groupBy } from '../records/groupBy.js';
import { sortBy } from '../text/sorting.js';
import { addDays, minutesOfDay, mondayOf } from '../time/dates.js';
import { getClosedState } from './closedDays.js';
import { getLockReason } from './locks.js';
import { getEndMinute } from './overlaps.js';
import { reachesDate } from './parts.js';
import { buildVisit, expandVisits, isRepeating } from './visits.js';

const WEEKS_PER_MONTH = 52 / 12;

const getVisitsPerWeek = ({
  weeklyRepeat,
  weekdays,
  everyWeeks,
  monthlyRepeat,
}) => {
  if (weeklyRepeat) return weekdays.length / everyWeeks;
  return monthlyRepeat ? 1 / (monthlyRepeat.everyMonths * WEEKS_PER_MONTH) : 0;
};

export const getSlotMinutes = slot =>
  getEndMinute(slot) - minutesOfDay(slot.start);

/** The minutes that `assignment` takes each of its crew in an average week. A one-off takes none. */
export const getWeeklyMinutes = assignment =>
  getSlotMinutes(assignment) * getVisitsPerWeek(assignment);

/** The minutes of the visits of `assignments` in the week of `date`, without the visit `excludedId`. */
export const sumMinutesInWeek = (records, assignments, date, excludedId) =>
  expandVisits(assignments, mondayOf(date), addDays(mondayOf(date), 6))
    .filter(visit => visit.id !== excludedId && !getClosedState(records, visit))
    .reduce((sum, { assignment }) => sum + getSlotMinutes(assignment), 0);

/** Whether `part` can hold a visit from the date `from` that has neither started nor ended. */
export const isEditableFrom = (part, from, context) =>
  isRepeating(part)
    ? reachesDate(part, from)
    : part.date >= from && !getLockReason(buildVisit(part, part.date), context);

/**
 * Returns `{ seriesId, parts, assignment }` for each series in `parts`. `assignment`
 * is its first planned run, or else day, and undefined if none is on the plan.
 */
export const groupBySeries = parts => {
  const partsBySeriesId = groupBy(
    sortBy(parts, ({ date }) => date),
    ({ seriesId }) => [seriesId],
  );
  return [...partsBySeriesId].map(([seriesId, seriesParts]) => {
    const plannedParts = seriesParts.filter(
      part => !part.cancelled && reachesDate(part, part.date),
    );
    const assignment = plannedParts.find(isRepeating) ?? plannedParts[0];
    return { seriesId, parts: seriesParts, assignment };
  });
};

/** The series and one-offs that `userId` is on from the date `from`, as `groupBySeries` returns them. */
export const findSeriesFrom = (context, userId, from) =>
  groupBySeries(
    context.records
      // The server fetches whole only the person's own parts.
      .where('assignments', {}, ['agentIds'])
      .filter(({ agentIds }) => agentIds.includes(userId))
      .flatMap(({ id }) => context.records.get('assignments', id) ?? [])
      .filter(part => isEditableFrom(part, from, context)),
  );

/** The open ad-hoc jobs of `userId` that are due from `from`. From today, overdue ones count too. */
export const findJobsFrom = ({ records, today }, userId, from) =>
  records
    .all('sites')
    // The server's index of open work starts with the site.
    .flatMap(({ id: siteId }) =>
      OPEN_STATUSES.flatMap(status =>
        records.where('interventions', { siteId, status, adHoc: true }, [
          'agentIds',
          'date',
        ]),
      ),
    )
    .filter(
      ({ agentIds, date }) =>
        agentIds.includes(userId) && (date >= from || from <= today),
    )
    .flatMap(({ id }) => records.get('interventions', id) ?? []);

/** The minutes that the series among `assignments` take in an average week from the date `from`. */
export const sumWeeklyMinutes = (assignments, from) =>
  groupBySeries(
    assignments.filter(
      part => isRepeating(part) && !part.cancelled && reachesDate(part, from),
    ),
  ).reduce((sum, { assignment }) => sum + getWeeklyMinutes(assignment), 0);

/** The working time of an average week. A series that has no crew yet counts as one person. */
export const sumCrewMinutes = assignments =>
  assignments.reduce(
    (sum, assignment) =>
      sum +
      getWeeklyMinutes(assignment) * Math.max(1, assignment.agentIds.length),
    0,
  );
