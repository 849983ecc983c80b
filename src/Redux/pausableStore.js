import { legacy_createStore as createReduxStore } from '@reduxjs/toolkit';

/**
 * A store that mirrors `source` from `resume()` until the function that it
 * returns is called. While paused it keeps its last state and notifies nobody.
 */
export const createPausableStore = source => {
  const mirror = createReduxStore(source.getState);
  const copyState = () => mirror.dispatch({ type: 'mirror/copied' });

  return {
    getState: mirror.getState,
    subscribe: mirror.subscribe,
    dispatch: source.dispatch,
    resume: () => {
      copyState();
      return source.subscribe(copyState);
    },
  };
};
