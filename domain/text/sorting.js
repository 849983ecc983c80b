import { fold } from './search.js';

export const compareValues = (a, b) => (a < b ? -1 : Number(a > b));

/** Returns a sorted copy, calling `getKey` once per item. */
export const sortBy = (items, getKey) =>
  items
    .map(item => ({ key: getKey(item), item }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);

export const newestFirst = (records, field = 'createdAt') =>
  sortBy(records, record => record[field]).reverse();

export const byName = records =>
  sortBy(records, record => fold(record.name ?? record.displayName));
