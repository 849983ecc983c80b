import { createReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

const getCachedTitles = phone =>
  phone
    .records()
    .all('reports')
    .map(({ title }) => title);

/** Truncates every stored value that contains `text`. */
const corruptValues = ({ disk }, text) =>
  disk.values.forEach((value, key) => {
    if (value.includes(text)) disk.values.set(key, value.slice(0, -5));
  });

test('queued photos upload while the disk is full', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  const photoIds = [await phone.takePhoto()];
  await phone.submit(createReport, { title: 'Leak', photoIds });

  phone.disk.isFull = true;
  await phone.connect(online);

  await expect
    .poll(() => agent.list('photos'))
    .toMatchObject([{ status: 'uploaded' }]);
});

test('pulled records show while the disk is full', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  phone.disk.isFull = true;
  await agent.create('reports', { title: 'Leak' });
  await phone.sync();

  expect(getCachedTitles(phone)).toEqual(['Leak']);
});

test('records pulled on a full disk are stored once it has space', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  phone.disk.isFull = true;
  await agent.create('reports', { title: 'Leak' });
  await phone.sync();

  phone.disk.isFull = false;
  await phone.sync();
  await phone.connect(offline);
  await phone.restart();

  expect(getCachedTitles(phone)).toEqual(['Leak']);
});

test('a team move that is undone on a full disk restores the records', async ({
  company: { manager, supervisor, agent, north, south },
  deviceOf,
}) => {
  await agent.create('reports', { title: 'Leak' });
  const phone = await deviceOf(supervisor);
  phone.disk.isFull = true;

  for (const team of [south, north]) {
    await manager.edit('users', agent.id, { teamId: team.id });
    await phone.sync();
  }

  expect(getCachedTitles(phone)).toEqual(['Leak']);
});

test('a corrupt cache is pulled again', async ({
  company: { agent },
  deviceOf,
}) => {
  await agent.create('reports', { title: 'Leak' });
  const phone = await deviceOf(agent);
  corruptValues(phone, 'Leak');

  await phone.restart();
  await phone.sync();

  expect(getCachedTitles(phone)).toEqual(['Leak']);
});

test('a corrupt write does not block the rest of the queue', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  await phone.submit(createReport, { title: 'Corrupt' });
  await phone.submit(createReport, { title: 'Intact' });
  corruptValues(phone, 'Corrupt');

  await phone.restart();
  await phone.connect(online);

  expect(await agent.list('reports')).toMatchObject([{ title: 'Intact' }]);
});

test.for([
  ['cut short', text => text.slice(0, text.indexOf(' sink'))],
  [
    'valid JSON with no method',
    text => text.replace('POST', 'P0ST').replace(' sink', ''),
  ],
])(
  'a write that is %s shows under "Not sent" with its text',
  async ([, damage], { company: { agent }, deviceOf }) => {
    const phone = await deviceOf(agent);
    await phone.connect(offline);
    await phone.submit(createReport, {
      title: 'A "leak"',
      body: 'Under the sink',
    });
    const key = [...phone.disk.values.keys()].find(each =>
      each.startsWith('write'),
    );
    phone.disk.values.set(key, damage(phone.disk.values.get(key)));

    await phone.restart();

    expect(phone.outbox()).toMatchObject({
      waiting: [],
      rejectedCount: 1,
      damaged: [{ fields: { title: 'A "leak"', body: 'Under the' } }],
    });
  },
);

test('a photo whose queue entry is corrupt can still be uploaded', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  await phone.submit(createReport, {
    title: 'Leak',
    photoIds: [await phone.takePhoto()],
  });
  corruptValues(phone, '"failures"');
  await phone.restart();
  await phone.connect(online);

  await phone.userSession().photos.repair(phone.outbox().damaged[0].id);

  await expect
    .poll(() => agent.list('photos'))
    .toMatchObject([{ status: 'uploaded' }]);
  expect(phone.outbox().damaged).toEqual([]);
});

test('a sign-out holds after a restart although storage could not delete', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  phone.engine.services.storage.removeMany = () =>
    Promise.reject(new Error('SQLITE_FULL'));

  await phone.engine.signOut();
  await phone.restart();
  await phone.userSession()?.syncNow();

  expect(phone.state().session.status).toBe('signedOut');
});
