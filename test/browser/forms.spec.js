import { expect } from '@playwright/test';
import { button, shown, test, textbox } from './support.js';

test('leave in a past year shows its full date, and a warning above the button', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.agent, { locale: 'en-US' });
  await button(page, 'Requests').click();
  await button(page, 'New request').click();
  await page.getByRole('radio', { name: 'Absence' }).click();
  await page.getByLabel('First day').fill('2026-02-02');
  await page.getByLabel('Last day').fill('2026-02-06');

  await expect(shown(page, 'Mon 2 February 2026')).toBeVisible();
  await expect(
    shown(page, /in the past: Monday 2 February 2026/),
  ).toBeInViewport({ ratio: 1 });
  await button(page, 'Save anyway').click();
  await expect(shown(page, /Mon 2 Feb 2026 – Fri 6 Feb 2026/)).toBeVisible();
});

test('a taken username is refused under its field', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.manager);
  await page.goto(`/app/admin/people/form?id=${company.agent.id}`);
  await textbox(page, 'Username').fill(company.colleague.login);
  await button(page, 'Save').click();

  await expect(textbox(page, 'Username')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});
