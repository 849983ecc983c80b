import { MINUTE_MS, addMinutes } from '../time/dates.js';
import { memoizeByIdentity } from '../time/memoize.js';
import { getNextState, isStart } from './events.js';
import { getTotalMs, subtractIntervals } from './intervals.js';

const computeReplay = events => {
  const stretches = [];
  let state = 'idle';
  let runningSince = null;
  let stop = null;
  let latestEnd = '';

  const addStretch = (start, end) => {
    if (end <= start) return;
    // Stretches only overlap after the device's clock went backwards.
    const alreadyCounted = start < latestEnd ? stretches : [];
    stretches.push(...subtractIntervals([{ start, end }], alreadyCounted));
    if (end > latestEnd) latestEnd = end;
  };

  for (const event of events) {
    const nextState = getNextState(state, event);
    if (nextState === state) continue;
    if (state === 'running') {
      // A stop from a clock that was reset runs backwards, and counts nothing.
      addStretch(
        runningSince,
        event.claimedAt < event.at ? event.claimedAt : event.at,
      );
    }
    state = nextState;
    runningSince = state === 'running' ? event.at : null;
    stop = state === 'stopped' ? event : null;
  }
  return { stretches, totalMs: getTotalMs(stretches), runningSince, stop };
};

/**
 * Replays ordered `events`. `stretches` are the disjoint intervals during which
 * the clock ran, for `totalMs`, without the one that is still running since
 * `runningSince`. `stop` is the event that left the clock stopped. It is memoised,
 * because one tap reads the same list many times.
 */
export const replayClock = memoizeByIdentity(computeReplay);

/** Returns the correction that counts, which is the latest, or null. */
export const getCorrection = ({ corrections }) => corrections.at(-1) ?? null;

/** Returns 'idle', 'running', 'paused' or 'stopped'. A correction stops the clock. */
export const getClockState = workTime =>
  getCorrection(workTime)
    ? 'stopped'
    : workTime.events.reduce(getNextState, 'idle');

export const isClockOpen = workTime =>
  ['running', 'paused'].includes(getClockState(workTime));

/** Returns the lead's event that left the clock paused or stopped, or null. */
export const findLeadInterruption = workTime => {
  if (getCorrection(workTime)) return null;
  const { events } = workTime;
  const event =
    getClockState(workTime) === 'paused'
      ? events.at(-1)
      : replayClock(events).stop;
  return event?.by ? event : null;
};

export const getRecordedStart = ({ events }) =>
  events.find(isStart)?.at ?? null;

/** Whether the person attended: they started, or a lead entered more than 0 minutes. */
export const hasWorked = workTime => {
  const correction = getCorrection(workTime);
  return correction ? correction.workedMin > 0 : workTime.events.some(isStart);
};

/** Returns the corrected or else the recorded start, or null without attendance. */
export const getStartTime = workTime =>
  hasWorked(workTime)
    ? (getCorrection(workTime)?.startedAt ?? getRecordedStart(workTime))
    : null;

// A correction does not say when its break was, so the break is centred.
const getCorrectedIntervals = ({ startedAt, endedAt, breakMin, workedMin }) => {
  if (!startedAt || workedMin === 0) return [];
  const breakStart = addMinutes(startedAt, Math.floor(workedMin / 2));
  return subtractIntervals(
    [{ start: startedAt, end: endedAt }],
    [{ start: breakStart, end: addMinutes(breakStart, breakMin) }],
  );
};

const getRunningIntervals = ({ stretches, runningSince }, now) =>
  runningSince && now > runningSince
    ? subtractIntervals([{ start: runningSince, end: now }], stretches)
    : [];

const getRecordedIntervals = ({ events }, now) => {
  const replay = replayClock(events);
  return replay.stretches.concat(getRunningIntervals(replay, now));
};

/** Returns the tapped duration. A running stretch ends at `now`, and is omitted without it. */
export const getRecordedMs = ({ events }, now) => {
  const replay = replayClock(events);
  return replay.totalMs + getTotalMs(getRunningIntervals(replay, now));
};

/** Returns the corrected or else the tapped intervals, before overlaps are resolved. */
export const getWorkedIntervals = (workTime, now) => {
  const correction = getCorrection(workTime);
  return correction
    ? getCorrectedIntervals(correction)
    : getRecordedIntervals(workTime, now);
};

/** Returns the corrected or else the tapped duration, before overlaps are resolved. */
export const getWorkedMs = (workTime, now) => {
  const correction = getCorrection(workTime);
  return correction
    ? correction.workedMin * MINUTE_MS
    : getRecordedMs(workTime, now);
};
