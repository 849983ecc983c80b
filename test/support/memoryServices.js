const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

/** What survives a restart. `isFull` fails every write. */
export const createDisk = () => ({
  values: new Map(),
  keptPhotos: new Map(),
  viewedPhotos: new Map(),
  secret: null,
  isFull: false,
});

const storageOn = disk => ({
  getAllKeys: () => [...disk.values.keys()],
  getMany: keys =>
    Object.fromEntries(keys.map(key => [key, disk.values.get(key) ?? null])),
  removeMany: keys => keys.forEach(key => disk.values.delete(key)),
  setMany: entries => {
    const isTooLarge = value => Buffer.byteLength(value) > ANDROID_VALUE_BYTES;
    if (disk.isFull || Object.values(entries).some(isTooLarge)) {
      throw new Error('The disk refused the write');
    }
    Object.entries(entries).forEach(entry => disk.values.set(...entry));
  },
});

const photosOn = ({ keptPhotos: kept, viewedPhotos: viewed }) => ({
  uriOf: name => (kept.has(name) || viewed.has(name) ? `memory:${name}` : null),
  uploadPart: id =>
    kept.has(id) ? new File([kept.get(id)], `${id}.jpg`) : null,
  keepViewed: (name, bytes) => viewed.set(name, bytes),
  release: id => viewed.set(id, kept.get(id)) && kept.delete(id),
  remove: id => kept.delete(id),
  removeViewed: names => names.forEach(name => viewed.delete(name)),
  clearViewed: () => viewed.clear(),
});

/** Storage, keychain and photo files on `disk`. Each call first awaits `beforeStep`. */
export const memoryServices = (disk, beforeStep) => {
  const stepped = methods =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...args) => {
          await beforeStep(name);
          return method(...args);
        },
      ]),
    );

  return {
    storage: stepped(storageOn(disk)),
    photos: stepped(photosOn(disk)),
    secrets: stepped({
      get: () => disk.secret,
      set: value => (disk.secret = value),
    }),
  };
};
