import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', account: null, endedBy: null },
  reducers: {
    passwordNeeded: () => ({
      status: 'choosingPassword',
      account: null,
      endedBy: null,
    }),
    signedIn: (state, { payload }) => ({
      status: 'signedIn',
      account: payload,
      endedBy: null,
    }),
    /** Its payload is the refusal's code, when the server ended the sign-in. */
    signedOut: (state, { payload = null }) => ({
      status: 'signedOut',
      account: null,
      endedBy: payload,
    }),
  },
});

export const { passwordNeeded, signedIn, signedOut } = sessionSlice.actions;
