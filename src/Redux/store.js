import {
  configureStore,
  createAction,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { deviceSlice } from './device.js';
import { outboxReducer } from './outbox.js';
import { recordsReducer } from './records.js';
import { deviceLocked, sessionSlice, signedOut } from './session.js';
import { syncSlice } from './sync.js';
import { EMPTY_VIEW, updateView } from './view.js';

const createStore = (reducer, preloadedState, { reportError }) =>
  configureStore({
    reducer,
    preloadedState,
    middleware: () => [
      createListenerMiddleware({ onError: error => reportError(error) })
        .middleware,
    ],
    devTools: false,
  });

const reduceUserSlices = (state, action) => ({
  records: recordsReducer(state.records, action),
  outbox: outboxReducer(state.outbox, action),
  sync: syncSlice.reducer(state.sync, action),
});

const EMPTY_USER_STATE = {
  ...reduceUserSlices({}, { type: 'init' }),
  view: EMPTY_VIEW,
};

const userReducer = (previousState, action) => {
  const state = {
    session: previousState.session,
    ...reduceUserSlices(previousState, action),
  };
  return {
    ...state,
    view: updateView(previousState, state, action.meta?.replay),
  };
};

/** One user's `records`, `outbox`, `sync` and `view`. Only their session dispatches to it. */
export const createUserStore = (services, account) =>
  createStore(
    userReducer,
    { ...EMPTY_USER_STATE, session: { account } },
    services,
  );

/** Its payload is the state of the active user's store. */
export const userStateChanged = createAction('app/userStateChanged');

const isUserDeactivated = isAnyOf(signedOut, deviceLocked);

const getUserState = (state, action) => {
  if (userStateChanged.match(action)) return action.payload;
  // Phones are shared: nothing of one user stays in this store for the next.
  return isUserDeactivated(action) ? EMPTY_USER_STATE : state;
};

const appReducer = (state, action) => ({
  ...getUserState(state, action),
  device: deviceSlice.reducer(state.device, action),
  session: sessionSlice.reducer(state.session, action),
});

/** The store that screens read: `device`, `session`, and the active user's state. */
export const createAppStore = services =>
  createStore(appReducer, EMPTY_USER_STATE, services);
