import isEqual from 'fast-deep-equal';
import { createOverlay } from '../records/overlay.js';
import { addDays, datesBetween } from '../time/dates.js';
import { getWorkedIntervals } from './clock.js';
import { LONG_DAY_MIN, setFlags } from './flags.js';
import { intersectIntervals } from './intervals.js';
import { buildClaim, resolveOverlaps } from './overlaps.js';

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

/** Returns the claims of the entries of `userId` that have time within `span`. */
const findClaims = (records, userId, span) => {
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
    )
    .map(workTime => buildClaim(workTime));
};

const applyOverlaps = (workTime, records) => {
  const claim = buildClaim(workTime);
  const span = getSpan(claim.intervals);
  const { workedMin, excludedIntervals, hasOverlap } = resolveOverlaps(
    claim,
    findClaims(records, workTime.userId, span),
  );
  return {
    ...setFlags(workTime, { overlap: hasOverlap }),
    workedMin,
    excludedIntervals,
    isOffDate: isOffDate(span, workTime.date),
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
    .find(stored => stored.id === id);
  const span = getSpan([
    ...buildClaim(workTime).intervals,
    ...(previous ? buildClaim(previous).intervals : []),
  ]);
  // A first start has no finished stretch, so it needs no lookup.
  if (!span && workTime.corrections.length === 0) return [workTime];

  const { records, stage, changes } = createOverlay(storedRecords);
  const save = changed => stage({ save: { 'work-times': [changed] } });
  const saveIfChanged = recounted => {
    if (!isEqual(recounted, records.get('work-times', recounted.id))) {
      save(recounted);
    }
  };

  save(workTime);
  const nearbyIds = findClaims(records, userId, span).map(claim => claim.id);
  const dates = new Set([previous?.date ?? date]);
  for (const affectedId of new Set([id, ...nearbyIds])) {
    const affected = records.get('work-times', affectedId);
    saveIfChanged(applyOverlaps(affected, records));
    dates.add(affected.date);
  }
  for (const day of dates) {
    const dayWorkTimes = records.where('work-times', { userId, date: day });
    listLongDayChanges(dayWorkTimes).forEach(save);
  }
  return changes().map(({ record }) => record);
};
