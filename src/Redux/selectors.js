import { createSelector } from '@reduxjs/toolkit';
import { selectView } from './view.js';

export const selectRecords = state => selectView(state).records;

export const selectMe = state => {
  const user = state.session.account?.user;
  return user && (selectRecords(state).get('users', user.id) ?? user);
};

export const selectTimeZone = state => state.session.account?.timeZone;

export const selectLanguage = state =>
  selectMe(state)?.locale ?? state.device.language;

export const selectPreferences = state =>
  selectRecords(state).get('preferences', selectMe(state)?.id);

export const selectUnreadCount = createSelector(
  state => selectRecords(state).all('notifications'),
  notifications => notifications.filter(({ read }) => !read).length,
);

const inState = (entries, ...states) =>
  entries.filter(({ state }) => states.includes(state));

export const selectOutbox = createSelector(
  state => state.outbox.writes,
  state => state.outbox.photos,
  (writes, photos) => {
    const waiting = inState(writes, 'waiting');
    const refused = inState(writes, 'refused');
    // Until its record has gone, a photo counts as part of that write.
    const held = new Set([...waiting, ...refused].map(({ id }) => id));
    const free = photos.filter(({ writeId }) => !held.has(writeId));
    const waitingPhotos = inState(free, 'waiting');
    const failedPhotos = inState(free, 'failed', 'missing');
    return {
      waiting,
      refused,
      replaced: inState(writes, 'replaced'),
      waitingPhotos,
      failedPhotos,
      waitingCount: waiting.length + waitingPhotos.length,
      rejectedCount: refused.length + failedPhotos.length,
    };
  },
);

/** Record id → 'waiting', 'replaced', 'changed' or 'failed'. A synced one is absent. */
export const selectSyncStates = createSelector(
  state => selectView(state).waitingIds,
  state => selectRecords(state).all('photos'),
  selectOutbox,
  (waitingIds, photos, { refused, replaced, failedPhotos }) =>
    new Map([
      ...replaced.map(({ recordId }) => [recordId, 'replaced']),
      ...[...waitingIds].map(id => [id, 'waiting']),
      ...photos
        .filter(({ status }) => status === 'pending')
        .map(({ ownerId }) => [ownerId, 'waiting']),
      ...failedPhotos.map(({ ownerId }) => [ownerId, 'failed']),
      ...refused.map(({ recordId, error }) => [
        recordId,
        error.code === 'changed' ? 'changed' : 'failed',
      ]),
    ]),
);
