import { expect } from '@playwright/test';
import { DESK, button, test } from './support.js';

test('a dialog is operated with the keyboard and returns the focus', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.manager, DESK);
  const { keyboard } = page;
  const dialog = page.getByRole('dialog');
  await button(page.getByRole('navigation'), 'Planning').press('Enter');
  await button(page, 'New assignment').press('Enter');
  await expect(
    page.getByRole('heading', { name: 'New assignment' }),
  ).toBeFocused();
  await button(page, /^Agents:/).press('Enter');
  await expect(button(dialog, 'Close')).toBeFocused();

  await keyboard.press('Shift+Tab');
  await expect(button(dialog, 'Done')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await keyboard.press('Space');
  await keyboard.press('Escape');

  await expect(button(page, 'Agents: Tom Baker')).toBeFocused();
});

test('the focus follows navigation, forward and back', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.manager, DESK);
  const getHeading = name => page.getByRole('heading', { name, level: 1 });

  await button(page.getByRole('navigation'), 'Admin').press('Enter');
  await expect(getHeading('Admin')).toBeFocused();
  await button(page, /^Teams/).press('Enter');
  await expect(getHeading('Teams')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');

  await expect(button(page, /^Teams/)).toBeFocused();
});
