import { addDays, addMinutes, minutesBetween } from '../time/dates.js';
import { dateAt, instantOf } from '../time/zone.js';
import {
  getClockState,
  getRecordedMs,
  getRecordedStart,
  replayClock,
} from './clock.js';
import { getOwnEvents, groupByDevice, isStop } from './events.js';
import { roundToMinutes } from './intervals.js';

/** In the order in which an entry lists them. */
const FLAGS = [
  'off_crew',
  'cancelled',
  'outside_times',
  'stopped_by_other',
  'over_plan',
  'left_running',
  'overlap',
  'short',
  'left_paused',
  'long_day',
  'during_absence',
  'received_late',
  'after_stop',
  'clock_error',
  'plan_changed',
  'after_disabling',
  'not_scanned',
  'changed_since_review',
];

// Hours that version 1.0 stored may have been paid, so these rules skip them.
const NON_RETROACTIVE_FLAGS = [
  'short',
  'left_paused',
  'long_day',
  'during_absence',
];

const EARLY_START_MIN = 120;
const OVER_PLAN_MIN = 120;
const LEFT_OPEN_MIN = 60;
const RECEIVED_LATE_MIN = 8 * 24 * 60;

export const LONG_DAY_MIN = 12 * 60;

// Ad-hoc work has no slot, so it is measured against a working day.
const WORKING_DAY_MIN = 480;

/** Whether a visit with this slot may start at the instant `at`. */
export const isStartTime = ({ startsAt, endsAt }, at, timeZone) => {
  const getMidnight = date => instantOf(date, '00:00', timeZone);
  if (at >= endsAt) {
    return at < getMidnight(addDays(dateAt(endsAt, timeZone), 1));
  }
  return (
    minutesBetween(at, startsAt) <= EARLY_START_MIN ||
    at >= getMidnight(dateAt(startsAt, timeZone))
  );
};

const getExpectedMinutes = ({ plannedMin }) => plannedMin ?? WORKING_DAY_MIN;

const isOutsideTimes = (workTime, timeZone) => {
  const { plannedEnd: endsAt, plannedMin } = workTime;
  if (!endsAt) return false;
  const slot = { startsAt: addMinutes(endsAt, -plannedMin), endsAt };
  return !isStartTime(slot, getRecordedStart(workTime), timeZone);
};

// A completion overrides a colleague's cancellation, but not the plan's or a lead's.
const isOnCancelledWork = ({ outcome, history }, stop) =>
  outcome === 'cancelled' ||
  history.some(
    ({ status, at, inPlan, movesClocks }) =>
      status === 'cancelled' &&
      (inPlan || (movesClocks && (!stop || stop.by || at < stop.at))),
  );

const runsBackwards = taps =>
  taps.some((tap, index) => tap.at < taps[index - 1]?.at);

const hasClockError = taps =>
  taps.some(({ claimedAt, clockWasSetBack }) => claimedAt || clockWasSetBack) ||
  groupByDevice(taps).some(runsBackwards) ||
  runsBackwards(taps.filter(({ sequence }) => sequence === undefined));

// Most taps arrive on their own day, which needs no date parsing.
const isReceivedLate = ({ at, receivedAt = at }) =>
  !receivedAt.startsWith(at.slice(0, 10)) &&
  minutesBetween(at, receivedAt) > RECEIVED_LATE_MIN;

/** Returns `{ [flag]: isRaised }` for the flags that a started entry's own events decide. */
export const getEventFlags = (workTime, intervention, timeZone) => {
  const { userId, events, plannedMin } = workTime;
  const taps = getOwnEvents(events);
  const { totalMs, stop } = replayClock(events);
  const recordedMin = roundToMinutes(totalMs);
  return {
    off_crew: !intervention.agentIds.includes(userId),
    cancelled: isOnCancelledWork(intervention, stop),
    outside_times: isOutsideTimes(workTime, timeZone),
    stopped_by_other: taps.length < events.length,
    over_plan: recordedMin > getExpectedMinutes(workTime) + OVER_PLAN_MIN,
    short: Boolean(stop && plannedMin) && recordedMin < plannedMin / 2,
    received_late: taps.some(isReceivedLate),
    after_stop: taps.slice(0, -1).some(isStop),
    clock_error: hasClockError(taps),
    plan_changed: taps.some(({ planChanged }) => planChanged),
    after_disabling: taps.some(({ afterDisabling }) => afterDisabling),
  };
};

export const isLeftRunning = (workTime, now) =>
  getClockState(workTime) === 'running' &&
  roundToMinutes(getRecordedMs(workTime, now)) >
    getExpectedMinutes(workTime) + LEFT_OPEN_MIN;

/** Returns the instant at which a started clock has run for its expected time. */
export const getExpectedEnd = workTime =>
  addMinutes(getRecordedStart(workTime), getExpectedMinutes(workTime));

export const isLeftPaused = (workTime, now) =>
  getClockState(workTime) === 'paused' &&
  minutesBetween(workTime.plannedEnd ?? getExpectedEnd(workTime), now) >=
    LEFT_OPEN_MIN;

const isFromVersion1 = ({ events, corrections }) =>
  ![...events, ...corrections].some(({ receivedAt }) => receivedAt);

const hasChangedSinceReview = ({ review, events }, flags) =>
  Boolean(review) &&
  (flags.some(flag => !review.flags.includes(flag)) ||
    events.some(({ id }) => !review.eventIds.includes(id)));

/**
 * Returns the flags of `workTime` after `changes`, which is `{ [flag]: isRaised }`.
 * Other flags keep their value, and `changed_since_review` follows from the rest.
 */
export const mergeFlags = (workTime, changes) => {
  const isRaised = flag => changes[flag] ?? workTime.flags.includes(flag);
  const isExempt = flag =>
    NON_RETROACTIVE_FLAGS.includes(flag) && isFromVersion1(workTime);
  const flags = FLAGS.filter(
    flag =>
      flag !== 'changed_since_review' && isRaised(flag) && !isExempt(flag),
  );
  return hasChangedSinceReview(workTime, flags)
    ? [...flags, 'changed_since_review']
    : flags;
};

export const setFlags = (workTime, changes) => ({
  ...workTime,
  flags: mergeFlags(workTime, changes),
});

/** Whether `flags` holds one that no lead has accepted or corrected. */
export const hasOpenFlags = ({ flags, review }) =>
  review ? flags.includes('changed_since_review') : flags.length > 0;
