import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { describe, expect } from 'vitest';
import { accepted } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { createDevice, offline, online } from '../support/device.js';
import { YEAR_MS } from '../support/durations.js';
import { test } from '../support/fixtures.js';
import { START } from '../support/server.js';

test('5,000 long reports fit a store of 2 MB values, and a full disk refuses a save aloud', async ({
  company: { agent },
  deviceOf,
}) => {
  // Three bytes a character, the most that text of this length can take.
  const body = { title: 'Long', body: '€'.repeat(2000) };
  const writes = Array(500).fill({ method: 'POST', path: '/reports', body });
  for (let batch = 0; batch < 10; batch++) {
    await accepted(agent.post('/batch', { writes }));
  }
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  await phone.submit(createReport, { title: 'Queued' });
  await phone.restart();
  expect(phone.records().all('reports')).toHaveLength(5001);

  phone.disk.isFull = true;
  await expect(
    phone.submit(createReport, { title: 'No room' }),
  ).rejects.toThrow('The disk refused');
  expect(phone.outbox().waiting).toMatchObject([{ body: { title: 'Queued' } }]);
});

test.for([
  ['a year ahead', YEAR_MS],
  ['to 1970', -Date.parse(START)],
])(
  'a phone set %s is not refused, and loses to a later edit',
  async ([, clockErrorMs], { server, company: { agent }, deviceOf }) => {
    const { id } = await agent.create('reports', { title: 'First' });
    const wrong = await deviceOf(agent, { clockErrorMs });
    const right = await deviceOf(agent);
    await right.connect(offline);
    const retitle = async (phone, title) => {
      server.clock.advance(1);
      await phone.submit(editReport, { id, title, base: { title: 'First' } });
      await phone.connect(online);
      return (await agent.read(`/reports/${id}`)).title;
    };

    expect(await retitle(wrong, 'Earlier')).toBe('Earlier');
    expect(await retitle(right, 'Later')).toBe('Later');
    expect(right.outbox().replaced).toMatchObject([
      { replaced: { title: 'Earlier' } },
    ]);
  },
);

describe('a shared phone with the unsent report of its last user', () => {
  let agent, manager, reportId, nextUserOutbox, nextUserRecords;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const company = await createCompany(server);
    ({ agent, manager } = company);
    await company.plan();
    const phone = await createDevice(server);
    await phone.signIn(agent);
    expect(phone.records().all('notifications')).toHaveLength(1);
    await phone.connect(offline);
    reportId = await phone.submit(createReport, {
      title: 'Leak',
      photoIds: [await phone.takePhoto()],
    });
    await phone.engine.signOut();

    phone.network = online;
    await phone.signIn(company.colleague);
    nextUserOutbox = phone.state().outbox;
    nextUserRecords = [
      'reports',
      'photos',
      'assignments',
      'notifications',
    ].flatMap(entity => phone.records().all(entity));

    await phone.engine.deliverFieldWork();
    return phone.kill;
  });

  test('shows the next user nothing of the last one', () => {
    expect(nextUserOutbox).toEqual({ writes: [], photos: [], damaged: [] });
    expect(nextUserRecords).toEqual([]);
  });

  test('delivers the report under its author’s name', async () => {
    expect(await manager.list('reports')).toMatchObject([
      { id: reportId, authorId: agent.id },
    ]);
  });

  test('delivers the report’s photo', async () => {
    expect(await manager.list('photos')).toMatchObject([
      { status: 'uploaded' },
    ]);
  });
});

test('a restart just after a save finds the write and not its draft', async ({
  company,
  deviceOf,
}) => {
  const device = await deviceOf(company.agent);
  await device.connect(offline);
  const values = { title: 'Leak', photoIds: [await device.takePhoto()] };
  await device.userSession().drafts.keep('reports/new', { values });

  await device.submit(createReport, values, { draftName: 'reports/new' });
  await device.restart();

  expect(device.outbox().waiting).toHaveLength(1);
  expect(await device.userSession().drafts.list('reports')).toEqual([]);
});
