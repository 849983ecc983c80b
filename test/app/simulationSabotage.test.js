import { expect, onTestFinished } from 'vitest';
import { SABOTAGE } from '../simulation/sabotage.js';
import { simulate } from '../simulation/simulate.js';
import { test } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

// Requests race, so one day may not expose a sabotage. Each run goes on until one does.
const MAX_DAY_COUNT = 30;

test.for([
  ['idempotency', 'A repeated write was run again', { writesPerDay: 20 }],
  ['removals', 'A cache differs from a fresh pull', { writesPerDay: 150 }],
  // A wrong clock would flag the hours, which excuses any error in them.
  ['tap-order', 'Hours differ from the real work', { faultRate: 0 }],
  ['resending', 'A restore lost an acknowledged write', { hasRestore: true }],
])('the simulation fails without %s', async ([safeguard, message, options]) => {
  const { writesPerDay = 1, hasRestore = false, faultRate } = options;
  const sabotage = SABOTAGE[safeguard];
  const server = await startServer();
  onTestFinished(server.stop);
  await sabotage.database?.(server.pool);

  await expect(
    simulate(server, {
      seed: 1,
      operations: MAX_DAY_COUNT * writesPerDay,
      writesPerDay,
      hasRestore,
      faultRate,
      sabotage,
    }),
  ).rejects.toThrow(message);
});
