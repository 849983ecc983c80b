import { sortBy } from '../text/sorting.js';
import { MINUTE_MS } from '../time/dates.js';

// An interval is `{ start, end }`, two ISO instants in UTC, which sort as text.

export const getTotalMs = intervals =>
  intervals.reduce(
    (totalMs, { start, end }) => totalMs + Date.parse(end) - Date.parse(start),
    0,
  );

export const roundToMinutes = ms => Math.round(ms / MINUTE_MS);

/** Returns the interval that `first` and `second` share, or null. */
export const intersectIntervals = (first, second) => {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;
  return start < end ? { start, end } : null;
};

const subtractInterval = (interval, removed) => {
  if (!intersectIntervals(interval, removed)) return [interval];
  return [
    { start: interval.start, end: removed.start },
    { start: removed.end, end: interval.end },
  ].filter(({ start, end }) => start < end);
};

/** Returns the parts of `intervals` that lie outside all of `removedIntervals`. */
export const subtractIntervals = (intervals, removedIntervals) =>
  removedIntervals.reduce(
    (parts, removed) => parts.flatMap(part => subtractInterval(part, removed)),
    intervals,
  );

/** Returns the union of `intervals` as disjoint intervals in time order. */
export const mergeIntervals = intervals => {
  const merged = [];
  for (const { start, end } of sortBy(intervals, interval => interval.start)) {
    const last = merged.at(-1);
    if (!last || last.end < start) merged.push({ start, end });
    else if (last.end < end) last.end = end;
  }
  return merged;
};
