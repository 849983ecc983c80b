import { Mutex } from 'async-mutex';

/** Stored with every value, so that a later release can migrate it. */
export const FORMAT = 2;

// Older Androids bind at most 999 variables in one query.
const KEYS_PER_CALL = 500;

/** The platform's storage refused a change, most often because the disk is full. */
export class StorageError extends Error {
  constructor(cause) {
    super(cause?.message);
    this.cause = cause;
  }
}

const throwStorageError = cause => {
  throw new StorageError(cause);
};

export const splitIntoChunks = (items, size = KEYS_PER_CALL) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** JSON values on the platform's storage. Calls run in the order in which they are made. */
export const createKeyValueStorage = ({ storage, reportError }) => {
  const mutex = new Mutex();
  const withMutex =
    operation =>
    (...args) =>
      mutex.runExclusive(() => operation(...args));

  // A corrupt value reads as absent, or it would block every start of the app.
  const parseValue = (key, text) => {
    try {
      return JSON.parse(text ?? 'null')?.value;
    } catch {
      const [kind] = key.split('|');
      reportError(
        new Error(`A stored value of kind "${kind}" is not valid JSON`),
      );
      return undefined;
    }
  };

  const readEntries = async keys => {
    const entries = [];
    for (const chunk of splitIntoChunks(keys)) {
      const texts = await storage.getMany(chunk);
      for (const key of chunk) {
        const text = texts[key] ?? null;
        entries.push({ key, text, value: parseValue(key, text) });
      }
    }
    return entries;
  };

  const readValues = async keys =>
    (await readEntries(keys)).map(({ value }) => value);

  const writeValues = pairs => {
    const texts = pairs.map(([key, value]) => [
      key,
      JSON.stringify({ format: FORMAT, value }),
    ]);
    return storage.setMany(Object.fromEntries(texts)).catch(throwStorageError);
  };

  const removeValues = async keys => {
    for (const chunk of splitIntoChunks(keys)) {
      await storage.removeMany(chunk).catch(throwStorageError);
    }
  };

  const listKeys = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    get: withMutex(async key => (await readValues([key]))[0]),
    getMany: withMutex(readValues),
    getByPrefix: withMutex(async prefix =>
      (await readValues(await listKeys(prefix))).filter(Boolean),
    ),
    /** Returns `{ key, text, value }` for each key. A corrupt `text` has no `value`. */
    getEntries: withMutex(async prefix =>
      (await readEntries(await listKeys(prefix))).filter(
        ({ text }) => text !== null,
      ),
    ),
    /** Stores `[key, value]` pairs atomically. */
    set: withMutex(writeValues),
    remove: withMutex(removeValues),
    removeByPrefix: withMutex(async (prefix, keptPrefixes = []) =>
      removeValues(
        (await listKeys(prefix)).filter(
          key => !keptPrefixes.some(kept => key.startsWith(kept)),
        ),
      ),
    ),
  };
};

/** Everything of this kind goes at sign-out. Writes, photos and drafts stay. */
export const CACHE = 'cache';

/** Makes the keys of one user on one server. With no name it gives their prefix. */
export const keysOf =
  ({ serverUrl, user }) =>
  (kind, name = '') =>
    [kind, serverUrl, user.orgId, user.id, name].join('|');

/** Returns the account for which `keysOf` made `key`. */
export const getKeyAccount = key => {
  const [, serverUrl, orgId, id] = key.split('|');
  return { serverUrl, user: { orgId, id } };
};
