import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import * as app from '../support/app.js';
import { createAssignment } from '../support/company.js';
import { phone } from '../support/phone.js';
import {
  addPhotos,
  fetchReportPhotos,
  openReportForm,
} from '../support/reportForm.js';

let company;

beforeEach(async () => {
  company = await app.installApp();
});

const savePhotoReport = async () => {
  await openReportForm();
  await addPhotos('Take photo');
  await app.pressControl('Save report');
};

// The system may purge these two directories, and an iOS update moves the app's.
const simulateAppUpdate = async () => {
  await phone.killProcess();
  for (const name of ['caches', 'temporary'])
    rmSync(phone.getDirectory(name), { recursive: true });
  const newDirectory = path.join(phone.rootDirectory, 'version-2');
  renameSync(phone.appDirectory, newDirectory);
  phone.appDirectory = newDirectory;
};

test('acceptance check 5: an offline photo report survives a restart and uploads on reconnecting', async () => {
  phone.setOnline(false);
  await savePhotoReport();

  await simulateAppUpdate();
  await app.launchApp({ initialUrl: 'tidyround://app/reports' });
  await app.findRole('heading', 'Reports');
  await app.pressControl(/Leak under the sink/);
  await app.findText('Waiting to sync');
  expect(await company.supervisor.list('reports')).toEqual([]);

  phone.setOnline(true);
  await app.findText('Synced');
  expect(await fetchReportPhotos(company)).toMatchObject([
    { status: 'uploaded' },
  ]);
});

test('a draft survives a kill while the camera is open', async () => {
  await openReportForm('Broken window');
  phone.blockMethod('launchCamera');
  await addPhotos('Take photo');

  await app.launchApp({ initialUrl: 'tidyround://app/reports/form' });

  expect((await app.findField('Title')).props.value).toBe('Broken window');
});

test('the long poll is not renewed in the background', async () => {
  expect(phone.longPolls.size).toBe(1);
  phone.setAppState('background');
  await app.act(phone.endLongPolls);
  expect(phone.longPolls.size).toBe(0);
});

describe('a background fetch after a kill', () => {
  const runBackgroundFetch = async () => {
    await phone.killProcess();
    Object.assign(phone, { isOnline: true, appState: 'background' });
    await app.launchHeadless();
    await app.runBackgroundFetch();
  };

  test('uploads a queued report and its photo', async () => {
    phone.setOnline(false);
    await savePhotoReport();
    await runBackgroundFetch();
    expect(await fetchReportPhotos(company)).toMatchObject([
      { status: 'uploaded' },
    ]);
  });

  test('displays the notification of a new assignment', async () => {
    await phone.killProcess();
    await createAssignment(company);
    await runBackgroundFetch();
    expect(phone.displayedNotifications.size).toBe(1);
  });

  test('schedules the reminder of a new assignment', async () => {
    await phone.killProcess();
    await createAssignment(company);
    await runBackgroundFetch();
    expect(phone.triggerNotifications.size).toBe(1);
  });
});
