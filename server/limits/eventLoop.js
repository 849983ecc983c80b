import { setImmediate } from 'node:timers/promises';
import { createFairQueue } from './fairQueue.js';

// A pull needs several turns of the event loop, so no organisation may make each of them long.
const TIME_SLICE_MS = 2;
const REQUESTS_PER_TURN = 8;

const enqueueCallback = createFairQueue({
  concurrency: Infinity,
  concurrencyPerKey: REQUESTS_PER_TURN,
});

/** Resolves for at most REQUESTS_PER_TURN callers with one `key`, such as an organisation's id, in each turn of the event loop. */
export const waitForLoopTurn = key => enqueueCallback(key, setImmediate);

/** Returns a function for a long loop to await, which lets other requests run after each time slice. */
export const createTimeSlicer = () => {
  let sliceStartTime = performance.now();

  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    await setImmediate();
    sliceStartTime = performance.now();
  };
};

/** Like `items.map(transform)`, and lets other requests run after each time slice. */
export const mapInSlices = async (items, transform) => {
  const yieldIfDue = createTimeSlicer();
  const results = [];
  for (const item of items) {
    results.push(transform(item));
    await yieldIfDue();
  }
  return results;
};
