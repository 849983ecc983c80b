/** The reads that the queries of queries.js replace. */
export const createLegacyReads = (cache, queries, getView = view => view) => {
  const cached = getView({
    get: (entity, id) => cache.getTable(entity).rows.get(id),
    where: (entity, match) => cache.getTable(entity).where(match),
    all: entity => cache.getTable(entity).all(),
  });
  let current = cached;
  return {
    records: {
      get: (entity, id) => current.get(entity, id),
      where: (entity, match) => current.where(entity, match),
      all: entity => current.all(entity),
    },
    decide: rule =>
      queries.runWithRecords(records => {
        current = records;
        try {
          return rule();
        } finally {
          current = cached;
        }
      }, Infinity),
    select: queries.selectRecords,
  };
};
