import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { expect, onTestFinished, vi } from 'vitest';
import { createRequestQuota } from '../../server/limits/requestQuota.js';
import { request } from '../support/client.js';
import { test } from '../support/fixtures.js';

const createArray = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

/** Opens `count` requests that send no body until the test ends, and returns the first response. */
const getFirstResponse = async (
  server,
  client,
  { count, method, path, headers },
) => {
  const requests = createArray(count, () =>
    http
      .request(server.url + path, {
        method,
        agent: false,
        headers: {
          Authorization: `Bearer ${client.tokens.accessToken}`,
          ...headers,
        },
      })
      .on('error', () => {}),
  );
  onTestFinished(() => requests.forEach(sent => sent.destroy()));
  requests.forEach(sent => sent.flushHeaders());
  const [response] = await Promise.race(
    requests.map(sent => once(sent, 'response')),
  );
  return response;
};

// The fifth 15 MB upload exceeds a user's 64 MB quota of open request bodies.
const STALLED_UPLOADS = {
  count: 5,
  method: 'POST',
  path: '/photos',
  headers: {
    'Content-Type': 'multipart/form-data; boundary=part',
    'Content-Length': 15_000_000,
  },
};

test("a user's 51st long poll gets a 429", async ({
  server,
  company: { agent },
}) => {
  const { cursor } = await agent.read('/sync');

  const response = await getFirstResponse(server, agent, {
    count: 51,
    path: `/sync?cursor=${cursor}&wait=25`,
  });

  expect(response.statusCode).toBe(429);
  expect(response.headers['retry-after']).toBe('5');
});

test('an upload past 64 MB of open bodies gets a 429 before it is read', async ({
  server,
  company: { agent },
}) => {
  const response = await getFirstResponse(server, agent, STALLED_UPLOADS);

  expect(response.statusCode).toBe(429);
});

test("a user's stalled uploads do not block their small writes", async ({
  server,
  company: { agent },
}) => {
  // Eight 8 MB uploads fill the 64 MB quota exactly, so the ninth is refused.
  const headers = { ...STALLED_UPLOADS.headers, 'Content-Length': 8 * 2 ** 20 };
  await getFirstResponse(server, agent, {
    ...STALLED_UPLOADS,
    count: 9,
    headers,
  });

  expect((await agent.post('/reports', { title: 'Leak' })).status).toBe(201);
});

test('a chunked body is read whole while it is counted', async ({
  server,
  company: { agent },
}) => {
  const response = await fetch(`${server.url}/reports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${agent.tokens.accessToken}`,
      'Content-Type': 'application/json',
    },
    body: new Blob(['{"title":', '"Leak"}']).stream(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ title: 'Leak' });
});

test('a quota is released when its response closes', () => {
  const reserve = createRequestQuota(10);
  const response = new EventEmitter();
  reserve(response, 'user', 6);
  reserve(response, 'user', 4);
  expect(() => reserve(new EventEmitter(), 'user', 1)).toThrow('server_busy');

  response.emit('close');

  expect(() => reserve(new EventEmitter(), 'user', 10)).not.toThrow();
});

test('a user may send 30,000 writes in a minute, and more in the next', async ({
  company: { agent, colleague },
}) => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  // A malformed batch counts too, and is far cheaper than a stored one.
  const writes = [
    {},
    ...createArray(499, () => ({ method: 'POST', path: '/reports' })),
  ];
  for (let batchCount = 0; batchCount < 60; batchCount++) {
    expect((await agent.post('/batch', { writes })).status).toBe(400);
  }
  const report = { title: 'Leak' };

  const refused = await agent.post('/reports', report);
  expect([refused.status, refused.headers.get('Retry-After')]).toEqual([
    429,
    '60',
  ]);
  expect((await colleague.post('/reports', report)).status).toBe(201);

  vi.advanceTimersByTime(60_000);
  expect((await agent.post('/reports', report)).status).toBe(201);
});

test('500 writes in flight are all stored', async ({ company: { agent } }) => {
  await Promise.all(
    createArray(500, () => agent.create('reports', { title: 'Leak' })),
  );

  expect(await agent.list('reports')).toHaveLength(500);
});

test('a throttled sign-in says when to try again', async ({ server }) => {
  const credentials = { login: randomUUID(), password: 'wrong' };
  const signIn = () => request(server, 'POST', '/auth/login', credentials);
  await Promise.all(createArray(5, signIn));

  expect((await signIn()).headers.get('Retry-After')).toMatch(/^[1-9]\d*$/);
});

const buildObject = fieldCount =>
  Object.fromEntries(createArray(fieldCount, index => [`f${index}`, 0]));

test.for([
  ['an object of 1,001 fields', () => buildObject(1001)],
  ['201 objects of 1,000 fields', () => Array(201).fill(buildObject(1000))],
])('a body with %s is too large', async ([, buildValue], { company }) => {
  const body = { title: 'Leak', base: { title: buildValue() } };

  expect((await company.agent.post('/reports', body)).status).toBe(413);
});

test('punctuation inside text does not count as structure', async ({
  company: { agent },
}) => {
  const body = '\\"{[:,'.repeat(300);

  expect(await agent.create('reports', { title: '\\', body })).toMatchObject({
    body,
  });
});
