import { truncateSync, utimesSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter } from 'react-native';
import { buildSampleFiles, readImageMetadata } from '../support/samples.js';
import { CONTRACT_CASES } from '../support/servicesContract.js';
import { createNativeError } from './native/nativeError.js';
import { createCompany } from './support/company.js';
import { waitForIdle } from './support/eventLoop.js';
import { SERVER_ORIGIN, isIos, phone } from './support/phone.js';
import { instantiateModule } from './support/processModules.js';

const loadServices = async () => {
  await phone.restartProcess();
  return instantiateModule(require('../../phone/services.js')).services;
};

describe('the services contract', () => {
  const driver = {
    selectFiles: async names => {
      phone.selectedFiles = await buildSampleFiles(names);
    },
    readImageMetadata: uri => readImageMetadata(fileURLToPath(uri)),
    getSharedFile: () => {
      const [{ name, bytes }] = phone.sharedFiles;
      return { name, text: bytes.toString() };
    },
  };

  test.each(CONTRACT_CASES)('$name', async ({ run, expected }) => {
    expect(await run(await loadServices(), driver)).toEqual(expected);
  });
});

describe('photos', () => {
  let photos;
  let newId;
  beforeEach(async () => {
    ({ photos, newId } = await loadServices());
    phone.selectedFiles = await buildSampleFiles(['small.png']);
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

  test.each(['camera', 'gallery'])(
    'every temporary copy from the %s is deleted',
    async source => {
      await photos.pick({ source, limit: 10, newId });
      expect(['temporary', 'caches'].flatMap(phone.listFiles)).toEqual([]);
    },
  );

  test('a device without a camera reports "unavailable"', async () => {
    phone.cameraPermission = 'unavailable';
    expect(await takePhoto()).toEqual({ ids: [], problem: 'unavailable' });
  });

  test('the original is kept when the resizer times out', async () => {
    phone.blockMethod('createResizedImage');
    const pendingPick = takePhoto();
    await waitForIdle();
    jest.advanceTimersByTime(20_000);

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
    ({ photos } = await loadServices());
    await photos.keepViewed('trigger', new ArrayBuffer(1));
    const uris = await Promise.all(allIds.map(photos.uriOf));
    expect(uris.map(Boolean)).toEqual([true, false, true, true]);
  });
});

describe('a streamed download', () => {
  let manager;
  beforeEach(async () => {
    ({ manager } = await createCompany());
  });

  const shareDownload = async (token = manager.tokens.accessToken) => {
    const services = await loadServices();
    const { createClient } = require('../../src/API/client.js');
    const { signal } = new AbortController();
    const type = 'text/csv';
    const path = '/imports/people/template?format=csv';
    return services.files.shareDownload({
      name: 'People.csv',
      type,
      fetchFile: transport =>
        createClient(
          services,
          SERVER_ORIGIN,
        )({ path, token, signal, fileType: type, transport }),
    });
  };

  test('rejects with the server’s refusal', () =>
    expect(shareDownload('expired')).rejects.toMatchObject({
      code: 'unauthenticated',
    }));

  test('leaves no partial file when it is interrupted', async () => {
    phone.interruptsDownloads = true;
    await expect(shareDownload()).rejects.toMatchObject({
      reason: 'no_connection',
    });
    expect(phone.listFiles('caches')).toEqual([]);
  });

  if (isIos) {
    test('rejects when iOS offers to resume it instead of settling', async () => {
      phone.blockMethod('downloadFile');
      const download = shareDownload();
      await waitForIdle();
      DeviceEventEmitter.emit('DownloadResumable', { jobId: 1 });
      await expect(download).rejects.toMatchObject({ reason: 'no_connection' });
    });
  } else {
    test('does not report a full disk as a lost connection', async () => {
      phone.isDiskFull = true;
      await expect(shareDownload()).rejects.toMatchObject({ code: 'RNFS' });
    });
  }
});

describe('secrets', () => {
  let secrets;
  let entry;
  beforeEach(async () => {
    ({ secrets } = await loadServices());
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
      phone.hasNotificationPermission = true;
      ({ notifier } = await loadServices());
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
      await (await loadServices()).notifier.schedule([reminder]);
      expect(getTrigger()).not.toBe(firstTrigger);
    });
  });
}

test('a suspension changes the count by which an upload detects it', async () => {
  const { appState } = await loadServices();
  const initialCount = appState.getChangeCount();
  ['background', 'active'].forEach(phone.setAppState);
  expect(appState.getChangeCount()).toBe(initialCount + 2);
});

describe('connectivity', () => {
  let listener;
  let unsubscribe;

  beforeEach(async () => {
    listener = jest.fn();
    unsubscribe = (await loadServices()).connectivity.subscribe(listener);
    await waitForIdle();
  });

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
    await waitForIdle();
    expect([...phone.requestedOrigins]).toEqual([]);
  });
});
