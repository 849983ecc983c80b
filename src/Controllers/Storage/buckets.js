import { withChanges } from '@tidyround/domain/records/snapshot';

// A bucket is `{ [entity]: records[] }`, stored as one value and never modified.

// At 3 bytes a character, still far below Android's 2 MB for one value.
const BUCKET_CHARACTERS = 100_000;

const packBuckets = recordsByEntity => {
  const buckets = [];
  let freeCharacters = 0;
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    records.forEach(record => {
      const size = JSON.stringify(record).length;
      if (size > freeCharacters) {
        buckets.push({});
        freeCharacters = BUCKET_CHARACTERS;
      }
      (buckets.at(-1)[entity] ??= []).push(record);
      freeCharacters -= size;
    });
  }
  return buckets;
};

/** Returns the records of `buckets` as `{ [entity]: Map(id → record) }`. */
export const buildSnapshot = buckets => {
  const snapshot = {};
  for (const [entity, records] of buckets.flatMap(Object.entries)) {
    const rows = (snapshot[entity] ??= new Map());
    records.forEach(record => rows.set(record.id, record));
  }
  return snapshot;
};

/**
 * Returns `buckets` with `changes` applied. Only those that hold a changed record
 * are packed again, with the last one, which may have free space.
 */
export const applyToBuckets = (buckets, changes) => {
  if (changes.length === 0) return buckets;
  const changedIds = {};
  changes.forEach(({ entity, id }) =>
    (changedIds[entity] ??= new Set()).add(id),
  );
  const hasChangedRecord = bucket =>
    Object.entries(changedIds).some(([entity, ids]) =>
      bucket[entity]?.some(({ id }) => ids.has(id)),
    );
  const affected = buckets.filter(
    bucket => bucket === buckets.at(-1) || hasChangedRecord(bucket),
  );
  return [
    ...buckets.filter(bucket => !affected.includes(bucket)),
    ...packBuckets(withChanges(buildSnapshot(affected), changes)),
  ];
};
