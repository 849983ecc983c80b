import { createAction, createSlice } from '@reduxjs/toolkit';

/** Its payload is the id of a user whose new session has yet to read its storage. */
export const userSessionCreated = createAction('session/userSessionCreated');

/** Someone signed in, unlocked the device or began to share it. A launch does not dispatch it. */
export const activeUserChanged = createAction('session/activeUserChanged');

/** A stored sign-in is being removed. Its payload is `{ userId, endedBy }`. */
export const signInEnded = createAction('session/signInEnded');

const INITIAL_STATE = {
  status: 'starting',
  account: null,
  /** The refusal's code, when the server ended the active user's sign-in. */
  endedBy: null,
  /** A `selectUserSummary` for each user of a shared device, and else empty. */
  sharedUsers: [],
  selectedUserId: null,
};

const withStatus = ({ sharedUsers }, status, fields) => ({
  ...INITIAL_STATE,
  sharedUsers,
  status,
  ...fields,
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    passwordNeeded: state => withStatus(state, 'choosingPassword'),
    pinNeeded: (state, { payload: account }) =>
      withStatus(state, 'choosingPin', { account }),
    signedIn: (state, { payload: account }) =>
      withStatus(state, 'signedIn', { account }),
    signedOut: (state, { payload: endedBy = null }) =>
      withStatus(state, 'signedOut', { endedBy }),
    deviceLocked: (state, { payload: endedBy = null }) =>
      withStatus(state, 'locked', { endedBy }),
    /** Sign-in on a shared device, whose other users stay signed in. */
    signInOpened: (state, { payload: selectedUserId = null }) =>
      withStatus(state, 'signingIn', { selectedUserId }),
    userSelected: (state, { payload }) => {
      state.selectedUserId = payload;
      state.endedBy = null;
    },
    sharedUsersChanged: (state, { payload }) => {
      state.sharedUsers = payload;
    },
  },
});

export const {
  passwordNeeded,
  pinNeeded,
  signedIn,
  signedOut,
  deviceLocked,
  signInOpened,
  userSelected,
  sharedUsersChanged,
} = sessionSlice.actions;

export const selectSharedUsers = state => state.session.sharedUsers;

export const selectIsShared = state => selectSharedUsers(state).length > 0;

export const selectSelectedUser = state =>
  selectSharedUsers(state).find(
    ({ id }) => id === state.session.selectedUserId,
  );
