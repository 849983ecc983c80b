import { createAction } from '@reduxjs/toolkit';
import { recordsStored } from './records.js';

/** `{ writes, photos }` that are new or changed, and the `removedIds` of either. */
export const outboxChanged = createAction('outbox/changed');

export const outboxLoaded = createAction('outbox/loaded');

const initialState = { writes: [], photos: [] };

const inOrder = (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1);

const merged = (entries, changed = [], removedIds = []) => {
  const gone = new Set([...removedIds, ...changed.map(({ id }) => id)]);
  const kept = entries.filter(({ id }) => !gone.has(id));
  if (changed.length === 0 && kept.length === entries.length) return entries;
  return [...kept, ...changed].sort(inOrder);
};

const withEntries = (state, { writes, photos, removedIds }) => ({
  writes: merged(state.writes, writes, removedIds),
  photos: merged(state.photos, photos, removedIds),
});

/**
 * A write is 'waiting', 'sent' (until a pull confirms it), 'refused', or kept to
 * say that it 'replaced' someone's change. A photo is 'waiting', 'failed' or 'missing'.
 */
export const outboxReducer = (state = initialState, action) => {
  if (outboxChanged.match(action)) return withEntries(state, action.payload);
  if (outboxLoaded.match(action))
    return withEntries(initialState, action.payload);
  if (recordsStored.match(action)) {
    return withEntries(state, { removedIds: action.payload.settledIds });
  }
  return state;
};
