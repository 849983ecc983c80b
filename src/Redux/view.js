import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';

/**
 * What one queued write changes, given the confirmed records and the writes
 * before it.
 *
 * @typedef {object} Effect
 * @property {string} key  The write's idempotency key.
 * @property {{entity: string, id: string, record: ?object}[]} changes
 */

/**
 * Effects that need not be computed again: those of a queue, in its order, over
 * the confirmed `snapshot`. An action may carry one as `meta.replay`.
 *
 * @typedef {{snapshot: object, effects: Effect[]}} Replay
 */

export const buildEffect = ({ key }, { save = {}, remove = {} }) => ({
  key,
  changes: [
    ...Object.entries(save).flatMap(([entity, records]) =>
      records.map(record => ({ entity, id: record.id, record })),
    ),
    ...Object.entries(remove).flatMap(([entity, ids]) =>
      ids.map(id => ({ entity, id, record: null })),
    ),
  ],
});

/** Whether `write` shows on top of the confirmed records. */
export const isPending = ({ state }) => state === 'waiting' || state === 'sent';

const createView = (snapshot, effects = []) => ({
  snapshot,
  records: readSnapshot(snapshot),
  effects,
});

export const EMPTY_VIEW = createView({});

const appendEffects = (view, effects) => {
  if (effects.length === 0) return view;
  const changes = effects.flatMap(effect => effect.changes);
  return createView(
    withChanges(view.snapshot, changes),
    view.effects.concat(effects),
  );
};

const replayWrites = (view, writes, { records, session }) => {
  if (writes.length === 0) return view;
  const { user, timeZone } = session.account;
  const actor = records.snapshot.users?.get(user.id) ?? user;
  const overlay = createOverlay(view.records);

  const replayWrite = write => {
    try {
      const outcome = executeCommand(write, {
        records: overlay.records,
        actor,
        timeZone,
        now: write.queuedAt,
      });
      overlay.stage(outcome);
      return buildEffect(write, outcome);
    } catch {
      // Invalid against the local records. It stays queued: the server decides.
      return buildEffect(write, {});
    }
  };
  return appendEffects(view, writes.map(replayWrite));
};

/**
 * Returns all the effects of `replay` if the queue begins with their writes, or else
 * none: a stored effect omits the changes that a later one overwrites.
 */
const getValidEffects = ({ snapshot, effects }, currentSnapshot, writes) =>
  snapshot === currentSnapshot &&
  effects.every(({ key }, index) => key === writes[index]?.key)
    ? effects
    : [];

/**
 * Returns the confirmed records of `state` with its pending writes on top, as
 * `{ snapshot, records, effects }`. It runs only the writes that have no valid
 * effect in `replay` or, without one, in the view of `previousState`.
 */
export const updateView = (previousState, state, replay) => {
  const { view, records, outbox } = previousState;
  const { snapshot } = state.records;
  const hasSameRecords = snapshot === records.snapshot;
  if (hasSameRecords && state.outbox.writes === outbox.writes) return view;

  const writes = state.outbox.writes.filter(isPending);
  const validEffects = getValidEffects(
    replay ?? { snapshot: records.snapshot, effects: view.effects },
    snapshot,
    writes,
  );
  const canExtendView =
    hasSameRecords &&
    view.effects.every((effect, index) => effect === validEffects[index]);
  const start = canExtendView ? view : createView(snapshot);
  return replayWrites(
    appendEffects(start, validEffects.slice(start.effects.length)),
    writes.slice(validEffects.length),
    state,
  );
};
