import { clearAllListeners } from '@reduxjs/toolkit';
import { storageLoaded } from '../Redux/actions.js';
import { observeState } from '../Redux/listeners.js';
import { createUserStore } from '../Redux/store.js';
import { syncRequested } from '../Redux/sync.js';
import { BACKGROUND_TASKS } from './backgroundTasks.js';
import { createPhotos } from './Photos/photos.js';
import { createUploads } from './Photos/uploads.js';
import { createSignedInApi } from './Session/signedInApi.js';
import { createCache } from './Storage/cache.js';
import { createDrafts } from './Storage/drafts.js';
import { createEffectCache } from './Storage/effectCache.js';
import { createJournal } from './Storage/journal.js';
import { keysOf } from './Storage/keyValueStorage.js';
import { migrateFormat1 } from './Storage/migrateFormat1.js';
import { readStoredOutbox } from './Storage/storedOutbox.js';
import { createHistory } from './Sync/history.js';
import { createOutbox } from './Sync/outbox.js';
import { createPuller } from './Sync/pull.js';
import { createRejectedWrites } from './Sync/rejectedWrites.js';
import { createSender } from './Sync/sendQueue.js';
import { createSubmit } from './Sync/submit.js';
import { createSyncLoop } from './Sync/syncLoop.js';

// Lets the first screen show before syncing and the background tasks start.
const yieldToRendering = () => new Promise(resolve => setTimeout(resolve, 0));

/** What each part of a session receives. After `signal` aborts, it stores and reports nothing. */
const createContext = (options, signal) => {
  const { services, keyValueStorage, account } = options;
  return {
    ...options,
    signal,
    store: createUserStore(services, account),
    keyOf: keysOf(account),
    reportError: error => {
      if (!signal.aborted) services.reportError(error);
    },
    keyValueStorage: {
      ...keyValueStorage,
      set: async pairs => {
        if (signal.aborted) throw new Error('The user session is closed');
        await keyValueStorage.set(pairs);
      },
    },
  };
};

/**
 * Everything that belongs to one signed-in user: a store, a cache, an outbox and
 * the loops that sync them. It shares no state with another session.
 */
export const createUserSession = options => {
  const { services, keyValueStorage, device, deviceNotifier } = options;
  const controller = new AbortController();
  const context = createContext(options, controller.signal);
  const { store, signal, keyOf, reportError } = context;

  const api = createSignedInApi(context);
  const cache = createCache(context);
  const effectCache = createEffectCache(context);
  const outbox = createOutbox(context);
  const journal = createJournal(context);
  const rejectedWrites = createRejectedWrites(context, outbox);
  const sender = createSender(context, { api, outbox, rejectedWrites });
  const pullChanges = createPuller(context, { api, cache, outbox, journal });
  const syncLoop = createSyncLoop(context, { api, sender, pullChanges });
  const uploads = createUploads(context, { api, outbox, journal });
  const { submit, submitAll, submitOnline } = createSubmit(context, {
    api,
    outbox,
    journal,
    rejectedWrites,
  });
  const photos = createPhotos(context, { api, outbox, journal, submit });

  let isLeader = false;
  let wasLastSignOut = false;

  // The lock keeps a write from being queued between the read and the dispatch.
  const load = () =>
    outbox.withLock(async () => {
      await cache.load();
      const stored = await readStoredOutbox(context);
      const writes = await migrateFormat1(context, cache, stored.writes);
      const snapshot = cache.buildSnapshot();
      const revision = cache.getRevision();
      const lastSyncedAt = cache.getSyncedAt();
      const effects = await effectCache.load(revision);
      store.dispatch(
        storageLoaded(
          { ...stored, snapshot, revision, lastSyncedAt, writes },
          { snapshot, effects },
        ),
      );
    });

  const retryFailedPhotos = () => photos.retryFailed().catch(reportError);

  const syncNow = async () => {
    const round = isLeader
      ? syncLoop.syncNow()
      : store.dispatch(syncRequested());
    await Promise.all([round, retryFailedPhotos()]);
  };

  const runLeaderTasks = async () => {
    const saveEffects = () => effectCache.save().catch(reportError);
    observeState(store, ({ view }) => view, saveEffects);
    BACKGROUND_TASKS.forEach(startTask => startTask(userSession));
    await Promise.all([syncLoop.run(), uploads.run(), retryFailedPhotos()]);
  };

  const userSession = {
    ...context,
    submit,
    submitAll,
    submitOnline,
    api,
    photos,
    rejectedWrites,
    syncNow,
    now: device.now,
    notifier: deviceNotifier.addUser(store),
    // A form keeps its draft as it unmounts, which can be after a sign-out.
    drafts: createDrafts({ keyValueStorage, keyOf }, photos),
    history: createHistory(context, api),

    /** Reads the user's storage. In the leading tab, it then starts to sync. */
    open: () => {
      const runAsLeader = async hasTakenOver => {
        isLeader = true;
        await loaded;
        // The last leader may have closed between storing a change and broadcasting it.
        if (hasTakenOver) await load();
        await yieldToRendering();
        if (!signal.aborted) await runLeaderTasks();
      };
      const loaded = load();
      services.locks
        .runAsLeader(runAsLeader, signal, keyOf('leader'))
        .catch(reportError);
      signal.addEventListener(
        'abort',
        services.connectivity.subscribe(syncNow),
      );
      return loaded;
    },

    /** Whether closing this session left nobody signed in on the device. */
    wasLastSignOut: () => wasLastSignOut,

    close: ({ isLastSignOut }) => {
      wasLastSignOut = isLastSignOut;
      controller.abort();
      store.dispatch(clearAllListeners());
    },
  };
  return userSession;
};
