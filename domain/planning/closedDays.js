import { groupBy } from '../records/groupBy.js';
import { memoizeByIdentity } from '../time/memoize.js';

const indexClosuresBySite = memoizeByIdentity(closures =>
  groupBy(closures, ({ siteIds }) => siteIds),
);

const indexHolidaysByDate = memoizeByIdentity(
  holidays => new Map(holidays.map(holiday => [holiday.date, holiday])),
);

export const findHoliday = (records, date) =>
  indexHolidaysByDate(records.all('holidays')).get(date);

const isClosedOnHoliday = (site, date) =>
  Boolean(site) &&
  (site.closedOnHolidays || date <= (site.closedOnHolidaysUntil ?? ''));

/** Returns `{ reason }` if a closure or a holiday closes the site on `date`. */
export const findClosure = (records, siteId, date) => {
  const holiday = findHoliday(records, date);
  if (holiday && isClosedOnHoliday(records.get('sites', siteId), date)) {
    return { reason: holiday.name };
  }
  return indexClosuresBySite(records.all('closures'))
    .get(siteId)
    ?.find(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);
};

/** The state of `visit` if its site closes that day. A one-off or moved visit has none: it stands. */
export const getStateWhenClosed = ({ date, assignment }) => {
  const { id, seriesId, originalDate, replacesMonthly } = assignment;
  if (assignment.weeklyRepeat) return 'closed';
  if (assignment.monthlyRepeat) return 'to_reschedule';
  if (id === seriesId || originalDate !== date) return undefined;
  return replacesMonthly ? 'to_reschedule' : 'closed';
};

/** Returns closed or to_reschedule for a visit that a closed day takes off the plan. */
export const getClosedState = (records, visit) =>
  findClosure(records, visit.assignment.siteId, visit.date) &&
  getStateWhenClosed(visit);

export const isClosedState = state =>
  state === 'closed' || state === 'to_reschedule';
