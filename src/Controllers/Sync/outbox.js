import { outboxChanged } from '../../Redux/outbox.js';

/** The queued writes and photos of one user, with one storage key each. */
export const createOutbox = ({ services, store, keyValueStorage, keyOf }) => {
  const toPairs = (kind, entries) =>
    entries.map(entry => [keyOf(kind, entry.id), entry]);
  const toKeys = (kind, entries) => entries.map(({ id }) => keyOf(kind, id));

  return {
    getWrites: () => store.getState().outbox.writes,
    getPhotos: () => store.getState().outbox.photos,

    /** Runs `operation` while no other, in any browser tab, appends to a queue. */
    withLock: operation => services.locks.runExclusive('outbox', operation),

    /**
     * Persists `writes` and `photos` before dispatching, so the UI never shows an
     * entry that a crash would lose. `otherPairs` are stored atomically with them.
     * `replay` spares the view from running the new writes again.
     */
    put: async ({ writes = [], photos = [], otherPairs = [], replay }) => {
      await keyValueStorage.set([
        ...toPairs('write', writes),
        ...toPairs('photo', photos),
        ...otherPairs,
      ]);
      store.dispatch(outboxChanged({ writes, photos }, replay));
    },

    /** Not persisted: after a restart the write is sent again under the same key. */
    markSent: writes => store.dispatch(outboxChanged({ writes })),

    /**
     * Deletes accepted writes from storage once the stored cache holds their
     * result. `pullCompleted` removes them from the state, with no flicker.
     */
    deleteConfirmed: writes => keyValueStorage.remove(toKeys('write', writes)),

    remove: async ({ writes = [], photos = [], damaged = [] }) => {
      await keyValueStorage.remove([
        ...toKeys('photo', photos),
        ...toKeys('write', writes),
        ...damaged.map(({ kind, id }) => keyOf(kind, id)),
      ]);
      const removedIds = [...writes, ...photos, ...damaged].map(({ id }) => id);
      store.dispatch(outboxChanged({ removedIds }));
    },
  };
};
