import { fold } from './search.js';

/** A sorted copy. Each key is worked out once. */
export const sortBy = (items, keyOf) =>
  items
    .map(item => [keyOf(item), item])
    .sort(([a], [b]) => (a < b ? -1 : Number(a > b)))
    .map(([, item]) => item);

export const newestFirst = (records, field = 'createdAt') =>
  sortBy(records, record => record[field]).reverse();

export const byName = records =>
  sortBy(records, record => fold(record.name ?? record.displayName));
