import { parse, requiredText } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { entities } from '@tidyround/domain/commands/registry';
import { parsePath } from '@tidyround/domain/commands/routing';
import { Router } from 'express';
import { z } from 'zod';
import { runAfterCommitStep } from './commandSteps.js';
import { present } from './responses.js';
import { BATCH_LIMIT } from './store.js';

const writeSchema = z.object({
  key: requiredText(200).optional(),
  command: requiredText(100).optional(),
  method: z.enum(['POST', 'PATCH', 'DELETE']),
  path: z.string(),
  body: z
    .unknown()
    .optional()
    .transform(body => body ?? {}),
});

const batchSchema = z.object({ writes: z.array(writeSchema) });

const COLLECTIONS = entities.map(({ name }) => `/${name}`);
const MEMBERS = COLLECTIONS.map(path => `${path}/:id`);

export const recordRoutes = context => {
  const { store } = context;

  const run = async (caller, writes) => {
    const results = await store.write(caller, writes);
    return Promise.all(
      results.map(result => runAfterCommitStep(context, result)),
    );
  };

  const writeOne = async (req, res) => {
    const { method, path, body } = req;
    const key = req.get('Idempotency-Key');
    const command = req.get('Tidyround-Command');
    const write = parse(writeSchema, { key, command, method, path, body });
    const [result] = await run(req.caller, [write]);
    res.status(result.status).json(result.body);
  };

  const writeBatch = async (req, res) => {
    if (req.body?.writes?.length > BATCH_LIMIT) {
      throw new Refusal('too_large', { fields: { writes: 'too_many' } });
    }
    const results = await run(req.caller, parse(batchSchema, req.body).writes);
    res.json({
      results: results.map(({ status, body }) => ({ status, body })),
    });
  };

  const readOne = async (req, res) => {
    const { entity, id } = parsePath(req.path);
    const shown = await store.read(req.caller, ({ records, decide }) =>
      decide(() => {
        const record = records.get(entity.name, id);
        if (!record) throw new Refusal('not_found');
        return present(entity, record, { ...req.caller, records });
      }),
    );
    res.json(shown);
  };

  return Router()
    .post('/batch', writeBatch)
    .post(COLLECTIONS, writeOne)
    .patch(MEMBERS, writeOne)
    .delete(MEMBERS, writeOne)
    .get(MEMBERS, readOne);
};
