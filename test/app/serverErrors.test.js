import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { createLog } from '../../server/log.js';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';

const repairServer = ({ pool }) =>
  pool.query('alter table reports drop constraint if exists fault');

const test = base.extend({
  serverOptions: [
    ({}, provide) => provide({ log: createLog({ write: () => {} }) }),
    { scope: 'file' },
  ],

  /** An offline device whose first queued report makes the server respond 500. */
  device: async ({ server, company, deviceOf }, provide) => {
    await server.pool.query(
      `alter table reports add constraint fault check (title <> 'Failing') not valid`,
    );
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    const id = await device.submit(createReport, { title: 'Failing' });
    await device.submit(createReport, { title: 'Second' });
    await device.submit(editReport, { id, body: 'Edited' });
    await device.submit(createReport, { title: 'Third' });
    await device.sync();
    await provide(device);
    await repairServer(server);
  },
});

const SERVER_ERROR = {
  status: 500,
  headers: {},
  data: { error: { code: 'server_error' } },
};

const runRounds = async (device, network, count) => {
  for (let round = 0; round < count; round++) await device.connect(network);
};

const listTitles = async user =>
  (await user.list('reports')).map(({ title }) => title);

test('four 500s keep the queue in order', async ({ company, device }) => {
  await runRounds(device, online, 4);

  expect(device.outbox().deferred).toEqual([]);
  expect(await listTitles(company.agent)).toEqual([]);
});

test.for([
  ['its write', online],
  [
    'its whole request',
    async (request, deliver) =>
      request.data?.includes('Failing') ? SERVER_ERROR : deliver(),
  ],
])(
  'after five 500s for %s, a write and its dependents let the rest pass',
  async ([, network], { company, device }) => {
    await runRounds(device, network, 5);
    expect(device.outbox().deferred).toMatchObject([
      { command: 'createReport' },
      { command: 'editReport' },
    ]);

    await device.sync();
    expect(await listTitles(company.agent)).toEqual(['Second', 'Third']);
  },
);

test('deferred writes go by themselves once the server is repaired', async ({
  server,
  company,
  device,
}) => {
  await runRounds(device, online, 6);
  await repairServer(server);
  await device.restart();
  await device.until(() => device.outbox().waitingCount === 0);

  expect(await company.agent.list('reports')).toContainEqual(
    expect.objectContaining({ title: 'Failing', body: 'Edited' }),
  );
});

test('a server that fails every request defers nothing', async ({ device }) => {
  await runRounds(device, async () => SERVER_ERROR, 6);

  expect(device.outbox().deferred).toEqual([]);
});
