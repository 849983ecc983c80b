import {
  createAdHoc,
  editIntervention,
} from '@tidyround/domain/interventions/adHoc';
import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { prepareLargeJob } from '../support/largeJob.js';

test('the rest of a batch that ended early is sent in order, in the same round', async ({
  company,
  deviceOf,
}) => {
  const fields = await prepareLargeJob(company);
  const device = await deviceOf(company.agent);
  await device.connect(offline);
  const id = await device.submit(createAdHoc, fields);
  for (let version = 1; version <= 110; version++) {
    await device.submit(editIntervention, {
      id,
      description: `Version ${version}`,
    });
  }
  const sentDescriptions = [];
  let batchCount = 0;

  await device.connect(async (request, deliver) => {
    const response = await deliver();
    if (request.line === 'POST /batch') {
      batchCount += 1;
      const { results } = JSON.parse(response.data);
      sentDescriptions.push(...results.map(({ body }) => body.description));
    }
    return response;
  });

  expect(batchCount).toBe(2);
  expect(sentDescriptions).toEqual([
    'Spill',
    ...Array.from({ length: 110 }, (_, index) => `Version ${index + 1}`),
  ]);
  expect(device.syncStateOf(id)).toBe('synced');
});

test('a queue that gets a 429 is kept, and sent in order later', async ({
  company: { agent },
  deviceOf,
}) => {
  const device = await deviceOf(agent);
  const data = { error: { code: 'too_many_requests', reason: 'server_busy' } };
  await device.connect(async (request, deliver) =>
    request.method === 'get' ? deliver() : { status: 429, headers: {}, data },
  );
  const id = await device.submit(createReport, { title: 'Leak' });
  await device.submit(editReport, { id, title: 'Flood' });
  await device.sync();
  expect(device.outbox().waiting).toHaveLength(2);

  await device.connect(online);

  expect(await agent.list('reports')).toMatchObject([{ id, title: 'Flood' }]);
});
