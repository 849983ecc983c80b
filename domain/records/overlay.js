import { createTables } from './table.js';

/** Outcomes that are staged but not stored, which `applyTo` lays over any records. */
export const createChangeSet = () => {
  const { tablesByEntity, getTable } = createTables();

  const mergeStaged = (entity, baseRecords, match) => {
    const staged = tablesByEntity.get(entity);
    if (!staged) return baseRecords;
    const unchanged = baseRecords.filter(({ id }) => !staged.rows.has(id));
    return [...unchanged, ...staged.where(match)];
  };

  return {
    /** Returns a live view of `base` with the staged outcomes on top. */
    applyTo: base => ({
      get: (entity, id) => {
        const staged = tablesByEntity.get(entity)?.rows;
        return staged?.has(id)
          ? (staged.get(id) ?? undefined)
          : base.get(entity, id);
      },
      where: (entity, match, neededFields) =>
        mergeStaged(entity, base.where(entity, match, neededFields), match),
      all: entity => mergeStaged(entity, base.all(entity), {}),
    }),

    stage: ({ save = {}, remove = {} }) => {
      for (const [entity, records] of Object.entries(save)) {
        records.forEach(record => getTable(entity).set(record.id, record));
      }
      for (const [entity, ids] of Object.entries(remove)) {
        ids.forEach(id => getTable(entity).set(id, null));
      }
    },

    /** Everything staged so far. A removed record is null. */
    changes: () =>
      [...tablesByEntity].flatMap(([entity, { rows }]) =>
        [...rows].map(([id, record]) => ({ entity, id, record })),
      ),
  };
};

/**
 * A change set over one `base`. The app replays its queue on an overlay, and
 * the server runs a batch on one.
 */
export const createOverlay = base => {
  const { applyTo, stage, changes } = createChangeSet();
  return { records: applyTo(base), stage, changes };
};
