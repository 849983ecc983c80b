import { groupBy } from '../records/groupBy.js';
import { compareValues } from '../text/sorting.js';

/**
 * One tap, stored as it was made.
 *
 * @typedef {object} ClockEvent
 * @property {string} id The idempotency key of its write.
 * @property {'start'|'pause'|'resume'|'stop'} type
 * @property {string} at The time of the tap.
 * @property {string} [receivedAt] Absent from events that version 1.0 stored.
 * @property {string} [deviceId]
 * @property {number} [sequence] Its position among the taps of `deviceId`.
 * @property {string} [claimedAt] The device's time, if it was in the future or too old to use as `at`.
 * @property {boolean} [clockWasSetBack] Whether `at` is an estimate, counted from the device's last sync.
 * @property {boolean} [planChanged] Whether the device showed an outdated site or slot.
 * @property {boolean} [afterDisabling] Whether it arrived after its author's account was disabled.
 * @property {boolean} [isScanned] Whether it came with the site's code.
 * @property {string} [by] The lead who tapped, if the clock's owner did not.
 */

const NEXT_STATES = {
  idle: { start: 'running', resume: 'running' },
  running: { pause: 'paused', stop: 'stopped' },
  paused: { start: 'running', resume: 'running', stop: 'stopped' },
  stopped: { start: 'running', resume: 'running' },
};

/** Returns the state of a clock after `event`, which may leave it unchanged. */
export const getNextState = (state, event) =>
  NEXT_STATES[state][event.type] ?? state;

export const isStart = ({ type }) => type === 'start' || type === 'resume';

export const isStop = ({ type }) => type === 'stop';

export const getOwnEvents = events => events.filter(({ by }) => !by);

/** Returns one list per device, of the `taps` that have a sequence, in that sequence. */
export const groupByDevice = taps => {
  const groups = groupBy(taps, ({ deviceId, sequence }) =>
    sequence === undefined ? [] : [deviceId],
  );
  return [...groups.values()].map(group =>
    group.sort((a, b) => a.sequence - b.sequence || compareValues(a.at, b.at)),
  );
};

// A stop sorts after the other taps of the same instant.
const getTimeKey = tap => tap.at + Number(isStop(tap));

/** Whether all of `taps` come from one device and are in its order, as is usual. */
const isOneDeviceSequence = taps =>
  taps.every((tap, index) => {
    if (index === 0) return true;
    const previous = taps[index - 1];
    if (previous.deviceId !== tap.deviceId) return false;
    return (previous.sequence ?? tap.sequence) === undefined
      ? previous.at < tap.at
      : previous.sequence < tap.sequence;
  });

/** Sorts `taps` by time, but never before an earlier tap of the same device. */
const sortTaps = taps => {
  if (isOneDeviceSequence(taps)) return taps;
  const keys = new Map(taps.map(tap => [tap, getTimeKey(tap)]));
  for (const deviceTaps of groupByDevice(taps)) {
    let latestKey = '';
    for (const tap of deviceTaps) {
      if (keys.get(tap) > latestKey) latestKey = keys.get(tap);
      keys.set(tap, latestKey);
    }
  }
  return [...taps].sort(
    (a, b) =>
      compareValues(keys.get(a), keys.get(b)) ||
      compareValues(a.deviceId ?? '', b.deviceId ?? '') ||
      compareValues(a.sequence, b.sequence),
  );
};

// A start without a device is refused after a stop. So a stop that is dated
// before such a start was tapped after it, on a clock that had gone backwards.
const moveStopsAfterStart = taps => {
  const startIndex = taps.findIndex(isStart);
  if (startIndex < 1 || taps[startIndex].deviceId) return taps;
  const stops = taps.slice(0, startIndex).filter(isStop);
  return [...taps.filter(tap => !stops.includes(tap)), ...stops];
};

// A lead's resume only undoes a lead's pause.
const appliesToClock = (leadTap, state, previousEvent) =>
  isStart(leadTap)
    ? state === 'paused' && Boolean(previousEvent.by)
    : getNextState(state, leadTap) !== state;

/**
 * Returns one person's events in order: all of `ownTaps`, and those of `leadTaps`
 * that move this clock. The result does not depend on the order of arrival.
 */
export const mergeEvents = (ownTaps, leadTaps) => {
  if (ownTaps.length === 0) return [];
  const [firstTap, ...laterTaps] = moveStopsAfterStart(sortTaps(ownTaps));
  const isReplaced = leadTap =>
    isStop(leadTap) && ownTaps.some(tap => isStop(tap) && tap.at >= leadTap.at);
  const pendingLeadTaps = sortTaps(leadTaps).filter(
    leadTap => leadTap.at >= firstTap.at && !isReplaced(leadTap),
  );

  const events = [];
  let state = 'idle';
  const addEvent = tap => {
    const startType = state === 'paused' ? 'resume' : 'start';
    const isMislabelled = isStart(tap) && tap.type !== startType;
    events.push(isMislabelled ? { ...tap, type: startType } : tap);
    state = getNextState(state, tap);
  };
  const addLeadEvent = leadTap => {
    if (appliesToClock(leadTap, state, events.at(-1))) addEvent(leadTap);
  };

  addEvent(firstTap);
  for (const tap of laterTaps) {
    while (pendingLeadTaps[0]?.at <= tap.at) {
      addLeadEvent(pendingLeadTaps.shift());
    }
    addEvent(tap);
  }
  pendingLeadTaps.forEach(addLeadEvent);
  return events;
};
