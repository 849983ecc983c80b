import { MINUTE_MS } from '../time/dates.js';
import { getCorrection, getWorkedIntervals, getWorkedMs } from './clock.js';
import {
  getTotalMs,
  intersectIntervals,
  mergeIntervals,
  roundToMinutes,
} from './intervals.js';

const TOLERATED_OVERLAP_MS = 5 * MINUTE_MS;

/** Returns what `workTime` claims, as `resolveOverlaps` takes it. A running stretch ends at `now`. */
export const buildClaim = (workTime, now) => ({
  id: workTime.id,
  isCorrected: Boolean(getCorrection(workTime)),
  intervals: getWorkedIntervals(workTime, now),
  workedMs: getWorkedMs(workTime, now),
});

// Corrected before recorded, then the later start, then the greater id.
const getPriority = (claim, interval) =>
  `${Number(claim.isCorrected)} ${interval.start} ${claim.id}`;

/**
 * Makes each minute of `claim` count once among the same person's `claims`.
 * `excludedIntervals` are its parts that go to another entry, and `workedMin`
 * is what remains.
 */
export const resolveOverlaps = (claim, claims) => {
  const lostIntervals = [];
  let hasOverlap = false;

  for (const other of claims.filter(({ id }) => id !== claim.id)) {
    const sharedIntervals = [];
    for (const interval of claim.intervals) {
      for (const otherInterval of other.intervals) {
        const shared = intersectIntervals(interval, otherInterval);
        if (!shared) continue;
        sharedIntervals.push(shared);
        if (getPriority(other, otherInterval) > getPriority(claim, interval)) {
          lostIntervals.push(shared);
        }
      }
    }
    hasOverlap ||= getTotalMs(sharedIntervals) > TOLERATED_OVERLAP_MS;
  }

  const excludedIntervals = mergeIntervals(lostIntervals);
  return {
    excludedIntervals,
    workedMin: roundToMinutes(claim.workedMs - getTotalMs(excludedIntervals)),
    hasOverlap,
  };
};
