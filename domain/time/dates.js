import { memoize } from './memoize.js';

// Calendar dates are `YYYY-MM-DD` strings. They sort as text, and their
// arithmetic runs on day numbers: moment's parser is too slow on a phone.

export const DAY_MS = 86_400_000;

export const MINUTE_MS = 60_000;

export const DAY_MINUTES = 24 * 60;

export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** From Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const getDayNumber = memoize(date => Date.parse(date) / DAY_MS);

const formatDayNumber = memoize(day =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

/** Returns the UTC date of the epoch time `ms`. */
export const formatUtcDate = ms => formatDayNumber(Math.floor(ms / DAY_MS));

export const addDays = (date, days) =>
  formatDayNumber(getDayNumber(date) + days);

export const countDaysBetween = (from, to) =>
  getDayNumber(to) - getDayNumber(from);

/** 1 for Monday to 7 for Sunday. Day 0 was a Thursday. */
export const getWeekday = date => ((getDayNumber(date) + 3) % 7) + 1;

/** Counts Monday-based weeks, for rhythms such as every other week. */
export const getWeekNumber = date => Math.floor((getDayNumber(date) + 3) / 7);

export const mondayOf = date => addDays(date, 1 - getWeekday(date));

export const datesBetween = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, days) =>
    addDays(from, days),
  );

export const minutesOfDay = memoize(
  time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
);

export const addMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const minutesBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
