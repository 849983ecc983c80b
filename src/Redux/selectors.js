import { createSelector } from '@reduxjs/toolkit';
import { localizeRecords } from './localizeRecords.js';
import { isPending } from './view.js';
import { failsOnServer, findBlockedWrites } from './writeDependencies.js';

export const selectMe = state => {
  const user = state.session.account?.user;
  return user && (state.view.records.get('users', user.id) ?? user);
};

export const selectLanguage = state =>
  selectMe(state)?.locale ?? state.device.language;

export const selectRecords = state =>
  localizeRecords(state.view, selectLanguage(state));

export const selectPreferences = state =>
  selectRecords(state).get('preferences', selectMe(state)?.id);

export const selectUnreadCount = createSelector(
  state => selectRecords(state).all('notifications'),
  notifications => notifications.filter(({ read }) => !read).length,
);

const filterByState = (entries, ...states) =>
  entries.filter(({ state }) => states.includes(state));

// Until its write is accepted, a photo counts as part of that write.
const getReleasedPhotos = (photos, writes) => {
  if (photos.length === 0) return photos;
  const unsentIds = new Set(
    filterByState(writes, 'waiting', 'refused').map(({ id }) => id),
  );
  return photos.filter(({ writeId }) => !unsentIds.has(writeId));
};

export const selectOutbox = createSelector(
  state => state.outbox,
  ({ writes, photos, damaged }) => {
    const waiting = filterByState(writes, 'waiting');
    const blockedWrites = findBlockedWrites(waiting, failsOnServer);
    const isDeferred = write => write.deferral || blockedWrites.has(write);
    const refused = filterByState(writes, 'refused');
    const releasedPhotos = getReleasedPhotos(photos, writes);
    const waitingPhotos = filterByState(releasedPhotos, 'waiting');
    const failedPhotos = filterByState(
      releasedPhotos,
      'failed',
      'missing',
      'unlisted',
    );
    return {
      waiting,
      /** The two parts of `waiting`. */
      inOrder: waiting.filter(write => !isDeferred(write)),
      deferred: waiting.filter(isDeferred),
      refused,
      replaced: filterByState(writes, 'replaced'),
      waitingPhotos,
      failedPhotos,
      damaged,
      waitingCount: waiting.length + waitingPhotos.length,
      rejectedCount: refused.length + failedPhotos.length + damaged.length,
    };
  },
);

/** Record id → 'waiting', 'replaced', 'changed' or 'failed'. A synced one is absent. */
export const selectSyncStates = createSelector(
  state => state.outbox.writes,
  state => state.view.effects,
  state => selectRecords(state).all('photos'),
  selectOutbox,
  (writes, effects, photos, { refused, replaced, failedPhotos }) => {
    // Each step overrides the earlier ones.
    const states = new Map();
    const markWaiting = ({ id }) => states.set(id, 'waiting');
    replaced.forEach(({ recordId }) => states.set(recordId, 'replaced'));
    writes.filter(isPending).forEach(({ state, recordId }, index) => {
      if (state !== 'waiting') return;
      states.set(recordId, 'waiting');
      effects[index].changes.forEach(markWaiting);
    });
    photos.forEach(({ status, ownerId }) => {
      if (status === 'pending') states.set(ownerId, 'waiting');
    });
    failedPhotos.forEach(({ ownerId }) => states.set(ownerId, 'failed'));
    refused.forEach(({ recordId, error }) =>
      states.set(recordId, error.code === 'changed' ? 'changed' : 'failed'),
    );
    return states;
  },
);
