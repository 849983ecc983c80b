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
 * @property {'waiting'|'failed'|'missing'} state
 * @property {number} failures  Failed uploads while the server was reachable.
 */

/** `{ writes, photos }` that are new or changed, and the `removedIds` of either. */
export const outboxChanged = createAction(
  'outbox/changed',
  (payload, replay) => ({ payload, meta: { replay } }),
);

const initialState = { writes: [], photos: [] };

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
  return writes === state.writes && photos === state.photos
    ? state
    : { writes, photos };
};

export const outboxReducer = (state = initialState, action) => {
  if (outboxChanged.match(action)) return applyChange(state, action.payload);
  if (pullCompleted.match(action)) {
    return applyChange(state, { removedIds: action.payload.confirmedIds });
  }
  if (storageLoaded.match(action)) {
    const { writes, photos } = action.payload;
    return {
      writes: writes.slice().sort(comparePositions),
      photos: photos.slice().sort(comparePositions),
    };
  }
  return state;
};
