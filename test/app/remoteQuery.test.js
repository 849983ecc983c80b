import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startRemoteQuery } from '../../src/API/remoteQuery.js';

const LATENCY_MS = 100;

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Starts a query whose nth response is n, and collects its outcomes. */
const startCountingQuery = () => {
  const outcomes = [];
  let requestCount = 0;
  const load = () =>
    new Promise(resolve => {
      setTimeout(resolve, LATENCY_MS, ++requestCount);
    });
  const query = startRemoteQuery(load, outcome => outcomes.push(outcome));
  return { query, outcomes };
};

test('a change after a quiet period reloads at once', async () => {
  const { query, outcomes } = startCountingQuery();
  await vi.advanceTimersByTimeAsync(5000);

  query.invalidate();
  await vi.advanceTimersByTimeAsync(LATENCY_MS);

  expect(outcomes).toEqual([{ data: 1 }, { data: 2 }]);
});

test('changes during a request cause one more request', async () => {
  const { query, outcomes } = startCountingQuery();

  query.invalidate();
  query.invalidate();
  await vi.runAllTimersAsync();

  expect(outcomes).toEqual([{ data: 1 }, { data: 2 }]);
});

test('ten changes a second back off to two requests a minute', async () => {
  const { query, outcomes } = startCountingQuery();

  const interval = setInterval(query.invalidate, 100);
  await vi.advanceTimersByTimeAsync(125_000);
  clearInterval(interval);

  // At about 0, 2, 6, 14, 30, 60, 90 and 120 seconds.
  expect(outcomes).toHaveLength(8);
});

test.for([
  ['a request', LATENCY_MS / 2],
  ['a cooldown', LATENCY_MS * 2],
])('an urgent change during %s skips the cooldown', async ([, delayMs]) => {
  const { query, outcomes } = startCountingQuery();
  await vi.advanceTimersByTimeAsync(delayMs);

  query.invalidate({ isUrgent: true });
  await vi.advanceTimersByTimeAsync(LATENCY_MS * 2);

  expect(outcomes).toEqual([{ data: 1 }, { data: 2 }]);
});

test('a stopped query drops the response that was in flight', async () => {
  const { query, outcomes } = startCountingQuery();

  query.stop();
  await vi.runAllTimersAsync();

  expect(outcomes).toEqual([]);
});
