import { expect } from 'vitest';
import { simulate } from '../simulation/simulate.js';
import { test } from '../support/fixtures.js';

test('ten devices, two of them shared, lose nothing through two days of faults', async ({
  server,
}) => {
  const totals = await simulate(server, {
    seed: 11,
    operations: 300,
    writesPerDay: 150,
  });

  expect(totals.writes).toBe(300);
  expect(totals.userSwitches).toBeGreaterThan(0);
  expect(totals.faults).toBeGreaterThan(0);
  expect(totals.resentWrites).toBeGreaterThan(0);
  expect(totals.ordinaryEntries).toBeGreaterThan(0);
});
