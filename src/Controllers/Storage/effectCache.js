import { Mutex } from 'async-mutex';
import { CACHE } from './keyValueStorage.js';

// A new write stores only the last chunk again.
const EFFECTS_PER_CHUNK = 20;

const countChunks = effectCount => Math.ceil(effectCount / EFFECTS_PER_CHUNK);

const createRange = (start, end) =>
  Array.from({ length: end - start }, (_, index) => start + index);

/** Keeps only the last change of each record, which halves what a launch parses. */
const dropOverwrittenChanges = effects => {
  const getRecordKey = ({ entity, id }) => `${entity} ${id}`;
  const lastChanges = new Map(
    effects
      .flatMap(({ changes }) => changes)
      .map(change => [getRecordKey(change), change]),
  );
  const isLast = change => lastChanges.get(getRecordKey(change)) === change;
  return effects.map(({ key, changes }) => ({
    key,
    changes: changes.filter(isLast),
  }));
};

/**
 * Stores the view's effects, so that a launch does not run the queue again. They
 * are stored atomically with the cache revision and the app version that they
 * were computed from, and are read back only if both still match. `updateView`
 * then checks them against the queue.
 */
export const createEffectCache = ({
  services,
  store,
  keyValueStorage,
  keyOf,
}) => {
  const { appVersion } = services;
  const headerKey = keyOf(CACHE, 'effects');
  const getChunkKey = index => keyOf(CACHE, `effects ${index}`);
  const mutex = new Mutex();
  let storedEffects = [];
  let storedChunkCount = 0;

  const saveEffects = async () => {
    const { records, view } = store.getState();
    const { effects } = view;
    const chunkCount = countChunks(effects.length);
    const changedIndex = effects.findIndex(
      (effect, index) => effect !== storedEffects[index],
    );
    const isStored =
      changedIndex < 0 &&
      effects.length === storedEffects.length &&
      chunkCount === storedChunkCount;
    if (isStored || !records.revision) return;

    const unchangedCount = changedIndex < 0 ? effects.length : changedIndex;
    const firstChunk = Math.floor(unchangedCount / EFFECTS_PER_CHUNK);
    await keyValueStorage.set([
      ...createRange(firstChunk, chunkCount).map(index => [
        getChunkKey(index),
        dropOverwrittenChanges(
          effects.slice(
            index * EFFECTS_PER_CHUNK,
            (index + 1) * EFFECTS_PER_CHUNK,
          ),
        ),
      ]),
      [headerKey, { appVersion, revision: records.revision, chunkCount }],
    ]);
    const unusedKeys = createRange(chunkCount, storedChunkCount).map(
      getChunkKey,
    );
    storedEffects = effects;
    storedChunkCount = chunkCount;
    await keyValueStorage.remove(unusedKeys);
  };

  return {
    /** Returns the effects stored for this cache `revision`, or none. */
    load: async revision => {
      const header = await keyValueStorage.get(headerKey);
      storedChunkCount = header?.chunkCount ?? 0;
      const isValid =
        header?.appVersion === appVersion && header?.revision === revision;
      const chunks = await keyValueStorage.getMany(
        createRange(0, isValid ? storedChunkCount : 0).map(getChunkKey),
      );
      storedEffects = chunks.every(Boolean) ? chunks.flat() : [];
      return storedEffects;
    },

    /** Stores the chunks in which the current view differs from the stored one. */
    save: () => mutex.runExclusive(saveEffects),
  };
};
