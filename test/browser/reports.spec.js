import { expect } from '@playwright/test';
import sharp from 'sharp';
import { readPdf } from '../support/pdf.js';
import { jpeg, picture } from '../support/pictures.js';
import { tapsOnVisit } from '../support/taps.js';
import {
  addPhotos,
  button,
  downloadFile,
  goOffline,
  goOnline,
  shown,
  tab,
  test,
  textbox,
} from './support.js';

const beginReport = async (page, title) => {
  await tab(page, 'Reports').click();
  await button(page, 'New report').click();
  await textbox(page, 'Title').fill(title);
};

const uploadedMarks = page =>
  page.getByRole('img', { name: 'Uploaded', exact: true });

test('acceptance check 5: an offline report with 2 photos waits, then shows as synced on a second device', async ({
  company: { agent },
  deviceOf,
}) => {
  const [phone, tablet] = await Promise.all([deviceOf(agent), deviceOf(agent)]);
  await tab(tablet, 'Reports').click();
  await goOffline(phone);
  await beginReport(phone, 'Leak under the sink');
  await addPhotos(phone, 2);
  await expect(shown(phone, '2 / 10')).toBeVisible();
  await button(phone, 'Save report').click();
  await expect(shown(phone, 'Waiting to sync')).toBeVisible();
  await expect(shown(tablet, 'No reports yet')).toBeVisible();

  await goOnline(phone);
  await shown(tablet, 'Leak under the sink').click();
  await expect(shown(tablet, 'Synced')).toBeVisible();
  await expect(uploadedMarks(tablet)).toHaveCount(2);

  await button(tablet, 'Open photo 1').click();
  await button(tablet, 'Next photo').click();
  await expect(shown(tablet, '2 of 2')).toBeVisible();
  await tablet.keyboard.press('ArrowLeft');
  await expect(shown(tablet, '1 of 2')).toBeVisible();
  await tablet.keyboard.press('Escape');

  const pdf = await readPdf(await downloadFile(tablet, 'Share PDF'));
  expect(pdf.text).toContain('Leak under the sink');
  expect(pdf.pictureSizes).toHaveLength(2);
});

test('acceptance check 11: a denied camera is explained with a settings link, and the report still saves', async ({
  company: { agent },
  deviceOf,
}) => {
  // Chromium denies whatever is left out of a grant.
  const phone = await deviceOf(agent, { permissions: ['geolocation'] });
  await beginReport(phone, 'Broken blind');
  await button(phone, 'Take photo').click();

  await expect(shown(phone, /not allowed to use the camera/)).toBeVisible();
  await expect(
    phone.getByRole('link', { name: 'Open settings' }),
  ).toBeVisible();
  await button(phone, 'Save report').click();
  await expect
    .poll(() => agent.list('reports'))
    .toMatchObject([{ title: 'Broken blind', photoIds: [] }]);
});

test('a draft outlives the app behind the camera and a full disk, and its photo arrives upright', async ({
  company: { agent },
  deviceOf,
}) => {
  const sideways = {
    name: 'sideways.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  };
  const notAPicture = { ...sideways, buffer: Buffer.from('Only text') };
  const phone = await deviceOf(agent);
  await beginReport(phone, 'Cracked window');
  await textbox(phone, 'What happened').fill('Taped for now.');
  await addPhotos(phone, [sideways, notAPicture, sideways]);
  await expect(shown(phone, /A file was left out/)).toBeVisible();
  await Promise.all([
    phone.waitForEvent('filechooser'),
    button(phone, 'Take photo').click(),
  ]);

  await phone.reload();
  await expect(shown(phone, 'Your unfinished draft is back.')).toBeVisible();
  await expect(shown(phone, '2 / 10')).toBeVisible();

  const freeSpace = await phone.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await button(phone, 'Save report').click();
  await expect(shown(phone, /This device could not save it/)).toBeVisible();
  await freeSpace.evaluate(free => free());
  await button(phone, 'Save report').click();

  await expect
    .poll(() => agent.list('photos'))
    .toMatchObject([{ status: 'uploaded' }, { status: 'uploaded' }]);
  const [report] = await agent.list('reports');
  const file = await agent.read(`/photos/${report.photoIds[0]}/file`);
  const { width, height, exif } = await sharp(file).metadata();
  expect(report).toMatchObject({
    title: 'Cracked window',
    body: 'Taped for now.',
  });
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);
});

test('a report with one photo takes five taps from Home, two of them in the camera', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const shot = {
    name: 'shot.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(),
  };
  phone.once('filechooser', camera => camera.setFiles(shot));

  await button(phone, 'New report').click();
  await button(phone, 'Take photo').click();
  await expect(shown(phone, '1 / 10')).toBeVisible();
  await textbox(phone, 'Title').fill('Broken blind');
  await button(phone, 'Save report').click();

  await expect
    .poll(() => agent.list('photos'))
    .toMatchObject([{ status: 'uploaded' }]);
});

test('Save waits for a photo that is still being resized', async ({
  company: { agent },
  deviceOf,
}) => {
  const page = await deviceOf(agent);
  await beginReport(page, 'Broken blind');
  const decoder = await page.evaluateHandle(() => {
    const { createImageBitmap } = globalThis;
    const { promise, resolve } = Promise.withResolvers();
    globalThis.createImageBitmap = file =>
      promise.then(() => createImageBitmap(file));
    return { unblock: resolve };
  });

  await addPhotos(page, 1);
  await button(page, 'Save report').click();
  await decoder.evaluate(({ unblock }) => unblock());

  await expect
    .poll(() => agent.list('reports'))
    .toMatchObject([{ photoIds: [expect.any(String)] }]);
});

test('an earlier draft is offered separately and does not replace the link of a new report', async ({
  company: { agent, plan },
  deviceOf,
}) => {
  const page = await deviceOf(agent);
  await beginReport(page, 'Lost badge');
  await button(page, 'Close').click();
  await tapsOnVisit(agent, await plan()).start('07:45');

  await tab(page, 'Interventions').click();
  await button(page, /Harbour Point.*In progress/).click();
  await button(page, 'Add report').click();
  await expect(
    button(page, /^Linked intervention: Harbour Point/),
  ).toBeVisible();

  await button(page, /^Unfinished report/).click();
  await expect(textbox(page, 'Title')).toHaveValue('Lost badge');
  await expect(
    button(page, 'Linked intervention: No intervention'),
  ).toBeVisible();
});
