import { Mutex } from 'async-mutex';

/** Stored with every value, so that a later release can migrate it. */
const FORMAT = 1;

// Older Androids bind at most 999 variables in one query.
const KEYS_PER_CALL = 500;

const inChunks = keys =>
  Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );

/** JSON values on the device's storage, which itself keeps calls in no order. */
export const createKeyValueStorage = ({ storage, reportError }) => {
  const mutex = new Mutex();
  const inOrder =
    work =>
    (...args) =>
      mutex.runExclusive(() => work(...args));

  const keysUnder = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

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

  const read = async keys => {
    const values = [];
    for (const chunk of inChunks(keys)) {
      const texts = await storage.getMany(chunk);
      values.push(...chunk.map(key => parseValue(key, texts[key])));
    }
    return values;
  };

  const remove = async keys => {
    for (const chunk of inChunks(keys)) await storage.removeMany(chunk);
  };

  return {
    get: inOrder(async key => (await read([key]))[0]),
    getMany: inOrder(read),
    getUnder: inOrder(async prefix =>
      (await read(await keysUnder(prefix))).filter(Boolean),
    ),
    /** Stores `[key, value]` pairs: all of them, or none. */
    set: inOrder(pairs =>
      storage.setMany(
        Object.fromEntries(
          pairs.map(([key, value]) => [
            key,
            JSON.stringify({ format: FORMAT, value }),
          ]),
        ),
      ),
    ),
    remove: inOrder(remove),
    removeUnder: inOrder(async prefix => remove(await keysUnder(prefix))),
  };
};

/** Everything of this kind goes at sign-out. Writes, photos and drafts stay. */
export const CACHE = 'cache';

/** Makes the keys of one user on one server. With no name it gives their prefix. */
export const keysOf =
  ({ serverUrl, user }) =>
  (kind, name = '') =>
    [kind, serverUrl, user.orgId, user.id, name].join('|');
