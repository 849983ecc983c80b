import { expect } from '@playwright/test';
import { text } from 'node:stream/consumers';
import { at, tapsOnVisit } from '../support/taps.js';
import {
  DESK,
  button,
  goOffline,
  goOnline,
  shown,
  tab,
  test,
  textbox,
} from './support.js';

const card = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true });

test('from Home, offline, a visit starts in one tap, pauses in one and completes in two', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor, plan } = company;
  await plan();
  const page = await deviceOf(agent);
  await goOffline(page);

  await button(page, 'Start intervention').click();
  await button(page, 'Pause').click();
  await button(page, 'Resume').click();
  await button(page, 'Complete').click();
  await expect(shown(page, /^3 tasks are not ticked/)).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: 'Empty the bins' }),
  ).not.toBeChecked();
  await button(page, 'Yes, complete').click();
  await expect(shown(page, /4 changes waiting to sync/)).toBeVisible();

  await goOnline(page);
  await expect
    .poll(async () =>
      (await supervisor.list('work-times'))[0]?.events.map(({ type }) => type),
    )
    .toEqual(['start', 'pause', 'resume', 'stop']);
});

test('an agent leaves a crew’s visit for ad-hoc work, cancels that, and finishes their time', async ({
  company,
  deviceOf,
}) => {
  const { agent, colleague, plan } = company;
  const assignment = await plan({ agentIds: [agent.id, colleague.id] });
  const jo = tapsOnVisit(colleague, assignment);
  await tapsOnVisit(agent, assignment).start('07:00');
  await jo.start('07:05');
  const page = await deviceOf(agent);

  await tab(page, 'Interventions').click();
  await button(page, 'New ad-hoc intervention').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await button(page, 'Site: Choose…').click();
  await page.getByRole('radio', { name: 'Harbour Point' }).click();
  await textbox(page, 'Description').fill('Spill in the lift');
  await button(page, 'Start now').click();
  await button(page, 'Pause it and start here').click();

  await button(page, 'More actions').click();
  await button(page, 'Cancel intervention').click();
  await button(page, 'Site closed').click();
  await button(page, 'Cancel intervention').click();
  await expect(shown(page, 'Cancelled: Site closed')).toBeVisible();

  await button(page, 'Back').click();
  await card(page, /Floor 2 offices/).click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Empty the bins' }).click();
  await colleague.edit('interventions', jo.id, {
    doneTasks: ['Vacuum the carpets'],
    base: { doneTasks: [] },
  });
  await expect(shown(page, '2 of 3')).toBeVisible();

  await jo.complete('07:45');
  await button(page, 'Finish my time').click();
  await expect(shown(page, 'Time finished Awa Diallo')).toBeVisible();
  await expect(shown(page, 'Completed Jo Okafor')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a supervisor corrects a flagged visit, enters a forgotten one and exports the week', async ({
  company,
  deviceOf,
}) => {
  const { agent, colleague, supervisor, plan } = company;
  const date = '2027-03-01';
  await plan({ date, agentIds: [colleague.id], start: '14:00', end: '15:30' });
  const awa = tapsOnVisit(agent, await plan({ date }), date);
  await awa.start('08:00');
  await awa.complete('08:00', { updatedAt: at('08:00', '2027-03-03') });
  const page = await deviceOf(supervisor, DESK);

  await page.goto('/app/hours');
  await button(page, 'Review').click();
  await expect(shown(page, 'Over 2 h above plan')).toBeVisible();
  await button(page, 'Correct the hours of Awa Diallo').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a time from 0 to 24 hours.')).toBeVisible();
  await textbox(page, 'Hours').fill('1');
  await textbox(page, 'Minutes').fill('45');
  await button(page, 'Forgot to complete').click();
  await button(page, 'Save').click();

  await button(page, 'Correct the hours of Jo Okafor').click();
  await button(page, 'Planned 1 h 30').click();
  await button(page, 'Forgot to start').click();
  await button(page, 'Save').click();
  await expect(shown(page, '3 h 15')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  await card(page, /^CSV/).click();
  const csv = await text(await (await download).createReadStream());
  expect(csv.split('\r\n').slice(1, 3)).toEqual([
    '2027-03-01,,Awa Diallo,North team,Harbour Point,08:00,08:00,120,105,-15,1.7500,Over 2 h above plan,2880,Forgot to complete,Karim Meunier',
    '2027-03-01,,Jo Okafor,North team,Harbour Point,,,90,90,0,1.5000,,0,Forgot to start,Karim Meunier',
  ]);
});
