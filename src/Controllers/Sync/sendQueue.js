import { getEntity } from '@tidyround/domain/commands/registry';
import { mergeEdit } from '@tidyround/domain/records/mergeEdit';
import { Refusal } from '@tidyround/domain/records/refusal';
import { NetworkFault } from '../../API/client.js';
import {
  failsOnServer,
  findBlockedWrites,
} from '../../Redux/writeDependencies.js';
import { buildRetriesWithoutSources } from './missingSources.js';
import {
  MAX_BATCH_WRITES,
  isRefusalStatus,
  sendBatch,
  takeBatch,
} from './writeRequests.js';

const SERVER_ERROR = 500;
const SERVER_ERRORS_BEFORE_DEFERRAL = 5;

const isFinal = ({ status }) => status < 300 || isRefusalStatus(status);

// The retry of a conflict that version 1.0 stored does not name the fields again.
const findConflictingFields = ({ entity, body }, record) => {
  const { base, updatedAt, ...input } = body;
  if (!record || !base) return undefined;
  try {
    const { sets } = getEntity(entity);
    mergeEdit({ record, input, base, time: updatedAt, sets });
    return undefined;
  } catch (conflict) {
    return conflict.fields;
  }
};

const isLostConflict = ({ code, fields }) =>
  code === 'changed' && Boolean(fields);

const isAboutErasedUser = ({ reason, fields = {} }) =>
  [reason, ...Object.values(fields)].includes('erased');

const applyResult = (
  { deferral, ...write },
  { status, body },
  isProvisional,
) => {
  if (status < 300) {
    return { ...write, state: 'sent', replaced: body?.replaced };
  }
  const { current } = body;
  const {
    code,
    reason,
    fields = findConflictingFields(write, current),
  } = body.error;
  const error = { code, reason, fields };
  // After a restore, another device may still resend the record or state that it needs.
  return isProvisional && !isLostConflict(error) && !isAboutErasedUser(error)
    ? { ...write, deferral: 'restore' }
    : { ...write, state: 'refused', error, current };
};

/** Sends one user's queue. A deferred write is tried once a round, and holds up no other. */
export const createSender = (
  { services, store },
  { api, outbox, rejectedWrites },
) => {
  const serverErrorCounts = new Map();

  const listWaitingWrites = () =>
    outbox.getWrites().filter(({ state }) => state === 'waiting');

  const listSendableWrites = attemptedKeys => {
    const writes = listWaitingWrites();
    const blockedWrites = findBlockedWrites(writes, failsOnServer);
    return writes.filter(
      write =>
        !blockedWrites.has(write) &&
        !(write.deferral && attemptedKeys.has(write.key)),
    );
  };

  const storeResults = async updatedWrites => {
    // The user may have discarded a write while it was in flight.
    const queuedWrites = new Map(
      outbox.getWrites().map(write => [write.key, write]),
    );
    const writes = updatedWrites.filter(({ key }) => queuedWrites.has(key));
    outbox.markSent(writes.filter(({ state }) => state === 'sent'));

    const allRefused = writes.filter(({ state }) => state === 'refused');
    const retries = buildRetriesWithoutSources(allRefused, services.newId);
    const retriedIds = new Set(retries.map(({ id }) => id));
    const refused = allRefused.filter(({ id }) => !retriedIds.has(id));
    const newlyDeferred = writes.filter(({ key, deferral }) => {
      const queued = queuedWrites.get(key);
      return (
        deferral && queued.state === 'waiting' && queued.deferral !== deferral
      );
    });
    const changed = refused.concat(retries, newlyDeferred);
    if (changed.length > 0) await outbox.put({ writes: changed });

    // The erasure deleted what these wrote, so their text must not show under "Not sent".
    for (const { id, isResent, error } of refused) {
      if (isResent && isAboutErasedUser(error))
        await rejectedWrites.discardWithDependents(id);
    }
    for (const { id } of refused) await rejectedWrites.mergeIntoCreation(id);
  };

  /** Returns the results of `batch`, or null if the whole request got our server's 500. */
  const trySendBatch = (batch, isProvisional) =>
    sendBatch(api, batch, isProvisional).catch(error => {
      if (error.status !== SERVER_ERROR) throw error;
      return batch.length > 1 ? null : [{ status: SERVER_ERROR }];
    });

  const throwUnlessDeferred = (write, status) => {
    if (status !== SERVER_ERROR)
      throw new NetworkFault('unexpected_response', { status });
    if (failsOnServer(write)) return;
    throw Object.assign(new Refusal('server_error'), { writeKey: write.key });
  };

  return {
    /** Sends the waiting writes in order. Throws at the first that gets no final response. */
    sendQueue: async () => {
      // By the server's time, since the device's clock may have jumped since the last pull.
      const serverTime = store.getState().sync.lastSyncedAt ?? '';
      const isProvisional = write => write.provisionalUntil > serverTime;
      const attemptedKeys = new Set();
      let maxWrites = MAX_BATCH_WRITES;

      for (;;) {
        const batch = takeBatch(listSendableWrites(attemptedKeys), maxWrites);
        if (batch.length === 0) return;
        const results = await trySendBatch(batch, isProvisional);
        if (!results) {
          // Halving the batch finds the write that the server fails on.
          maxWrites = Math.ceil(batch.length / 2);
          continue;
        }

        // A large response ends early, and its later writes go in the next batch.
        const attempted = batch.slice(0, results.length);
        const failedIndex = attempted.findIndex(
          (_, index) => !isFinal(results[index]),
        );
        const completed =
          failedIndex < 0 ? attempted : attempted.slice(0, failedIndex);
        await storeResults(
          completed.map((write, index) =>
            applyResult(write, results[index], isProvisional(write)),
          ),
        );
        attempted.forEach(({ key }) => attemptedKeys.add(key));
        if (failedIndex >= 0)
          throwUnlessDeferred(batch[failedIndex], results[failedIndex]?.status);
      }
    },

    /** Takes an `error` of `sendQueue` from a server that is otherwise healthy. */
    countServerError: async ({ writeKey }) => {
      const write = listWaitingWrites().find(({ key }) => key === writeKey);
      if (!write) return;
      const count = (serverErrorCounts.get(writeKey) ?? 0) + 1;
      serverErrorCounts.set(writeKey, count);
      if (count >= SERVER_ERRORS_BEFORE_DEFERRAL) {
        await outbox.put({ writes: [{ ...write, deferral: 'server_error' }] });
      }
    },
  };
};
