import { createAction } from '@reduxjs/toolkit';
import { pullCompleted, storageLoaded } from './actions.js';

/**
 * @typedef {object} QueuedWrite
 * @property {string} id  Names the queue entry for as long as it exists.
 * @property {string} key  The idempotency key. It changes whenever `body` does.
 * @property {string} command  The command's name.
 * @property {string} method
 * @property {string} path
 * @property {object} body  As sent. Its `updatedAt` is the time of the tap.
 * @property {string} entity
 * @property {string} recordId  The record that the write creates or changes.
 * @property {string} queuedAt  The `now` with which this device runs the command.
 * @property {number} position  The order of sending.
 * @property {'waiting'|'sent'|'refused'|'replaced'} state
 *   'sent' lasts until a pull confirms the write. 'replaced' is an accepted
 *   write that is kept to tell its author that it overwrote someone's change.
 * @property {'server_error'|'restore'} [deferral]  Why a waiting write no longer holds up
 *   the others: the server keeps failing on it, or has refused it since a restore.
 * @property {string} [provisionalUntil]  Set after a restore. Until then a refusal defers it.
 * @property {boolean} [isResent]  The server had accepted it before a restore.
 * @property {{code: string, reason?: string, fields?: object}} [error]  Why it was refused.
 * @property {object} [current]  The record that it conflicted with.
 * @property {object} [replaced]  The values that it overwrote, by field.
 */

/**
 * @typedef {object} QueuedPhoto
 * @property {string} id
 * @property {string} ownerType
 * @property {string} ownerId
 * @property {string} writeId  The write that must be accepted before the upload.
 * @property {number} position
 * @property {'waiting'|'failed'|'missing'|'unlisted'} state
 *   'missing' has lost its file, and 'unlisted' is absent from its record on the server.
 * @property {boolean} [mayBeUnlisted]  If it is unlisted, an edit removed it, and it is deleted.
 * @property {number} failures  Failed uploads while the server was reachable.
 */

/**
 * A stored write or photo that cannot be read.
 *
 * @typedef {object} DamagedEntry
 * @property {string} id
 * @property {'write'|'photo'} kind
 * @property {Object<string, string>} fields  Those of its text fields that are legible.
 */

/** `{ writes, photos }` that are new or changed, and the `removedIds` of either. */
export const outboxChanged = createAction(
  'outbox/changed',
  (payload, replay) => ({ payload, meta: { replay } }),
);

const initialState = { writes: [], photos: [], damaged: [] };

// Two browser tabs can take the same position.
const comparePositions = (a, b) =>
  a.position - b.position || (a.id < b.id ? -1 : 1);

const mergeEntries = (entries, changed = [], removedIds = []) => {
  const staleIds = new Set(removedIds.concat(changed.map(({ id }) => id)));
  const kept = entries.filter(({ id }) => !staleIds.has(id));
  if (changed.length === 0 && kept.length === entries.length) return entries;
  return kept.concat(changed).sort(comparePositions);
};

const applyChange = (state, change) => {
  const writes = mergeEntries(state.writes, change.writes, change.removedIds);
  const photos = mergeEntries(state.photos, change.photos, change.removedIds);
  // A photo that is queued again has replaced its damaged entry.
  const damaged = mergeEntries(
    state.damaged,
    [],
    [
      ...(change.removedIds ?? []),
      ...(change.photos ?? []).map(({ id }) => id),
    ],
  );
  const isUnchanged =
    writes === state.writes &&
    photos === state.photos &&
    damaged === state.damaged;
  return isUnchanged ? state : { writes, photos, damaged };
};

export const outboxReducer = (state = initialState, action) => {
  if (outboxChanged.match(action)) return applyChange(state, action.payload);
  if (pullCompleted.match(action)) {
    return applyChange(state, { removedIds: action.payload.confirmedIds });
  }
  if (storageLoaded.match(action)) {
    const { writes, photos, damaged } = action.payload;
    return {
      writes: writes.slice().sort(comparePositions),
      photos: photos.slice().sort(comparePositions),
      damaged,
    };
  }
  return state;
};
