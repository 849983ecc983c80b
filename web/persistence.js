/**
 * Asks the browser not to evict unsent work when its disk runs low. Some browsers
 * put the question to the user, so it waits until someone has signed in.
 */
export const askForPersistence = store => {
  const unsubscribe = store.subscribe(() => {
    if (store.getState().session.status !== 'signedIn') return;
    unsubscribe();
    navigator.storage.persist?.();
  });
};
