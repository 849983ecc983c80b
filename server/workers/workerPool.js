import { Refusal } from '@tidyround/domain/records/refusal';
import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { createFairQueue } from '../limits/fairQueue.js';
import { createLog } from '../log.js';
import { deserializeError } from './jobErrors.js';

const THREAD_COUNT = 3;
const MAX_QUEUED_JOB_COUNT = 20;
// Node's --max-old-space-size overrides this. `npm start` sets the same value.
const MAX_HEAP_MB = 512;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const JOB_TIMEOUT_MS = 30 * 60_000;

const createThreadPool = () =>
  new Piscina({
    filename: new URL('./workerThread.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    // An idle thread's event loop must run, to close its database connections.
    atomics: 'disabled',
    recordTiming: false,
  }).on('error', error => createLog().error({ err: error }, 'worker failed'));

// The bounds are on the process's CPU and memory, so the process has one pool.
let threadPool;

/** Returns the pool. The first call starts one thread, and the others start when a job needs them. */
export const ensureWorkerPool = () => (threadPool ??= createThreadPool());

// One thread is always left for the other organisations.
const enqueueJob = createFairQueue({
  concurrency: THREAD_COUNT,
  concurrencyPerKey: THREAD_COUNT - 1,
  maxQueuedPerKey: MAX_QUEUED_JOB_COUNT,
});

const describeContext = ({ pool, tables, photoStore, clock }) => ({
  connection: pool.connection,
  tables,
  photoDirectory: photoStore.directory,
  now: clock.now(),
});

const runOnThread = async (context, job, { signal, onProgress }) => {
  // The job posts its progress on this channel, and takes its closing as an abort.
  const { port1: mainPort, port2: port } = new MessageChannel();
  if (onProgress) mainPort.on('message', onProgress);
  signal?.addEventListener('abort', () => mainPort.close());
  try {
    const { result, error, notified } = await ensureWorkerPool().run(
      { ...job, port, contextDescription: describeContext(context) },
      { transferList: [port], signal: AbortSignal.timeout(JOB_TIMEOUT_MS) },
    );
    notified.forEach(each => context.onNotified(each));
    if (error) throw deserializeError(error);
    return result;
  } catch (error) {
    // An abort before a thread takes the job detaches `port`, which fails the transfer.
    signal?.throwIfAborted();
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    context.log.error({ err: error, job: job.url }, 'job ran out of memory');
    throw new Refusal('too_large');
  } finally {
    mainPort.removeAllListeners('message').close();
  }
};

/**
 * Runs the default export of the module at `url` in a worker thread, through the queue
 * of `input.caller`'s organisation. See workerThread.js for what a job gets and returns.
 */
export const runJob = (context, { url, input, outputPath }, options = {}) =>
  enqueueJob(
    input.caller.actor.orgId,
    () => runOnThread(context, { url: url.href, input, outputPath }, options),
    options.signal,
  );
