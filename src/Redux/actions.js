import { createAction } from '@reduxjs/toolkit';

/** `{ snapshot, revision, lastSyncedAt, writes, photos, damaged }`, as read from storage. */
export const storageLoaded = createAction(
  'storage/loaded',
  (payload, replay) => ({ payload, meta: { replay } }),
);

/**
 * `{ snapshot, changes, revision, isPruned, confirmedIds, lastSyncedAt }`.
 * `changes` apply to `snapshot` if it is given, and else to the current records.
 */
export const pullCompleted = createAction('pull/completed');
