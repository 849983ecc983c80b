import { expect } from '@playwright/test';
import { planMorning } from './assignmentForm.js';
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

test('a visit is planned, worked offline through a restart, and seen on a second device', async ({
  company,
  deviceOf,
}) => {
  const [lead, phone] = await Promise.all([
    deviceOf(company.supervisor),
    deviceOf(company.agent),
  ]);
  await planMorning(lead);
  await tab(lead, 'Reports').click();
  await expect(button(phone, 'Notifications · 1 unread')).toBeVisible();

  await goOffline(phone);
  await button(phone, 'Start intervention').click();
  await expect(button(phone, 'Pause')).toBeVisible();
  await button(phone, 'New report').click();
  await expect(shown(phone, 'Harbour Point · today 08:00')).toBeVisible();
  await textbox(phone, 'Title').fill('Leak under the sink');
  await addPhotos(phone, 2);
  await expect(shown(phone, '2 / 10')).toBeVisible();
  await button(phone, 'Save report').click();
  await expect(button(phone, 'Save report')).toBeHidden();

  await phone.goto('/app/');
  await expect(button(phone, 'Pause')).toBeVisible();
  await expect(
    button(phone, 'Offline · 2 changes waiting to sync'),
  ).toBeVisible();
  await tab(phone, 'Reports').click();
  await button(phone, /Leak under the sink.*Waiting to sync/).click();
  await expect(button(phone, 'Open photo 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );

  await goOnline(phone);
  await button(lead, /Leak under the sink.*Harbour Point · Awa Diallo/).click();
  for (const name of ['Open photo 1', 'Open photo 2']) {
    await expect(button(lead, name).locator('img')).toHaveJSProperty(
      'naturalWidth',
      400,
    );
  }
  await expect(shown(phone, 'Synced')).toBeVisible();
  await button(lead, /^Harbour Point · today 08:00/).click();
  await expect(shown(lead, 'In progress')).toBeVisible();
});
