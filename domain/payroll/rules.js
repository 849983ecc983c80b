import { getContractMin } from '../contracts/workContracts.js';
import { addDays, datesBetween, getWeekday, mondayOf } from '../time/dates.js';
import { getMonthPeriod } from '../time/months.js';

/** The Monday of each week that has a day in `month`. */
export const listMondays = month => {
  const { from, to } = getMonthPeriod(month);
  return datesBetween(mondayOf(from), to).filter(day => getWeekday(day) === 1);
};

/**
 * The dates whose work decides `month`: its first week in full, and a day on
 * each side, from which a journey can start.
 */
export const getWorkPeriod = month => {
  const { from, to } = getMonthPeriod(month);
  return { from: addDays(mondayOf(from), -1), to: addDays(to, 1) };
};

const getContractMinByUser = (records, monday) =>
  Object.fromEntries(
    records
      .all('work-contracts')
      .map(({ userId }) => [userId, getContractMin(records, userId, monday)]),
  );

/** The settings, holidays and contracts by which `month` is counted. Closing it stores them. */
export const buildRules = (records, month) => {
  const [{ nightStart, nightEnd, fullTimeWeeklyMin, travelGapMin }] =
    records.all('organizations');
  return {
    nightStart,
    nightEnd,
    fullTimeWeeklyMin,
    travelGapMin,
    holidayDates: records.all('holidays').map(({ date }) => date),
    holidaySites: records
      .all('sites')
      .filter(site => site.closedOnHolidays || site.closedOnHolidaysUntil),
    contractsByMonday: Object.fromEntries(
      listMondays(month).map(monday => [
        monday,
        getContractMinByUser(records, monday),
      ]),
    ),
  };
};
