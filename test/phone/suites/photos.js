import * as app from '../support/app.js';
import { waitFor } from '../support/eventLoop.js';
import { phone } from '../support/phone.js';
import {
  addPhotos,
  fetchReportPhotos,
  openReportForm,
} from '../support/reportForm.js';

let company;

beforeEach(async () => {
  company = await app.installApp();
  await openReportForm();
});

const expectServerPhotos = expected =>
  waitFor(async () =>
    expect(await fetchReportPhotos(company)).toMatchObject(expected),
  );

test('a photo from the camera is resized and uploaded', async () => {
  await addPhotos('Take photo', [[2000, 1500]]);
  await app.pressControl('Save report');
  await expectServerPhotos([{ status: 'uploaded', width: 1600, height: 1200 }]);
});

test('each photo from the gallery is uploaded', async () => {
  await addPhotos('Gallery', [
    [600, 800],
    [640, 480],
  ]);
  await app.pressControl('Save report');
  await expectServerPhotos([
    { status: 'uploaded', width: 600, height: 800 },
    { status: 'uploaded', width: 640, height: 480 },
  ]);
});

test('a gallery that refuses access links to the system settings', async () => {
  phone.galleryErrorCode = 'permission';
  await addPhotos('Gallery');
  await app.pressControl('Open settings', 'link');
  expect(phone.openedSettings).toBe('app');
});

describe('acceptance check 11: with the camera permission blocked', () => {
  beforeEach(async () => {
    phone.cameraPermission = 'blocked';
    await addPhotos('Take photo');
    await app.findText(/not allowed to use the camera/);
  });

  test('the form links to the system settings', async () => {
    await app.pressControl('Open settings', 'link');
    expect(phone.openedSettings).toBe('app');
  });

  test('the report is saved without a photo', async () => {
    await app.pressControl('Save report');
    await expectServerPhotos([]);
  });
});

describe('a photo that is still being resized', () => {
  let finishResizing;

  beforeEach(async () => {
    finishResizing = phone.blockMethod('createResizedImage');
    await addPhotos('Take photo');
  });

  test('joins a report that is saved meanwhile', async () => {
    await app.pressControl('Save report');
    finishResizing();
    await expectServerPhotos([{ status: 'uploaded' }]);
  });

  test('joins the draft of a form that is closed meanwhile', async () => {
    await app.goHome();
    await app.act(finishResizing);
    await app.openLink('reports/form');
    await app.findText('1 / 10');
  });
});
