/** A photo store in memory, which refuses every file while `isDown`. */
export const createFailingPhotoStore = () => {
  const files = new Map();
  const store = {
    isDown: false,
    checkWritable: async () => {
      if (store.isDown) throw new Error('The photo store is down');
    },
    put: async (key, bytes) => {
      await store.checkWritable();
      files.set(key, bytes);
    },
    get: async key => files.get(key),
    remove: async key => files.delete(key),
  };
  return store;
};
