/** A photo store in memory, which refuses every file while `isDown`. */
export const createFailingPhotoStore = () => {
  const files = new Map();
  const store = {
    isDown: false,
    put: async (key, bytes) => {
      if (store.isDown) throw new Error('The photo store is down');
      files.set(key, bytes);
    },
    get: async key => files.get(key),
    checkWritable: async () => {},
    remove: async key => files.delete(key),
  };
  return store;
};
