import { createAction, createSlice } from '@reduxjs/toolkit';

/** `engine.userSession()` is a new session, which has yet to read its storage. */
export const userSessionCreated = createAction('session/userSessionCreated');

/** A sign-in was stored on this device. Resuming one dispatches only `signedIn`. */
export const signInStored = createAction('session/signInStored');

/** The stored sign-in is being removed. Its payload is that of `signedOut`. */
export const signInEnded = createAction('session/signInEnded');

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
