import compression from 'compression';
import { promisify } from 'node:util';

// An agent's first sync stays below this size, and keeps the default level.
const LARGE_PAGE_BYTES = 2_000_000;

// Against gzip's default, this level takes 40% of the CPU and sends 20% more bytes.
const enableFastCompression = promisify(compression({ level: 3 }));

/** Sends the result of `stringifyPage`. */
export const sendPageJson = async (res, pageJson) => {
  if (pageJson.length >= LARGE_PAGE_BYTES) {
    await enableFastCompression(res.req, res);
  }
  res.type('json').send(pageJson);
};
