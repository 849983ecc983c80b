import { outboxChanged } from '../Redux/outbox.js';
import { BACKGROUND_TASKS } from './backgroundTasks.js';
import { createPhotos } from './Photos/photos.js';
import { createUploads } from './Photos/uploads.js';
import { createSignedInApi } from './Session/signedInApi.js';
import { createCache } from './Storage/cache.js';
import { createDrafts } from './Storage/drafts.js';
import { keysOf } from './Storage/keyValueStorage.js';
import { createHistory } from './Sync/history.js';
import { createRejectedWrites } from './Sync/rejectedWrites.js';
import { createOutbox } from './Sync/outbox.js';
import { createPuller } from './Sync/pull.js';
import { createSubmit } from './Sync/submit.js';
import { createSyncLoop } from './Sync/syncLoop.js';

const queuesWrite = action =>
  outboxChanged.match(action) &&
  action.payload.writes?.some(({ state }) => state === 'waiting');

/** Everything that belongs to one signed-in user. Once closed, it touches nothing. */
export const createUserSession = shared => {
  const { services, store, keyValueStorage, device, account } = shared;
  const { tabs, connectivity, reportError } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const keyOf = keysOf(account);
  const topic = keyOf('tabs');
  let isLeading = false;

  const dispatch = action => {
    if (signal.aborted) return;
    store.dispatch(action);
    if (queuesWrite(action)) loop.wake();
    uploads.wake();
  };

  const context = {
    ...shared,
    signal,
    keyOf,
    dispatch,
    /** Dispatches here and in this user's other tabs. */
    share: action => {
      dispatch(action);
      if (!signal.aborted) tabs.post({ topic, action });
    },
    keyValueStorage: {
      ...keyValueStorage,
      set: pairs =>
        signal.aborted
          ? Promise.reject(new Error('Signed out'))
          : keyValueStorage.set(pairs),
    },
  };

  const api = createSignedInApi(context);
  const cache = createCache(context);
  const outbox = createOutbox(context);
  const puller = createPuller(context, { api, cache, outbox });
  const loop = createSyncLoop(context, { api, outbox, puller });
  const uploads = createUploads(context, { api, outbox });
  const rejectedWrites = createRejectedWrites(context, outbox);
  const { submit, submitAll } = createSubmit(context, outbox, rejectedWrites);
  const photos = createPhotos(context, { api, outbox, submit });

  const untilClosed = unsubscribe =>
    signal.addEventListener('abort', unsubscribe);

  const syncNow = async () =>
    isLeading ? loop.syncNow() : tabs.post({ topic, wantsSync: true });

  const hear = message => {
    if (message.action) dispatch(message.action);
    if (message.wantsSync && isLeading) loop.syncNow();
  };

  const lead = async hasTakenOver => {
    isLeading = true;
    // The tab that led may have closed between storing something and telling of it.
    if (hasTakenOver) await outbox.load();
    if (hasTakenOver && (await cache.isBehind())) await puller.load();
    BACKGROUND_TASKS.forEach(start => start(userSession));
    await Promise.all([loop.run(), uploads.run()]);
  };

  const userSession = {
    ...context,
    submit,
    submitAll,
    api,
    photos,
    rejectedWrites,
    syncNow,
    now: device.now,
    drafts: createDrafts({ keyValueStorage, keyOf }, photos),
    history: createHistory(context, api),

    load: () => {
      const loading = Promise.all([puller.load(), outbox.load()]);
      untilClosed(
        tabs.subscribe(message => {
          if (message.topic === topic)
            loading.then(() => hear(message), reportError);
        }),
      );
      return loading;
    },

    start: () => {
      untilClosed(connectivity.subscribe(syncNow));
      tabs.lead(lead, signal).catch(reportError);
    },

    close: () => controller.abort(),
  };
  return userSession;
};
