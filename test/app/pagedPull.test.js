import { expect } from 'vitest';
import { createDevice, offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const SECOND_CURSOR = 'second-page';

/** A network that moves the reports of a reset to a second page, which fails at first. */
const createPagedNetwork = () => {
  const paged = { isSecondPageLost: true, cursors: [] };
  let secondPage;

  paged.network = async (request, deliver) => {
    if (request.line !== 'GET /sync' || request.params.wait) return deliver();
    paged.cursors.push(request.params.cursor);
    if (request.params.cursor === SECOND_CURSOR) {
      return paged.isSecondPageLost ? offline() : secondPage;
    }
    const response = await deliver();
    const page = JSON.parse(response.data);
    if (!page.reset) return response;

    const { reports = [], ...changes } = page.changes;
    const respond = fields => ({ ...response, data: { ...page, ...fields } });
    secondPage = respond({ changes: { reports }, reset: false });
    return respond({ changes, cursor: SECOND_CURSOR, more: true });
  };
  return paged;
};

const test = baseTest.extend({
  paged: ({}, provide) => provide(createPagedNetwork()),

  /** A supervisor's device whose first sync failed at its second page. */
  device: async ({ server, company, paged }, provide) => {
    await company.agent.create('reports', { title: 'Leak' });
    const device = await createDevice(server);
    device.network = paged.network;
    await device.signIn(company.supervisor);
    await provide(device);
    device.kill();
  },
});

const countRecords = device => ({
  sites: device.records().all('sites').length,
  reports: device.records().all('reports').length,
});

/** Completes the first sync, then starts a reset that takes the report away. */
const interruptReset = async ({ company, device, paged }) => {
  paged.isSecondPageLost = false;
  await device.sync();
  await device.connect(offline);
  const { manager, agent, south } = company;
  await manager.edit('users', agent.id, { teamId: south.id });
  paged.isSecondPageLost = true;
  await device.connect(paged.network);
};

test('an incomplete first sync shows no record', async ({ device }) => {
  await device.restart();
  expect(device.state().records).toMatchObject({ isFilled: false });
  expect(countRecords(device)).toEqual({ sites: 0, reports: 0 });
});

test('a first sync resumes at its next page after a restart', async ({
  device,
  paged,
}) => {
  Object.assign(paged, { isSecondPageLost: false, cursors: [] });

  await device.restart();
  await device.sync();

  expect(paged.cursors[0]).toBe(SECOND_CURSOR);
  expect(countRecords(device)).toEqual({ sites: 1, reports: 1 });
});

test('an interrupted reset keeps the earlier cache whole', async ({
  company,
  device,
  paged,
}) => {
  await interruptReset({ company, device, paged });
  await device.restart();
  expect(countRecords(device)).toEqual({ sites: 1, reports: 1 });
});

test('a resumed reset deletes the earlier cache from storage', async ({
  company,
  device,
  paged,
}) => {
  await interruptReset({ company, device, paged });
  paged.isSecondPageLost = false;

  await device.restart();
  await device.sync();

  expect(countRecords(device)).toEqual({ sites: 1, reports: 0 });
  expect([...device.disk.values.values()].join()).not.toContain('Leak');
});
