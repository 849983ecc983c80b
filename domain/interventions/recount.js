import isEqual from 'fast-deep-equal';
import { createOverlay } from '../records/overlay.js';
import { addDays, datesBetween } from '../time/dates.js';
import { getWorkedIntervals } from './clock.js';
import { LONG_DAY_MIN, mergeFlags, setFlags } from './flags.js';
import { intersectIntervals } from './intervals.js';
import { buildClaim, resolveOverlaps } from './overlaps.js';
import { EMPTY_WORK_TIME } from './workTimes.js';

// Overlapping entries are looked up by `date`. In UTC, an entry's time normally
// lies within a day of its date. The few that do not are marked `isOffDate`.

const getUtcDate = instant => instant.slice(0, 10);

/** Returns the smallest interval that holds all of `intervals`, or null for none. */
const getSpan = intervals => {
  if (intervals.length === 0) return null;
  let { start, end } = intervals[0];
  for (const interval of intervals) {
    if (interval.start < start) start = interval.start;
    if (interval.end > end) end = interval.end;
  }
  return { start, end };
};

const isOffDate = (span, date) =>
  span !== null &&
  (getUtcDate(span.start) < addDays(date, -1) ||
    getUtcDate(span.end) > addDays(date, 1));

/** Returns the entries of `userId` that have time within `span`. */
const findWorkTimesWithin = (records, userId, span) => {
  if (!span) return [];
  const dates = datesBetween(
    addDays(getUtcDate(span.start), -1),
    addDays(getUtcDate(span.end), 1),
  );
  return dates
    .flatMap(date => records.where('work-times', { userId, date }))
    .filter(workTime => !workTime.isOffDate)
    .concat(records.where('work-times', { userId, isOffDate: true }))
    .filter(workTime =>
      getWorkedIntervals(workTime).some(interval =>
        intersectIntervals(interval, span),
      ),
    );
};

/** `nearbyTimes` must include each of that person's entries that overlaps `workTime`. */
const applyOverlaps = (workTime, nearbyTimes) => {
  const claim = buildClaim(workTime);
  const { workedMin, excludedIntervals, hasOverlap } = resolveOverlaps(
    claim,
    nearbyTimes.map(nearby => buildClaim(nearby)),
  );
  return {
    ...workTime,
    flags: mergeFlags(workTime, { overlap: hasOverlap }),
    workedMin,
    excludedIntervals,
    isOffDate: isOffDate(getSpan(claim.intervals), workTime.date),
  };
};

/** Returns those of one person's `workTimes` on one date whose `long_day` changes. */
const listLongDayChanges = workTimes => {
  const totalMin = workTimes.reduce((sum, { workedMin }) => sum + workedMin, 0);
  const isLong = ({ workedMin }) => totalMin > LONG_DAY_MIN && workedMin > 0;
  return workTimes
    .filter(
      workTime => isLong(workTime) !== workTime.flags.includes('long_day'),
    )
    .map(workTime => setFlags(workTime, { long_day: isLong(workTime) }));
};

/**
 * Returns the changed `workTime`, and those of the same person's other entries
 * whose counted minutes, `overlap` or `long_day` it changes.
 */
export const recountWorkTime = (workTime, storedRecords) => {
  const { id, userId, date } = workTime;
  const previous = storedRecords
    .where('work-times', { interventionId: workTime.interventionId })
    .find(stored => stored.id === id) ?? { id, date, ...EMPTY_WORK_TIME };
  const claim = buildClaim(workTime);
  const previousClaim = buildClaim(previous);
  // Starting or resuming ends no stretch, so it needs no lookup.
  if (previous.date === date && isEqual(claim, previousClaim)) {
    return [workTime];
  }

  const { records, stage, changes } = createOverlay(storedRecords);
  const save = changed => stage({ save: { 'work-times': [changed] } });

  const nearbyTimes = findWorkTimesWithin(
    storedRecords,
    userId,
    getSpan(claim.intervals.concat(previousClaim.intervals)),
  ).filter(nearby => nearby.id !== id);
  save(applyOverlaps(workTime, nearbyTimes));
  for (const nearby of nearbyTimes) {
    const span = getSpan(getWorkedIntervals(nearby));
    const recounted = applyOverlaps(
      nearby,
      findWorkTimesWithin(records, userId, span),
    );
    if (!isEqual(recounted, nearby)) save(recounted);
  }

  const dates = [previous, workTime, ...nearbyTimes].map(each => each.date);
  for (const day of new Set(dates)) {
    const dayWorkTimes = records.where('work-times', { userId, date: day });
    listLongDayChanges(dayWorkTimes).forEach(save);
  }
  return changes().map(({ record }) => record);
};
