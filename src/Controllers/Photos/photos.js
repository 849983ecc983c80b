import { withdrawPhoto } from '@tidyround/domain/photos/photos';
import { selectRecords } from '../../Redux/selectors.js';

/** What screens do with photos: show them, try them again and give them up. */
export const createPhotos = ({ services, store }, { api, outbox, submit }) => {
  const files = services.photos;
  const downloads = new Map();

  const queued = id => outbox.getPhotos().filter(photo => photo.id === id);

  const download = async (id, size, name) => {
    const path = `/photos/${id}/file`;
    await files.keepViewed(
      name,
      await api({ path, params: { size }, fileType: 'image/jpeg' }),
    );
    return files.uriOf(name);
  };

  return {
    /** A local address for the photo at 'thumb' or 'full' size, fetched if need be. */
    uriOf: async (id, size) => {
      const name = size === 'thumb' ? `${id}-thumb` : id;
      const local = (await files.uriOf(name)) ?? (await files.uriOf(id));
      if (local) return local;
      if (!downloads.has(name)) {
        downloads.set(
          name,
          download(id, size, name).finally(() => downloads.delete(name)),
        );
      }
      return downloads.get(name);
    },

    retry: id =>
      outbox.put({
        photos: queued(id).map(photo => ({
          ...photo,
          state: 'waiting',
          failures: 0,
        })),
      }),

    /** Gives up an upload. Its record stops listing the photo, and so stops waiting. */
    discard: async id => {
      const photo = selectRecords(store.getState()).get('photos', id);
      if (photo?.status === 'pending') await submit(withdrawPhoto, { id });
      await outbox.remove({ photos: queued(id) });
      await files.remove(id);
    },

    /** Deletes the file of a photo that left a form, unless a write holds it. */
    abandon: async id => {
      if (queued(id).length === 0) await files.remove(id);
    },
  };
};
