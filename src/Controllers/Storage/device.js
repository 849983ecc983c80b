import { loadZoneRules } from '@tidyround/domain/time/zone';
import { languageOf } from '@tidyround/domain/translations/languages';
import { deviceChanged } from '../../Redux/device.js';

const DEVICE_KEY = 'device';

// Less than this is the network's delay, not the clock's error.
const CLOCK_TOLERANCE_MS = 2000;

/** This device's settings, and its clock as the server would read it. */
export const createDevice = ({ services, store, keyValueStorage }) => {
  const getSettings = () => store.getState().device;
  let setBack = 0;
  let lastSyncedAt;

  const change = changes => {
    store.dispatch(deviceChanged(changes));
    return keyValueStorage
      .set([[DEVICE_KEY, getSettings()]])
      .catch(services.reportError);
  };

  return {
    getSettings,
    change,

    /** Loads the rules of `timeZone`, and stores them for the next launch. */
    loadTimeZone: timeZone => {
      const storedRules = getSettings().zoneRules;
      const zoneRules = loadZoneRules(timeZone, storedRules);
      if (zoneRules !== storedRules) change({ zoneRules });
    },

    load: async () => {
      const defaults = {
        language: languageOf(services.language),
        serverUrl: services.serverUrl,
      };
      store.dispatch(
        deviceChanged({
          ...defaults,
          ...(await keyValueStorage.get(DEVICE_KEY)),
        }),
      );
    },

    /** Whether the last `now` found the clock earlier than the last sync. */
    isClockSetBack: () => setBack > 0,

    /** The clock plus the last measured offset, but never earlier than the last sync. */
    now: () => {
      const corrected = services.clock.now() + getSettings().clockOffset;
      // A locked device has no active user to read it from.
      lastSyncedAt = store.getState().sync.lastSyncedAt ?? lastSyncedAt;
      // A flat battery can set the clock back. Time then runs on from the last contact.
      const behind = Date.parse(lastSyncedAt) - corrected;
      setBack = behind > 2 * CLOCK_TOLERANCE_MS ? Math.max(setBack, behind) : 0;
      return new Date(corrected + setBack).toISOString();
    },

    /**
     * Corrects `clockOffset` unless `serverTime` lies between `requestedAtMs` and
     * now. A suspended app can read a response long after the server sent it.
     */
    calibrateClock: async (
      serverTime,
      requestedAtMs = services.clock.now(),
    ) => {
      lastSyncedAt = serverTime;
      const minOffset = Date.parse(serverTime) - services.clock.now();
      const maxOffset = Date.parse(serverTime) - requestedAtMs;
      const { clockOffset } = getSettings();
      const drift = Math.max(minOffset - clockOffset, clockOffset - maxOffset);
      if (drift > CLOCK_TOLERANCE_MS) await change({ clockOffset: minOffset });
    },
  };
};
