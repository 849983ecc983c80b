import { createOverlay } from '@tidyround/domain/records/overlay';
import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';

const isOverlaid = ({ state }) => state === 'waiting' || state === 'sent';

/** Stages `write` on `overlay`, and returns the ids of the records that it affects. */
const replayWrite = (write, overlay, context) => {
  try {
    const outcome = executeCommand(write, {
      ...context,
      records: overlay.records,
      now: write.body.updatedAt,
    });
    overlay.stage(outcome);
    const savedRecords = Object.values(outcome.save).flat();
    return [write.recordId, ...savedRecords.map(({ id }) => id)];
  } catch {
    // Invalid against the local records. It stays queued: the server decides.
    return [write.recordId];
  }
};

const createEmptyReplay = snapshot => ({
  snapshot,
  records: readSnapshot(snapshot),
  entries: [],
});

const extendReplay = (replay, writes, context) => {
  if (writes.length === 0) return replay;
  const overlay = createOverlay(replay.records);
  const newEntries = writes.map(write => ({
    body: write.body,
    affectedIds: replayWrite(write, overlay, context),
  }));
  const snapshot = withChanges(replay.snapshot, overlay.changes());
  return {
    snapshot,
    records: readSnapshot(snapshot),
    entries: [...replay.entries, ...newEntries],
  };
};

/** Returns a memoised `getView(writes, account)` for one confirmed `snapshot`. */
const createViewCache = snapshot => {
  // Unfocused screens still read the views of earlier queues.
  const viewsByWrites = new WeakMap();
  let replay = createEmptyReplay(snapshot);

  const computeView = (writes, { user, timeZone }) => {
    const isPrefix = replay.entries.every(
      ({ body }, index) => body === writes[index]?.body,
    );
    if (!isPrefix) replay = createEmptyReplay(snapshot);
    replay = extendReplay(replay, writes.slice(replay.entries.length), {
      actor: snapshot.users?.get(user.id) ?? user,
      timeZone,
    });
    const waitingIds = replay.entries
      .filter((_, index) => writes[index].state === 'waiting')
      .flatMap(({ affectedIds }) => affectedIds);
    return { records: replay.records, waitingIds: new Set(waitingIds) };
  };

  return (writes, account) => {
    if (!viewsByWrites.has(writes)) {
      viewsByWrites.set(
        writes,
        computeView(writes.filter(isOverlaid), account),
      );
    }
    return viewsByWrites.get(writes);
  };
};

const EMPTY_VIEW = { records: readSnapshot({}), waitingIds: new Set() };

const viewCaches = new WeakMap();

/**
 * The confirmed records with the queue replayed on top. While writes are only
 * appended or acknowledged, none runs twice, so a tap costs the same after 500 others.
 */
export const selectView = ({ records: { snapshot }, outbox, session }) => {
  if (!session.account) return EMPTY_VIEW;
  if (!viewCaches.has(snapshot)) {
    viewCaches.set(snapshot, createViewCache(snapshot));
  }
  const getView = viewCaches.get(snapshot);
  return getView(outbox.writes, session.account);
};
