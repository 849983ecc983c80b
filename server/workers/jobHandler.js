import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createCloseSignal } from '../http/closeSignal.js';
import { sendBytes } from '../http/sendBytes.js';
import { runJob } from './workerPool.js';

const READ_CHUNK_BYTES = 512 * 1024;

const sendTemporaryFile = async (res, filePath) => {
  res.set('Content-Length', (await stat(filePath)).size);
  await pipeline(
    createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }),
    res,
  ).catch(error => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

/** Runs the job at `url` in the worker pool, and responds with its output. */
export const respondWithJob = async (
  context,
  res,
  { url, input, onProgress },
) => {
  const outputPath = path.join(tmpdir(), `tidyround-${randomUUID()}`);
  try {
    const { fileName, bytes } = await runJob(
      context,
      { url, input, outputPath },
      { signal: createCloseSignal(res), onProgress },
    );
    if (fileName) res.attachment(fileName);
    else res.type('json');

    if (bytes) await sendBytes(res, Buffer.from(bytes.buffer));
    else await sendTemporaryFile(res, outputPath);
  } finally {
    await rm(outputPath, { force: true });
  }
};

/** A route's `handle` that gives `{ caller, params, query, body }` to the job at `url`. */
export const createJobHandler =
  (context, url) =>
  ({ caller, params, query, body }, res) =>
    respondWithJob(context, res, {
      url,
      input: { caller, params, query, body },
    });
