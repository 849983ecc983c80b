import { createReport } from '@tidyround/domain/reports/reports';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { createJournal } from '../../src/Controllers/Storage/journal.js';
import { offline } from '../support/device.js';
import { DAY_MINUTES } from '../support/durations.js';
import { test as base } from '../support/fixtures.js';
import { START } from '../support/server.js';

const test = base.extend({
  /** A device whose report and photo the server has acknowledged. */
  device: async ({ company, deviceOf }, provide) => {
    const device = await deviceOf(company.agent);
    const photoIds = [await device.takePhoto()];
    await device.submit(createReport, { title: 'Leak', photoIds });
    await device.until(() => device.outbox().waitingCount === 0);
    await device.sync();
    await provide(device);
  },

  journal: ({ device }, provide) =>
    provide(createJournal(device.userSession())),
});

const isJournalKey = key => key.startsWith('journal');

test.for([
  [6, 1],
  [8, 0],
])(
  'after %i days the journal holds %i write and photo',
  async ([days, expected], { server, device, journal }) => {
    server.clock.advance(days * DAY_MINUTES);
    await device.sync();

    expect((await journal.read()).writes).toHaveLength(expected);
    expect(device.disk.keptPhotos.size).toBe(expected);
  },
);

test('a sign-out deletes the journal and its photos', async ({ device }) => {
  const { values, keptPhotos, viewedPhotos } = device.disk;
  expect([...values.keys()].some(isJournalKey)).toBe(true);
  await device.engine.signOut();

  expect([...values.keys()].filter(isJournalKey)).toEqual([]);
  expect(keptPhotos.size + viewedPhotos.size).toBe(0);
});

test.for([
  [29, 1],
  [31, 0],
])(
  '%i days after the server ended a sign-in, its journal holds %i photo',
  async (
    [days, expected],
    { server, company: { manager, agent, colleague }, device },
  ) => {
    await manager.edit('users', agent.id, { active: false });
    await device.until(() => !device.userSession());
    server.clock.advance(days * DAY_MINUTES);
    await device.signIn(colleague);

    expect(device.disk.keptPhotos.size).toBe(expected);
  },
);

test('past 2 million characters the journal drops its oldest writes', async ({
  journal,
}) => {
  const body = { body: 'x'.repeat(1880) };
  const writes = Array.from({ length: 1100 }, () => ({
    id: randomUUID(),
    command: 'createReport',
    body,
  }));
  await journal.addWrites(writes, START);

  expect((await journal.read()).writes).toEqual(writes.slice(100));
});

test('past 300 photos the journal releases its oldest', async ({
  device,
  journal,
}) => {
  for (let count = 0; count < 299; count++)
    await journal.addPhoto({ id: randomUUID() }, START);
  expect(device.disk.keptPhotos.size).toBe(1);

  await journal.addPhoto({ id: randomUUID() }, START);
  expect(device.disk.keptPhotos.size).toBe(0);
});

test('abandoning a form keeps the photos that the journal holds', async ({
  device,
}) => {
  const [photoId] = device.disk.keptPhotos.keys();
  await device.userSession().photos.abandon(photoId);

  expect(device.disk.keptPhotos.has(photoId)).toBe(true);
});

test('neither a launch nor a save reads or writes the journal', async ({
  device,
}) => {
  await device.connect(offline);
  const spies = ['get', 'set'].map(name => vi.spyOn(device.disk.values, name));
  await device.restart();
  await device.submit(createReport, { title: 'Broken lock' });
  const keys = spies.flatMap(({ mock }) => mock.calls.map(([key]) => key));

  expect(keys).toContain('account');
  expect(keys.filter(isJournalKey)).toEqual([]);
});
