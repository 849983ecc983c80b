import { withdrawPhoto } from '@tidyround/domain/photos/photos';
import { editCheck } from '@tidyround/domain/quality/checks';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { Refusal } from '@tidyround/domain/records/refusal';
import { editReport } from '@tidyround/domain/reports/reports';
import { selectRecords } from '../../Redux/selectors.js';

/** Resolves photo URIs for screens, and retries or discards queued uploads. */
export const createPhotos = (
  { services, store },
  { api, outbox, journal, submit },
) => {
  const files = services.photos;
  const downloads = new Map();

  const findQueuedPhotos = id =>
    outbox.getPhotos().filter(photo => photo.id === id);

  const requeuePhotos = photos =>
    outbox.put({
      photos: photos.map(photo => ({
        ...photo,
        state: 'waiting',
        failures: 0,
      })),
    });

  const downloadPhoto = async (id, size, name) => {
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
          downloadPhoto(id, size, name).finally(() => downloads.delete(name)),
        );
      }
      return downloads.get(name);
    },

    retry: id => requeuePhotos(findQueuedPhotos(id)),

    retryFailed: async () => {
      const photos = outbox
        .getPhotos()
        .filter(({ state }) => state === 'failed');
      if (photos.length > 0) await requeuePhotos(photos);
    },

    /** Queues the photo of a damaged entry again, from its record. */
    repair: async id => {
      const photo = selectRecords(store.getState()).get('photos', id);
      if (!photo) throw new Refusal('not_found');
      const { ownerType, ownerId } = photo;
      const write = outbox
        .getWrites()
        .findLast(({ recordId }) => recordId === ownerId);
      await requeuePhotos([
        { id, ownerType, ownerId, writeId: write?.id, position: 0 },
      ]);
    },

    /** Adds an unlisted photo to its report or check again, which queues its upload. */
    reattach: async id => {
      const [{ ownerType, ownerId }] = findQueuedPhotos(id);
      const command = ownerType === 'report' ? editReport : editCheck;
      const owner = selectRecords(store.getState()).get(
        command.entity,
        ownerId,
      );
      if (!owner) throw new Refusal('not_found');
      if (owner.photoIds.includes(id))
        return requeuePhotos(findQueuedPhotos(id));
      const photoIds = [...owner.photoIds, id];
      return submit(command, {
        id: ownerId,
        ...buildPatch(owner, { photoIds }),
      });
    },

    /** Deletes a queued photo, and removes its id from its record. */
    discard: async id => {
      const photo = selectRecords(store.getState()).get('photos', id);
      if (photo?.status === 'pending') await submit(withdrawPhoto, { id });
      await outbox.remove({ photos: [{ id }] });
      await files.remove(id);
    },

    /** Deletes the file of a photo that left a form, unless a write or the journal holds it. */
    abandon: async id => {
      const isHeld =
        findQueuedPhotos(id).length > 0 || (await journal.hasPhoto(id));
      if (!isHeld) await files.remove(id);
    },
  };
};
