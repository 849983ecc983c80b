import { addListener } from '@reduxjs/toolkit';

/** Adds a listener to the store's listener middleware, and returns its unsubscribe function. */
export const startListening = (store, options) =>
  store.dispatch(addListener(options));

/**
 * Calls `onChange` with the result of `select`, now and whenever it changes.
 * Returns the unsubscribe function.
 */
export const observeState = (store, select, onChange) => {
  let value = select(store.getState());
  const unsubscribe = startListening(store, {
    predicate: (action, state) => select(state) !== value,
    effect: () => {
      value = select(store.getState());
      return onChange(value);
    },
  });
  onChange(value);
  return unsubscribe;
};

/** Resolves at the first state for which `predicate` returns true. */
export const waitForState = async (store, predicate) => {
  if (predicate(store.getState())) return;
  await new Promise(resolve =>
    startListening(store, {
      predicate: (action, state) => predicate(state),
      effect: (action, { unsubscribe }) => {
        unsubscribe();
        resolve();
      },
    }),
  );
};
