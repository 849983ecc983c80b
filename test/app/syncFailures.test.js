import { createReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { healthAnswer } from '../../src/API/answers.js';
import { offline, online } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const test = baseTest.extend({
  /** An offline device with one queued report. */
  device: async ({ company, deviceOf }, provide) => {
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    await device.submit(createReport, { title: 'Leak' });
    await device.sync();
    await provide(device);
  },
});

const respondWith = (status, data) => async () => ({
  status,
  headers: {},
  data,
});

const timeOut = () =>
  Promise.reject(Object.assign(new Error('timeout'), { code: 'ECONNABORTED' }));

const getLastFailure = device => device.state().sync.lastFailure;

test('each kind of failed round has its own reason', async ({ device }) => {
  for (const [network, expected] of [
    [offline, { reason: 'no_connection' }],
    [timeOut, { reason: 'timeout' }],
    [respondWith(200, '<html>'), { reason: 'unexpected_response' }],
    [respondWith(502, '<html>'), { reason: 'server_error', status: 502 }],
    [
      respondWith(429, { error: { code: 'too_many_requests' } }),
      { reason: 'busy' },
    ],
  ]) {
    await device.connect(network);
    expect(getLastFailure(device)).toMatchObject(expected);
  }
});

test('a full disk is reported as a storage failure', async ({ device }) => {
  device.disk.isFull = true;
  await device.connect(online);
  expect(device.state().sync).toMatchObject({
    isReachable: true,
    lastFailure: { reason: 'storage' },
  });
});

test('a successful round clears the last failure', async ({ device }) => {
  await device.connect(online);
  expect(getLastFailure(device)).toBe(null);
});

test('a network error keeps its cause', async ({ device }) => {
  await expect(
    device.userSession().api({ path: '/health', answer: healthAnswer }),
  ).rejects.toMatchObject({ cause: { message: 'No signal' } });
});

test('a write names its command and the version of the app', async ({
  device,
}) => {
  const requests = [];
  await device.connect((request, deliver) => {
    requests.push(request);
    return deliver();
  });

  expect(requests[0].headers.toJSON()).toMatchObject({
    'Tidyround-Command': 'createReport',
    'X-App-Version': expect.stringMatching(/^\d+\.\d+\.\d+$/),
  });
});

test.for([
  [415, 'unsupported_media_type'],
  [422, 'key_reused'],
])('a %i rejects the write', async ([status, code], { device }) => {
  await device.connect(respondWith(status, { error: { code } }));
  expect(device.outbox().refused).toMatchObject([{ error: { code } }]);
});

test('a retry of a long queue only probes until the server responds', async ({
  device,
}) => {
  const steps = Array(20).fill([createReport, { title: 'Spill' }]);
  await device.userSession().submitAll(steps);
  await device.sync();
  const { lastFailure } = device.state().sync;
  device.requests.length = 0;

  device.passTime(1);
  await device.until(() => getLastFailure(device) !== lastFailure);
  device.network = online;
  await device.submit(createReport, { title: 'Last' });
  await device.until(() => device.outbox().waitingCount === 0);

  expect(device.requests.slice(0, 3)).toEqual([
    'GET /health',
    'GET /health',
    'POST /batch',
  ]);
});
