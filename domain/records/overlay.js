import { createTables } from './table.js';

/**
 * Reads like `base` (`get`, `where`, `all`) with staged outcomes on top.
 * The app replays its queue on one, and the server runs a batch on one.
 */
export const createOverlay = base => {
  const { byEntity, tableOf } = createTables();

  const withStaged = (entity, found, match) => {
    const staged = byEntity.get(entity);
    if (!staged) return found;
    const untouched = found.filter(({ id }) => !staged.rows.has(id));
    return [...untouched, ...staged.where(match)];
  };

  return {
    records: {
      get: (entity, id) => {
        const staged = byEntity.get(entity)?.rows;
        return staged?.has(id)
          ? (staged.get(id) ?? undefined)
          : base.get(entity, id);
      },
      where: (entity, match) =>
        withStaged(entity, base.where(entity, match), match),
      all: entity => withStaged(entity, base.all(entity), {}),
    },

    stage: ({ save = {}, remove = {} }) => {
      for (const [entity, records] of Object.entries(save)) {
        records.forEach(record => tableOf(entity).set(record.id, record));
      }
      for (const [entity, ids] of Object.entries(remove)) {
        ids.forEach(id => tableOf(entity).set(id, null));
      }
    },

    /** Everything staged so far. A removed record is null. */
    changes: () =>
      [...byEntity].flatMap(([entity, { rows }]) =>
        [...rows].map(([id, record]) => ({ entity, id, record })),
      ),
  };
};
