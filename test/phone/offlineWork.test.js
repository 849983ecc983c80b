import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { jpeg } from '../support/pictures.js';
import * as app from './support/app.js';
import { createAssignment } from './support/company.js';
import { setUpPhone } from './support/phone.js';

const phone = setUpPhone();
let company;

beforeAll(async () => {
  company = await app.installApp(phone);
});

const openReportForm = async title => {
  app.openLink('reports');
  await app.pressControl('New report');
  await app.typeText('Title', title);
};

const addPhoto = async (buttonName, { width, height }) => {
  phone.selectedFiles = [{ buffer: await jpeg(width, height) }];
  await app.pressControl(buttonName);
};

const fetchReport = async title => {
  const reports = await company.supervisor.list('reports');
  return reports.find(report => report.title === title);
};

const fetchReportPhotos = async title => {
  const { photoIds } = await fetchReport(title);
  return Promise.all(
    photoIds.map(id => company.supervisor.read(`/photos/${id}`)),
  );
};

// The system may purge these two directories, and an iOS update moves the app's.
const simulateAppUpdate = () => {
  phone.killProcess();
  for (const name of ['caches', 'temporary'])
    rmSync(phone.getDirectory(name), { recursive: true });
  const newDirectory = path.join(phone.rootDirectory, 'version-2');
  renameSync(phone.appDirectory, newDirectory);
  phone.appDirectory = newDirectory;
};

describe('acceptance check 11: with the camera permission blocked', () => {
  beforeAll(async () => {
    phone.cameraPermission = 'blocked';
    await openReportForm('No soap left');
    await addPhoto('Take photo', { width: 640, height: 480 });
    await app.findText(/not allowed to use the camera/);
  });
  afterAll(() => {
    phone.cameraPermission = 'granted';
  });

  test('the form links to the system settings', async () => {
    await app.pressControl('Open settings', 'link');
    expect(phone.hasOpenedSettings).toBe(true);
  });

  test('the report is saved without a photo', async () => {
    await app.pressControl('Save report');
    await app.waitFor(async () =>
      expect(await fetchReport('No soap left')).toMatchObject({ photoIds: [] }),
    );
  });
});

test('acceptance check 5: an offline photo report survives a restart and uploads on reconnecting', async () => {
  phone.setOnline(false);
  await openReportForm('Leak under the sink');
  await addPhoto('Take photo', { width: 2000, height: 1500 });
  await app.findText('1 / 10');
  await addPhoto('Gallery', { width: 600, height: 800 });
  await app.findText('2 / 10');
  await app.pressControl('Save report');
  await app.findText('Waiting to sync');

  simulateAppUpdate();
  app.launchApp(phone, { initialUrl: 'tidyround://app/reports' });
  await app.findRole('heading', 'Reports');
  await app.pressControl(/Leak under the sink/);
  await app.findText('Waiting to sync');
  expect(await fetchReport('Leak under the sink')).toBeUndefined();

  phone.setOnline(true);
  await app.findText('Synced');
  expect(await fetchReportPhotos('Leak under the sink')).toMatchObject([
    { status: 'uploaded', width: 1600, height: 1200 },
    { status: 'uploaded', width: 600, height: 800 },
  ]);
});

describe('a headless background fetch', () => {
  beforeAll(async () => {
    phone.setOnline(false);
    await openReportForm('Broken window');
    await addPhoto('Take photo', { width: 640, height: 480 });
    await app.findText('1 / 10');
    await app.pressControl('Save report');
    await app.findText('Waiting to sync');
    phone.killProcess();
    await createAssignment(company);

    Object.assign(phone, { isOnline: true, appState: 'background' });
    app.launchHeadless(phone);
    await phone.runBackgroundFetch();
    phone.killProcess();
  });

  test('uploads the queued report and its photo', async () => {
    expect(await fetchReportPhotos('Broken window')).toMatchObject([
      { status: 'uploaded' },
    ]);
  });

  test('displays the new assignment’s notification', () => {
    expect(phone.displayedNotifications.size).toBe(1);
  });

  test('schedules the new assignment’s reminder', () => {
    expect(phone.triggerNotifications.size).toBe(1);
  });
});

test('the app requests no origin other than its server', () => {
  expect([...phone.requestedOrigins]).toEqual([app.SERVER_ORIGIN]);
});
