import { addMinutes } from '@tidyround/domain/time/dates';
import {
  JOURNAL_MANIFEST,
  JOURNAL_MINUTES,
  createJournal,
} from '../Storage/journal.js';
import {
  getKeyAccount,
  keysOf,
  splitIntoChunks,
} from '../Storage/keyValueStorage.js';
import { readStoredOutbox } from '../Storage/storedOutbox.js';

// Longer than a journal's 7 days: a restore may have ended the sign-in of someone on leave.
const ABANDONED_MINUTES = 30 * 24 * 60;

const requeueJournal = async (context, now) => {
  const { keyValueStorage, keyOf } = context;
  const journal = createJournal(context);
  const acknowledged = await journal.read();
  const writeIds = new Set(acknowledged.writes.map(({ id }) => id));
  const queued = await readStoredOutbox(context);
  const queuedWrites = queued.writes.filter(({ id }) => !writeIds.has(id));

  const firstPosition = (queuedWrites[0]?.position ?? 0) - writeIds.size;
  const provisionalUntil = addMinutes(now, JOURNAL_MINUTES);
  const writes = acknowledged.writes
    .map((write, index) => ({
      ...write,
      state: 'waiting',
      position: firstPosition + index,
      isResent: true,
    }))
    .concat(queuedWrites.filter(({ state }) => state === 'waiting'))
    .map(write => ({ ...write, provisionalUntil }));
  const photos = acknowledged.photos
    .map(({ addedAt, ...photo }) => ({
      ...photo,
      position: firstPosition,
      // Once its write is accepted again, only a later edit can have taken it out.
      mayBeUnlisted: writeIds.has(photo.writeId),
    }))
    .concat(queued.photos)
    .map(photo => ({ ...photo, state: 'waiting', failures: 0 }));

  const pairs = [
    ...writes.map(write => [keyOf('write', write.id), write]),
    ...photos.map(photo => [keyOf('photo', photo.id), photo]),
  ];
  for (const chunk of splitIntoChunks(pairs)) await keyValueStorage.set(chunk);
  await journal.clear();
};

/**
 * Runs at a sign-in, which follows every restore. If the server's `epoch` is not the one
 * of this user's last sign-in, it moves their journal to the front of their queue.
 */
export const requeueIfRestored = async (context, { epoch, serverTime }) => {
  const { keyValueStorage, keyOf } = context;
  const storedEpoch = await keyValueStorage.get(keyOf('epoch'));
  if (storedEpoch === epoch) return;
  // A sign-in of version 1.0 stored no epoch, but its session may have kept a journal.
  if (storedEpoch || (await keyValueStorage.get(keyOf(JOURNAL_MANIFEST)))) {
    await requeueJournal(context, serverTime);
  }
  await keyValueStorage.set([[keyOf('epoch'), epoch]]);
};

/** Deletes a user's journal. Their epoch stays only if they have queued writes. */
export const deleteJournal = async context => {
  const { keyValueStorage, keyOf } = context;
  await createJournal(context).clear();
  const { writes } = await readStoredOutbox(context);
  if (writes.length === 0) await keyValueStorage.remove([keyOf('epoch')]);
};

/** Deletes the journals of users whom the server signed out, and who never came back. */
export const deleteAbandonedJournals = async (dependencies, now) => {
  const cutoff = addMinutes(now, -ABANDONED_MINUTES);
  const entries = await dependencies.keyValueStorage.getEntries(
    `${JOURNAL_MANIFEST}|`,
  );
  for (const { key, value } of entries.filter(entry => entry.value)) {
    if (
      [...value.chunks, ...value.photos].every(
        ({ addedAt }) => addedAt < cutoff,
      )
    ) {
      await deleteJournal({
        ...dependencies,
        keyOf: keysOf(getKeyAccount(key)),
      });
    }
  }
};
