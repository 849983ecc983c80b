/** Calls `listener` with what `select` gives: now, and at each change until `signal` aborts. */
export const watch = (store, select, listener, signal) => {
  if (signal?.aborted) return;
  let last = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next !== last && !signal?.aborted) listener((last = next));
  });
  signal?.addEventListener('abort', unsubscribe);
  listener(last);
};

/** Resolves at the first state in which `holds` does. */
export const until = (store, holds) =>
  new Promise(resolve => {
    const watching = new AbortController();
    const check = isSo => isSo && resolve(watching.abort());
    watch(store, holds, check, watching.signal);
  });
