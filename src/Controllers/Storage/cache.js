import { CACHE } from './keyValueStorage.js';

// At 3 bytes a character, still far below Android's 2 MB for one value.
const BUCKET_CHARACTERS = 100_000;

const nameOf = ({ entity, id }) => `${entity}/${id}`;

const pack = entries => {
  const buckets = [];
  let room = 0;
  for (const entry of entries) {
    const size = JSON.stringify(entry).length;
    if (size > room) {
      buckets.push([]);
      room = BUCKET_CHARACTERS;
    }
    buckets.at(-1).push(entry);
    room -= size;
  }
  return buckets;
};

/** The confirmed records on disk, in buckets, so a change rewrites only its own. */
export const createCache = ({ keyValueStorage, keyOf }) => {
  const indexKey = keyOf(CACHE, 'index');
  const bucketKey = number => keyOf(CACHE, `bucket ${number}`);
  let buckets = [];
  let bucketNumbersByEntity = {};
  let cursor;

  // One map per entity spares a launch from building a key for every record.
  const getBucketNumbers = entity =>
    (bucketNumbersByEntity[entity] ??= new Map());

  const setBucket = (number, entries) => {
    buckets[number] = entries;
    entries.forEach(({ entity, id }) =>
      getBucketNumbers(entity).set(id, number),
    );
  };

  // The buckets that hold a changed record are packed again, with the last one.
  const repackBuckets = (changes, reset) => {
    const changed = new Map(changes.map(change => [nameOf(change), change]));
    const changedNumbers = changes.map(({ entity, id }) =>
      getBucketNumbers(entity).get(id),
    );
    const numbers = [
      ...new Set(
        reset ? buckets.keys() : [...changedNumbers, buckets.length - 1],
      ),
    ]
      .filter(number => number >= 0)
      .sort((a, b) => a - b);
    const kept = (reset ? [] : numbers)
      .flatMap(number => buckets[number])
      .filter(entry => !changed.has(nameOf(entry)));

    const packed = pack(
      [...kept, ...changed.values()].filter(({ record }) => record),
    );
    const empty = [...buckets.keys()].filter(
      number => buckets[number].length === 0 && !numbers.includes(number),
    );
    for (let next = buckets.length; numbers.length < packed.length;) {
      numbers.push(empty.shift() ?? next++);
    }
    return numbers.map((number, at) => [number, packed[at] ?? []]);
  };

  return {
    cursor: () => cursor,

    /** True when another tab has stored a pull since this one read the cache. */
    isBehind: async () =>
      (await keyValueStorage.get(indexKey))?.cursor !== cursor,

    /** Every `{ entity, id, record }`, or undefined when there is no whole cache. */
    load: async () => {
      const index = await keyValueStorage.get(indexKey);
      const keys = Array.from({ length: index?.count ?? 0 }, (_, at) =>
        bucketKey(at),
      );
      const stored = await keyValueStorage.getMany(keys);
      const isWhole = index && stored.every(Boolean);

      buckets = [];
      bucketNumbersByEntity = {};
      cursor = isWhole ? index.cursor : undefined;
      if (!isWhole) return undefined;
      stored.forEach((entries, number) => setBucket(number, entries));
      return stored.flat();
    },

    /** Stores a pull's records and its cursor together. */
    store: async pulled => {
      // If storing a reset fails, the next pull must be a reset too.
      if (pulled.reset) cursor = undefined;
      const rewritten = repackBuckets(pulled.changes, pulled.reset);
      const count = Math.max(
        buckets.length,
        ...rewritten.map(([number]) => number + 1),
      );
      await keyValueStorage.set([
        ...rewritten.map(([number, entries]) => [bucketKey(number), entries]),
        [indexKey, { cursor: pulled.cursor, count }],
      ]);
      pulled.changes.forEach(({ entity, id }) =>
        getBucketNumbers(entity).delete(id),
      );
      rewritten.forEach(([number, entries]) => setBucket(number, entries));
      cursor = pulled.cursor;
    },
  };
};
