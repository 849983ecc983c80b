import { buildBusyRefusal } from './serverBusy.js';

/**
 * Returns `run(key, work, signal?)`, which runs at most `concurrency` pieces of
 * work at once, and `concurrencyPerKey` of one key. A free slot goes to the key
 * with the fewest running, and among those to the one that started work least
 * recently. A key that has `maxQueuedPerKey` waiting gets a 429. `signal`
 * withdraws work that has not started.
 */
export const createFairQueue = ({
  concurrency,
  concurrencyPerKey,
  maxQueuedPerKey = Infinity,
}) => {
  const queuesByKey = new Map();
  let runningCount = 0;
  let startCount = 0;

  const findNextQueue = () =>
    [...queuesByKey.values()]
      .filter(queue => queue.waiting.size > 0)
      .filter(queue => queue.runningCount < concurrencyPerKey)
      .sort(
        (a, b) => a.runningCount - b.runningCount || a.lastStart - b.lastStart,
      )[0];

  const startNext = () => {
    const queue = runningCount < concurrency && findNextQueue();
    if (!queue) return;
    const [start] = queue.waiting;
    queue.waiting.delete(start);
    queue.runningCount += 1;
    runningCount += 1;
    startCount += 1;
    queue.lastStart = startCount;
    start();
  };

  const deleteIfIdle = queue => {
    if (queue.runningCount + queue.waiting.size > 0) return;
    queuesByKey.delete(queue.key);
  };

  const acquireSlot = (queue, signal) =>
    new Promise((start, reject) => {
      signal?.addEventListener('abort', () => {
        if (!queue.waiting.delete(start)) return;
        deleteIfIdle(queue);
        reject(signal.reason);
      });
      queue.waiting.add(start);
      startNext();
    });

  const releaseSlot = queue => {
    queue.runningCount -= 1;
    runningCount -= 1;
    deleteIfIdle(queue);
    startNext();
  };

  return async (key, work, signal) => {
    signal?.throwIfAborted();
    if (!queuesByKey.has(key)) {
      queuesByKey.set(key, {
        key,
        waiting: new Set(),
        runningCount: 0,
        lastStart: 0,
      });
    }
    const queue = queuesByKey.get(key);
    if (queue.waiting.size >= maxQueuedPerKey) throw buildBusyRefusal();

    await acquireSlot(queue, signal);
    try {
      return await work();
    } finally {
      releaseSlot(queue);
    }
  };
};
