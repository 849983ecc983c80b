import { getEntity } from '@tidyround/domain/commands/registry';
import { mergeEdit } from '@tidyround/domain/records/mergeEdit';
import { batchAnswer, emptyAnswer, recordAnswer } from '../../API/answers.js';
import { NetworkFault } from '../../API/client.js';

const MAX_BATCH_WRITES = 500;
const MAX_BATCH_CHARACTERS = 300_000;

// After any other error status a write stays waiting, and is retried.
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 415, 422];

const isFinal = ({ status }) =>
  status < 300 || REFUSAL_STATUSES.includes(status);

const toRequest = ({ key, command, method, path, body }) => ({
  key,
  command,
  method,
  path,
  body,
});

/** The first waiting writes that fit in one request, and at least one. */
const takeBatch = writes => {
  const batch = [];
  let characterCount = 0;
  for (const write of writes.filter(({ state }) => state === 'waiting')) {
    characterCount += JSON.stringify(write.body).length;
    const isFull =
      batch.length === MAX_BATCH_WRITES ||
      (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS);
    if (isFull) break;
    batch.push(write);
  }
  return batch;
};

/** Sends `write` on its own route, and returns its result as /batch would. */
const sendWrite = async (api, write) => {
  const answer = write.method === 'DELETE' ? emptyAnswer : recordAnswer;
  try {
    return { status: 200, body: await api({ ...toRequest(write), answer }) };
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    const { status, code, reason, fields, current } = error;
    return { status, body: { error: { code, reason, fields }, current } };
  }
};

const sendBatch = async (api, writes) => {
  if (writes.length === 1) return [await sendWrite(api, writes[0])];
  const { results } = await api({
    method: 'POST',
    path: '/batch',
    body: { writes: writes.map(toRequest) },
    answer: batchAnswer,
  });
  return results;
};

// The response to a retried conflict does not name the fields again.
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

const applyResult = (write, { status, body }) => {
  if (status < 300) {
    return { ...write, state: 'sent', replaced: body?.replaced };
  }
  const { current, error } = body;
  const fields = error.fields ?? findConflictingFields(write, current);
  return {
    ...write,
    state: 'refused',
    error: { code: error.code, reason: error.reason, fields },
    current,
  };
};

const storeResults = async (outbox, writes, results) => {
  // The user may have discarded a write while it was in flight.
  const queuedKeys = new Set(outbox.getWrites().map(({ key }) => key));
  const updated = writes
    .map((write, index) => applyResult(write, results[index]))
    .filter(({ key }) => queuedKeys.has(key));
  outbox.markSent(updated.filter(({ state }) => state === 'sent'));
  const refused = updated.filter(({ state }) => state === 'refused');
  if (refused.length > 0) await outbox.put({ writes: refused });
};

/** Sends the waiting writes in order. Throws at the first that is neither accepted nor refused. */
export const sendQueue = async (api, outbox) => {
  let batch = takeBatch(outbox.getWrites());
  while (batch.length > 0) {
    const results = await sendBatch(api, batch);
    const failedIndex = batch.findIndex(
      (_, index) => !results[index] || !isFinal(results[index]),
    );
    const completed = failedIndex < 0 ? batch : batch.slice(0, failedIndex);
    await storeResults(outbox, completed, results);
    if (failedIndex >= 0) {
      const status = results[failedIndex]?.status;
      throw new NetworkFault('unexpected_response', { status });
    }
    batch = takeBatch(outbox.getWrites());
  }
};
