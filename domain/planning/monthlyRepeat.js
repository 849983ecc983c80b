import { addDays, datesBetween, getWeekday } from '../time/dates.js';
import { memoize } from '../time/memoize.js';

const LAST_ORDINAL = -1;

export const ORDINALS = [1, 2, 3, 4, LAST_ORDINAL];

const getMonthNumber = memoize(
  date => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)),
);

const getDayOfMonth = date => Number(date.slice(8));

/** 1 for the month's first occurrence of the weekday of `date`, up to 5. */
const getOrdinal = date => Math.ceil(getDayOfMonth(date) / 7);

const isInLastDays = (date, dayCount) =>
  getMonthNumber(addDays(date, dayCount)) > getMonthNumber(date);

/** Whether `date` is the day that a monthly repeat names in its month. */
export const matchesDay = ({ day, weekday, ordinal }, date) => {
  if (day) {
    const dayOfMonth = getDayOfMonth(date);
    return dayOfMonth === day || (dayOfMonth < day && isInLastDays(date, 1));
  }
  if (getWeekday(date) !== weekday) return false;
  return ordinal === LAST_ORDINAL
    ? isInLastDays(date, 7)
    : getOrdinal(date) === ordinal;
};

/** Whether `date` matches `monthlyRepeat`, counting months from that of `rhythmFrom`. */
export const isMonthlyDate = ({ monthlyRepeat, rhythmFrom }, date) => {
  const monthCount = getMonthNumber(date) - getMonthNumber(rhythmFrom);
  return (
    monthCount % monthlyRepeat.everyMonths === 0 &&
    matchesDay(monthlyRepeat, date)
  );
};

// The same weekday of two consecutive months is at most five weeks apart.
const MAX_DAYS_TO_MATCH = 35;

/** The first match on or after `from`, in whichever month. */
export const getFirstMonthlyDate = (from, monthlyRepeat) =>
  datesBetween(from, addDays(from, MAX_DAYS_TO_MATCH)).find(date =>
    matchesDay(monthlyRepeat, date),
  );
