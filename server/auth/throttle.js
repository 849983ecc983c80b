import { Refusal } from '@tidyround/domain/records/refusal';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createKeyedMutex } from '../records/keyedMutex.js';
import { hashToken } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;

// Loose for a login or an address alone: a stranger must not lock a colleague
// out, and a whole depot shares one address. A login's failures count against
// its current password, so a reset lifts its lock-out.
const LIMITS = [
  {
    name: 'pair',
    failures: 5,
    getKey: ({ login, passwordHash, address }) => [
      address,
      login,
      passwordHash,
    ],
  },
  {
    name: 'login',
    failures: 50,
    getKey: ({ login, passwordHash }) => [login, passwordHash],
  },
  { name: 'address', failures: 300, getKey: ({ address }) => address },
];

const hashKey = parts => hashToken(JSON.stringify(parts)).toString('hex');

/**
 * Returns `throttle({ kind, login, passwordHash, address }, check)`, which counts the
 * checks that fail. Each `kind` of attempt has its own counters.
 */
export const createThrottle = pool => {
  const runExclusive = createKeyedMutex();
  const limiters = LIMITS.map(({ name, failures, getKey }) => ({
    getKey,
    limiter: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'throttle',
      tableCreated: true,
      keyPrefix: name,
      points: failures,
      duration: WINDOW_SECONDS,
    }),
  }));

  const callLimiters = (action, attempt) =>
    Promise.all(
      limiters.map(({ limiter, getKey }) =>
        limiter[action](hashKey([attempt.kind, getKey(attempt)])),
      ),
    );

  // One at a time per login, so that concurrent attempts cannot all pass the limit check.
  return (attempt, check) =>
    runExclusive(attempt.login, async () => {
      const counts = await callLimiters('get', attempt);
      const exhausted = counts.filter(count => count?.remainingPoints === 0);
      if (exhausted.length > 0) {
        const waitMs = Math.max(...exhausted.map(count => count.msBeforeNext));
        const retryAfterSeconds = Math.ceil(waitMs / 1000);
        throw new Refusal('too_many_requests', { retryAfterSeconds });
      }
      const passed = await check();
      if (!passed) await callLimiters('penalty', attempt);
      return passed;
    });
};
