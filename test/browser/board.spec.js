import { expect } from '@playwright/test';
import { DESK, button, goOffline, goOnline, tab, test } from './support.js';

const FRIDAY = '2027-03-05';

/** Returns a function that lists the server's visits of two weeks, for `expect.poll`. */
const createVisitReader =
  ({ manager }) =>
  async () => {
    const users = await manager.list('users');
    const getName = userId => users.find(({ id }) => id === userId).displayName;
    const { items } = await manager.read(
      `/visits?from=${FRIDAY}&to=2027-03-14`,
    );
    return items.map(
      ({ date, agentIds, state }) =>
        `${date.slice(8)} ${agentIds.map(getName)} ${state}`,
    );
  };

test('offline, a visit is moved by mouse, undone, then moved by keyboard with its series', async ({
  company,
  deviceOf,
}) => {
  await company.plan({ date: FRIDAY, weeklyRepeat: true });
  const page = await deviceOf(company.supervisor, DESK);
  const getVisit = (name, day) =>
    button(page.getByRole('group', { name }), new RegExp(`^${day}.*08:00`));
  await button(page.getByRole('navigation'), 'Planning').click();
  await goOffline(page);

  await getVisit('Awa Diallo', 'Friday').dragTo(
    button(page, 'New assignment · Jo Okafor · Sunday 7 March'),
  );
  // At this width the visit's panel lies over the board, and must leave Undo in reach.
  await page.setViewportSize({ width: 1024, height: 768 });
  await getVisit('Jo Okafor', 'Sunday').click();
  await expect(button(page, 'Close')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Close').click();

  await getVisit('Awa Diallo', 'Friday').press('Shift+ArrowRight');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(getVisit('Jo Okafor', 'Saturday')).toBeFocused();
  await button(page, 'Apply to following').click();

  await goOnline(page);
  await expect
    .poll(createVisitReader(company))
    .toEqual(['06 Jo Okafor planned', '13 Jo Okafor planned']);
});

test('on a phone, selected visits are reassigned or cancelled together', async ({
  company,
  deviceOf,
}) => {
  await company.plan({ date: FRIDAY, weeklyRepeat: true, weekdays: [5, 6] });
  const page = await deviceOf(company.supervisor);
  const selectBothVisits = async () => {
    await button(page, 'Select').click();
    await page.getByRole('checkbox', { checked: false }).first().click();
    await page.getByRole('checkbox', { checked: false }).click();
  };
  await tab(page, 'Planning').click();
  await page.getByRole('radio', { name: 'Week' }).click();

  await selectBothVisits();
  await button(page, 'Reassign').click();
  await page.getByRole('radio', { name: /Jo Okafor.*Free/ }).click();

  await button(page, 'Next week').click();
  await selectBothVisits();
  await button(page, 'Cancel…').click();
  await button(page, 'Site closed').click();
  await button(page, 'Cancel these visits').click();

  await expect
    .poll(createVisitReader(company))
    .toEqual([
      '05 Jo Okafor planned',
      '06 Jo Okafor planned',
      '12 Awa Diallo cancelled',
      '13 Awa Diallo cancelled',
    ]);
});

test('a site’s former URL opens its page, from which the search opens a person', async ({
  company,
  deviceOf,
}) => {
  const { siteId } = await company.plan({ weeklyRepeat: true });
  const page = await deviceOf(company.supervisor, DESK);
  await page.goto(`/app/insights/sites/${siteId}`);
  await expect(button(page, /Awa Diallo 2 h a week/)).toBeVisible();

  await button(page, 'Search people, sites and clients').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('okaf');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`/app/people/${company.colleague.id}`);
});
