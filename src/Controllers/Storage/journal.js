import { isResendable } from '@tidyround/domain/commands/durability';
import { addMinutes } from '@tidyround/domain/time/dates';
import { splitIntoChunks } from './keyValueStorage.js';

export const JOURNAL_MINUTES = 7 * 24 * 60;
const MAX_JOURNAL_CHARACTERS = 2_000_000;
const MAX_JOURNAL_PHOTOS = 300;

// Writes share a value, so that a week adds few keys to those that a launch lists.
const MAX_CHUNK_CHARACTERS = 20_000;
const WRITES_PER_APPEND = 50;

/** The kind of the key that lists a journal's chunks and photos. */
export const JOURNAL_MANIFEST = 'journalManifest';

const EMPTY_MANIFEST = { chunks: [], photos: [] };

const toJournalWrite = ({ state, position, replaced, deferral, ...write }) =>
  write;

const isSameDay = (first, second) => first.slice(0, 10) === second.slice(0, 10);

const takeNewestChunks = chunks => {
  let size = 0;
  return [...chunks]
    .reverse()
    .filter(chunk => (size += chunk.size) <= MAX_JOURNAL_CHARACTERS)
    .reverse();
};

/**
 * One user's acknowledged writes and uploaded photos, kept in case the server is
 * restored from a backup. Neither a launch nor a save reads or writes it.
 */
export const createJournal = ({ services, keyValueStorage, keyOf }) => {
  const manifestKey = keyOf(JOURNAL_MANIFEST);
  const getChunkKey = ({ id }) => keyOf('journal', id);
  const readManifest = async () =>
    (await keyValueStorage.get(manifestKey)) ?? EMPTY_MANIFEST;

  const withManifest =
    operation =>
    (...args) =>
      services.locks.runExclusive('journal', async () =>
        operation(await readManifest(), ...args),
      );

  // A released photo joins the viewed ones, which the platform evicts and clears.
  const deleteEntries = async ({ chunks, photos }) => {
    await keyValueStorage.remove(chunks.map(getChunkKey));
    const queuedPhotos = await keyValueStorage.getMany(
      photos.map(({ id }) => keyOf('photo', id)),
    );
    for (const [index, { id }] of photos.entries()) {
      const hasFile = await services.photos.uploadPart(id);
      if (hasFile && !queuedPhotos[index]) await services.photos.release(id);
    }
  };

  /** Stores `kept` and `pairs` atomically, and deletes what else `manifest` lists. */
  const saveManifest = async (manifest, kept, pairs = []) => {
    await keyValueStorage.set([...pairs, [manifestKey, kept]]);
    const keptIds = new Set(
      [...kept.chunks, ...kept.photos].map(({ id }) => id),
    );
    const isDropped = ({ id }) => !keptIds.has(id);
    await deleteEntries({
      chunks: manifest.chunks.filter(isDropped),
      photos: manifest.photos.filter(isDropped),
    });
  };

  const appendWrites = withManifest(async (manifest, newWrites, now) => {
    const lastChunk = manifest.chunks.at(-1);
    const canExtend =
      lastChunk?.size < MAX_CHUNK_CHARACTERS &&
      isSameDay(lastChunk.addedAt, now);
    const oldWrites =
      canExtend && (await keyValueStorage.get(getChunkKey(lastChunk)));
    const writes = (oldWrites || []).concat(newWrites);
    const chunk = {
      id: canExtend ? lastChunk.id : services.newId(),
      addedAt: now,
      size: JSON.stringify(writes).length,
    };
    const chunks = takeNewestChunks(
      manifest.chunks.filter(({ id }) => id !== chunk.id).concat(chunk),
    );
    await saveManifest(manifest, { ...manifest, chunks }, [
      [getChunkKey(chunk), writes],
    ]);
  });

  return {
    addWrites: async (writes, now) => {
      const resendableWrites = writes.filter(isResendable).map(toJournalWrite);
      for (const part of splitIntoChunks(resendableWrites, WRITES_PER_APPEND)) {
        await appendWrites(part, now);
      }
    },

    /** Takes over the file of an uploaded `photo`. */
    addPhoto: withManifest((manifest, photo, now) => {
      const { id, ownerType, ownerId, writeId } = photo;
      const photos = manifest.photos
        .filter(each => each.id !== id)
        .concat({ id, ownerType, ownerId, writeId, addedAt: now })
        .slice(-MAX_JOURNAL_PHOTOS);
      return saveManifest(manifest, { ...manifest, photos });
    }),

    hasPhoto: withManifest(({ photos }, id) =>
      photos.some(photo => photo.id === id),
    ),

    /** Deletes the entries that are over 7 days old. */
    prune: withManifest(async (manifest, now) => {
      const cutoff = addMinutes(now, -JOURNAL_MINUTES);
      const isRecent = ({ addedAt }) => addedAt >= cutoff;
      const { chunks, photos } = manifest;
      if ([...chunks, ...photos].every(isRecent)) return;
      await saveManifest(manifest, {
        chunks: chunks.filter(isRecent),
        photos: photos.filter(isRecent),
      });
    }),

    /** Returns `{ writes, photos }`, in the order of their acknowledgement. */
    read: withManifest(async ({ chunks, photos }) => {
      const values = await keyValueStorage.getMany(chunks.map(getChunkKey));
      // A write is added again if it was resent, or if a crash left it in the queue.
      const writesById = new Map(
        values.flatMap(writes => writes ?? []).map(write => [write.id, write]),
      );
      return { writes: [...writesById.values()], photos };
    }),

    /** Deletes every entry. A photo that is queued keeps its file. */
    clear: withManifest(async manifest => {
      await deleteEntries(manifest);
      // A crash or a corrupt manifest can leave chunks that it does not list.
      await keyValueStorage.removeByPrefix(keyOf('journal'));
      await keyValueStorage.remove([manifestKey]);
    }),
  };
};
