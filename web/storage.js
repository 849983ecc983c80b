import {
  delMany,
  keys as listKeys,
  promisifyRequest,
  setMany,
} from 'idb-keyval';
import { createReopeningStore } from './reopeningStore.js';

const database = createReopeningStore('tidyround', 'entries');

// The keys of one call share a prefix, so one range replaces a request for each.
const getMany = keys =>
  database('readonly', async store => {
    const sortedKeys = keys.toSorted();
    const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
    const [storedKeys, values] = await Promise.all(
      [store.getAllKeys(range), store.getAll(range)].map(promisifyRequest),
    );
    const valuesByKey = new Map(
      storedKeys.map((key, index) => [key, values[index]]),
    );
    return Object.fromEntries(
      keys.map(key => [key, valuesByKey.get(key) ?? null]),
    );
  });

/** The part of AsyncStorage's interface that the engine uses, on IndexedDB. */
export const storage = {
  getMany,
  getAllKeys: () => listKeys(database),
  setMany: values => setMany(Object.entries(values), database),
  removeMany: keys => delMany(keys, database),
};
