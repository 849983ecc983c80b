import { runWithRecords } from './runWithRecords.js';

/**
 * The queries of one transaction. `getView(records)` returns the stored
 * `records` with the transaction's staged changes on top, if it has any.
 */
export const createQueries = (cache, getView = records => records) => {
  const cachedRecords = getView({
    get: (entity, id) => cache.getTable(entity).rows.get(id),
    where: (entity, match) => cache.getTable(entity).where(match),
  });

  const getRecords = async (entity, ids) => {
    const uniqueIds = [...new Set(ids)].filter(Boolean);
    const missingIds = uniqueIds.filter(id => !cachedRecords.get(entity, id));
    await cache.load(missingIds.map(id => ({ entity, match: { id } })));
    return new Map(
      uniqueIds
        .map(id => [id, cachedRecords.get(entity, id)])
        .filter(([, record]) => record),
    );
  };

  const findRecordsMatchingAny = async (entity, matches) => {
    await cache.load(matches.map(match => ({ entity, match })));
    return matches.flatMap(match => cachedRecords.where(entity, match));
  };

  return {
    /** Returns the record with this `id`, or undefined. */
    getRecord: async (entity, id) => (await getRecords(entity, [id])).get(id),

    /** Returns a Map by id, in the order of `ids`, of those records that exist. */
    getRecords,

    /** Returns the records whose fields equal those of `match`. */
    findRecords: (entity, match = {}) =>
      findRecordsMatchingAny(entity, [match]),

    /** `findRecords` for each of `matches`, in one query. */
    findRecordsMatchingAny,

    /** Returns stored records by an SQL `condition` on `t`, whose `values` start at `$2`. */
    selectRecords: cache.selectRecords,

    runWithRecords: (rule, maxRounds) =>
      runWithRecords(cache, records => rule(getView(records)), maxRounds),
  };
};
