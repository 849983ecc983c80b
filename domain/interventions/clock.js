import { MINUTE_MS } from '../time/dates.js';

// One person's clock is a list of `{ id, type, at }` events, oldest first. A
// stop that someone else imposed also says `by` whom.

const STATE_AFTER = {
  start: 'running',
  resume: 'running',
  pause: 'paused',
  stop: 'stopped',
};

const EVENT_FOR = {
  idle: { in_progress: 'start' },
  running: { paused: 'pause', done: 'stop', cancelled: 'stop' },
  paused: { in_progress: 'resume', done: 'stop', cancelled: 'stop' },
  stopped: {},
};

/** 'idle', 'running', 'paused' or 'stopped'. */
export const clockState = (events = []) =>
  STATE_AFTER[events.at(-1)?.type] ?? 'idle';

export const isClockOpen = events =>
  ['running', 'paused'].includes(clockState(events));

export const ownEvents = (events = []) => events.filter(({ by }) => !by);

/** The events after their owner asks for a status. Time never runs backwards. */
export const withTap = (events, { id, status, at }) => {
  const [first, ...rest] = events;
  const type = EVENT_FOR[clockState(events)][status];
  if (type) {
    const latest = events.at(-1)?.at;
    return [...events, { id, type, at: latest > at ? latest : at }];
  }
  // They had started earlier, on a phone that had no signal.
  const isEarlierStart = status === 'in_progress' && at < first.at;
  return isEarlierStart ? [{ ...first, at }, ...rest] : events;
};

/** A stretch that is still running counts up to `now`, or not at all without it. */
export const workedMs = (events, now) =>
  events.reduce((total, { type, at }, index) => {
    const until = events[index + 1]?.at ?? now;
    return STATE_AFTER[type] === 'running' && until > at
      ? total + Date.parse(until) - Date.parse(at)
      : total;
  }, 0);

export const workedMinutes = (events, now) =>
  Math.round(workedMs(events, now) / MINUTE_MS);
