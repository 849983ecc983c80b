import { expect } from '@playwright/test';
import { book } from '../support/quality.js';
import { DESK, button, shown, test, textbox } from './support.js';

test('an appointment warns of a clash, is moved at the agent’s request, and ends with an outcome', async ({
  company,
  deviceOf,
}) => {
  await company.plan({ date: '2027-03-09', start: '13:00', end: '15:00' });
  const [karim, awa] = await Promise.all([
    deviceOf(company.supervisor, DESK),
    deviceOf(company.agent),
  ]);
  const clash = shown(karim, 'Clashes with Harbour Point, 13:00–15:00.');

  await shown(karim, 'Upcoming appointments').click();
  await button(karim, 'Tuesday 9 March').click();
  await button(karim, 'New appointment').click();
  await button(karim, 'Agent: Choose…').click();
  await karim.getByRole('radio', { name: 'Awa Diallo' }).click();
  await expect(clash).toBeInViewport();
  await button(karim, 'Save anyway').click();
  await expect(button(karim, 'Tuesday 9 March · 1 appointment')).toBeVisible();

  await button(awa, 'Interview 9 March 14:00').click();
  await button(awa, 'Interview 14:00–14:30').click();
  await button(awa, 'Another time').click();
  await button(awa, 'Later that day').click();
  await button(awa, 'Send request').click();

  await button(karim, /14:00–14:30 To move$/).click();
  await expect(
    shown(karim, 'Another time requested: “Later that day”'),
  ).toBeVisible();
  await button(karim, 'Move').click();
  await karim.getByLabel('Time', { exact: true }).fill('15:00');
  await expect(clash).toHaveCount(0);
  await button(karim, 'Save appointment').click();
  await expect(shown(awa, '15:00–15:30 · 30 min')).toBeVisible();

  await button(karim, 'Done').click();
  await button(karim, 'Mark as done').click();
  await expect(textbox(karim, 'Outcome')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await textbox(karim, 'Outcome').fill('Takes on the clinic round.');
  await button(karim, 'Close').click();
  await button(karim, 'Done').click();
  await expect(textbox(karim, 'Outcome')).toHaveValue(
    'Takes on the clinic round.',
  );
  await button(karim, 'Mark as done').click();
  await expect(shown(awa, 'Takes on the clinic round.')).toBeVisible();
  await expect(button(awa, 'Confirm')).toHaveCount(0);
});

test('a past appointment stays on its organiser’s Home while it has no outcome', async ({
  company,
  deviceOf,
}) => {
  await book(company, { at: '2027-03-03T09:00:00.000Z' });
  const page = await deviceOf(company.supervisor);

  await expect(
    button(page, /^Training · Awa Diallo Yesterday 10:00/),
  ).toBeVisible();
});
