import { createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  // `isReachable` is null until the first attempt has ended.
  initialState: { isReachable: null, lastSyncedAt: null, isStuck: false },
  reducers: {
    syncChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { syncChanged } = syncSlice.actions;
