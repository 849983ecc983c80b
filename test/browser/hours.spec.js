import { expect } from '@playwright/test';
import { accepted } from '../support/client.js';
import { MONDAY, runBeforeWeek, workVisit } from '../support/figures.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { DESK, button, downloadFile, shown, test, textbox } from './support.js';

const LAST_FRIDAY = '2027-02-26';

test('a supervisor reviews flags of any week, enters a forgotten visit and exports the week', async ({
  server,
  company: { agent, colleague, supervisor, plan },
  deviceOf,
}) => {
  const [friday, monday] = await runBeforeWeek(server, () =>
    Promise.all([
      plan({ date: LAST_FRIDAY }),
      plan({ date: MONDAY }),
      plan({
        date: MONDAY,
        agentIds: [colleague.id],
        start: '14:00',
        end: '15:30',
      }),
    ]),
  );
  await accepted(tapsOnVisit(agent, friday, LAST_FRIDAY).start('08:00'));
  await workVisit(agent, monday, MONDAY, '08:00', '08:45');
  const page = await deviceOf(supervisor, DESK);

  await button(page.getByRole('navigation'), 'Hours').click();
  await expect(
    shown(page, '2 entries to review, the oldest from 26 Feb'),
  ).toBeVisible();
  await button(page, 'Review').click();
  await expect(shown(page, 'Clock left running')).toBeVisible();
  await button(page, 'Correct the hours of Awa Diallo').first().click();
  await page.getByLabel('End', { exact: true }).fill('09:20');
  await button(page, 'Forgot to complete').click();
  await button(page, 'Save').click();
  await button(page, 'Accept the hours of Awa Diallo').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();

  await page.goBack();
  await page.getByRole('radio', { name: 'Visits' }).click();
  await button(page, 'Enter the hours of Jo Okafor').click();
  await textbox(page, 'Break (minutes)').fill('10');
  await button(page, 'Forgot to start').click();
  await button(page, 'Save').click();
  await expect(shown(page, '2 h 05')).toBeVisible();

  await button(page, 'Export').click();
  const csv = String(await downloadFile(page, /^CSV/));
  expect(csv.split('\r\n').slice(1, 3)).toEqual([
    '2027-03-01,,Awa Diallo,North team,Harbour Point,08:00,08:45,120,45,-75,0.7500,Under half the planned time,45,,,',
    '2027-03-01,,Jo Okafor,North team,Harbour Point,14:00,15:30,90,80,-10,1.3333,,0,Forgot to start,Karim Meunier,',
  ]);
});

test('a manager’s open month shows a correction that a supervisor makes meanwhile', async ({
  company: { agent, supervisor, manager, plan },
  deviceOf,
}) => {
  const date = '2027-02-01';
  const id = await workVisit(
    agent,
    await plan({ date }),
    date,
    '08:00',
    '09:50',
  );
  const page = await deviceOf(manager, DESK);
  await page.goto('/app/hours?from=2027-02-01&to=2027-02-28');
  const row = button(page, /Awa Diallo/);
  await expect(row).toContainText('1 h 50');

  await supervisor.edit('work-times', `${id}_${agent.id}`, {
    startedAt: at('08:00', date),
    endedAt: at('11:50', date),
    reason: 'Extra floor',
  });

  await expect(row).toContainText('3 h 50');
});
