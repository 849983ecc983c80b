import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

const idsOf = (records = []) => records.map(({ id }) => id);
const cursorOf = async person => (await person.read('/sync')).cursor;

test('a report reaches its author, their supervisor and the manager', async ({
  company,
}) => {
  const { id } = await company.agent.create('reports', { title: 'Leak' });
  const expected = {
    agent: [id],
    supervisor: [id],
    manager: [id],
    colleague: [],
    otherSupervisor: [],
  };

  for (const [name, ids] of Object.entries(expected)) {
    expect(
      idsOf((await company[name].read('/sync')).changes.reports),
      name,
    ).toEqual(ids);
  }
});

test("an agent sees colleagues' names, and their own supervisor's phone", async ({
  company,
}) => {
  const { users } = (await company.agent.read('/sync')).changes;
  const having = field => idsOf(users.filter(user => user[field])).sort();

  expect(having('displayName')).toHaveLength(6);
  expect(having('phone')).toEqual(
    [company.agent.id, company.supervisor.id].sort(),
  );
  expect(having('login')).toEqual([company.agent.id]);
});

test('a report that is uploaded late still reaches a device that synced meanwhile', async ({
  server,
  company,
}) => {
  const writtenAt = server.clock.now();
  server.clock.advance(60);
  const cursor = await cursorOf(company.supervisor);
  const syncedAt = server.clock.now();
  server.clock.advance(60);
  const { id } = await company.agent.create('reports', {
    title: 'Leak',
    updatedAt: writtenAt,
  });

  const page = await company.supervisor.read(`/sync?cursor=${cursor}`);
  expect(idsOf(page.changes.reports)).toEqual([id]);
  expect(
    idsOf(await company.supervisor.list(`reports?updatedSince=${syncedAt}`)),
  ).toEqual([id]);
});

test('a waiting pull answers with the next change', async ({ company }) => {
  const waiting = company.agent.read(
    `/sync?wait=25&cursor=${await cursorOf(company.agent)}`,
  );
  const { id } = await company.plan();

  const { changes } = await waiting;
  expect(idsOf(changes.assignments)).toEqual([id]);
  expect(changes.notifications).toMatchObject([
    { title: 'New assignment', targetId: id },
  ]);
});

test('a team move resets both supervisors and nobody else', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor, agent, colleague, south } =
    company;
  const { id } = await agent.create('reports', { title: 'Leak' });
  const readers = [supervisor, otherSupervisor, colleague];
  const cursors = await Promise.all(readers.map(cursorOf));
  await manager.edit('users', agent.id, { teamId: south.id });

  const pages = await Promise.all(
    readers.map((reader, at) => reader.read(`/sync?cursor=${cursors[at]}`)),
  );
  expect(pages.map(({ reset }) => reset)).toEqual([true, true, false]);
  expect(pages.map(({ changes }) => idsOf(changes.reports))).toEqual([
    [],
    [id],
    [],
  ]);
});

test('a removal reaches only those who held the record', async ({
  company: { agent, colleague },
}) => {
  const photoId = crypto.randomUUID();
  const { id } = await agent.create('reports', {
    title: 'Leak',
    photoIds: [photoId],
  });
  const [mine, theirs] = await Promise.all([agent, colleague].map(cursorOf));
  await agent.edit('reports', id, { photoIds: [] });

  expect((await agent.read(`/sync?cursor=${mine}`)).removed).toEqual({
    photos: [photoId],
  });
  expect((await colleague.read(`/sync?cursor=${theirs}`)).removed).toEqual({});
});

test('a first sync holds the window, and lists reach further back', async ({
  company: { agent, manager },
}) => {
  const write = day =>
    agent.create('reports', { title: day, updatedAt: `${day}T08:00:00Z` });
  for (const day of ['2026-12-01', '2027-02-01', '2027-03-01'])
    await write(day);
  const titles = reports => reports.map(({ title }) => title);

  expect(titles((await agent.read('/sync')).changes.reports)).toEqual([
    '2027-02-01',
    '2027-03-01',
  ]);
  expect(titles((await manager.read('/sync')).changes.reports)).toEqual([
    '2027-03-01',
  ]);
  expect(
    titles(await manager.list('reports?from=2026-12-01&to=2026-12-01')),
  ).toEqual(['2026-12-01']);
});

test('a reader who pulls during concurrent writes misses none', async ({
  company: { agent, supervisor, manager },
}) => {
  const seen = new Set();
  let cursor = await cursorOf(manager);
  const pull = async () => {
    const page = await manager.read(`/sync?cursor=${cursor}`);
    idsOf(page.changes.reports).forEach(id => seen.add(id));
    ({ cursor } = page);
  };

  let written;
  const writing = Promise.all(
    Array.from({ length: 120 }, (_, at) =>
      [agent, supervisor][at % 2].create('reports', { title: `R${at}` }),
    ),
  ).finally(() => (written = true));
  while (!written) await pull();
  await pull();

  expect([...seen].sort()).toEqual(idsOf(await writing).sort());
});
