import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { startAppProcess } from './appProcess.js';
import { resetTimers } from './eventLoop.js';

export const isIos = Platform.OS === 'ios';

export const SERVER_ORIGIN = 'https://rounds.brightside.test';

/**
 * The state that outlives the app process, which is new in each test. The mocks in
 * ../native read and write it, and add the methods that trigger system events.
 */
export let phone;

const createPhone = () => {
  const rootDirectory = path.join(tmpdir(), `tidyround-phone-${randomUUID()}`);
  return {
    isIos,
    windowWidth: 390,
    /** Overrides app.json. */
    appSettings: { serverUrl: SERVER_ORIGIN },
    rootDirectory,
    appDirectory: path.join(rootDirectory, 'version-1'),
    storageEntries: new Map(),
    keychainEntries: new Map(),

    appState: 'active',
    isOnline: true,
    /** Maps each reachable origin to the URL of a test server. */
    serverUrls: { [SERVER_ORIGIN]: process.env.TEST_SERVER_URL },
    requestedOrigins: new Set(),
    /** Maps the id of each waiting long poll to the function that ends it. */
    longPolls: new Map(),
    endLongPolls: () => phone.longPolls.forEach(endLongPoll => endLongPoll()),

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
    takeConsoleErrors: () => phone.consoleErrors.splice(0),

    /** `name` is 'documents', 'caches' or 'temporary'. */
    getDirectory: name => {
      const directory = path.join(phone.appDirectory, name);
      mkdirSync(directory, { recursive: true });
      return directory;
    },
    listFiles: name =>
      [
        ...readdirSync(phone.getDirectory(name), {
          recursive: true,
          withFileTypes: true,
        }),
      ]
        .filter(entry => entry.isFile())
        .map(entry => entry.name),

    blockedMethods: new Map(),
    /** Delays each call of the native method `name` until the returned function is called. */
    blockMethod: name => {
      let unblock;
      phone.blockedMethods.set(
        name,
        new Promise(resolve => (unblock = resolve)),
      );
      return unblock;
    },

    killProcess: () => {},
    restartProcess: async () => {
      await phone.killProcess();
      phone.longPolls.clear();
      phone.killProcess = startAppProcess(phone);
    },
  };
};

const { fetch } = globalThis;

// Only the tests and the mocks call 127.0.0.1. A library's request is recorded and rejected.
globalThis.fetch = async (url, options) => {
  const { hostname, origin } = new URL(url);
  if (hostname !== '127.0.0.1') {
    phone.requestedOrigins.add(origin);
    throw new Error(`No route to ${origin}`);
  }
  const response = await fetch(url, options);
  // The timer fires when the test next waits, so its writes never race with a pull.
  if ((options?.method ?? 'GET') !== 'GET') setTimeout(phone.endLongPolls, 0);
  return response;
};

console.error = (...args) => phone.consoleErrors.push(args.join(' '));

beforeEach(() => {
  phone = createPhone();
  resetTimers(Date.parse(process.env.TEST_SERVER_TIME));
});

// A test fails if it leaves a `console.error` call in `phone.consoleErrors`.
afterEach(async () => {
  await phone.killProcess();
  rmSync(phone.rootDirectory, { recursive: true, force: true });
  expect(phone.consoleErrors).toEqual([]);
});
