import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { startAppProcess } from './appProcess.js';

export const isIos = Platform.OS === 'ios';

/**
 * The state that outlives the app process. The mocks in ../native read and write
 * it, and add the methods that trigger system events.
 */
const createPhone = () => {
  const rootDirectory = path.join(tmpdir(), `tidyround-phone-${randomUUID()}`);
  const phone = {
    isIos,
    rootDirectory,
    appDirectory: path.join(rootDirectory, 'version-1'),
    storageEntries: new Map(),
    keychainEntries: new Map(),

    appState: 'active',
    isOnline: true,
    /** Maps each reachable origin to the URL of a test server. */
    serverUrls: {},
    requestedOrigins: new Set(),

    cameraPermission: 'granted',
    /** The files that the next picker or camera returns. `[]` cancels it. */
    selectedFiles: [],
    sharedFiles: [],

    grantsNotificationRequest: true,
    hasNotificationPermission: false,
    hasExactAlarmPermission: false,
    notificationRequestCount: 0,
    notificationChannels: new Map(),
    displayedNotifications: new Map(),
    displayCount: 0,
    triggerNotifications: new Map(),

    hasFirebase: false,
    crashlytics: { tags: {}, reports: [] },
    consoleErrors: [],

    /** `name` is 'documents', 'caches' or 'temporary'. */
    getDirectory: name => {
      const directory = path.join(phone.appDirectory, name);
      mkdirSync(directory, { recursive: true });
      return directory;
    },
    listFiles: name => [
      ...readdirSync(phone.getDirectory(name), { recursive: true }),
    ],
    takeConsoleErrors: () => phone.consoleErrors.splice(0),

    killProcess: () => {},
    restartProcess: () => {
      phone.killProcess();
      phone.killProcess = startAppProcess(phone);
    },
  };
  return phone;
};

/**
 * Returns a phone that the tests of the enclosing `describe` block share.
 * A test fails if it leaves a `console.error` call in `phone.consoleErrors`.
 */
export const setUpPhone = overrides => {
  const phone = Object.assign(createPhone(), overrides);
  let consoleSpy;

  beforeAll(() => {
    consoleSpy = jest
      .spyOn(console, 'error')
      .mockImplementation((...args) =>
        phone.consoleErrors.push(args.join(' ')),
      );
  });
  afterEach(() => expect(phone.takeConsoleErrors()).toEqual([]));
  afterAll(() => {
    phone.killProcess();
    consoleSpy.mockRestore();
    rmSync(phone.rootDirectory, {
      recursive: true,
      force: true,
      maxRetries: 5,
    });
  });
  return phone;
};
