import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRequestQuota } from './requestQuota.js';
import { buildBusyRefusal } from './serverBusy.js';

const MEGABYTE = 1024 * 1024;

const MAX_WRITES_PER_MINUTE = 30_000;
const MAX_OPEN_REQUEST_COUNT = 1000;

// The bodies of open requests stay in memory, whether they stall or wait for their turn.
const MAX_USER_BODY_BYTES = 64 * MEGABYTE;
const MAX_ORGANIZATION_BODY_BYTES = 128 * MEGABYTE;

// A tap still gets through while uploads fill these quotas.
const MAX_UNCOUNTED_BYTES = 16 * 1024;

/** One server's limits on what signed-in users send. Each throws a 429. */
export const createWriteLimits = () => {
  const reserveRequest = createRequestQuota(MAX_OPEN_REQUEST_COUNT);
  const reserveUserBytes = createRequestQuota(MAX_USER_BODY_BYTES);
  const reserveOrganizationBytes = createRequestQuota(
    MAX_ORGANIZATION_BODY_BYTES,
  );
  const rateLimiter = new RateLimiterMemory({
    points: MAX_WRITES_PER_MINUTE,
    duration: 60,
  });

  const reserveBytes = ({ caller: { actor }, res }, byteCount) => {
    reserveUserBytes(res, actor.id, byteCount);
    reserveOrganizationBytes(res, actor.orgId, byteCount);
  };

  // A parser cannot be stopped in mid-body, so this closes the connection instead.
  const reserveEachChunk = req =>
    req.on('data', chunk => {
      try {
        reserveBytes(req, chunk.length);
      } catch {
        req.destroy();
      }
    });

  return {
    /** Call it in the tick in which the reading of a body of up to `maxBytes` starts. */
    reserveBody: (req, maxBytes) => {
      reserveRequest(req.res, req.caller.actor.id);
      const byteCount = Number(req.get('Content-Length'));
      if (req.get('Content-Encoding')) reserveBytes(req, maxBytes);
      else if (!byteCount) reserveEachChunk(req);
      else if (byteCount > MAX_UNCOUNTED_BYTES) {
        reserveBytes(req, Math.min(byteCount, maxBytes));
      }
    },

    countWrites: ({ actor }, writeCount) =>
      rateLimiter.consume(actor.id, writeCount).catch(({ msBeforeNext }) => {
        throw buildBusyRefusal(Math.max(1, Math.ceil(msBeforeNext / 1000)));
      }),
  };
};
