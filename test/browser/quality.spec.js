import { expect } from '@playwright/test';
import { jpeg } from '../support/pictures.js';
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

const TEN_ITEMS = Array.from({ length: 10 }, (_, index) => `Room ${index + 1}`);

const radio = (scope, name) => scope.getByRole('radio', { name });

const score = (page, value) =>
  page.getByRole('img', { name: `Score ${value} out of 100` });

const rate = async (page, labels, ratings) => {
  for (const [index, rating] of ratings.entries()) {
    const scale = page.getByRole('radiogroup', {
      name: labels[index],
      exact: true,
    });
    await radio(scale, String(rating)).click();
  }
};

const choose = async (page, field, option) => {
  await button(page, new RegExp(`^${field}: `)).click();
  await radio(page, option).click();
};

const openCamera = async page => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take photo').click();
  return chooser;
};

test('acceptance checks 6 and 7: an offline check is corrected, reworked, talked over and re-checked', async ({
  company,
  deviceOf,
}) => {
  const { manager, supervisor, agent, colleague, site } = company;
  const labels = ['Floors', 'Washrooms', 'Desks'];
  await manager.create('checklist-templates', {
    siteId: site.id,
    labels: [...labels, 'Lifts'],
  });
  const [karim, awa, jo] = await Promise.all(
    [supervisor, agent, colleague].map(person => deviceOf(person)),
  );

  await test.step('a check with photos, with no signal', async () => {
    await goOffline(karim);
    await tab(karim, 'Quality').click();
    await button(karim, 'New check').click();
    await choose(karim, 'Site', 'Harbour Point');
    await choose(karim, 'Agent', 'Awa Diallo');
    await rate(karim, labels, [5, 3, 4]);
    await button(karim, 'Add a note to Washrooms').click();
    await textbox(karim, 'Note on Washrooms').fill('Limescale');
    await textbox(karim, 'General comment').fill('Good work overall.');
    await addPhotos(karim, 2);
    await expect(button(karim, 'Open photo 2')).toBeVisible();
    await button(karim, 'Save check').click();
    await expect(
      shown(karim, 'Rate this item, or leave it out.'),
    ).toBeVisible();
    await button(karim, 'Leave out Lifts').click();
    await button(karim, 'Save check').click();

    await expect(button(karim, 'Share PDF')).toBeVisible();
    await expect(shown(karim, 'Waiting to sync')).toBeVisible();
    await expect(score(karim, 80)).toBeVisible();
    await goOnline(karim);
  });

  await test.step('the agent reads it, and cannot change it', async () => {
    await score(awa, 80).click();
    await shown(awa, 'Harbour Point').click();
    await expect(shown(awa, 'Good work overall.')).toBeVisible();
    await expect(awa.getByRole('img', { name: 'Uploaded' })).toHaveCount(2);
    await expect(button(awa, /^(Edit|Plan rework)$/)).toHaveCount(0);
  });

  await test.step('an edit gives it to another agent', async () => {
    await button(karim, 'Edit').click();
    await choose(karim, 'Sector', 'Floor 2 offices');
    await choose(karim, 'Agent', 'Jo Okafor');
    await textbox(karim, 'General comment').fill('It was Jo’s round.');
    await button(karim, 'Save check').click();

    await expect(shown(karim, 'Floor 2 offices')).toBeVisible();
    await expect(button(karim, 'Jo Okafor')).toBeVisible();
    await expect(shown(karim, 'It was Jo’s round.')).toHaveCount(1);
    await expect(
      shown(karim, /^Edited today 0\d:\d\d by Karim Meunier$/),
    ).toBeVisible();
    await expect(
      shown(awa, 'This no longer exists, or is not yours to see.'),
    ).toBeVisible();
  });

  await test.step('the weak item is redone', async () => {
    await button(karim, 'Plan rework').click();
    await button(karim, 'Save').click();
    await button(karim, 'Back').click();
    await tab(jo, 'Interventions').click();
    await button(jo, /Rework after the check/).click();
    await expect(
      shown(
        jo,
        'Rework after the check of 4 March • Washrooms 3/5 (Limescale)',
      ),
    ).toHaveCount(1);
    await button(jo, 'Start intervention').click();
    await button(jo, 'Complete').click();
    await textbox(jo, 'No photo? Say why').fill('The room was in use');
    await button(jo, 'Complete').click();
    await expect(button(karim, 'Rework Today · Jo Okafor Done')).toBeVisible();
  });

  await test.step('an appointment is confirmed in one tap from Home, and followed up', async () => {
    await button(karim, 'Appointment').click();
    await button(karim, 'Save appointment').click();
    await button(jo, 'Back').click();
    await tab(jo, 'Home').click();
    await button(jo, 'Confirm').click();

    await button(karim, 'Review Tomorrow 14:00 Confirmed').click();
    await button(karim, 'Add a note').click();
    await textbox(karim, 'Note').fill('Descale every Friday');
    await karim.getByLabel('Due date').fill('2027-03-12');
    await button(karim, 'Save note').click();
    await expect(
      button(jo, 'Review Descale every Friday 12 March'),
    ).toBeVisible();
    await button(karim, 'Back').click();
  });

  await test.step('a re-check proves the fix', async () => {
    await button(karim, 'Re-check').click();
    await rate(karim, labels, [5, 5, 4]);
    await button(karim, 'Save check').click();
    await expect(shown(karim, '+13 since 4 Mar')).toBeVisible();
    await expect(button(karim, /Score 80 .*Original check/)).toBeVisible();
    await expect(score(jo, 93)).toBeVisible();
  });
});

