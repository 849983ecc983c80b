import { expect } from '@playwright/test';
import { TODAY } from '../support/server.js';
import {
  button,
  goOffline,
  goOnline,
  shown,
  test,
  textbox,
} from './support.js';

test('acceptance check 9: an absence is asked for, taken on with a comment, answered and accepted', async ({
  company: { agent, supervisor },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await button(phone, 'Requests').click();
  await button(phone, 'New request').click();
  await phone.getByRole('radio', { name: 'Absence' }).click();
  await phone.getByLabel('First day').fill('2027-03-08');
  await phone.getByLabel('Last day').fill('2027-03-07');
  await button(phone, 'Send request').click();
  await expect(
    shown(phone, 'The absence cannot end before it starts.'),
  ).toBeVisible();
  await phone.getByLabel('Last day').fill('2027-03-09');
  await button(phone, 'Send request').click();
  await button(phone, /^Time off/).click();

  const lead = await deviceOf(supervisor);
  await button(lead, /^Open requests/).click();
  await button(lead, /^Time off/).click();
  await button(lead, 'Set in progress').click();
  await textbox(lead, 'Comment (optional)').fill('Both days?');
  await button(lead, 'Set in progress').last().click();
  await expect(shown(phone, 'Both days?')).toBeVisible();
  expect((await agent.list('requests'))[0].history).toHaveLength(2);
  expect(await agent.list('notifications')).toMatchObject([
    { title: 'Request in progress' },
  ]);
  await expect(button(phone, 'Accept')).toBeHidden();

  await textbox(phone, 'Write a comment').fill('Yes, please');
  await button(phone, 'Add comment').click();
  await expect(textbox(phone, 'Write a comment')).toHaveValue('');
  await expect(shown(lead, 'Yes, please')).toBeVisible();
  await button(lead, 'Accept').click();
  await textbox(lead, 'Comment (optional)').waitFor();
  await button(lead, 'Accept').last().click();
  await button(lead, 'Cover the visits').click();
  await expect(shown(lead, 'Absent · Mon 8 Mar – Tue 9 Mar')).toBeVisible();
});

test('offline, 6 taps from Home mark an agent absent and cover all of today’s visits', async ({
  company: { colleague, supervisor, plan },
  deviceOf,
}) => {
  await plan({ weeklyRepeat: true });
  await plan({ start: '14:00', end: '16:00' });
  const page = await deviceOf(supervisor);
  await goOffline(page);

  await button(page, /^Open requests/).click();
  await button(page, /^Absences and cover/).click();
  await button(page, 'New absence').click();
  await page.getByRole('radio', { name: 'Awa Diallo' }).click();
  await button(page, 'Mark absent').click();
  await button(page, 'Give 2 visits').click();

  await expect(shown(page, 'Covered by Jo Okafor')).toHaveCount(2);
  await goOnline(page);
  await expect
    .poll(() => colleague.read(`/visits?from=${TODAY}&to=2027-03-11`))
    .toMatchObject({
      items: [
        { date: TODAY, start: '08:00' },
        { date: TODAY, start: '14:00' },
      ],
    });
});

test('accepting an open absence records both status steps', async ({
  company: { agent, supervisor },
  deviceOf,
}) => {
  const { id } = await agent.create('requests', {
    type: 'absence',
    subject: 'Moving house',
    firstDay: TODAY,
    lastDay: TODAY,
  });
  const page = await deviceOf(supervisor);
  await button(page, /^Open requests/).click();
  await button(page, /^Moving house/).click();
  await button(page, 'Accept').click();
  await button(page.getByRole('dialog'), 'Accept').click();

  await expect
    .poll(() => agent.read(`/requests/${id}`))
    .toMatchObject({
      outcome: 'accepted',
      history: [
        { status: 'open' },
        { status: 'in_progress' },
        { status: 'resolved' },
      ],
    });
});

test('leave that overlaps an earlier request gives a warning', async ({
  company: { agent },
  deviceOf,
}) => {
  await agent.create('requests', {
    type: 'absence',
    subject: 'Leave',
    firstDay: '2027-03-08',
    lastDay: '2027-03-12',
  });
  const phone = await deviceOf(agent);
  await phone.goto('/app/requests/form');

  await phone.getByRole('radio', { name: 'Absence' }).click();
  await phone.getByLabel('First day').fill('2027-03-10');

  await expect(
    shown(phone, 'An absence is already requested: Mon 8 Mar – Fri 12 Mar'),
  ).toBeVisible();
});
