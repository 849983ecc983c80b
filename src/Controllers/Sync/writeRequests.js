import { batchAnswer, emptyAnswer, recordAnswer } from '../../API/answers.js';

export const MAX_BATCH_WRITES = 500;
const MAX_BATCH_CHARACTERS = 300_000;

// After any other error status a write stays waiting, and is retried.
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 415, 422];

export const isRefusalStatus = status => REFUSAL_STATUSES.includes(status);

export const toRequest = ({ key, command, method, path, body }) => ({
  key,
  command,
  method,
  path,
  body,
});

/** The first `writes` that fit in one request, and at least one. */
export const takeBatch = (writes, maxWrites = MAX_BATCH_WRITES) => {
  const batch = [];
  let characterCount = 0;
  for (const write of writes.slice(0, maxWrites)) {
    characterCount += JSON.stringify(write.body).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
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
    if (!isRefusalStatus(error.status)) throw error;
    const { status, code, reason, fields, current } = error;
    return { status, body: { error: { code, reason, fields }, current } };
  }
};

/** Returns `{ status, body }` for each of `writes`, up to the first that gets a 5xx. */
export const sendBatch = async (api, writes, isProvisional) => {
  if (writes.length === 1 && !isProvisional(writes[0])) {
    return [await sendWrite(api, writes[0])];
  }
  const toEntry = write => ({
    ...toRequest(write),
    ...(isProvisional(write) && { isProvisional: true }),
  });
  const { results } = await api({
    method: 'POST',
    path: '/batch',
    body: { writes: writes.map(toEntry) },
    answer: batchAnswer,
  });
  return results;
};
