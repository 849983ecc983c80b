import { createOverlay } from '@tidyround/domain/records/overlay';
import { buildPath } from '@tidyround/domain/records/write';
import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { Mutex } from 'async-mutex';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

const hasEffect = ({ save, remove }) =>
  [...Object.values(save), ...Object.values(remove)].some(
    list => list.length > 0,
  );

const uploadsFor = ({ id: writeId, position }, outcome) =>
  outcome.save.photos.map(({ id, ownerType, ownerId }) => ({
    id,
    ownerType,
    ownerId,
    writeId,
    position,
    state: 'waiting',
    failures: 0,
  }));

/** Checks commands against the records on this device, and queues them. */
export const createSubmit = (
  { services, store, device, account, signal },
  outbox,
  rejectedWrites,
) => {
  const mutex = new Mutex();
  let lastTime = 0;

  // Two taps within a millisecond must keep their order.
  const nextTime = () => {
    const now = Date.parse(device.now());
    lastTime = now <= lastTime && lastTime - now < 1000 ? lastTime + 1 : now;
    return new Date(lastTime).toISOString();
  };

  const writeFor = ({ name, method, entity }, { id, ...fields }) => {
    const isNew = method === 'POST';
    const body = { ...fields, updatedAt: nextTime() };
    if (isNew) body.id = id ?? services.newId();
    return {
      id: services.newId(),
      key: services.newId(),
      state: 'waiting',
      command: name,
      method,
      path: buildPath(entity, isNew ? undefined : id),
      // As the server will read it, with no undefined values.
      body: JSON.parse(JSON.stringify(body)),
    };
  };

  const rehearse = steps => {
    const state = store.getState();
    const { records, stage } = createOverlay(selectRecords(state));
    const context = {
      records,
      actor: selectMe(state),
      timeZone: account.timeZone,
    };
    return steps.map(([command, fields]) => {
      const write = writeFor(command, fields);
      const outcome = executeCommand(write, {
        ...context,
        now: write.body.updatedAt,
      });
      stage(outcome);
      return {
        outcome,
        write: { ...write, entity: outcome.entity, recordId: outcome.id },
      };
    });
  };

  const enqueue = async (steps, replacesId) => {
    if (signal.aborted) throw new Error('This user is no longer signed in');
    const rehearsed = rehearse(steps);
    const last = outbox.writes().at(-1)?.position ?? 0;
    const writes = [];
    const photos = [];
    for (const { write, outcome } of rehearsed.filter(step =>
      hasEffect(step.outcome),
    )) {
      writes.push({ ...write, position: last + writes.length + 1 });
      photos.push(...uploadsFor(writes.at(-1), outcome));
    }
    await outbox.put({ writes, photos });
    if (replacesId) await rejectedWrites.supersede(replacesId);
    return rehearsed.map(({ outcome }) => outcome.id);
  };

  const submitAll = (steps, { replacesId } = {}) =>
    mutex.runExclusive(() => enqueue(steps, replacesId));

  return {
    /** Queues `[command, fields]` steps together, or none if one is refused. */
    submitAll,

    /**
     * Gives the record's id once the write is on disk, or throws its Refusal.
     * `fields.id` names the record. `replacesId` is a write under "Not sent".
     */
    submit: async (command, fields, options) =>
      (await submitAll([[command, fields]], options))[0],
  };
};
