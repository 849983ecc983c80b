import { expect } from '@playwright/test';
import { TODAY } from '../support/server.js';
import {
  chooseAgent,
  chooseSite,
  fillSlot,
  planMorning,
} from './assignmentForm.js';
import {
  DESK,
  button,
  goOffline,
  goOnline,
  shown,
  tab,
  test,
} from './support.js';

const statusesOf = person => async () =>
  (await person.list('interventions')).map(({ status }) => status);

test('acceptance check 3: assignment to intervention', async ({
  company,
  deviceOf,
}) => {
  const [lead, agent] = await Promise.all([
    deviceOf(company.supervisor),
    deviceOf(company.agent),
  ]);
  await planMorning(lead);

  await button(agent, 'Notifications · 1 unread').click();
  await button(agent, /New assignment/).click();
  await expect(shown(agent, '08:00–10:00')).toBeVisible();
  await button(agent, 'Start intervention').click();

  await expect(button(lead, /Harbour Point.*In progress/)).toBeVisible();
  expect(await statusesOf(company.agent)()).toEqual(['in_progress']);
});

test('acceptance check 4: time validation', async ({ company, deviceOf }) => {
  const page = await deviceOf(company.supervisor);
  const error = shown(page, 'The end must be after the start.');
  await button(page, 'Plan a visit').click();
  await fillSlot(page, '08:00', '07:00');
  await button(page, 'Save assignment').click();
  await expect(shown(page, 'Choose a site.')).toBeVisible();
  await expect(error).toBeVisible();

  await chooseSite(page);
  await chooseAgent(page, 'Awa Diallo');
  await button(page, 'Save assignment').click();
  await expect(error).toBeVisible();

  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await expect(error).toBeHidden();
  await button(page, 'Save assignment').click();
  await expect
    .poll(() => company.supervisor.list('assignments'))
    .toMatchObject([{ end: '07:00', endsNextDay: true }]);
});

test('from Home, one tap starts, one pauses and two complete, in the organisation’s time', async ({
  server,
  company,
  deviceOf,
}) => {
  await company.plan({
    date: '2027-03-22',
    start: '06:00',
    weeklyRepeat: true,
  });
  server.clock.set('2027-03-29T03:50:00Z');
  const page = await deviceOf(company.agent, {
    timezoneId: 'America/Los_Angeles',
  });

  await expect(shown(page, 'Next · 06:00–10:00')).toBeVisible();
  await button(page, 'Start intervention').click();
  await button(page, 'Pause').click();
  await expect.poll(statusesOf(company.agent)).toEqual(['paused']);
  await button(page, 'Complete').click();
  await button(page.getByRole('dialog'), /complete/i).click();
  await expect(shown(page, '1 of 1 done')).toBeVisible();
});

test('last night’s shift stays on a lead’s Home and under Needs attention', async ({
  server,
  company,
  deviceOf,
}) => {
  await company.plan({ start: '23:30', end: '04:00', endsNextDay: true });
  server.clock.set('2027-03-04T23:10:00Z');
  await company.agent.read('/sync');
  const page = await deviceOf(company.supervisor);

  await expect(
    button(page, /23:30.*No start received.*Last contact 00:10/),
  ).toBeVisible();
  await expect(button(page, 'Call Awa Diallo')).toBeVisible();

  await tab(page, 'Planning').click();
  await button(page, /^Needs attention/).click();
  await expect(
    button(page, /^23:30.*Awa Diallo.*No start received/),
  ).toBeVisible();
});

test('a lead replaces the one of a crew who has not started, and the replacement joins', async ({
  server,
  company: { plan, hire, north, supervisor, agent, colleague },
  deviceOf,
}) => {
  const replacement = await hire('Lena Petit', 'agent', { teamId: north.id });
  const { id } = await plan({
    agentIds: [agent.id, colleague.id],
    weeklyRepeat: true,
  });
  server.clock.set('2027-03-04T07:20:00Z');
  await agent.create('interventions', { assignmentId: id, date: TODAY });
  const [leadPage, replacementPage] = await Promise.all([
    deviceOf(supervisor),
    deviceOf(replacement),
  ]);

  await button(leadPage, /Jo Okafor.*No start received/).click();
  await button(leadPage, 'Replace Jo Okafor').click();
  await button(leadPage, /Lena Petit.*Free/).click();
  await button(replacementPage, 'Start intervention').click();

  await expect(shown(leadPage, /^Started 08:/)).toHaveCount(2);
});

test('on the board a manager plans in an empty cell, then changes and cancels parts of a series', async ({
  company,
  deviceOf,
}) => {
  const { manager } = company;
  await company.plan({ date: '2027-03-12', start: '15:00', end: '17:00' });
  const page = await deviceOf(manager, DESK);
  await button(page, /^Today’s assignments/).click();

  await button(page, 'New assignment · Awa Diallo · Friday 5 March').click();
  await chooseSite(page);
  await fillSlot(page, '14:00', '16:00');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expect(
    shown(
      page,
      /Overlap for Awa Diallo: Harbour Point, Fri 12 Mar, 15:00–17:00/,
    ),
  ).toBeInViewport();
  await button(page, 'Save anyway').click();

  await button(page, 'Next week').click();
  await button(page, /^Friday 12 March · 14:00/).click();
  await button(page, 'Edit').click();
  await button(page, /^This and following/).click();
  await fillSlot(page, '12:00', '14:00');
  await button(page, 'Save assignment').click();

  await button(page, 'Cancel visit').click();
  await button(page, /^This day/).click();
  await button(page, 'Site closed').click();
  await button(page.getByRole('dialog'), 'Cancel visit').click();
  await expect(button(page, 'Restore visit')).toBeVisible();

  const visits = async () =>
    (await manager.read(`/visits?from=${TODAY}&to=2027-03-21`)).items.map(
      ({ date, start, state }) => `${date} ${start} ${state}`,
    );
  await expect
    .poll(visits)
    .toEqual([
      '2027-03-05 14:00 planned',
      '2027-03-12 12:00 cancelled',
      '2027-03-12 15:00 planned',
      '2027-03-19 12:00 planned',
    ]);
});

test('a visit before the device’s window is not called missed until the server says so', async ({
  server,
  company: { plan, agent, manager },
  deviceOf,
}) => {
  const { id } = await plan({ weeklyRepeat: true, weekdays: [4, 5] });
  const work = await agent.create('interventions', {
    assignmentId: id,
    date: TODAY,
  });
  // A short visit would be flagged, and flagged work stays on the device.
  server.clock.set('2027-03-04T09:00:00Z');
  await agent.edit('interventions', work.id, { status: 'done' });
  server.clock.set('2027-03-31T06:00:00Z');
  const page = await deviceOf(manager);

  await goOffline(page);
  await tab(page, 'Planning').click();
  await page.getByRole('radio', { name: 'Week' }).click();
  await button(page, 'Go to a date').click();
  await button(page, 'Thursday 4 March').click();
  await expect(shown(page, 'Not loaded')).toHaveCount(2);

  await goOnline(page);
  await expect(button(page, /Harbour Point/)).toHaveText([/Done/, /Missed/]);
});

test('a past visit says that its agent’s account was disabled at the time', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, supervisor, agent } = company;
  const { id } = await company.plan();
  await manager.edit('users', agent.id, { active: false });
  server.clock.advance(180);
  await manager.edit('users', agent.id, { active: true });
  const page = await deviceOf(supervisor);

  await page.goto(`/app/planning/${id}`);

  await expect(shown(page, 'Account disabled')).toBeVisible();
});
