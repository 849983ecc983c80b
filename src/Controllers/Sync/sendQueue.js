import { mergeEdit } from '@tidyround/domain/records/mergeEdit';
import { getEntity } from '@tidyround/domain/commands/registry';
import { batchAnswer, emptyAnswer, recordAnswer } from '../../API/answers.js';
import { NetworkFault } from '../../API/client.js';

const BATCH_WRITES = 500;
const BATCH_CHARACTERS = 300_000;

// The only statuses that judge a write. Any other leaves it waiting.
const REFUSED = [400, 403, 404, 409, 413];

const onTheWire = ({ key, method, path, body }) => ({
  key,
  method,
  path,
  body,
});

const nextBatch = writes => {
  let room = BATCH_CHARACTERS;
  return writes
    .filter(({ state }) => state === 'waiting')
    .slice(0, BATCH_WRITES)
    .filter(
      ({ body }, index) =>
        (room -= JSON.stringify(body).length) > 0 || index === 0,
    );
};

const sendOne = (api, write) =>
  api({
    ...onTheWire(write),
    answer: write.method === 'DELETE' ? emptyAnswer : recordAnswer,
  }).then(
    body => ({ status: 200, body }),
    refusal => {
      if (!REFUSED.includes(refusal.status)) throw refusal;
      const { status, code, reason, fields, current } = refusal;
      return { status, body: { error: { code, reason, fields }, current } };
    },
  );

const send = async (api, writes) => {
  if (writes.length === 1) return [await sendOne(api, writes[0])];
  const body = { writes: writes.map(onTheWire) };
  return (
    await api({ method: 'POST', path: '/batch', body, answer: batchAnswer })
  ).results;
};

// A conflict that is answered from its receipt does not name the fields again.
const fieldsLostBy = (
  { entity, body: { base, updatedAt, ...input } },
  record,
) => {
  try {
    mergeEdit({
      record,
      input,
      base,
      time: updatedAt,
      sets: getEntity(entity).sets,
    });
    return undefined;
  } catch (conflict) {
    return conflict.fields;
  }
};

const judged = (write, { status, body }) => {
  if (status < 300)
    return { ...write, state: 'sent', replaced: body?.replaced };
  const { current } = body;
  const { code, reason, fields } = body.error;
  const named =
    fields ?? (current && write.body.base && fieldsLostBy(write, current));
  return {
    ...write,
    state: 'refused',
    error: { code, reason, fields: named },
    current,
  };
};

/** Sends the waiting writes in order. Throws while one of them has no verdict. */
export const sendQueue = async (api, outbox) => {
  for (;;) {
    const batch = nextBatch(outbox.writes());
    if (batch.length === 0) return;

    const results = (await send(api, batch)).slice(0, batch.length);
    const firstOpen = results.findIndex(
      ({ status }) => status >= 300 && !REFUSED.includes(status),
    );
    const decided = firstOpen < 0 ? results : results.slice(0, firstOpen);
    // The user may have discarded a write while it was on its way.
    const stillQueued = new Set(outbox.writes().map(({ key }) => key));
    const verdicts = decided
      .map((result, index) => judged(batch[index], result))
      .filter(({ key }) => stillQueued.has(key));

    const refused = verdicts.filter(({ state }) => state === 'refused');
    outbox.markSent(verdicts.filter(({ state }) => state === 'sent'));
    if (refused.length > 0) await outbox.put({ writes: refused });
    if (decided.length < batch.length) throw new NetworkFault();
  }
};
