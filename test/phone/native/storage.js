import { createNativeError } from './nativeError.js';

// The limits of Android's SQLite driver.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_QUERY_VARIABLES = 999;

export const createStorageModules = phone => {
  const { storageEntries, keychainEntries } = phone;

  const runQuery = async (variables, processVariable) => {
    if (phone.isStorageFailing) throw createNativeError('SQLITE_IOERR');
    if (variables.length > MAX_QUERY_VARIABLES)
      throw createNativeError('SQLITE_ERROR');
    return variables.map(processVariable);
  };

  const readEntry = key => {
    const value = storageEntries.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES)
      throw createNativeError('Row too big to fit into CursorWindow');
    return { key, value };
  };

  return {
    RNAsyncStorage: {
      getKeys: async () => [...storageEntries.keys()],
      getValues: (database, keys) => runQuery(keys, readEntry),
      setValues: (database, entries) =>
        runQuery(entries, ({ key, value }) => storageEntries.set(key, value)),
      removeValues: (database, keys) =>
        runQuery(keys, key => storageEntries.delete(key)),
    },

    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }) => {
        const entry = keychainEntries.get(service);
        if (entry?.readError) throw entry.readError;
        return entry ?? false;
      },

      // As on iOS, a write deletes the old entry before it adds the new one.
      setGenericPasswordForOptions: async (options, username, password) => {
        if (!username || !password)
          throw createNativeError('E_INVALID_PARAMETERS');
        keychainEntries.delete(options.service);
        await new Promise(setImmediate);
        keychainEntries.set(options.service, {
          ...options,
          username,
          password,
        });
        return { service: options.service };
      },
    },
  };
};
