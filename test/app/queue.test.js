import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { rebaseFields } from '../../src/Controllers/Sync/rejectedWrites.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

const titlesOf = reports => reports.map(({ title }) => title);

const page = status => async () => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html>Sign in to the Wi-Fi</html>',
});

test('a double tap whose first replies are all lost saves once', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const answered = new Set();
  await phone.connect(async (request, deliver) => {
    const name = `${request.line} ${request.data?.get?.('id')}`;
    const reply = await deliver();
    if (request.method === 'get' || answered.has(name)) return reply;
    answered.add(name);
    return offline();
  });

  const report = {
    id: randomUUID(),
    title: 'Leak',
    photoIds: [await phone.takePhoto(), await phone.takePhoto()],
  };
  await Promise.all([
    phone.submit(createReport, report),
    phone.submit(createReport, report),
  ]);
  await expect
    .poll(() => {
      phone.passTime(1);
      return phone.state().outbox;
    })
    .toEqual({ writes: [], photos: [], damaged: [] });

  expect(answered.size).toBeGreaterThanOrEqual(3);
  expect(await agent.list('reports')).toHaveLength(1);
  expect(await agent.list('photos')).toMatchObject([
    { status: 'uploaded' },
    { status: 'uploaded' },
  ]);
});

test('a kill while 30 writes are being sent loses and repeats none, and sets the refused one aside', async ({
  company: { agent, outsider },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const taken = await outsider.create('reports', { title: 'Not theirs' });
  const titles = Array.from({ length: 30 }, (_, at) => `Report ${at + 1}`);
  await phone.connect(offline);
  for (const title of titles) {
    await phone.submit(createReport, {
      title,
      id: title === 'Report 5' ? taken.id : undefined,
    });
  }

  await phone.connect((request, deliver) =>
    deliver().then(phone.kill).then(offline),
  );
  phone.network = online;
  await phone.restart();
  await phone.sync();

  expect(titlesOf(await agent.list('reports'))).toEqual(titles.toSpliced(4, 1));
  expect(phone.outbox()).toMatchObject({
    waiting: [],
    refused: [{ body: { title: 'Report 5' }, error: { code: 'invalid' } }],
  });
});

test('a time-out or a Wi-Fi login page leaves a write waiting', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  const { lastSyncedAt } = phone.state().sync;
  const id = await phone.submit(createReport, { title: 'Leak' });

  for (const network of [offline, page(200), page(403), page(401), page(500)]) {
    await phone.connect(network);
    expect(phone.syncStateOf(id)).toBe('waiting');
    expect(phone.state().sync).toMatchObject({
      lastSyncedAt,
      isReachable: false,
    });
  }
  await phone.connect(online);
  expect(phone.syncStateOf(id)).toBe('synced');
});

test('the app opens with its records and its queue while the server is away', async ({
  company,
  deviceOf,
}) => {
  await company.plan();
  const phone = await deviceOf(company.agent);
  await phone.connect(offline);
  await phone.submit(createReport, { title: 'Leak' });
  await phone.restart();

  expect(phone.records().all('assignments')).toHaveLength(1);
  expect(titlesOf(phone.records().all('reports'))).toEqual(['Leak']);
});

test('a backlog goes in one request, and a lone write by its own route', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const sentAfter = async count => {
    await phone.connect(offline);
    for (let at = 0; at < count; at++)
      await phone.submit(createReport, { title: `R${at}` });
    await phone.sync();
    phone.requests.length = 0;
    await phone.connect(online);
    return phone.requests;
  };

  expect(await sentAfter(200)).toEqual(['POST /batch', 'GET /sync']);
  expect(await sentAfter(1)).toEqual(['POST /reports', 'GET /sync']);
});

const loseConflict = async ({ server, company: { agent }, deviceOf }) => {
  const { id } = await agent.create('reports', { title: 'Room 10' });
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  await phone.submit(editReport, {
    id,
    title: 'Room 12',
    body: 'Blind',
    base: { title: 'Room 10', body: '' },
  });
  server.clock.advance(1);
  await agent.edit('reports', id, { title: 'Room 14' });
  await phone.connect(online);
  return { phone, lost: phone.outbox().refused[0] };
};

test('a lost conflict keeps both values, and "Use mine" wins it', async ({
  server,
  company,
  deviceOf,
}) => {
  const { phone, lost } = await loseConflict({ server, company, deviceOf });
  expect(lost).toMatchObject({
    body: { title: 'Room 12' },
    current: { title: 'Room 14' },
  });

  await phone.userSession().rejectedWrites.preferMine(lost.id);
  await phone.sync();
  expect(await company.agent.list('reports')).toMatchObject([
    { title: 'Room 12', body: 'Blind' },
  ]);
});

test('"Keep current" still sends the uncontested part of the edit', async ({
  server,
  company,
  deviceOf,
}) => {
  const { phone, lost } = await loseConflict({ server, company, deviceOf });
  await phone.userSession().rejectedWrites.keepCurrent(lost.id);
  await phone.sync();

  expect(await company.agent.list('reports')).toMatchObject([
    { title: 'Room 14', body: 'Blind' },
  ]);
});

test('a write that is set aside takes its dependents along, and brings them back', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  const id = await phone.submit(createReport, { title: 'Stuck' });
  await phone.submit(editReport, { id, title: 'Edited' });
  await phone.submit(createReport, { title: 'Other' });
  const [first] = phone.outbox().waiting;

  await phone.userSession().rejectedWrites.setAside(first.id);
  await phone.connect(online);
  expect(titlesOf(await agent.list('reports'))).toEqual(['Other']);

  await phone.userSession().rejectedWrites.sendAgain(first.id);
  await phone.sync();
  expect(titlesOf(await agent.list('reports'))).toEqual(['Other', 'Edited']);
});

test('work saved after the clock fell back to 1970 is dated today', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  phone.clockErrorMs = -Date.parse('2027-03-04');
  const id = await phone.submit(createReport, { title: 'On the phone' });
  const direct = await agent.create('reports', {
    title: 'By the API',
    updatedAt: '1970-01-01T08:00:00Z',
  });

  expect(phone.records().get('reports', id).createdAt).toMatch(/^2027-03-04/);
  expect(direct.createdAt).toMatch(/^2027-03-04/);
});

test('an unsent edit reopens with the photos that others have added since', () => {
  const write = {
    entity: 'reports',
    body: { photoIds: ['mine'], base: { photoIds: ['removed'] } },
  };
  const record = { photoIds: ['removed', 'theirs'] };

  expect(rebaseFields(write, record)).toEqual({ photoIds: ['theirs', 'mine'] });
});
