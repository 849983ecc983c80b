import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import { dateAt } from '@tidyround/domain/time/zone';
import { syncAnswer } from '../../API/answers.js';
import { pullCompleted } from '../../Redux/actions.js';
import { expiredChanges } from './deviceWindow.js';

const LONG_POLL_SECONDS = 25;

// A first sync is large, and a basement's signal is slow.
const PAGE_TIMEOUT_MS = 180_000;

const listChanges = ({ changes, removed }) => [
  ...Object.entries(removed).flatMap(([entity, ids]) =>
    ids.map(id => ({ entity, id, record: null })),
  ),
  ...Object.entries(changes).flatMap(([entity, records]) =>
    records.map(record => ({ entity, id: record.id, record })),
  ),
];

/**
 * Returns `pullChanges(longPollSignal)`, which brings the cache up to date. Each
 * page is stored as it arrives, so the next call resumes after a failure. Nothing
 * shows before the last page, as a record can refer to one on a later page.
 */
export const createPuller = (context, { api, cache, outbox, journal }) => {
  const { services, store, device, account } = context;
  let prunedOn;

  const fetchPage = async longPollSignal => {
    const cursor = cache.getCursor();
    const options = longPollSignal
      ? { params: { cursor, wait: LONG_POLL_SECONDS }, signal: longPollSignal }
      : { params: { cursor }, timeout: PAGE_TIMEOUT_MS };
    const requestedAtMs = services.clock.now();
    const page = await api({ path: '/sync', answer: syncAnswer, ...options });
    await device.calibrateClock(page.serverTime, requestedAtMs);
    return { ...page, changes: listChanges(page) };
  };

  /** Once a day, returns the removals of records that left the device's window. */
  const findExpired = (snapshot, changes, serverTime) => {
    const today = dateAt(serverTime, account.timeZone);
    if (prunedOn === today) return [];
    prunedOn = today;
    const records = readSnapshot(withChanges(snapshot, changes));
    const { role } = records.get('users', account.user.id);
    return expiredChanges({ records, role, today });
  };

  /** Applies the last page to the cache, and returns how the state must follow. */
  const applyLastPage = page => {
    const isRebuilt = page.reset || cache.hasPartialVersion();
    cache.applyPage(page);
    const snapshot = isRebuilt ? cache.buildSnapshot() : undefined;
    const changes = isRebuilt ? [] : page.changes;
    const expired = findExpired(
      snapshot ?? store.getState().records.snapshot,
      changes,
      page.serverTime,
    );
    cache.applyPage({ ...page, reset: false, changes: expired });
    return {
      snapshot,
      changes: changes.concat(expired),
      isPruned: expired.length > 0,
      revision: cache.getRevision(),
      lastSyncedAt: page.serverTime,
    };
  };

  const completePull = async (lastPage, sentWrites) => {
    const lastPrunedOn = prunedOn;
    const update = applyLastPage(lastPage);
    const confirmed = sentWrites.filter(({ replaced }) => !replaced);
    let confirmedIds = [];
    try {
      await cache.save();
      await journal.addWrites(sentWrites, lastPage.serverTime);
      await outbox.deleteConfirmed(confirmed);
      confirmedIds = confirmed.map(({ id }) => id);
    } finally {
      // On a full disk the records still show, and a later pull stores them.
      store.dispatch(pullCompleted({ ...update, confirmedIds }));
    }

    const writes = sentWrites
      .filter(({ replaced }) => replaced)
      .map(write => ({ ...write, state: 'replaced' }));
    if (writes.length > 0) await outbox.put({ writes });
    if (prunedOn !== lastPrunedOn) await journal.prune(lastPage.serverTime);
  };

  /** With a `longPollSignal`, the server holds the request until a record changes. */
  const pullChanges = async longPollSignal => {
    const sentWrites = outbox
      .getWrites()
      .filter(({ state }) => state === 'sent');
    let page = await fetchPage(sentWrites.length === 0 && longPollSignal);
    while (page.more) {
      cache.applyPage(page);
      // The pull continues on a full disk: the last page's save is what counts.
      await cache.save().catch(context.reportError);
      page = await fetchPage();
    }
    await completePull(page, sentWrites);
  };

  return pullChanges;
};
