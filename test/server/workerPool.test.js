import express from 'express';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { createLog } from '../../server/log.js';
import { respondWithJob } from '../../server/workers/jobHandler.js';
import { runJob } from '../../server/workers/workerPool.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const url = new URL('../support/scriptedJob.js', import.meta.url);
const HOURS_PATH = `/hours?from=${TODAY}&to=${TODAY}`;

const buildJob = (action, orgId = 'any') => ({
  url,
  input: { action, caller: { actor: { orgId } } },
});

/** Fills the organisation's 2 threads and its queue of 20, until the test ends. */
const fillQueue = (server, orgId) => {
  const controllers = Array.from({ length: 22 }, () => new AbortController());
  const results = Promise.allSettled(
    controllers.map(({ signal }) =>
      runJob(server.context, buildJob('waitForAbort', orgId), { signal }),
    ),
  );
  onTestFinished(async () => {
    controllers.forEach(controller => controller.abort());
    await results;
  });
};

test('an organisation with 20 queued jobs gets a 429 with Retry-After', async ({
  server,
  company,
}) => {
  fillQueue(server, company.orgId);

  const { status, headers, body } = await company.manager.get(HOURS_PATH);

  expect(status).toBe(429);
  expect(headers.get('Retry-After')).toBe('5');
  expect(body.error.reason).toBe('server_busy');
});

test("an organisation is served while another's queue is full", async ({
  server,
  company,
}) => {
  fillQueue(server, 'another');

  expect((await company.manager.get(HOURS_PATH)).status).toBe(200);
});

test('a job that exhausts its heap is refused, and the next one runs', async ({
  server,
}) => {
  const context = { ...server.context, log: createLog({ write: () => {} }) };

  await expect(runJob(context, buildJob('exhaustHeap'))).rejects.toMatchObject({
    status: 413,
  });
  await expect(runJob(context, buildJob('refuse'))).rejects.toMatchObject({
    status: 400,
    fields: { month: 'required' },
  });
});

test("a job's stream is sent as a download", async ({ server }) => {
  const listener = express()
    .use((req, res) => respondWithJob(server.context, res, buildJob('stream')))
    .listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');

  const response = await fetch(`http://127.0.0.1:${listener.address().port}`);

  expect(response.headers.get('Content-Disposition')).toContain('letters.txt');
  expect(await response.text()).toBe('abcd');
});
