import {
  isCurrent,
  isRecipient,
} from '@tidyround/domain/announcements/recipients';
import { isDueAtSite } from '@tidyround/domain/planning/instructionReading';
import { dateAt } from '@tidyround/domain/time/zone';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { observeState } from '../../Redux/listeners.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';
import { CACHE } from '../Storage/keyValueStorage.js';

const listPhotoIds = instructions =>
  instructions.flatMap(({ photoIds }) => photoIds);

const listNeededIds = (records, { user, today }) => {
  const instructions = records
    .all('site-instructions')
    .filter(({ photoIds }) => photoIds.length > 0)
    .filter(each => isDueAtSite(records, each, { user, today }));
  const announcements = records
    .all('announcements')
    .filter(each => each.photoId && isCurrent(each, today))
    .filter(each => isRecipient(records, each, user.id));
  return [
    ...listPhotoIds(instructions),
    ...announcements.map(({ photoId }) => photoId),
  ].filter(id => records.get('photos', id)?.status === 'uploaded');
};

/**
 * After each pull, downloads the photos that the user will need offline on site, and
 * deletes the files of instruction photos that they may no longer read.
 */
export const prefetchPhotos = userSession => {
  const { services, store, keyValueStorage, keyOf, signal } = userSession;
  const storageKey = keyOf(CACHE, 'instruction photos');
  // A deletion must not overtake the download of the same file.
  const mutex = new Mutex();
  let isQueued = false;

  const deleteUnreadableFiles = async records => {
    const readableIds = listPhotoIds(records.all('site-instructions'));
    const storedIds = (await keyValueStorage.get(storageKey)) ?? [];
    if (isEqual(storedIds, readableIds)) return;
    const readable = new Set(readableIds);
    await services.photos.removeViewed(
      storedIds
        .filter(id => !readable.has(id))
        .flatMap(id => [id, `${id}-thumb`]),
    );
    await keyValueStorage.set([[storageKey, readableIds]]);
  };

  const downloadFiles = async ids => {
    for (const id of ids) {
      if (signal.aborted || store.getState().sync.isReachable === false) return;
      // A failed download is tried again after the next pull.
      await userSession.photos.uriOf(id, 'full').catch(() => {});
    }
  };

  const updateFiles = async () => {
    isQueued = false;
    const state = store.getState();
    const user = selectMe(state);
    if (signal.aborted || !state.records.isFilled || !user) return;
    const records = selectRecords(state);
    const today = dateAt(userSession.now(), userSession.account.timeZone);
    await deleteUnreadableFiles(records);
    await downloadFiles(listNeededIds(records, { user, today }));
  };

  observeState(
    store,
    ({ sync }) => sync.lastSyncedAt,
    () => {
      if (isQueued) return;
      isQueued = true;
      mutex.runExclusive(updateFiles).catch(userSession.reportError);
    },
  );
};
