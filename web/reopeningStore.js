import { createStore } from 'idb-keyval';

// Safari reports the loss of its database process as an UnknownError.
const CONNECTION_ERRORS = ['InvalidStateError', 'UnknownError'];

/**
 * An idb-keyval store that retries an operation once, on a new connection.
 * idb-keyval itself reconnects only after a `close` event, which may never fire.
 */
export const createReopeningStore = (databaseName, storeName) => {
  let store = createStore(databaseName, storeName);
  return (mode, operation) => {
    const usedStore = store;
    return usedStore(mode, operation).catch(error => {
      if (!CONNECTION_ERRORS.includes(error?.name)) throw error;
      if (store === usedStore) store = createStore(databaseName, storeName);
      return store(mode, operation);
    });
  };
};
