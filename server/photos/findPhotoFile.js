import { thumbKeyOf } from './fileSystemPhotoStore.js';

const findFile = (photoStore, key) =>
  photoStore.get(key).catch(error => {
    if (error.code !== 'ENOENT') throw error;
  });

/** Returns a photo's bytes, or undefined if its file is lost. The full picture replaces a lost thumbnail. */
export const findPhotoFile = async (photoStore, objectKey, size) =>
  (size === 'thumb' && (await findFile(photoStore, thumbKeyOf(objectKey)))) ||
  findFile(photoStore, objectKey);
