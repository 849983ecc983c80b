import { expect } from '@playwright/test';
import { tapsOnVisit } from '../support/taps.js';
import {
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
