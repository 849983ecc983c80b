import { createFairQueue } from '../limits/fairQueue.js';

/**
 * `runNativeWork(key, work, signal?)` queues hashing and image decoding, which run on
 * Node's own four threads. Compression and files need those too, so one stays free.
 */
export const runNativeWork = createFairQueue({
  concurrency: 3,
  concurrencyPerKey: 2,
});
