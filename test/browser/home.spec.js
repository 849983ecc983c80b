import { expect } from '@playwright/test';
import {
  DESK,
  button,
  goOffline,
  goOnline,
  shown,
  tab,
  test,
} from './support.js';

const sidebar = page => page.getByRole('navigation');

const title = page => page.getByRole('heading', { level: 1 });

const expectLayout = async page => {
  const widgets = page.getByRole('region');
  await expect(widgets).toHaveCount(3);
  await expect(widgets.first()).toHaveAccessibleName('Upcoming appointments');
  await expect(
    page.getByRole('group', { name: 'Shortcuts' }).getByRole('button'),
  ).toHaveText([/New report/, /Orders/, /Requests/, /Hours/]);
};

test('acceptance check 10: preferences persist', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.agent);
  await expect(page.getByRole('region').first()).toHaveAccessibleName(
    'Today’s assignments',
  );
  await goOffline(page);
  await button(page, 'Customise Home').click();
  const moveUp = button(page, 'Move up: Upcoming appointments');
  await moveUp.click();
  await expect(moveUp).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Open interventions' }).click();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await button(page, 'Pin Orders').click();
  await expect(button(page, 'Unpin Orders')).toBeVisible();
  await button(page, 'Pin Hours').click();
  await expect(button(page, 'Unpin Hours')).toBeVisible();

  await page.reload();
  await expectLayout(page);
  await tab(page, 'More').click();
  await expect(
    button(page.getByRole('group', { name: 'Pinned' }), 'Orders'),
  ).toBeVisible();

  await goOnline(page);
  await expectLayout(await deviceOf(company.agent, DESK));
});

test('a notification opens its record or else a list, and read marks follow the user', async ({
  company: { supervisor, agent, colleague, plan },
  deviceOf,
}) => {
  const { id } = await plan();
  await supervisor.edit('assignments', id, { agentIds: [colleague.id] });
  const request = await agent.create('requests', {
    type: 'other',
    subject: 'A new badge',
  });
  await supervisor.edit('requests', request.id, { status: 'in_progress' });
  const phone = await deviceOf(agent);
  const desk = await deviceOf(agent, DESK);
  const dots = phone.getByRole('img', { name: 'Unread' });

  await button(phone, 'Notifications · 3 unread').click();
  await expect(dots).toHaveCount(3);
  await dots.first().click();
  await expect(shown(phone, 'A new badge')).toBeVisible();
  await expect(title(phone)).toHaveText('Request');
  await button(phone, 'Back').click();
  await expect(button(desk, 'Notifications · 2 unread')).toBeVisible();

  await dots.first().click();
  await expect(title(phone)).toHaveText('March 2027');
  await tab(phone, 'Home').click();
  await button(phone, 'Notifications · 1 unread').click();
  await button(phone, 'Quality').click();
  await expect(shown(phone, 'Nothing in this category')).toBeVisible();
  await button(phone, 'All 1').click();
  await button(phone, 'Mark all read').click();
  await expect(dots).toHaveCount(0);
  await expect(button(desk.getByRole('main'), 'Notifications')).toBeVisible();
});

test('on a desk, Back retraces the sidebar, whose screens do not pile up', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.manager, DESK);
  const expectAt = async (name, path) => {
    await expect(title(page)).toHaveText(name);
    await expect(page).toHaveURL(`/app/${path}`);
  };
  await button(sidebar(page), 'Settings').click();
  await button(page, /^About/).click();
  await button(sidebar(page), 'Reports').click();
  await button(sidebar(page), 'Notifications').click();
  await expectAt('Notifications', 'notifications');
  await expect(page.locator('main')).toHaveCount(1);

  await page.goBack();
  await expectAt('Reports', 'reports');
  await page.goBack();
  await expectAt('About', 'settings/about');
  await page.goBack();
  await expectAt('Settings', 'settings');
  await page.goBack();
  await expectAt('Elise Novak', '');
  await page.goForward();
  await expectAt('Settings', 'settings');
  await page.reload();
  await expectAt('Settings', 'settings');
  await expect(page.locator('[aria-current]')).toHaveText(/Settings/);
});

test('on a desk, a handover that is opened by its URL is under People', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.manager, DESK);

  await page.goto(`/app/handover/${company.agent.id}`);

  await expect(page.locator('[aria-current]')).toHaveText(/People/);
});

test('on a phone, Settings changes the language, and Back returns to Home', async ({
  company,
  deviceOf,
}) => {
  const page = await deviceOf(company.supervisor, {
    viewport: { width: 320, height: 640 },
  });
  const languages = ['English', 'Français', 'Español', 'Português', 'English'];
  const clippedLabels = tabs =>
    tabs
      .map(each => each.lastElementChild)
      .filter(
        label =>
          label.scrollWidth > label.clientWidth ||
          label.getBoundingClientRect().right > innerWidth,
      )
      .map(label => label.textContent);

  for (const [at, language] of languages.slice(1).entries()) {
    await page.getByRole('tab').last().click();
    await button(page, /^(Settings|Réglages|Ajustes|Definições)$/).click();
    await shown(page, languages[at]).click();
    await page
      .getByRole('dialog', { name: /^(Language|Langue|Idioma)$/ })
      .getByRole('radio', { name: language })
      .click();
    await expect(button(page, new RegExp(language))).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('tab')).toHaveCount(6);
    expect(await page.getByRole('tab').evaluateAll(clippedLabels)).toEqual([]);
  }
});

test('Home shows a pending deletion request to a manager who muted Requests', async ({
  company: { manager, agent },
  deviceOf,
}) => {
  await manager.edit('preferences', manager.id, {
    notifyCategories: { request: false },
  });
  await agent.create('deletion-requests');

  const page = await deviceOf(manager);

  await expect(shown(page, '1 data deletion request')).toBeVisible();
});
