import {
  getMonth,
  getMonthPeriod,
  shiftMonth,
} from '@tidyround/domain/time/months';
import assert from 'node:assert/strict';
import { accepted } from '../support/client.js';
import { closeMonth, readPayroll, reopenMonth } from '../support/payroll.js';

/**
 * Closes and reopens the month before `date`, and approves the crew's current one.
 * Their payroll must then be approved, and equal their entries in Hours.
 */
export const checkPayroll = async ({ date }, { server, company, crew }) => {
  const { manager, supervisor } = company;
  const month = getMonth(date);
  const [firstPeriod] = await manager.list('payroll-periods');
  const period = await closeMonth(
    manager,
    firstPeriod?.month ?? shiftMonth(month, -1),
  );
  await accepted(reopenMonth(manager, period));

  // A clock that is still running would gain minutes between two requests.
  const now = server.clock.freeze(server.clock.now());
  const { from, to } = getMonthPeriod(month);
  for (const { id: userId } of crew.people) {
    const { items: entries } = await manager.read(
      `/hours?from=${from}&to=${to}&userId=${userId}`,
    );
    await supervisor.create('payroll-approvals', { userId, month });
    const { items } = await readPayroll(manager, month);
    const { workedMin, approved } = items.find(item => item.userId === userId);
    assert.deepEqual(
      { workedMin, approved },
      {
        workedMin: entries.reduce((sum, entry) => sum + entry.workedMin, 0),
        approved: true,
      },
      'The payroll differs from the hours',
    );
  }
  server.clock.set(now);
};
