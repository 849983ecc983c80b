import { entities } from '@tidyround/domain/commands/registry';
import { parsePath } from '@tidyround/domain/commands/routing';
import { parse, requiredText } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { sendBytes } from '../http/sendBytes.js';
import { mapInSlices, waitForLoopTurn } from '../limits/eventLoop.js';
import { stringifyPage } from '../sync/pageJson.js';
import { runAfterCommitStep } from './commandSteps.js';
import { present } from './responses.js';
import { BATCH_LIMIT } from './store.js';

const writeSchema = z.strictObject({
  key: requiredText(200).optional(),
  command: requiredText(100).optional(),
  // A refusal is not stored under `key`, so the same write can be tried again.
  isProvisional: z.boolean().optional(),
  method: z.enum(['POST', 'PATCH', 'DELETE']),
  path: z.string(),
  body: z
    .unknown()
    .optional()
    .transform(body => body ?? {}),
});

const batchSchema = z.object({ writes: z.array(writeSchema) });

/** What a route declares to take a batch. */
export const batchInput = {
  body: { writes: z.array(z.unknown()) },
  getWriteCount: ({ writes }) => Math.min(writes.length, BATCH_LIMIT),
};

/** Returns the writes in a batch's `body`. They are counted before they are parsed. */
export const parseBatch = body => {
  if (body.writes.length > BATCH_LIMIT) {
    throw new Refusal('too_large', { fields: { writes: 'too_many' } });
  }
  return parse(batchSchema, body).writes;
};

const COLLECTIONS = entities.map(({ name }) => `/${name}`);
const MEMBERS = COLLECTIONS.map(path => `${path}/:id`);

export const createRecordRoutes = context => {
  const { store } = context;

  const executeWrites = async (caller, writes) => {
    const results = await store.write(caller, writes);
    // One commit can complete hundreds of requests.
    await waitForLoopTurn(caller.actor.orgId);
    return Promise.all(
      results.map(result => runAfterCommitStep(context, result)),
    );
  };

  const writeOne = async ({ caller, body, req }, res) => {
    const { method, path } = req;
    const key = req.get('Idempotency-Key');
    const command = req.get('Tidyround-Command');
    const write = parse(writeSchema, { key, command, method, path, body });
    const [result] = await executeWrites(caller, [write]);
    res.status(result.status).json(result.body);
  };

  const writeBatch = async ({ caller, body }, res) => {
    const results = await executeWrites(caller, parseBatch(body));
    const resultTexts = await mapInSlices(results, JSON.stringify);
    await sendBytes(
      res.type('json'),
      stringifyPage('results', resultTexts, {}),
    );
  };

  const readOne = async ({ caller, req }, res) => {
    const { entity, id } = parsePath(req.path);
    const presented = await store.read(
      caller,
      async ({ getRecord, runWithRecords }) => {
        const record = await getRecord(entity.name, id);
        if (!record) throw new Refusal('not_found');
        return runWithRecords(records =>
          present(entity, record, { ...caller, records }),
        );
      },
    );
    res.json(presented);
  };

  const commandRoute = { hasCommandBody: true, handle: writeOne };
  return [
    {
      method: 'POST',
      path: '/batch',
      ...batchInput,
      handle: writeBatch,
    },
    { method: 'POST', path: COLLECTIONS, ...commandRoute },
    { method: 'PATCH', path: MEMBERS, ...commandRoute },
    { method: 'DELETE', path: MEMBERS, ...commandRoute },
    { method: 'GET', path: MEMBERS, handle: readOne },
  ];
};
