import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createFairQueue } from '../../server/limits/fairQueue.js';

/** Each job is named after its key, as in `a1`, and runs until `finishJob(name)`. */
const createHarness = limits => {
  const runJob = createFairQueue(limits);
  const resolversByName = new Map();
  const addJob = (name, signal) =>
    runJob(
      name[0],
      () => new Promise(resolve => resolversByName.set(name, resolve)),
      signal,
    );
  return {
    addJob,
    addJobs: names => names.forEach(name => addJob(name)),
    finishJob: async name => {
      await setImmediate();
      resolversByName.get(name)();
    },
    listStartedJobs: async () => {
      await setImmediate();
      return [...resolversByName.keys()];
    },
  };
};

test('one key cannot take every slot', async () => {
  const queue = createHarness({ concurrency: 3, concurrencyPerKey: 2 });

  queue.addJobs(['a1', 'a2', 'a3', 'b1', 'c1']);

  expect(await queue.listStartedJobs()).toEqual(['a1', 'a2', 'b1']);
});

test('keys are served round-robin, however long their queues are', async () => {
  const queue = createHarness({ concurrency: 1, concurrencyPerKey: 1 });
  queue.addJobs(['a1', 'a2', 'a3', 'b1', 'b2']);

  for (const name of ['a1', 'b1', 'a2', 'b2']) await queue.finishJob(name);

  expect(await queue.listStartedJobs()).toEqual(['a1', 'b1', 'a2', 'b2', 'a3']);
});

test('a key whose queue is full gets a 429, while other keys still run', async () => {
  const queue = createHarness({
    concurrency: 2,
    concurrencyPerKey: 1,
    maxQueuedPerKey: 2,
  });
  queue.addJobs(['a1', 'a2', 'a3']);

  await expect(queue.addJob('a4')).rejects.toMatchObject({ status: 429 });
  queue.addJob('b1');

  expect(await queue.listStartedJobs()).toEqual(['a1', 'b1']);
});

test('a job that is aborted while it waits never starts', async () => {
  const queue = createHarness({ concurrency: 1, concurrencyPerKey: 1 });
  const controller = new AbortController();
  queue.addJob('a1');
  const abortedJob = queue.addJob('a2', controller.signal);
  queue.addJob('a3');

  controller.abort(new Error('disconnected'));
  await expect(abortedJob).rejects.toThrow('disconnected');
  await queue.finishJob('a1');

  expect(await queue.listStartedJobs()).toEqual(['a1', 'a3']);
});

test('a job that fails releases its slot', async () => {
  const runJob = createFairQueue({ concurrency: 1, concurrencyPerKey: 1 });

  const results = await Promise.allSettled([
    runJob('a', () => Promise.reject(new Error('failed'))),
    runJob('a', () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
