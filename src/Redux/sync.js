import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { pullCompleted, storageLoaded } from './actions.js';

/** Asks the browser tab that runs the sync loop for a round. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    /** Null until the first round has ended. */
    isReachable: null,
    lastSyncedAt: null,
    /** Pulls succeed, but the first waiting write gets no final response. */
    isStuck: false,
    /** `{ reason, status, at }` if the last round failed. */
    lastFailure: null,
  },
  reducers: {
    syncRoundEnded: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(storageLoaded, pullCompleted),
      (state, { payload }) => {
        state.lastSyncedAt = payload.lastSyncedAt;
      },
    ),
});

export const { syncRoundEnded } = syncSlice.actions;
