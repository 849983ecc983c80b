import { expect } from '@playwright/test';
import { button, shown, signIn, tab, test, textbox } from './support.js';

test('acceptance check 1: unauthorised account', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf();
  await signIn(page, await company.hire('Lena Petit', null));

  await expect(
    shown(page, 'Account not authorised – contact your organisation'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('an invited agent chooses a password, and signing out reaches every tab', async ({
  company,
  deviceOf,
}) => {
  const invited = await company.manager.create('users', {
    login: `lena.${company.orgId}`,
    displayName: 'Lena Petit',
    role: 'agent',
  });
  const page = await deviceOf();
  await signIn(page, invited, invited.temporaryPassword);
  await textbox(page, 'New password').fill('short');
  await button(page, 'Save password').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await textbox(page, 'New password').fill('long enough');
  await button(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Lena Petit' })).toBeVisible();

  const second = await page.context().newPage();
  await second.goto('/app/');
  await tab(second, 'More').click();
  await button(second, 'Sign out').click();
  await button(second.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('with no channel, a forgotten password is for a manager to reset', async ({
  deviceOf,
}) => {
  const page = await deviceOf();
  await textbox(page, 'Username or e-mail').fill('awa');
  await button(page, 'Forgot your password?').click();
  await expect(shown(page, /^Ask a manager to reset it/)).toBeVisible();
  await button(page, 'Back to sign-in').click();
  await expect(textbox(page, 'Username or e-mail')).toHaveValue('awa');
});
