import { expect, onTestFinished } from 'vitest';
import { SABOTAGE } from '../simulation/sabotage.js';
import { simulate } from '../simulation/simulate.js';
import { test } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

test.for([11, 12, 13])(
  'ten devices, two of them shared, lose nothing through the faults of seed %i',
  async (seed, { server }) => {
    const totals = await simulate(server, { seed, operations: 150 });
    expect(totals.writes).toBe(150);
    expect(totals.userSwitches).toBeGreaterThan(0);
    expect(totals.faults).toBeGreaterThan(0);
    expect(totals.resentWrites).toBeGreaterThan(0);
    expect(totals.ordinaryEntries).toBeGreaterThan(0);
  },
);

test.for([
  ['idempotency', 'A repeated write was run again', 20],
  ['removals', 'A cache differs from a fresh pull', 150],
])(
  'the simulation fails without %s',
  async ([safeguard, failure, writesPerDay]) => {
    const server = await startServer();
    onTestFinished(server.stop);
    await SABOTAGE[safeguard].database(server.pool);

    await expect(
      simulate(server, {
        seed: 11,
        operations: 5000,
        writesPerDay,
        hasRestore: false,
      }),
    ).rejects.toThrow(failure);
  },
);

test('the simulation fails when taps count in arrival order', async ({
  server,
}) => {
  const sabotage = SABOTAGE['tap-order'];

  await expect(
    simulate(server, {
      seed: 11,
      operations: 12,
      writesPerDay: 1,
      // A wrong clock would flag the hours, which excuses any error in them.
      faultRate: 0,
      hasRestore: false,
      sabotage,
    }),
  ).rejects.toThrow('Hours differ from the real work');
});

test('the simulation fails without resending', async ({ server }) => {
  const sabotage = SABOTAGE.resending;

  await expect(
    simulate(server, { seed: 11, operations: 1, sabotage }),
  ).rejects.toThrow('A restore lost an acknowledged write');
});
