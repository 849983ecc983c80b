import { mergeEdit } from '@tidyround/domain/records/mergeEdit';
import { getEntity } from '@tidyround/domain/commands/registry';

/** The code of a stuck write that the user moved to "Not sent". */
const SET_ASIDE = 'set_aside';

/** The code of a write that follows another one there. */
const DEPENDS = 'depends';

// An edit of part of a series creates a record too.
const idCreatedBy = ({ method, recordId, body }) =>
  method === 'POST' ? recordId : body.newId;

const needs = (write, other) => {
  const id = idCreatedBy(other);
  return (
    Boolean(id) &&
    write.position > other.position &&
    `${write.path} ${JSON.stringify(write.body)}`.includes(id)
  );
};

/** The writes that name a record which `first`, or one of them, creates. */
const dependentsOf = (first, writes) =>
  writes
    .reduce(
      (chain, write) =>
        chain.some(other => needs(write, other)) ? [...chain, write] : chain,
      [first],
    )
    .slice(1);

const without = (object, names) =>
  Object.fromEntries(
    Object.entries(object).filter(([name]) => !names.includes(name)),
  );

/** The fields in which a write lost against a later edit. */
export const contestedFields = ({ error, current }) =>
  error.code === 'changed' && current ? Object.keys(error.fields ?? {}) : [];

/** The fields of an unsent write, with its list edits applied to the current `record`. */
export const rebaseFields = ({ entity, body }, record) => {
  if (!record) return body;
  const { base, updatedAt, ...input } = body;
  const { sets } = getEntity(entity);
  // With the record's own time, the write wins every contested field.
  return mergeEdit({ record, input, base, sets, time: record.updatedAt })
    .merged;
};

/** What the user can do with the writes under "Not sent". Each takes a write's id. */
export const createRejectedWrites = ({ services, store, device }, outbox) => {
  const inState = state =>
    outbox.writes().filter(write => write.state === state);

  // The write may have moved on since the tap, or in another tab.
  const on = (state, action) => async id => {
    const write = inState(state).find(each => each.id === id);
    if (write) await action(write);
  };

  const requeue = writes => {
    const last = outbox.writes().at(-1).position;
    return outbox.put({
      writes: writes.map((write, index) => ({
        ...without(write, ['error', 'current']),
        // The server may have applied a write that it never refused.
        key: [SET_ASIDE, DEPENDS].includes(write.error.code)
          ? write.key
          : services.newId(),
        state: 'waiting',
        position: last + index + 1,
      })),
    });
  };

  const discard = async write => {
    // A write that was set aside may have arrived, and then its photos are awaited.
    const awaited = store.getState().records.snapshot.photos;
    const photos = outbox
      .photos()
      .filter(({ id, writeId }) => writeId === write.id && !awaited?.has(id));
    await outbox.drop({ writes: [write], photos });
    await Promise.all(photos.map(({ id }) => services.photos.remove(id)));
  };

  return {
    discard: on('refused', discard),

    /** Clears the note that a write replaced someone's change. */
    dismiss: on('replaced', write => outbox.drop({ writes: [write] })),

    sendAgain: on('refused', write =>
      requeue([write, ...dependentsOf(write, inState('refused'))]),
    ),

    /** The write was edited and queued anew, so those that waited for it go too. */
    supersede: on('refused', async write => {
      await requeue(dependentsOf(write, inState('refused')));
      await discard(write);
    }),

    setAside: on('waiting', write => {
      const refuse = code => each => ({
        ...each,
        state: 'refused',
        error: { code },
      });
      const dependents = dependentsOf(write, inState('waiting'));
      return outbox.put({
        writes: [refuse(SET_ASIDE)(write), ...dependents.map(refuse(DEPENDS))],
      });
    }),

    preferMine: on('refused', write => {
      const seen = contestedFields(write).map(name => [
        name,
        write.current[name],
      ]);
      const base = { ...write.body.base, ...Object.fromEntries(seen) };
      return requeue([
        { ...write, body: { ...write.body, base, updatedAt: device.now() } },
      ]);
    }),

    /** Gives up the contested fields only: the rest of the edit is still sent. */
    keepCurrent: on('refused', write => {
      const contested = contestedFields(write);
      const base = without(write.body.base ?? {}, contested);
      return Object.keys(base).length === 0
        ? discard(write)
        : requeue([
            { ...write, body: { ...without(write.body, contested), base } },
          ]);
    }),
  };
};
