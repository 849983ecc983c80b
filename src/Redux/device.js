import { createSlice } from '@reduxjs/toolkit';

/** What outlives a sign-in: the language, the server and the clock's error. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { language: 'en', serverUrl: '', clockOffset: 0 },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
