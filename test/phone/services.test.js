import { truncateSync, utimesSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildSampleFiles, readImageMetadata } from '../support/samples.js';
import { CONTRACT_CASES } from '../support/servicesContract.js';
import { createNativeError } from './native/nativeError.js';
import { isIos, setUpPhone } from './support/phone.js';

const loadServices = phone => {
  phone.restartProcess();
  return require('../../phone/services.js').services;
};

describe('the services contract', () => {
  const phone = setUpPhone();
  const driver = {
    selectFiles: async names => {
      phone.selectedFiles = await buildSampleFiles(names);
    },
    readImageMetadata: uri => readImageMetadata(fileURLToPath(uri)),
    getSharedFile: () => phone.sharedFiles[0],
  };
  let services;
  beforeAll(() => {
    services = loadServices(phone);
  });

  test.each(CONTRACT_CASES)('$name', async ({ run, expected }) => {
    expect(await run(services, driver)).toEqual(expected);
  });
});

describe('photos', () => {
  const phone = setUpPhone();
  let photos;
  let newId;
  beforeEach(async () => {
    ({ photos, newId } = loadServices(phone));
    phone.selectedFiles = await buildSampleFiles(['small.png']);
    phone.cameraPermission = 'granted';
    phone.isResizerUnresponsive = false;
  });

  const takePhoto = () => photos.pick({ source: 'camera', limit: 10, newId });

  const setFileStats = async (id, { megabytes, modifiedOn }) => {
    const filePath = fileURLToPath(await photos.uriOf(id));
    truncateSync(filePath, megabytes * 1024 * 1024);
    utimesSync(filePath, 0, Date.parse(modifiedOn) / 1000);
  };

  test('two concurrent picks open the camera once', async () => {
    const results = await Promise.all([takePhoto(), takePhoto()]);
    expect(results.map(({ ids }) => ids.length)).toEqual([1, 0]);
  });

  test('the full-size temporary file is deleted', async () => {
    await takePhoto();
    expect(['temporary', 'caches'].flatMap(phone.listFiles)).toEqual([]);
  });

  test('a device without a camera reports "unavailable"', async () => {
    phone.cameraPermission = 'unavailable';
    expect(await takePhoto()).toEqual({ ids: [], problem: 'unavailable' });
  });

  test('the original is kept when the resizer times out', async () => {
    phone.isResizerUnresponsive = true;
    jest.useFakeTimers();
    const pendingPick = takePhoto();
    await jest.runAllTimersAsync();
    jest.useRealTimers();

    const { ids } = await pendingPick;
    const { uri } = await photos.uploadPart(ids[0]);
    expect(await readImageMetadata(fileURLToPath(uri))).toMatchObject({
      width: 300,
    });
    expect(phone.takeConsoleErrors()).toEqual([
      expect.stringMatching(/resize/i),
    ]);
  });

  test('above 200 MB the oldest viewed photo is evicted, not an older unsent one', async () => {
    const { ids } = await takePhoto();
    const viewedIds = ['oldest', 'middle', 'newest'];
    for (const id of viewedIds) await photos.keepViewed(id, new ArrayBuffer(1));
    const allIds = [...ids, ...viewedIds];
    for (const [index, id] of allIds.entries())
      await setFileStats(id, {
        megabytes: 90,
        modifiedOn: `2020-01-0${index + 1}`,
      });

    // Eviction runs on the first write of a process.
    ({ photos } = loadServices(phone));
    await photos.keepViewed('trigger', new ArrayBuffer(1));
    const uris = await Promise.all(allIds.map(photos.uriOf));
    expect(uris.map(Boolean)).toEqual([true, false, true, true]);
  });
});

describe('picked files', () => {
  const phone = setUpPhone();

  test('the copy is deleted with the shared files', async () => {
    const { files } = loadServices(phone);
    phone.selectedFiles = await buildSampleFiles(['small.png']);
    await files.pickImage();
    await require('../../phone/files.js').clearSharedFiles();
    expect(phone.listFiles('caches')).toEqual([]);
  });
});

