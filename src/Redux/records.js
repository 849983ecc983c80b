import { createAction } from '@reduxjs/toolkit';
import { withChanges } from '@tidyround/domain/records/snapshot';

/** `{ changes, reset, isPruned, settledIds }`: a pull, and the writes that it confirms. */
export const recordsStored = createAction('records/stored');

/** Older records, read online. They are kept in memory only. */
export const historyFetched = createAction('records/historyFetched');

// `evictionCount` counts the resets and prunings, which drop any fetched history.
const initialState = { snapshot: {}, isFilled: false, evictionCount: 0 };

// Written without immer, which would walk every one of these records.
export const recordsReducer = (state = initialState, action) => {
  if (recordsStored.match(action)) {
    const { changes, reset, isPruned } = action.payload;
    return {
      snapshot: withChanges(reset ? {} : state.snapshot, changes),
      isFilled: true,
      evictionCount: state.evictionCount + (reset || isPruned ? 1 : 0),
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
