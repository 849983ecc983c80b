import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from './device.js';
import { outboxReducer } from './outbox.js';
import { recordsReducer } from './records.js';
import { sessionSlice, signedOut } from './session.js';
import { syncSlice } from './sync.js';

const slices = combineReducers({
  device: deviceSlice.reducer,
  session: sessionSlice.reducer,
  records: recordsReducer,
  outbox: outboxReducer,
  sync: syncSlice.reducer,
});

// Phones are shared: nothing of one user stays in memory for the next.
const reducer = (state, action) =>
  slices(signedOut.match(action) ? { device: state.device } : state, action);

export const createStore = () =>
  configureStore({ reducer, middleware: () => [], devTools: false });
