import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const HEADERS = { 'Idempotency-Key': 'first' };

const REPORT = { title: 'Leak', body: 'Under the sink' };

const KEY_REUSED = { status: 422, body: { error: { code: 'key_reused' } } };

test('a key that is reused on another route is refused', async ({
  company: { agent },
}) => {
  await agent.post('/reports', REPORT, HEADERS);

  const response = await agent.post(
    '/requests',
    { type: 'other', subject: 'A new badge' },
    HEADERS,
  );

  expect(response).toMatchObject(KEY_REUSED);
  expect(await agent.list('requests')).toEqual([]);
});

test('a key that is reused with another body is refused', async ({
  company: { agent },
}) => {
  await agent.post('/reports', REPORT, HEADERS);

  const response = await agent.post('/reports', { title: 'Lock' }, HEADERS);

  expect(response).toMatchObject(KEY_REUSED);
  expect(await agent.list('reports')).toMatchObject([REPORT]);
});

test('a key that is reused for another record is refused', async ({
  company: { agent },
}) => {
  const first = await agent.create('reports', REPORT);
  const second = await agent.create('reports', REPORT);
  await agent.patch(`/reports/${first.id}`, { title: 'Lock' }, HEADERS);

  const response = await agent.patch(
    `/reports/${second.id}`,
    { title: 'Lock' },
    HEADERS,
  );

  expect(response).toMatchObject(KEY_REUSED);
});

test('a retry of a refused write names the fields at fault again', async ({
  company: { agent },
}) => {
  await agent.post('/reports', { title: '' }, HEADERS);

  const { body } = await agent.post('/reports', { title: '' }, HEADERS);

  expect(body.error.fields).toEqual({ title: 'required' });
});

test('a write can be retried in a batch, with its command’s name and its fields in another order', async ({
  company: { agent },
}) => {
  const { body: report } = await agent.post('/reports', REPORT, HEADERS);

  const { body } = await agent.post('/batch', {
    writes: [
      {
        key: 'first',
        command: 'createReport',
        method: 'POST',
        path: '/reports',
        body: { body: REPORT.body, title: REPORT.title },
      },
    ],
  });

  expect(body.results).toEqual([{ status: 201, body: report }]);
});

test('two users can use the same key', async ({
  company: { agent, colleague },
}) => {
  await agent.post('/reports', REPORT, HEADERS);

  const response = await colleague.post('/reports', { title: 'Lock' }, HEADERS);

  expect(response).toMatchObject({ status: 201, body: { title: 'Lock' } });
});

test('a key that version 1.0 stored without a fingerprint accepts its retry', async ({
  server,
  company: { agent },
}) => {
  const report = await agent.create('reports', REPORT);
  await server.pool.query(
    `insert into idempotency_keys (org_id, user_id, key, status, record_id)
     values ($1, $2, 'first', 201, $3)`,
    [agent.orgId, agent.id, report.id],
  );

  const response = await agent.post('/reports', REPORT, HEADERS);

  expect(response).toMatchObject({ status: 201, body: { id: report.id } });
});

test('a request whose connection closes before its body is read does not use up its key', async ({
  server,
  company: { agent },
}) => {
  server.server.once('request', ({ socket }) => socket.destroy());
  await expect(agent.post('/reports', REPORT, HEADERS)).rejects.toThrow();

  expect((await agent.post('/reports', REPORT, HEADERS)).status).toBe(201);
});
