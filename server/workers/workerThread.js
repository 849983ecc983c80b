import { Refusal } from '@tidyround/domain/records/refusal';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { createPool } from '../db/pool.js';
import { createLog } from '../log.js';
import { createFileSystemPhotoStore } from '../photos/fileSystemPhotoStore.js';
import { createStore } from '../records/store.js';
import { serializeError } from './jobErrors.js';

/**
 * A job is a module whose default export is `(context, input) => JobOutput`.
 * `context` has the server's `pool`, `tables`, `store`, `photoStore` and `log`, a
 * `clock` that is fixed at the job's start, `reportProgress(value)`, and a
 * `signal` that aborts when the client has gone.
 *
 * @typedef {object} JobOutput Either `json`, or `fileName` and `content`.
 * @property {unknown} [json]
 * @property {string} [fileName]
 * @property {string | Uint8Array | AsyncIterable<Uint8Array>} [content]
 *   A stream goes through a temporary file, so it may be larger than memory.
 */

// With the default of 16 kB, a job would wait for the disk after most chunks.
const OUTPUT_BUFFER_BYTES = 1024 * 1024;

const log = createLog();
let currentPool;

const getPool = connection => {
  if (!isDeepStrictEqual(currentPool?.connection, connection)) {
    currentPool?.end();
    currentPool = createPool(connection);
  }
  return currentPool;
};

const createJobContext = (description, port, onNotified) => {
  const { connection, tables, photoDirectory, now } = description;
  const pool = getPool(connection);
  const clock = { now: () => now };
  const controller = new AbortController();
  port.once('close', () => controller.abort(new Refusal('invalid')));
  return {
    pool,
    tables,
    clock,
    log,
    store: createStore({ pool, tables, clock, log, onNotified }),
    photoStore: createFileSystemPhotoStore(photoDirectory),
    signal: controller.signal,
    reportProgress: progress => port.postMessage(progress),
  };
};

// Both give an ArrayBuffer of its own, which can be transferred.
const toBytes = content =>
  typeof content === 'string'
    ? new TextEncoder().encode(content)
    : new Uint8Array(content);

const encodeOutput = async (
  { json, fileName, content },
  { outputPath, notified },
) => {
  if (content?.[Symbol.asyncIterator]) {
    const file = createWriteStream(outputPath, {
      flags: 'wx',
      mode: 0o600,
      highWaterMark: OUTPUT_BUFFER_BYTES,
    });
    await pipeline(content, file);
    return { result: { fileName }, notified };
  }
  const bytes = toBytes(content ?? JSON.stringify(json));
  return move({
    [transferableSymbol]: [bytes.buffer],
    [valueSymbol]: { result: { fileName, bytes }, notified },
  });
};

export default async ({ url, input, outputPath, port, contextDescription }) => {
  // The push channel exists only on the main thread.
  const notified = [];
  // Created before any `await`, or it could miss the closing of `port`.
  const context = createJobContext(contextDescription, port, each =>
    notified.push(each),
  );
  try {
    const { default: job } = await import(url);
    return await encodeOutput(await job(context, input), {
      outputPath,
      notified,
    });
  } catch (error) {
    return { error: serializeError(error), notified };
  }
};
