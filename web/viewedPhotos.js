import { clear, delMany, entries, get, set } from 'idb-keyval';
import { createReopeningStore } from './reopeningStore.js';

const MOST_BYTES = 200 * 1024 * 1024;

// Trimming lists the whole store, which is too slow to do for every thumbnail.
const TRIM_EVERY = 50;

const store = createReopeningStore('tidyround-viewed-photos', 'files');
let keptCount = 0;

const trim = async () => {
  let bytes = 0;
  const surplus = (await entries(store))
    .sort(([, a], [, b]) => b.lastModified - a.lastModified)
    .filter(([, file]) => (bytes += file.size) > MOST_BYTES)
    .map(([name]) => name);
  await delMany(surplus, store);
};

/** Copies of the server's photos, for offline viewing. The oldest make room for the new. */
export const viewedPhotos = {
  get: name => get(name, store),

  keep: async (name, content) => {
    await set(name, new File([content], name, { type: 'image/jpeg' }), store);
    if (keptCount++ % TRIM_EVERY === 0) await trim();
  },

  remove: names => delMany(names, store),

  clear: () => clear(store),
};
