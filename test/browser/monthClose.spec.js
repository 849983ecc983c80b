import { expect } from '@playwright/test';
import { workVisit } from '../support/figures.js';
import { planTuesdays } from '../support/payroll.js';
import { button, downloadFile, shown, test } from './support.js';

const dropNextBatchResponse = page =>
  page.context().route(
    '**/batch',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

test('a manager closes a month despite a lost response, and finds a visit that syncs late in the next', async ({
  server,
  company,
  deviceOf,
}) => {
  const { agent, manager } = company;
  const round = await planTuesdays(server, company, {
    date: '2027-02-27',
    weekdays: [6, 7],
    repeatUntil: '2027-02-28',
  });
  await workVisit(agent, round, '2027-02-27', '08:00', '09:55');
  const page = await deviceOf(manager);

  await button(page, /^February is still open/).click();
  await expect(shown(page, '1 h 55')).toBeVisible();
  await button(page, 'Close February').click();
  await expect(shown(page, /^1 visit has no hours/)).toBeVisible();
  await dropNextBatchResponse(page);
  await button(page, 'Close the month').click();

  await button(page, 'Send').click();
  const csv = String(await downloadFile(page, /^By person \(CSV\)/));
  expect(csv).toContain('Awa Diallo,2027-02,Final,,115,0,0,0,0,0,0,120,');

  await button(page, 'Close').click();
  await button(page, 'Next period').click();
  await expect(shown(page, 'No hours in this month')).toBeVisible();
  await workVisit(agent, round, '2027-02-28', '08:00', '09:30');
  await expect(
    shown(page, 'From February: Worked +1 h 30 · Sunday +1 h 30 · Missed −2 h'),
  ).toBeVisible();
});
