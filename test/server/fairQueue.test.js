import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createFairQueue } from '../../server/limits/fairQueue.js';

/** Each job is named after its key, as in `a1`, and runs until `finish(name)`. */
const createHarness = limits => {
  const run = createFairQueue(limits);
  const finishers = new Map();
  const add = (name, signal) =>
    run(
      name[0],
      () => new Promise(resolve => finishers.set(name, resolve)),
      signal,
    );
  return {
    add,
    addAll: names => names.forEach(name => add(name)),
    finish: async name => {
      await setImmediate();
      finishers.get(name)();
    },
    listStarted: async () => {
      await setImmediate();
      return [...finishers.keys()];
    },
  };
};

test('one key cannot take every slot', async () => {
  const queue = createHarness({ concurrency: 3, concurrencyPerKey: 2 });

  queue.addAll(['a1', 'a2', 'a3', 'b1', 'c1']);

  expect(await queue.listStarted()).toEqual(['a1', 'a2', 'b1']);
});

test('keys take turns, however long their queues are', async () => {
  const queue = createHarness({ concurrency: 1, concurrencyPerKey: 1 });
  queue.addAll(['a1', 'a2', 'a3', 'b1', 'b2']);

  for (const name of ['a1', 'b1', 'a2', 'b2']) await queue.finish(name);

  expect(await queue.listStarted()).toEqual(['a1', 'b1', 'a2', 'b2', 'a3']);
});

test('a full queue refuses its own key alone', async () => {
  const queue = createHarness({
    concurrency: 2,
    concurrencyPerKey: 1,
    maxQueuedPerKey: 2,
  });
  queue.addAll(['a1', 'a2', 'a3']);

  await expect(queue.add('a4')).rejects.toMatchObject({ status: 429 });
  queue.add('b1');

  expect(await queue.listStarted()).toEqual(['a1', 'b1']);
});

test('a job that is aborted while it waits never starts', async () => {
  const queue = createHarness({ concurrency: 1, concurrencyPerKey: 1 });
  const controller = new AbortController();
  queue.add('a1');
  const abortedJob = queue.add('a2', controller.signal);
  queue.add('a3');

  controller.abort(new Error('disconnected'));
  await expect(abortedJob).rejects.toThrow('disconnected');
  await queue.finish('a1');

  expect(await queue.listStarted()).toEqual(['a1', 'a3']);
});

test('a job that fails releases its slot', async () => {
  const run = createFairQueue({ concurrency: 1, concurrencyPerKey: 1 });

  const results = await Promise.allSettled([
    run('a', () => Promise.reject(new Error('failed'))),
    run('a', () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
