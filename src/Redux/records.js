import { createAction } from '@reduxjs/toolkit';
import { withChanges } from '@tidyround/domain/records/snapshot';
import { pullCompleted, storageLoaded } from './actions.js';

/** Older records, read online. They are kept in memory only. */
export const historyFetched = createAction('records/historyFetched');

const initialState = {
  snapshot: {},
  /** Identifies the cache's content. */
  revision: undefined,
  isFilled: false,
  /** Counts the reloads and prunings, which drop any fetched history. */
  evictionCount: 0,
};

// Written without immer, which would walk every one of these records.
export const recordsReducer = (state = initialState, action) => {
  if (storageLoaded.match(action)) {
    const { snapshot, revision } = action.payload;
    return {
      snapshot,
      revision,
      isFilled: Boolean(revision),
      evictionCount: state.evictionCount + 1,
    };
  }
  if (pullCompleted.match(action)) {
    const { snapshot, changes, revision, isPruned } = action.payload;
    return {
      snapshot: withChanges(snapshot ?? state.snapshot, changes),
      revision,
      isFilled: true,
      evictionCount: state.evictionCount + (snapshot || isPruned ? 1 : 0),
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
