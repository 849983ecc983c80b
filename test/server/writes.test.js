import { getPartId } from '@tidyround/domain/planning/parts';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCompany } from '../support/company.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const at = time => `2027-03-04T${time}:00.000Z`;

test('an answer is the record as it is stored', async ({ company }) => {
  const assignment = await company.plan({ weeklyRepeat: true });
  const report = await company.agent.create('reports', {
    title: ' Leak ',
    authorId: company.manager.id,
  });

  expect(await company.agent.read(`/assignments/${assignment.id}`)).toEqual(
    assignment,
  );
  expect(await company.agent.read(`/reports/${report.id}`)).toEqual(report);
  expect(report).toMatchObject({ title: 'Leak', authorId: company.agent.id });
});

test('a repeated key has no second effect', async ({ company: { agent } }) => {
  const { id } = await agent.create('reports', { title: 'First' });
  const send = () =>
    agent.patch(
      `/reports/${id}`,
      { title: 'Second' },
      { 'Idempotency-Key': 'k' },
    );
  await send();
  await agent.edit('reports', id, { title: 'Third' });

  expect(await send()).toMatchObject({ status: 200, body: { title: 'Third' } });
});

test('a batch runs in order and goes on after refusals', async ({
  company: { manager, agent },
}) => {
  const id = randomUUID();
  const { body } = await manager.post('/batch', {
    writes: [
      { key: 'a', method: 'POST', path: '/sites', body: { id, name: 'Depot' } },
      { key: 'b', method: 'POST', path: '/sites', body: { name: '' } },
      {
        key: 'c',
        method: 'POST',
        path: '/users',
        body: { login: agent.login, displayName: 'Twin' },
      },
      {
        key: 'd',
        method: 'PATCH',
        path: `/sites/${id}`,
        body: { name: 'Central Depot' },
      },
    ],
  });

  expect(body.results.map(({ status }) => status)).toEqual([
    201, 400, 400, 200,
  ]);
  expect(body.results[2].body.error.fields).toEqual({ login: 'taken' });
  expect((await manager.read(`/sites/${id}`)).name).toBe('Central Depot');
  expect(await manager.list(`sectors?siteId=${id}`)).toMatchObject([
    { name: 'Whole site' },
  ]);
});

test('bad input names its field and changes nothing', async ({
  server,
  company,
}) => {
  const { manager, agent, place } = company;
  const rival = await createCompany(server);
  const good = {
    ...place,
    agentIds: [agent.id],
    date: '2027-03-04',
    start: '08:00',
    end: '10:00',
  };
  const cases = [
    ['{"date":', { body: 'invalid' }],
    [[], { body: 'invalid' }],
    [{ ...good, id: '7' }, { id: 'invalid' }],
    [{ ...good, date: '2027-02-30' }, { date: 'invalid' }],
    [{ ...good, end: '07:00' }, { end: 'end_not_after_start' }],
    [{ ...good, sectorId: randomUUID() }, { sectorId: 'unknown' }],
    [
      { ...good, ...rival.place },
      { siteId: 'unknown', sectorId: 'unknown' },
    ],
    [{ ...good, agentIds: [rival.agent.id] }, { agentIds: 'unknown' }],
  ];

  for (const [body, fields] of cases) {
    const answer = await manager.post('/assignments', body);
    expect([answer.status, answer.body.error.fields]).toEqual([400, fields]);
  }
  expect(await manager.list('assignments')).toEqual([]);
});

test('edits of different fields both survive; of one field, the later wins', async ({
  company: { agent },
}) => {
  const { id } = await agent.create('reports', {
    title: 'T0',
    body: 'B0',
    updatedAt: at('05:00'),
  });
  const edit = (time, fields, base) =>
    agent.patch(`/reports/${id}`, { ...fields, base, updatedAt: at(time) });

  await edit('05:30', { title: 'T1' }, { title: 'T0' });
  expect(
    (await edit('05:10', { body: 'B1' }, { body: 'B0' })).body,
  ).toMatchObject({
    title: 'T1',
    body: 'B1',
    updatedAt: at('05:30'),
  });
  expect(
    await edit('05:20', { title: 'Older' }, { title: 'T0' }),
  ).toMatchObject({
    status: 409,
    body: { error: { code: 'changed' }, current: { title: 'T1' } },
  });
  expect(
    (await edit('05:40', { title: 'Newer' }, { title: 'T0' })).body,
  ).toMatchObject({
    title: 'Newer',
    replaced: { title: 'T1' },
  });
});

test('photo lists merge as additions and removals', async ({
  company: { agent },
}) => {
  const [a, b, c] = [randomUUID(), randomUUID(), randomUUID()];
  const { id } = await agent.create('reports', {
    title: 'Leak',
    photoIds: [a],
  });
  const base = { photoIds: [a] };
  await agent.edit('reports', id, { photoIds: [a, b], base });

  const merged = await agent.edit('reports', id, {
    photoIds: [c],
    base,
    updatedAt: at('05:00'),
  });
  expect(merged.photoIds).toEqual([b, c]);
});

test('an agent edits their language but not their role', async ({
  company: { agent },
}) => {
  expect((await agent.edit('users', agent.id, { locale: 'fr' })).locale).toBe(
    'fr',
  );
  expect(
    (await agent.patch(`/users/${agent.id}`, { role: 'manager' })).status,
  ).toBe(403);
});

test('the last active manager stays', async ({ company: { manager } }) => {
  const { body } = await manager.patch(`/users/${manager.id}`, {
    role: 'agent',
    active: false,
  });
  expect(body.error.fields).toEqual({
    role: 'last_manager',
    active: 'last_manager',
  });
});

test('a new site cannot take over the sector that has its id', async ({
  company,
}) => {
  const { manager, sector } = company;
  const { body } = await manager.post('/sites', {
    id: sector.id,
    name: 'Depot',
  });

  expect(body.error?.fields).toEqual({ id: 'taken' });
  expect(await manager.read(`/sectors/${sector.id}`)).toEqual(sector);
});

test('a series edit cannot overwrite another team’s assignment through a derived id', async ({
  company,
}) => {
  const { manager, supervisor, agent, outsider, plan } = company;
  const { id } = await plan({ weeklyRepeat: true });
  const otherAssignment = await plan(
    { id: getPartId(id, TODAY), agentIds: [outsider.id] },
    manager,
  );
  await agent.create('interventions', { assignmentId: id, date: TODAY });
  await supervisor.patch(`/assignments/${id}`, {
    scope: 'following',
    on: TODAY,
    end: '11:00',
  });

  expect(await manager.read(`/assignments/${otherAssignment.id}`)).toEqual(
    otherAssignment,
  );
});
