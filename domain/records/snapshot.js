import { createTable } from './table.js';

const NO_ROWS = new Map();
const tablesByRows = new WeakMap();

// Lists and indexes live as long as their Map, so screens can memoise on them.
const tableOf = (rows = NO_ROWS) =>
  tablesByRows.get(rows) ?? tablesByRows.set(rows, createTable(rows)).get(rows);

/** Reads a snapshot: `{ [entity]: Map(id → record) }`, never changed in place. */
export const readSnapshot = snapshot => ({
  get: (entity, id) => snapshot[entity]?.get(id),
  where: (entity, match) => tableOf(snapshot[entity]).where(match),
  all: entity => tableOf(snapshot[entity]).all(),
});

const applyRowChanges = (rows, changes) => {
  const nextRows = new Map(rows);
  for (const { id, record } of changes) {
    if (record) nextRows.set(id, record);
    else nextRows.delete(id);
  }
  if (tablesByRows.has(rows)) {
    const changedIds = changes.map(({ id }) => id);
    tablesByRows.set(nextRows, tableOf(rows).fork(nextRows, changedIds));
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
