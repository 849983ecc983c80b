import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { accepted } from '../support/client.js';
import { offline, online } from '../support/device.js';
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

test('on a shared phone, an unsent report goes unseen, under its author’s name', async ({
  company,
  deviceOf,
}) => {
  const { agent, colleague, manager } = company;
  await company.plan();
  const phone = await deviceOf(agent);
  expect(phone.records().all('notifications')).toHaveLength(1);
  await phone.connect(offline);
  const id = await phone.submit(createReport, {
    title: 'Leak',
    photoIds: [await phone.takePhoto()],
  });
  await phone.engine.signOut();

  phone.network = online;
  await phone.signIn(colleague);
  expect(phone.state().outbox).toEqual({ writes: [], photos: [], damaged: [] });
  for (const entity of ['reports', 'photos', 'assignments', 'notifications']) {
    expect(phone.records().all(entity)).toEqual([]);
  }

  await phone.engine.deliverFieldWork();
  expect(await manager.list('reports')).toMatchObject([
    { id, authorId: agent.id },
  ]);
  expect(await manager.list('photos')).toMatchObject([{ status: 'uploaded' }]);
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
