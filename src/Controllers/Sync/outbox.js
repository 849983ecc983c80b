import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { outboxChanged, outboxLoaded } from '../../Redux/outbox.js';

/** The queued writes and photos, one storage key each. The disk comes before the screen. */
export const createOutbox = ({
  store,
  keyValueStorage,
  keyOf,
  dispatch,
  share,
}) => {
  const pairs = (kind, entries) =>
    entries.map(entry => [keyOf(kind, entry.id), entry]);
  const keys = (kind, entries) => entries.map(({ id }) => keyOf(kind, id));

  const erase = ({ writes = [], photos = [] }) =>
    keyValueStorage.remove([
      ...keys('photo', photos),
      ...keys('write', writes),
    ]);

  return {
    writes: () => store.getState().outbox.writes,
    photos: () => store.getState().outbox.photos,

    load: async () => {
      const [storedWrites, photos] = await Promise.all([
        keyValueStorage.getUnder(keyOf('write')),
        keyValueStorage.getUnder(keyOf('photo')),
      ]);
      // Version 1.0 stored no command name.
      const writes = storedWrites.map(write => ({
        ...write,
        command: write.command ?? inferCommandName(write),
      }));
      dispatch(outboxLoaded({ writes, photos }));
    },

    put: async ({ writes = [], photos = [] }) => {
      await keyValueStorage.set([
        ...pairs('write', writes),
        ...pairs('photo', photos),
      ]);
      share(outboxChanged({ writes, photos }));
    },

    /** Not stored: after a restart the write goes again, and its key makes that harmless. */
    markSent: writes => share(outboxChanged({ writes })),

    erase,

    drop: async ({ writes = [], photos = [] }) => {
      await erase({ writes, photos });
      share(
        outboxChanged({
          removedIds: [...writes, ...photos].map(({ id }) => id),
        }),
      );
    },
  };
};
