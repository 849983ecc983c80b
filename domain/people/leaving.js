import { addDays } from '../time/dates.js';
import { dateAt, timeAt } from '../time/zone.js';

// Leaves time to finish and sync a last night shift.
const DISABLING_TIME = '12:00';

/** Whether `date` is after the leaving date of `user`. */
export const hasLeftBy = (user, date) =>
  Boolean(user?.lastDay) && user.lastDay < date;

/** At `now`, accounts whose leaving date is on or before the returned date are due to be disabled. */
export const getLatestExpiredDay = (now, timeZone) =>
  addDays(
    dateAt(now, timeZone),
    timeAt(now, timeZone) < DISABLING_TIME ? -2 : -1,
  );
