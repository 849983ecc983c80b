import { isPlainObject } from '@reduxjs/toolkit';

/** Compares arrays and plain objects by their members, and anything else by identity. */
const isShallowEqual = (a, b) => {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => item === b[index]);
  }
  if (!isPlainObject(a) || !isPlainObject(b)) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every(key => key in b && a[key] === b[key])
  );
};

/** Runs `select`, and returns its `result` with the rows of each entity that it read. */
const runTracked = (select, records, args) => {
  const rowsByEntity = {};
  let hasReturned = false;
  const trackEntity = entity => {
    if (hasReturned) {
      throw new Error(`A selector read "${entity}" after it had returned`);
    }
    rowsByEntity[entity] ??= records.all(entity);
    return entity;
  };
  const trackedRecords = {
    get: (entity, id) => records.get(trackEntity(entity), id),
    where: (entity, match) => records.where(trackEntity(entity), match),
    all: entity => records.all(trackEntity(entity)),
  };
  const result = select(trackedRecords, ...args);
  hasReturned = true;
  return { result, rowsByEntity };
};

/**
 * Memoises the last call of a pure `select(records, ...args)`. It runs again
 * when an argument changes, or an entity that the last run read. Reads are
 * tracked rather than declared, through nested selectors too, so the result
 * cannot be stale. Arguments and results are compared shallowly, and an equal
 * result keeps its identity.
 */
export const createRecordSelector = select => {
  let last;
  const isCurrent = (records, args) =>
    last?.args.length === args.length &&
    last.args.every((arg, index) => isShallowEqual(arg, args[index])) &&
    Object.keys(last.rowsByEntity).every(
      entity => records.all(entity) === last.rowsByEntity[entity],
    );

  return (records, ...args) => {
    if (!isCurrent(records, args)) {
      const { result, rowsByEntity } = runTracked(select, records, args);
      const isUnchanged = last && isShallowEqual(last.result, result);
      last = { args, rowsByEntity, result: isUnchanged ? last.result : result };
    }
    return last.result;
  };
};
