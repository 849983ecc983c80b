import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import { dateAt } from '@tidyround/domain/time/zone';
import { syncAnswer } from '../../API/answers.js';
import { recordsStored } from '../../Redux/records.js';
import { syncChanged } from '../../Redux/sync.js';
import { CACHE } from '../Storage/keyValueStorage.js';
import { expiredChanges } from './deviceWindow.js';

const WAIT_SECONDS = 25;

// A first sync is large, and a basement's signal is slow.
const PAGE_TIMEOUT_MS = 180_000;

const changesIn = ({ changes, removed }) => [
  ...Object.entries(removed).flatMap(([entity, ids]) =>
    ids.map(id => ({ entity, id, record: null })),
  ),
  ...Object.entries(changes).flatMap(([entity, records]) =>
    records.map(record => ({ entity, id: record.id, record })),
  ),
];

/** Brings the cache up to date. Nothing shows until the last page has arrived. */
export const createPuller = (context, { api, cache, outbox }) => {
  const { store, keyValueStorage, device, account, keyOf, dispatch, share } =
    context;
  const { clock, reportError } = context.services;
  const syncedAtKey = keyOf(CACHE, 'syncedAt');
  let prunedOn;

  const fetchPages = async waitUntil => {
    const pulled = { changes: [], reset: false, cursor: cache.cursor() };
    let options = waitUntil
      ? { params: { wait: WAIT_SECONDS }, signal: waitUntil }
      : { timeout: PAGE_TIMEOUT_MS };
    for (let more = true; more; options = { timeout: PAGE_TIMEOUT_MS }) {
      const params = { ...options.params, cursor: pulled.cursor };
      const page = await api({
        ...options,
        path: '/sync',
        params,
        answer: syncAnswer,
      });
      pulled.changes = (page.reset ? [] : pulled.changes).concat(
        changesIn(page),
      );
      pulled.reset ||= page.reset;
      pulled.cursor = page.cursor;
      pulled.serverTime = page.serverTime;
      ({ more } = page);
    }
    return pulled;
  };

  const withExpired = ({ changes, reset }, today) => {
    if (prunedOn === today) return changes;
    const before = reset ? {} : store.getState().records.snapshot;
    const records = readSnapshot(withChanges(before, changes));
    const { role } = records.get('users', account.user.id);
    return changes.concat(expiredChanges({ records, role, today }));
  };

  const storeChanges = async (
    { changes, reset, cursor, isPruned },
    sentWrites,
  ) => {
    const confirmed = sentWrites.filter(({ replaced }) => !replaced);
    const replacing = sentWrites.filter(({ replaced }) => replaced);
    let settledIds = [];
    try {
      await cache.store({ changes, reset, cursor });
      await outbox.erase({ writes: confirmed });
      settledIds = confirmed.map(({ id }) => id);
    } finally {
      // On a full disk the records still show, and the stored cursor pulls them again.
      share(recordsStored({ changes, reset, isPruned, settledIds }));
    }
    if (replacing.length > 0) {
      await outbox.put({
        writes: replacing.map(write => ({ ...write, state: 'replaced' })),
      });
    }
  };

  return {
    load: async () => {
      const changes = await cache.load();
      if (!changes) return;
      dispatch(recordsStored({ changes, reset: true }));
      dispatch(
        syncChanged({
          lastSyncedAt: (await keyValueStorage.get(syncedAtKey)) ?? null,
        }),
      );
    },

    /**
     * Returns `{ isStored }`, and throws if the request failed.
     * With a `waitUntil` signal, the server holds the request until a record changes.
     */
    pull: async waitUntil => {
      const sent = outbox.writes().filter(({ state }) => state === 'sent');
      const requestedAtMs = clock.now();
      const pulled = await fetchPages(sent.length === 0 && waitUntil);
      const { reset, cursor, serverTime } = pulled;
      const today = dateAt(serverTime, account.timeZone);
      const changes = withExpired(pulled, today);
      const isPruned = changes.length > pulled.changes.length;
      await device.calibrateClock(serverTime, requestedAtMs);

      try {
        if (cursor !== cache.cursor() || changes.length + sent.length > 0)
          await storeChanges({ changes, reset, cursor, isPruned }, sent);
        prunedOn = today;
        await keyValueStorage.set([[syncedAtKey, serverTime]]);
        return { isStored: true };
      } catch (error) {
        if (!context.signal.aborted) reportError(error);
        return { isStored: false };
      } finally {
        share(syncChanged({ isReachable: true, lastSyncedAt: serverTime }));
      }
    },
  };
};
