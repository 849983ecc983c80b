import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { buildWrite } from '@tidyround/domain/records/write';
import { recordAnswer } from '../../API/answers.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';
import { buildEffect } from '../../Redux/view.js';
import { toRequest } from './writeRequests.js';

// One value, so that a lost sequence can never restart under the same device id.
const TAP_COUNTER_KEY = 'tapCounter';

const MAX_TIME_NUDGE_MS = 1000;

const buildQueuedPhotos = (write, photoRecords = []) =>
  photoRecords.map(({ id, ownerType, ownerId }) => ({
    id,
    ownerType,
    ownerId,
    writeId: write.id,
    position: write.position,
    state: 'waiting',
    failures: 0,
  }));

// The user took these out of their record, so their upload may find them unlisted.
const markRemovedPhotos = (queuedPhotos, removedIds = []) =>
  queuedPhotos
    .filter(({ id }) => removedIds.includes(id))
    .map(photo => ({ ...photo, mayBeUnlisted: true }));

/** Checks commands against the records on this device, and queues them. */
export const createSubmit = (
  context,
  { api, outbox, journal, rejectedWrites },
) => {
  const { services, store, keyValueStorage, device, account, keyOf } = context;
  let lastEditMs = 0;

  // Conflicts are decided by time, so two edits in one millisecond must differ.
  const getEditTime = () => {
    const nowMs = Date.parse(device.now());
    const isTied =
      nowMs <= lastEditMs && lastEditMs - nowMs < MAX_TIME_NUDGE_MS;
    lastEditMs = isTied ? lastEditMs + 1 : nowMs;
    return new Date(lastEditMs).toISOString();
  };

  const getTapTime = () => {
    const updatedAt = device.now();
    return device.isClockSetBack()
      ? { updatedAt, clockWasSetBack: true }
      : { updatedAt };
  };

  /** Adds `updatedAt` to each step's fields. A tap also gets this device's next `sequence`. */
  const stampSteps = async steps => {
    let counter;
    const stampedSteps = [];
    for (const [command, fields] of steps) {
      if (command.isTap) {
        counter ??= await keyValueStorage.get(TAP_COUNTER_KEY);
        counter = {
          deviceId: counter?.deviceId ?? services.newId(),
          sequence: (counter?.sequence ?? 0) + 1,
        };
      }
      const stamp = command.isTap
        ? { ...counter, ...getTapTime() }
        : { updatedAt: getEditTime() };
      stampedSteps.push([command, { ...fields, ...stamp }]);
    }
    const counterPairs = counter ? [[TAP_COUNTER_KEY, counter]] : [];
    return { stampedSteps, counterPairs };
  };

  const buildQueuedWrite = (command, { id, ...fields }) => {
    const isNew = command.method === 'POST';
    const body = isNew ? { ...fields, id: id ?? services.newId() } : fields;
    // As the server will parse it, with no undefined values.
    const jsonBody = JSON.parse(JSON.stringify(body));
    return {
      ...buildWrite(command, id, jsonBody),
      id: services.newId(),
      key: services.newId(),
      entity: command.entity,
      queuedAt: body.updatedAt,
      state: 'waiting',
    };
  };

  /** Runs `steps` in order on top of the view, without changing it. Throws a Refusal. */
  const dryRunCommands = (state, steps) => {
    const { records, stage } = createOverlay(selectRecords(state));
    const lastPosition = state.outbox.writes.at(-1)?.position ?? 0;

    return steps.map(([command, fields], index) => {
      const draft = buildQueuedWrite(command, fields);
      const outcome = executeCommand(draft, {
        records,
        actor: selectMe(state),
        timeZone: account.timeZone,
        now: draft.queuedAt,
      });
      stage(outcome);
      const position = lastPosition + index + 1;
      const write = { ...draft, recordId: outcome.id, position };
      const effect = buildEffect(write, outcome);
      return {
        command,
        write,
        effect,
        photos: [
          ...buildQueuedPhotos(write, outcome.save.photos),
          ...markRemovedPhotos(state.outbox.photos, outcome.remove?.photos),
        ],
        // The server merges a tap with others that this device has not seen.
        mustBeSent: command.isTap || effect.changes.length > 0,
      };
    });
  };

  const enqueueCommands = async (steps, { replacesId, draftName }) => {
    const { stampedSteps, counterPairs } = await stampSteps(steps);
    const state = store.getState();
    const results = dryRunCommands(state, stampedSteps);
    const queued = results.filter(({ mustBeSent }) => mustBeSent);
    const draftPairs = draftName ? [[keyOf('draft', draftName), null]] : [];
    await outbox.put({
      writes: queued.map(({ write }) => write),
      photos: queued.flatMap(({ photos }) => photos),
      otherPairs: [...counterPairs, ...draftPairs],
      replay: {
        snapshot: state.records.snapshot,
        effects: state.view.effects.concat(queued.map(({ effect }) => effect)),
      },
    });
    if (replacesId) await rejectedWrites.supersede(replacesId);
    for (const { command, write } of queued) {
      if (command.supersedesRefused)
        await rejectedWrites.discardEarlierAttempts(write);
    }
    return results.map(({ write }) => write.recordId);
  };

  const submitAll = (steps, options = {}) =>
    outbox.withLock(() => enqueueCommands(steps, options));

  return {
    /** Queues `[command, fields]` steps together, or none if one is refused. */
    submitAll,

    /**
     * Resolves with the record's id once the write is stored, or throws its Refusal.
     * `fields.id` names the record. `replacesId` is the id of a rejected write.
     * The draft `draftName` is emptied atomically with the write, so no restart finds both.
     */
    submit: async (command, fields, options) => {
      const [recordId] = await submitAll([[command, fields]], options);
      return recordId;
    },

    /**
     * Edits a record that this device may not hold, without the queue, and resolves
     * with the saved record. Like a queued write, it is resent after a restore.
     */
    submitOnline: async (command, fields) => {
      const write = buildQueuedWrite(command, {
        ...fields,
        updatedAt: getEditTime(),
      });
      const record = await api({ ...toRequest(write), answer: recordAnswer });
      await journal
        .addWrites([{ ...write, recordId: record.id }], device.now())
        .catch(context.reportError);
      return record;
    },
  };
};
