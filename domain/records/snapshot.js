import { createTable } from './table.js';

const NO_ROWS = new Map();
const tablesByRows = new WeakMap();

// Lists and indexes live as long as their Map, so screens can memoise on them.
const tableOf = (rows = NO_ROWS) => {
  if (!tablesByRows.has(rows)) tablesByRows.set(rows, createTable(rows));
  return tablesByRows.get(rows);
};

/** Reads a snapshot: `{ [entity]: Map(id → record) }`, never changed in place. */
export const readSnapshot = snapshot => ({
  get: (entity, id) => snapshot[entity]?.get(id),
  where: (entity, match) => tableOf(snapshot[entity]).where(match),
  all: entity => tableOf(snapshot[entity]).all(),
});

/** A new snapshot that shares every entity the changes leave alone. */
export const withChanges = (snapshot, changes) => {
  if (changes.length === 0) return snapshot;
  const next = { ...snapshot };
  for (const { entity, id, record } of changes) {
    if (next[entity] === snapshot[entity]) {
      next[entity] = new Map(snapshot[entity]);
    }
    if (record) next[entity].set(id, record);
    else next[entity].delete(id);
  }
  return next;
};
