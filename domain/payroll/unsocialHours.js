import { roundToMinutes } from '../interventions/intervals.js';
import {
  DAY_MS,
  MINUTE_MS,
  formatUtcDate,
  getWeekday,
  minutesOfDay,
} from '../time/dates.js';
import { toWallClockSpans } from '../time/zone.js';

const isSunday = date => getWeekday(date) === 7;

/** Splits a wall-clock span into `{ date, startMs, endMs }`, counted from each date's midnight. */
const splitAtMidnight = ([startMs, endMs]) => {
  const parts = [];
  for (let day = Math.floor(startMs / DAY_MS); day * DAY_MS < endMs; day += 1) {
    parts.push({
      date: formatUtcDate(day * DAY_MS),
      startMs: Math.max(0, startMs - day * DAY_MS),
      endMs: Math.min(DAY_MS, endMs - day * DAY_MS),
    });
  }
  return parts;
};

const getOverlapMs = ({ startMs, endMs }, fromMs, toMs) =>
  Math.max(0, Math.min(endMs, toMs) - Math.max(startMs, fromMs));

const getNightMs = (part, { nightStart, nightEnd }) => {
  const fromMs = minutesOfDay(nightStart) * MINUTE_MS;
  const toMs = minutesOfDay(nightEnd) * MINUTE_MS;
  return fromMs < toMs
    ? getOverlapMs(part, fromMs, toMs)
    : getOverlapMs(part, 0, toMs) + getOverlapMs(part, fromMs, DAY_MS);
};

/**
 * The night, Sunday and holiday minutes of `time`, by the wall clock. `spans` are
 * its counted `{ startMs, endMs }`. Without any, it counts on its date, by day.
 */
export const countUnsocialMinutes = (time, spans, rules, timeZone) => {
  const isHoliday = date => rules.holidayDates.includes(date);
  if (spans.length === 0) {
    return {
      nightMin: 0,
      sundayMin: isSunday(time.date) ? time.workedMin : 0,
      holidayMin: isHoliday(time.date) ? time.workedMin : 0,
    };
  }

  let [nightMs, sundayMs, holidayMs] = [0, 0, 0];
  for (const { startMs, endMs } of spans) {
    for (const wallSpan of toWallClockSpans(startMs, endMs, timeZone)) {
      for (const part of splitAtMidnight(wallSpan)) {
        nightMs += getNightMs(part, rules);
        if (isSunday(part.date)) sundayMs += part.endMs - part.startMs;
        if (isHoliday(part.date)) holidayMs += part.endMs - part.startMs;
      }
    }
  }
  return {
    nightMin: roundToMinutes(nightMs),
    sundayMin: roundToMinutes(sundayMs),
    holidayMin: roundToMinutes(holidayMs),
  };
};
