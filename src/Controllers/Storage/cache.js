import { applyToBuckets, buildSnapshot } from './buckets.js';
import { CACHE } from './keyValueStorage.js';

/**
 * The confirmed records at one cursor.
 *
 * @typedef {object} CacheVersion
 * @property {object[]} buckets
 * @property {string} [cursor]
 * @property {string} [revision]  A random id that changes whenever a record does.
 * @property {?string} syncedAt  The server's time at that cursor.
 */
const EMPTY_VERSION = { buckets: [], syncedAt: null };

/**
 * Returns `slots` with exactly `buckets` in them. A bucket that already has a slot
 * keeps it, and a free slot is null.
 */
const assignSlots = (slots, buckets) => {
  const unassigned = new Set(buckets);
  const keptSlots = slots.map(bucket =>
    unassigned.delete(bucket) ? bucket : null,
  );
  const newBuckets = [...unassigned];
  return keptSlots
    .map(bucket => bucket ?? newBuckets.shift() ?? null)
    .concat(newBuckets);
};

/**
 * The confirmed records in storage. `complete` is the version that screens show.
 * A pull of several pages builds a `partial` version beside it, which shares the
 * unchanged buckets and replaces it at the last page. A manifest lists the slots
 * of both, and is stored atomically with the slots that changed.
 */
export const createCache = ({ services, keyValueStorage, keyOf }) => {
  const manifestKey = keyOf(CACHE, 'manifest');
  const getSlotKey = index => keyOf(CACHE, `slot ${index}`);
  let complete = EMPTY_VERSION;
  let partial;
  let storedSlots = [];

  return {
    /** The cursor of the next page to pull. */
    getCursor: () => (partial ?? complete).cursor,
    hasPartialVersion: () => Boolean(partial),

    getRevision: () => complete.revision,
    getSyncedAt: () => complete.syncedAt,
    buildSnapshot: () => buildSnapshot(complete.buckets),

    /** Reads both versions. One with an unreadable bucket is dropped, and pulled again. */
    load: async () => {
      const manifest = await keyValueStorage.get(manifestKey);
      storedSlots = await keyValueStorage.getMany(
        Array.from({ length: manifest?.slotCount ?? 0 }, (_, index) =>
          getSlotKey(index),
        ),
      );
      const restoreVersion = stored => {
        if (!stored) return undefined;
        const { slots, ...version } = stored;
        const buckets = slots.map(index => storedSlots[index]);
        return buckets.every(Boolean) ? { ...version, buckets } : undefined;
      };
      complete = restoreVersion(manifest?.complete) ?? EMPTY_VERSION;
      partial = restoreVersion(manifest?.partial);
    },

    /** Applies one page of a pull in memory. `save` stores it. */
    applyPage: ({ changes, reset, more, cursor, serverTime }) => {
      const base = reset ? EMPTY_VERSION : (partial ?? complete);
      const isUnchanged = changes.length === 0 && base.revision;
      const version = {
        buckets: applyToBuckets(base.buckets, changes),
        cursor,
        revision: isUnchanged ? base.revision : services.newId(),
        syncedAt: serverTime,
      };
      partial = more ? version : undefined;
      if (!more) complete = version;
    },

    /** Stores every page applied since the last successful call. */
    save: async () => {
      const slots = assignSlots(
        storedSlots,
        complete.buckets.concat(partial?.buckets ?? []),
      );
      const describeVersion = ({ buckets, ...version }) => ({
        ...version,
        slots: buckets.map(bucket => slots.indexOf(bucket)),
      });
      const manifest = {
        slotCount: slots.length,
        complete: describeVersion(complete),
        partial: partial && describeVersion(partial),
      };
      const changedSlots = slots.flatMap((bucket, index) =>
        bucket === storedSlots[index] ? [] : [[getSlotKey(index), bucket]],
      );
      await keyValueStorage.set([...changedSlots, [manifestKey, manifest]]);
      storedSlots = slots;
    },
  };
};
