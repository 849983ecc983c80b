import { getEntity } from '@tidyround/domain/commands/registry';
import { mergeEdit } from '@tidyround/domain/records/mergeEdit';
import { findDependents } from '../../Redux/writeDependencies.js';

/** The error code of a stuck write that the user moved to "Not sent". */
const SET_ASIDE = 'set_aside';

/** The error code of a write that depends on such a write. */
const DEPENDS = 'depends';

const omitKeys = (object, names) =>
  Object.fromEntries(
    Object.entries(object).filter(([name]) => !names.includes(name)),
  );

const markRefused = ({ deferral, ...write }, code) => ({
  ...write,
  state: 'refused',
  error: { code },
});

/** The fields in which a write lost against a later edit. */
export const getContestedFields = ({ error, current }) =>
  error.code === 'changed' && current ? Object.keys(error.fields ?? {}) : [];

/** The fields of a rejected write, with its list edits applied to the current `record`. */
export const rebaseFields = ({ entity, body }, record) => {
  if (!record) return body;
  const { base, updatedAt, ...input } = body;
  const { sets } = getEntity(entity);
  // With the record's own time, the write wins every contested field.
  return mergeEdit({ record, input, base, sets, time: record.updatedAt })
    .merged;
};

// A creation that the server never refused is resent under its key, so its body must not change.
const isMergeable = (creation, edit) =>
  creation.method === 'POST' &&
  ![SET_ASIDE, DEPENDS].includes(creation.error.code) &&
  edit.method === 'PATCH' &&
  edit.error.code === 'not_found' &&
  edit.entity === creation.entity &&
  edit.recordId === creation.recordId &&
  Object.keys(edit.body).every(
    name => name === 'base' || name in creation.body,
  );

/** What the user can do with the writes under "Not sent". Each takes a write's id. */
export const createRejectedWrites = ({ services, store, device }, outbox) => {
  const listWrites = state =>
    outbox.getWrites().filter(write => write.state === state);

  // The write may have left `state` since the tap, or in another tab.
  const whenInState = (state, operation) => async id => {
    const write = listWrites(state).find(each => each.id === id);
    if (write) await operation(write);
  };

  const requeueWrites = writes => {
    const lastPosition = outbox.getWrites().at(-1).position;
    return outbox.put({
      writes: writes.map(
        ({ error, current, provisionalUntil, ...write }, index) => ({
          ...write,
          // The server may have applied a write that it never refused.
          key: [SET_ASIDE, DEPENDS].includes(error.code)
            ? write.key
            : services.newId(),
          state: 'waiting',
          position: lastPosition + index + 1,
        }),
      ),
    });
  };

  const discard = async write => {
    // A write that was set aside may have arrived: the server then expects its photos.
    const confirmedPhotos = store.getState().records.snapshot.photos;
    const photos = outbox
      .getPhotos()
      .filter(
        ({ id, writeId }) => writeId === write.id && !confirmedPhotos?.has(id),
      );
    await outbox.remove({ writes: [write], photos });
    await Promise.all(photos.map(({ id }) => services.photos.remove(id)));
  };

  return {
    /** Merges an edit into the refused write that was to create its record, leaving one entry. */
    mergeIntoCreation: whenInState('refused', async edit => {
      const creation = listWrites('refused').find(write =>
        isMergeable(write, edit),
      );
      if (!creation) return;
      const body = { ...creation.body, ...rebaseFields(edit, creation.body) };
      await outbox.put({
        writes: [{ ...creation, body }],
        photos: outbox
          .getPhotos()
          .filter(({ writeId }) => writeId === edit.id)
          .map(photo => ({ ...photo, writeId: creation.id })),
      });
      await outbox.remove({ writes: [edit] });
    }),

    /** Discards the refused attempts at the same command on the record of `write`. */
    discardEarlierAttempts: async write => {
      const writes = listWrites('refused').filter(
        ({ command, recordId }) =>
          command === write.command && recordId === write.recordId,
      );
      if (writes.length > 0) await outbox.remove({ writes });
    },

    discard: whenInState('refused', discard),

    discardWithDependents: whenInState('refused', async write => {
      for (const each of [
        ...findDependents(write, outbox.getWrites()),
        write,
      ]) {
        await discard(each);
      }
    }),

    /** Deletes an entry that could not be read. */
    discardDamaged: async id => {
      const damaged = store
        .getState()
        .outbox.damaged.filter(entry => entry.id === id);
      await outbox.remove({ damaged });
    },

    /** Clears the note that a write replaced someone's change. */
    dismiss: whenInState('replaced', write =>
      outbox.remove({ writes: [write] }),
    ),

    sendAgain: whenInState('refused', write =>
      requeueWrites([write, ...findDependents(write, listWrites('refused'))]),
    ),

    /** Discards a write that was edited and queued anew, and requeues its dependents. */
    supersede: whenInState('refused', async write => {
      await requeueWrites(findDependents(write, listWrites('refused')));
      await discard(write);
    }),

    setAside: whenInState('waiting', write => {
      const dependents = findDependents(write, listWrites('waiting'));
      return outbox.put({
        writes: [
          markRefused(write, SET_ASIDE),
          ...dependents.map(dependent => markRefused(dependent, DEPENDS)),
        ],
      });
    }),

    /** Sends the edit again, as if it were made now on the current values. */
    preferMine: whenInState('refused', write => {
      const base = { ...write.body.base };
      for (const name of getContestedFields(write)) {
        base[name] = write.current[name];
      }
      const now = device.now();
      const body = { ...write.body, base, updatedAt: now };
      return requeueWrites([{ ...write, body, queuedAt: now }]);
    }),

    /** Gives up the contested fields only: the rest of the edit is still sent. */
    keepCurrent: whenInState('refused', write => {
      const contested = getContestedFields(write);
      const base = omitKeys(write.body.base ?? {}, contested);
      if (Object.keys(base).length === 0) return discard(write);
      const body = { ...omitKeys(write.body, contested), base };
      return requeueWrites([{ ...write, body }]);
    }),
  };
};
