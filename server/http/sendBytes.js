import compression from 'compression';
import { promisify } from 'node:util';

// An agent's first sync stays below this size.
const LARGE_BODY_BYTES = 2_000_000;

// Against gzip's default, this level takes 40% of the CPU and sends 20% more bytes.
const enableFastCompression = promisify(compression({ level: 3 }));

// This one takes 150% of the CPU and sends 3% fewer bytes.
const enableBestCompression = promisify(compression({ level: 9 }));

/** Sends the Buffer `bytes` at the gzip level that suits its size. */
export const sendBytes = async (res, bytes, { prefersSmallest } = {}) => {
  if (bytes.length >= LARGE_BODY_BYTES) {
    await enableFastCompression(res.req, res);
  } else if (prefersSmallest) {
    await enableBestCompression(res.req, res);
  }
  res.send(bytes);
};