test.describe('a ten-item check from its visit', () => {
  const begin = async ({ company, deviceOf }) => {
    await company.manager.create('checklist-templates', { labels: TEN_ITEMS });
    await company.plan();
    const page = await deviceOf(company.supervisor);
    await tab(page, 'Planning').click();
    await button(page, /^08:00.*Harbour Point/).click();
    await button(page, 'New check').click();
    return page;
  };

  // 3 to reach the form, 10 ratings, 3 for the camera, and Save.
  test('takes 17 taps from Home with one photo', async ({
    company,
    deviceOf,
  }) => {
    const page = await begin({ company, deviceOf });
    await rate(page, TEN_ITEMS, [5, 5, 5, 5, 5, 4, 4, 4, 4, 4]);
    const shot = {
      name: 'shot.jpg',
      mimeType: 'image/jpeg',
      buffer: await jpeg(),
    };
    await (await openCamera(page)).setFiles(shot);
    await expect(button(page, 'Open photo 1')).toBeVisible();
    await button(page, 'Save check').click();

    await expect(page.getByRole('img', { name: 'Uploaded' })).toBeVisible();
    expect(await company.agent.list('quality-checks')).toMatchObject([
      { ...company.place, score: 90 },
    ]);
  });

  test('comes back whole when the app is ended behind the camera', async ({
    company,
    deviceOf,
  }) => {
    const page = await begin({ company, deviceOf });
    await addPhotos(page, 2);
    await expect(button(page, 'Open photo 2')).toBeVisible();
    await textbox(page, 'General comment').fill('Rushed today.');
    await rate(page, TEN_ITEMS, [3, 3, 3, 3, 3, 3, 3, 2]);
    await openCamera(page);
    await page.goto('/app/');

    await tab(page, 'Quality').click();
    await button(page, /^Unfinished check Harbour Point/).click();
    await expect(shown(page, '8 of 10')).toBeVisible();
    await expect(score(page, 58)).toBeVisible();
    await expect(textbox(page, 'General comment')).toHaveValue('Rushed today.');
    await expect(button(page, /^Open photo/).locator('img')).toHaveCount(2);
  });
});
