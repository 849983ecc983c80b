import { expect } from '@playwright/test';
import { TODAY } from '../support/server.js';
import { listVisitField } from '../support/visits.js';
import { chooseAgent, fillSlot } from './assignmentForm.js';
import { button, goOffline, goOnline, shown, tab, test } from './support.js';

const radio = (page, name) => page.getByRole('radio', { name });

const startSeries = async (page, kind, [start, end]) => {
  await button(page, 'New assignment').click();
  await fillSlot(page, start, end);
  await radio(page, kind).click();
};

test('offline, a manager closes August in nine taps from Home, then enters daily, monthly and quarterly work', async ({
  company: { manager },
  deviceOf,
}) => {
  await manager.create('holidays', {
    date: '2027-07-14',
    name: 'National Day',
  });
  const page = await deviceOf(manager);
  await goOffline(page);

  // On a phone each date takes two taps: one opens the picker, and one picks the day.
  await tab(page, 'More').click();
  await button(page, 'Sites').click();
  await button(page, /^Harbour Point/).click();
  await button(page, 'New closure').click();
  await page.getByLabel('First day', { exact: true }).fill('2027-08-02');
  await page.getByLabel('Last day', { exact: true }).fill('2027-08-22');
  await button(page, 'Save closure').click();
  await page.getByRole('switch', { name: 'Closed on public holidays' }).click();

  await startSeries(page, 'Weekly', ['18:00', '20:00']);
  await chooseAgent(page, 'Awa Diallo');
  for (const name of ['Mon', 'Tue', 'Wed', 'Fri']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await button(page, 'Save assignment').click();

  await startSeries(page, 'Monthly', ['09:00', '12:00']);
  await chooseAgent(page, 'Tom Baker');
  await button(page, /^Day of the month/).click();
  await radio(page, 'First Tuesday').click();
  await expect(
    shown(page, 'Next: 6 Apr, 4 May, 1 Jun, 6 Jul, 3 Aug (site closed)'),
  ).toBeVisible();
  await button(page, 'Save assignment').click();

  await startSeries(page, 'Monthly', ['13:00', '17:00']);
  await button(page, /^How often/).click();
  await radio(page, 'Every 3 months').click();
  await button(page, 'Save assignment').click();
  await goOnline(page);

  const listStates = date => listVisitField(manager, 'state', date);
  await expect
    .poll(() => listStates('2027-06-03'))
    .toEqual(['to_cover', 'planned']);
  expect(await listStates('2027-07-14')).toEqual(['closed']);
  expect(await listStates('2027-08-03')).toEqual(['to_reschedule', 'closed']);
});

test('offline, a supervisor hands a leaver’s series to one successor in nine taps from Home', async ({
  company: { plan, supervisor, agent, colleague },
  deviceOf,
}) => {
  await plan({ weeklyRepeat: true, weekdays: [1, 2, 3, 4, 5] });
  await plan({ weeklyRepeat: true, start: '18:00', end: '19:00' });
  const page = await deviceOf(supervisor);
  await goOffline(page);

  // On a phone each date takes two taps: one opens the picker, and one picks the day.
  await tab(page, 'More').click();
  await button(page, 'People').click();
  await button(page, /Awa Diallo/).click();
  await button(page, 'Hand over').click();
  await page.getByLabel('From', { exact: true }).fill('2027-04-01');
  await button(page, /^To:/).click();
  await radio(page, /^Jo Okafor Free/).click();
  await expect(shown(page, /^Jo 0\smin → 11\sh$/)).toBeVisible();
  await button(page, 'Hand over 2 assignments').click();
  await goOnline(page);

  await expect
    .poll(() =>
      listVisitField(supervisor, 'agentIds', '2027-03-31', '2027-04-01'),
    )
    .toEqual([[agent.id], [colleague.id], [colleague.id]]);
});

test('a replacement declines on Home in one tap, and their lead sees it', async ({
  company: { plan, supervisor, colleague },
  deviceOf,
}) => {
  const { id } = await plan({ agentIds: [] });
  await supervisor.create('cover-requests', {
    userId: colleague.id,
    visits: [{ assignmentId: id, date: TODAY }],
  });
  const [agentPage, leadPage] = await Promise.all(
    [colleague, supervisor].map(person => deviceOf(person)),
  );

  await button(agentPage, 'I can’t').click();

  await expect(shown(agentPage, /^Nothing is planned for you/)).toBeVisible();
  await expect(button(leadPage, /^Jo Okafor Declined/)).toBeVisible();
});

test('a copy of one visit of a series, moved to Sunday night, is one visit', async ({
  company: { plan, supervisor },
  deviceOf,
}) => {
  const { id } = await plan({ weeklyRepeat: true, weekdays: [1, 4] });
  const page = await deviceOf(supervisor);
  await page.goto(`/app/planning/${id}`);

  await button(page, 'Duplicate').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-07');
  await fillSlot(page, '22:00', '05:00');
  await button(page, 'Ends next day at 05:00').click();
  await button(page, 'Save assignment').click();

  await expect
    .poll(() => listVisitField(supervisor, 'date', '2027-03-07', '2027-03-14'))
    .toEqual(['2027-03-07', '2027-03-08', '2027-03-11']);
});

test('a series with no visit warns above "Save anyway"', async ({
  company: { supervisor },
  deviceOf,
}) => {
  const page = await deviceOf(supervisor);
  await button(page, 'Plan a visit').click();

  await radio(page, 'Monthly').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-05');
  await page.getByLabel('Repeat until', { exact: true }).fill('2027-03-31');

  await expect(shown(page, /^This series has no visit/)).toBeInViewport();
  await expect(button(page, 'Save anyway')).toBeVisible();
});