describe('secrets', () => {
  const phone = setUpPhone();
  let secrets;
  let entry;
  beforeAll(async () => {
    ({ secrets } = loadServices(phone));
    await secrets.set('tokens');
    [entry] = phone.keychainEntries.values();
  });

  test('the keychain entry is device-only and readable after the first unlock', () => {
    expect(entry.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  test('a locked keychain rejects the read', async () => {
    entry.readError = createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED');
    await expect(secrets.get()).rejects.toBe(entry.readError);
  });

  test('an entry that cannot be decrypted reads as null', async () => {
    entry.readError = createNativeError(
      'E_INTERNAL_ERROR',
      'Decryption failed: Authentication tag verification failed.',
    );
    expect(await secrets.get()).toBeNull();
  });
});

if (!isIos) {
  describe('reminder alarms', () => {
    const INEXACT_WHILE_IDLE = 1;
    const EXACT_WHILE_IDLE = 3;
    const phone = setUpPhone({ hasNotificationPermission: true });
    const reminder = {
      id: 'visit',
      category: 'assignment',
      title: 'Visit at 06:00',
      body: 'Harbour Point',
      timestamp: Date.parse('2100-01-01'),
    };
    const getTrigger = () => phone.triggerNotifications.get('visit').trigger;
    let notifier;

    beforeEach(async () => {
      phone.hasExactAlarmPermission = false;
      phone.triggerNotifications.clear();
      ({ notifier } = loadServices(phone));
      await notifier.schedule([reminder]);
    });

    test('without the exact-alarm permission they still fire during Doze', () => {
      expect(getTrigger().alarmManager.type).toBe(INEXACT_WHILE_IDLE);
    });

    test('they become exact when the permission is granted', async () => {
      phone.hasExactAlarmPermission = true;
      phone.setAppState('active');
      await notifier.settled();
      expect(getTrigger().alarmManager.type).toBe(EXACT_WHILE_IDLE);
    });

    test('a changed one is replaced without being cancelled', async () => {
      const deleteSpy = jest.spyOn(phone.triggerNotifications, 'delete');
      const timestamp = Date.parse('2100-01-02');
      await notifier.schedule([{ ...reminder, timestamp }]);
      expect(getTrigger().timestamp).toBe(timestamp);
      expect(deleteSpy).not.toHaveBeenCalled();
    });

    test('a missing one is restored', async () => {
      phone.triggerNotifications.clear();
      await notifier.restoreReminders();
      expect(getTrigger().timestamp).toBe(reminder.timestamp);
    });

    test('the missing exact-alarm permission is reported', async () => {
      expect(await new Promise(notifier.observeMissingPermission)).toBe(
        'alarms',
      );
    });

    test('they are created once per process', async () => {
      const firstTrigger = getTrigger();
      await notifier.schedule([reminder]);
      expect(getTrigger()).toBe(firstTrigger);
      await loadServices(phone).notifier.schedule([reminder]);
      expect(getTrigger()).not.toBe(firstTrigger);
    });
  });
}

describe('connectivity', () => {
  const phone = setUpPhone();
  const listener = jest.fn();
  let unsubscribe;
  const flushEvents = () => new Promise(setImmediate);

  beforeEach(async () => {
    phone.isOnline = true;
    unsubscribe = loadServices(phone).connectivity.subscribe(listener);
    await flushEvents();
  });
  afterEach(() => listener.mockClear());

  test('the listener is called on disconnecting and on reconnecting', () => {
    for (const isOnline of [false, true]) {
      listener.mockClear();
      phone.setOnline(isOnline);
      expect(listener).toHaveBeenCalled();
    }
  });

  test('the listener is not called when the network is unchanged', () => {
    phone.setOnline(true);
    expect(listener).not.toHaveBeenCalled();
  });

  test('the listener is called on returning to the foreground', () => {
    phone.setAppState('background');
    expect(listener).not.toHaveBeenCalled();
    phone.setAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the listener is not called after unsubscribing', () => {
    unsubscribe();
    phone.setOnline(false);
    phone.setAppState('active');
    expect(listener).not.toHaveBeenCalled();
  });

  test('NetInfo sends no reachability probe', async () => {
    [false, true].forEach(phone.setOnline);
    await flushEvents();
    expect([...phone.requestedOrigins]).toEqual([]);
  });
});
