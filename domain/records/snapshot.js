import { createTable } from './table.js';

const NO_ROWS = new Map();
const tablesByRows = new WeakMap();

// Lists and indexes live as long as their Map, so screens can memoise on them.
const getTable = (rows = NO_ROWS) => {
  if (!tablesByRows.has(rows)) tablesByRows.set(rows, createTable(rows));
  return tablesByRows.get(rows);
};

/** Reads a snapshot: `{ [entity]: Map(id → record) }`, never changed in place. */
export const readSnapshot = snapshot => ({
  get: (entity, id) => snapshot[entity]?.get(id),
  where: (entity, match) => getTable(snapshot[entity]).where(match),
  all: entity => getTable(snapshot[entity]).all(),
});

/** Returns a reader of `{ [entity]: records }`. */
export const indexRecords = recordsByEntity =>
  readSnapshot(
    Object.fromEntries(
      Object.entries(recordsByEntity).map(([entity, records]) => [
        entity,
        new Map(records.map(record => [record.id, record])),
      ]),
    ),
  );

const applyRowChanges = (rows, changes) => {
  const nextRows = new Map(rows);
  for (const { id, record } of changes) {
    if (record) nextRows.set(id, record);
    else nextRows.delete(id);
  }
  if (tablesByRows.has(rows)) {
    const changedIds = changes.map(({ id }) => id);
    tablesByRows.set(nextRows, getTable(rows).fork(nextRows, changedIds));
  }
  return nextRows;
};

/** Returns a new snapshot that shares every entity that `changes` do not touch. */
export const withChanges = (snapshot, changes) => {
  if (changes.length === 0) return snapshot;
  const changesByEntity = {};
  changes.forEach(change =>
    (changesByEntity[change.entity] ??= []).push(change),
  );

  const next = { ...snapshot };
  for (const [entity, rowChanges] of Object.entries(changesByEntity)) {
    next[entity] = applyRowChanges(snapshot[entity], rowChanges);
  }
  return next;
};
