import { expect } from '@playwright/test';
import { accepted } from '../support/client.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { DESK, button, shown, test } from './support.js';

test('a manager goes from the dashboard to a day’s visits, and to a site’s history and PDF', async ({
  server,
  company,
  deviceOf,
}) => {
  const taps = tapsOnVisit(company.agent, await company.plan());
  await company.plan({ start: '14:00', end: '15:00' });
  server.clock.set(at('18:00'));
  await accepted(taps.start('08:00'));
  await accepted(taps.complete('10:00'));

  const desk = await deviceOf(company.manager, DESK);
  const headline = name => desk.getByRole('group', { name });
  await button(desk.getByRole('navigation'), 'Insights').click();
  await expect(headline('Visits done')).toContainText('50%1 of 2');
  await expect(headline('Hours worked')).toContainText('2 h1 h under plan');

  await button(desk, / 4 March · Done 1 · Missed 1 · Still to do 0$/).click();
  await expect(shown(desk, /^Today · /)).toHaveText([
    'Today · 14:00–15:00 Awa Diallo',
    'Today · 08:00–10:00 Awa Diallo',
  ]);

  await button(desk.getByRole('navigation'), 'Insights').click();
  await button(desk, /Harbour Point 14 Quay Street/).click();
  await button(desk, 'Missed 1').click();
  await expect(shown(desk, /^Today · /)).toHaveText([
    'Today · 14:00–15:00 Awa Diallo',
  ]);

  const download = desk.waitForEvent('download');
  await button(desk, 'Client report').click();
  await button(desk, 'Share PDF').click();
  expect((await download).suggestedFilename()).toBe(
    'Harbour Point 2027-02-08 2027-03-07.pdf',
  );
});
