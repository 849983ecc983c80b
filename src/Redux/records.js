import { createAction } from '@reduxjs/toolkit';
import { withChanges } from '@tidyround/domain/records/snapshot';

/** `{ changes, reset, settledIds }`: a pull, and the writes that it confirms. */
export const recordsStored = createAction('records/stored');

/** Older records, read online. They are kept in memory only. */
export const historyFetched = createAction('records/historyFetched');

const initialState = { snapshot: {}, isFilled: false };

// Written without immer, which would walk every one of these records.
export const recordsReducer = (state = initialState, action) => {
  if (recordsStored.match(action)) {
    const { changes, reset } = action.payload;
    return {
      snapshot: withChanges(reset ? {} : state.snapshot, changes),
      isFilled: true,
    };
  }
  if (historyFetched.match(action)) {
    const unknown = action.payload.filter(
      ({ entity, id }) => !state.snapshot[entity]?.has(id),
    );
    return { ...state, snapshot: withChanges(state.snapshot, unknown) };
  }
  return state;
};
