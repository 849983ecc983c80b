import {
  getClockState,
  getCorrection,
  getRecordedMs,
  getStartTime,
  getWorkedIntervals,
  getWorkedMs,
  isClockOpen,
  replayClock,
} from './clock.js';
import {
  hasOpenFlags,
  isLeftPaused,
  isLeftRunning,
  mergeFlags,
  setFlags,
} from './flags.js';
import {
  getTotalMs,
  mergeIntervals,
  roundToMinutes,
  subtractIntervals,
} from './intervals.js';
import { buildClaim, resolveOverlaps } from './overlaps.js';

/** Whether `workTime` needs review, or can come to need it with time alone. */
export const isTimeUnresolved = workTime =>
  hasOpenFlags(workTime) || isClockOpen(workTime);

// Nobody knows when a clock left running should have stopped, so its last stretch counts nothing.
const getRunningEnd = (workTime, now) =>
  getCorrection(workTime) || isLeftRunning(workTime, now) ? undefined : now;

/** Returns the stored flags, with those that depend on `now`. */
export const getCurrentFlags = (workTime, now) =>
  isClockOpen(workTime)
    ? mergeFlags(workTime, {
        left_running: isLeftRunning(workTime, now),
        left_paused: isLeftPaused(workTime, now),
      })
    : workTime.flags;

/**
 * Returns what `workTime` counts for at `now`. `workedMin` and `intervals` apply
 * its correction and omit what overlapping entries take. `recordedMin` is the
 * time as it was tapped.
 */
export const getCountedTime = (workTime, now) => {
  const { events, review, excludedIntervals } = workTime;
  const correction = getCorrection(workTime);
  const runningEnd = getRunningEnd(workTime, now);
  const startedAt = getStartTime(workTime);
  const endedAt = correction?.endedAt ?? replayClock(events).stop?.at ?? null;
  const flags = getCurrentFlags(workTime, now);
  return {
    workedMin: roundToMinutes(
      getWorkedMs(workTime, runningEnd) - getTotalMs(excludedIntervals),
    ),
    recordedMin: roundToMinutes(getRecordedMs(workTime, runningEnd)),
    intervals: subtractIntervals(
      getWorkedIntervals(workTime, runningEnd),
      excludedIntervals,
    ),
    clock: getClockState(workTime),
    startedAt,
    endedAt: startedAt && endedAt,
    flags,
    correction,
    review,
    needsReview: hasOpenFlags({ flags, review }),
  };
};

const excludeRunningOverlaps = (workTime, claims) => {
  const claim = claims.find(({ id }) => id === workTime.id);
  const { excludedIntervals, hasOverlap } = resolveOverlaps(claim, claims);
  return {
    ...setFlags(workTime, hasOverlap ? { overlap: true } : {}),
    excludedIntervals: mergeIntervals([
      ...workTime.excludedIntervals,
      ...excludedIntervals,
    ]),
  };
};

/** Returns, by user id, the start of the earliest running stretch that counts at `now`. */
const findRunningStarts = (workTimes, now) => {
  const starts = new Map();
  for (const workTime of workTimes) {
    if (getClockState(workTime) !== 'running') continue;
    if (isLeftRunning(workTime, now)) continue;
    const { runningSince } = replayClock(workTime.events);
    const earliest = starts.get(workTime.userId) ?? now;
    if (runningSince < earliest) starts.set(workTime.userId, runningSince);
  }
  return starts;
};

/**
 * Returns `getCountedTime` for each of `workTimes`, by id. Overlaps of finished
 * stretches are stored. This also resolves those of stretches that are running.
 */
export const countWorkTimes = (workTimes, now) => {
  const runningStarts = findRunningStarts(workTimes, now);
  const claimsByUser = new Map([...runningStarts.keys()].map(id => [id, []]));
  const contestedIds = new Set();
  for (const workTime of workTimes) {
    const runningStart = runningStarts.get(workTime.userId);
    if (!runningStart) continue;
    const claim = buildClaim(workTime, getRunningEnd(workTime, now));
    if (!claim.intervals.some(({ end }) => end > runningStart)) continue;
    claimsByUser.get(workTime.userId).push(claim);
    contestedIds.add(workTime.id);
  }

  return new Map(
    workTimes.map(workTime => {
      const resolved = contestedIds.has(workTime.id)
        ? excludeRunningOverlaps(workTime, claimsByUser.get(workTime.userId))
        : workTime;
      return [workTime.id, getCountedTime(resolved, now)];
    }),
  );
};
