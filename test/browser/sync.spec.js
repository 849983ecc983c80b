import { expect } from '@playwright/test';
import { inspect } from '../support/quality.js';
import {
  addPhotos,
  button,
  goOffline,
  goOnline,
  shown,
  tab,
  test,
  textbox,
} from './support.js';

test('a lost conflict shows both values, and "Use mine" settles it', async ({
  server,
  company: { agent },
  deviceOf,
}) => {
  const { id } = await agent.create('reports', { title: 'Room 10' });
  const phone = await deviceOf(agent);
  await goOffline(phone);
  await tab(phone, 'Reports').click();
  await shown(phone, 'Room 10').click();
  await button(phone, 'Edit').click();
  await textbox(phone, 'What happened').fill('The blind is broken');
  await button(phone, 'Save report').click();
  await expect(button(phone, 'Save report')).toBeHidden();
  server.clock.advance(1);
  await agent.edit('reports', id, { body: 'The blind is stuck' });

  await button(phone, 'Offline · 1 change waiting to sync').click();
  await expect(shown(phone, 'You are offline')).toBeVisible();
  await expect(shown(phone, 'Edited · Room 10')).toBeVisible();
  await goOnline(phone);
  await expect(shown(phone, /changed on another device/)).toBeVisible();
  await expect(shown(phone, 'The blind is broken')).toBeVisible();
  await expect(shown(phone, 'The blind is stuck')).toBeVisible();

  await button(phone, 'Use mine').click();
  await expect(shown(phone, 'All your work has been sent')).toBeVisible();
  expect(await agent.list('reports')).toMatchObject([
    { body: 'The blind is broken' },
  ]);
});

test('a stuck report is warned of at sign-out, set aside, edited and sent with its photo', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const isReports = ({ pathname }) => pathname === '/reports';
  await phone
    .context()
    .route(isReports, route => route.fulfill({ status: 502 }));
  await tab(phone, 'Reports').click();
  await button(phone, 'New report').click();
  await button(phone, 'Water leak').click();
  await addPhotos(phone, 1);
  await expect(shown(phone, '1 / 10')).toBeVisible();
  await button(phone, 'Save report').click();

  await tab(phone, 'More').click();
  await button(phone, 'Sign out').click();
  await expect(shown(phone, /1 change to your time or reports/)).toBeVisible();
  await phone.goto('/app/sync');
  await button(phone, 'Move to “Not sent”').click();
  await expect(shown(phone, 'Water leak')).toBeVisible();
  await expect(button(phone, 'Open photo 1')).toBeVisible();
  await phone.context().unroute(isReports);

  await button(phone, 'Discard').click();
  await expect(shown(phone, 'Discard this change?')).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Edit').click();
  await textbox(phone, 'What happened').fill('Under the sink');
  await button(phone, 'Save report').click();

  await expect(shown(phone, 'All your work has been sent')).toBeVisible();
  expect(await agent.list('reports')).toMatchObject([
    { title: 'Water leak', body: 'Under the sink' },
  ]);
  expect(await agent.list('photos')).toMatchObject([{ status: 'uploaded' }]);
});

test('two tabs that share a draft can each save their own report', async ({
  company: { agent },
  deviceOf,
}) => {
  const firstTab = await deviceOf(agent);
  await firstTab.goto('/app/reports/form');
  await textbox(firstTab, 'Title').fill('Leak');
  await expect(shown(firstTab, 'Draft kept')).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/reports/form');
  await expect(textbox(secondTab, 'Title')).toHaveValue('Leak');
  await textbox(secondTab, 'Title').fill('Broken lock');

  for (const page of [firstTab, secondTab]) {
    await button(page, 'Save report').click();
    await expect(button(page, 'Save report')).toBeHidden();
  }

  await expect
    .poll(() => agent.list('reports'))
    .toMatchObject([{ title: 'Leak' }, { title: 'Broken lock' }]);
});

test('older history stays on screen after a cache reset', async ({
  company,
  deviceOf,
}) => {
  const { manager, supervisor, colleague, south } = company;
  await inspect(company, {
    date: '2026-12-01',
    updatedAt: '2026-12-01T10:00:00Z',
  });
  await inspect(company, { agentId: colleague.id });
  const page = await deviceOf(supervisor);
  await page.goto('/app/quality?period=6-months');
  await expect(shown(page, /Awa Diallo/)).toBeVisible();

  await manager.edit('users', colleague.id, { teamId: south.id });

  await expect(shown(page, /Jo Okafor/)).toBeHidden();
  await expect(shown(page, /Awa Diallo/)).toBeVisible();
});
