import { expect, onTestFinished } from 'vitest';
import { SABOTAGE } from '../simulation/sabotage.js';
import { simulate } from '../simulation/simulate.js';
import { test } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

test.for([11, 12, 13])(
  'twelve devices lose nothing through the faults of seed %i',
  async (seed, { server }) => {
    const totals = await simulate(server, { seed, operations: 250 });
    expect(totals.writes).toBe(250);
    expect(totals.faults).toBeGreaterThan(0);
    expect(totals.ordinaryEntries).toBeGreaterThan(0);
  },
);

test.for([
  ['idempotency', 'A repeated write was run again'],
  ['removals', 'A cache differs from a fresh pull'],
])('the simulation fails without %s', async ([safeguard, failure]) => {
  const server = await startServer();
  onTestFinished(server.stop);
  await SABOTAGE[safeguard].database(server.pool);

  await expect(
    simulate(server, { seed: 11, operations: 5000 }),
  ).rejects.toThrow(failure);
});

test('the simulation fails when taps count in arrival order', async ({
  server,
}) => {
  const sabotage = SABOTAGE['tap-order'];

  await expect(
    simulate(server, { seed: 11, operations: 12, writesPerDay: 1, sabotage }),
  ).rejects.toThrow('Hours differ from the real work');
});
