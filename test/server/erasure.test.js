import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { request } from '../support/client.js';
import { PASSWORD } from '../support/company.js';
import { dumpEveryTable, erase } from '../support/erasure.js';
import { test } from '../support/fixtures.js';
import { csv, listOutcomes, importFile } from '../support/imports.js';
import { jpeg } from '../support/pictures.js';
import { TODAY } from '../support/server.js';

const withPhoto = async (author, entity, ownerType, fieldsFor) => {
  const id = randomUUID();
  const owner = await author.create(entity, fieldsFor(id));
  const { body } = await author.upload(
    '/photos',
    { id, ownerType, ownerId: owner.id },
    await jpeg(),
  );
  return { ...owner, photo: body };
};

/** Someone who has left a trace in everything. Each private text holds "secret". */
const hireLeaver = async ({ hire, plan, north, supervisor }) => {
  const leaver = await hire('Zenobia Quill', 'agent', {
    teamId: north.id,
    staffNumber: '042',
    phone: '07 11 22 33 44',
    email: 'zq@post.example',
  });
  await leaver.edit('users', leaver.id, { pushTokens: ['secret-token'] });

  const assignment = await plan({ agentIds: [leaver.id] });
  const work = await leaver.create('interventions', {
    id: undefined,
    assignmentId: assignment.id,
    date: TODAY,
  });
  await leaver.edit('interventions', work.id, { status: 'done' });
  const report = await withPhoto(leaver, 'reports', 'report', id => ({
    title: 'Broken blind',
    photoIds: [id],
  }));

  const asked = await withPhoto(leaver, 'requests', 'request', photoId => ({
    type: 'other',
    subject: 'secret subject',
    description: 'secret text',
    photoId,
  }));
  await supervisor.edit('requests', asked.id, {
    status: 'in_progress',
    comment: 'secret reply',
  });

  const at = '2027-03-05T09:00:00.000Z';
  const meeting = await supervisor.create('appointments', {
    agentId: leaver.id,
    at,
    type: 'review',
    place: 'secret place',
    notes: 'secret notes',
  });
  await leaver.edit('appointments', meeting.id, {
    timeRequest: 'secret reason',
    insteadOf: at,
  });
  await supervisor.edit('appointments', meeting.id, {
    status: 'done',
    outcome: 'secret outcome',
    followUp: 'secret follow-up',
  });
  return { leaver, report, asked };
};

test('an erasure leaves no trace in any table or file, and keeps the work', async ({
  server,
  company,
}) => {
  const { manager, supervisor, orgId } = company;
  const { leaver, report, asked } = await hireLeaver(company);
  const traces = /zenobia|quill|07 11 22|zq@|secret/gi;
  const { cursor } = await supervisor.read('/sync');
  expect((await dumpEveryTable(server)).match(traces).length).toBeGreaterThan(
    12,
  );

  const { id } = await leaver.create('deletion-requests');
  await manager.post('/batch', {
    writes: [
      {
        method: 'PATCH',
        path: `/deletion-requests/${id}`,
        body: { status: 'done' },
      },
    ],
  });

  expect((await dumpEveryTable(server)).match(traces)).toBeNull();
  const files = (await server.photoStore.list(orgId)).map(({ key }) =>
    key.replace('.thumb', ''),
  );
  expect(files).toEqual([report.photo.objectKey, report.photo.objectKey]);
  for (const table of [
    'accounts',
    'sign_ins',
    'preferences',
    'notifications',
  ]) {
    const { rows } = await server.pool.query(
      `select from ${table} where user_id = $1`,
      [leaver.id],
    );
    expect(rows, table).toEqual([]);
  }

  expect((await leaver.get('/sync')).status).toBe(401);
  expect(
    (
      await request(server, 'POST', '/auth/login', {
        login: leaver.login,
        password: PASSWORD,
      })
    ).status,
  ).toBe(401);

  const { changes, removed } = await supervisor.read(`/sync?cursor=${cursor}`);
  expect(changes).toMatchObject({
    users: [
      { displayName: 'Former employee', staffNumber: '042', active: false },
    ],
    requests: [{ subject: 'Text erased', status: 'closed', photoId: null }],
    appointments: [{ status: 'done', outcome: null, followUpNotes: [] }],
  });
  expect(removed.photos).toEqual([asked.photo.id]);
  expect(await supervisor.read(`/reports/${report.id}`)).toMatchObject({
    title: 'Broken blind',
  });
  expect(await manager.list('work-times')).toMatchObject([
    { userId: leaver.id },
  ]);
});

test('a request is seen by its person and the managers alone, and only a manager completes it', async ({
  company,
}) => {
  const { manager, supervisor, agent, colleague } = company;
  const { id } = await agent.create('deletion-requests');
  const complete = person =>
    person.patch(`/deletion-requests/${id}`, { status: 'done' });

  expect(await agent.create('deletion-requests')).toMatchObject({
    id,
    userId: agent.id,
    status: 'pending',
  });
  expect(await manager.list('notifications')).toMatchObject([
    { targetId: id, body: 'For Awa Diallo. Complete it in Admin.' },
  ]);
  expect(await manager.list('deletion-requests')).toHaveLength(1);
  expect(await supervisor.list('deletion-requests')).toEqual([]);
  expect((await complete(agent)).status).toBe(403);
  expect((await complete(supervisor)).status).toBe(404);
  expect(
    (await supervisor.post('/deletion-requests', { userId: colleague.id }))
      .status,
  ).toBe(403);
});

test('the last manager can be erased only once there is another', async ({
  company: { manager, hire },
}) => {
  expect((await erase(manager, manager)).body.error.fields).toEqual({
    status: 'last_manager',
  });
  await hire('Max Weber', 'manager');
  expect((await erase(manager, manager)).body.status).toBe('done');
  expect((await manager.get('/users')).status).toBe(401);
});

test('an erased supervisor leaves their team, and nothing revives them', async ({
  company,
}) => {
  const { manager, supervisor, agent, north } = company;
  const path = `/users/${supervisor.id}`;
  await manager.patch(path, { staffNumber: '9' });
  await erase(manager, supervisor);

  expect(await manager.read(`/teams/${north.id}`)).toMatchObject({
    supervisorId: null,
  });
  expect(
    (await manager.patch(path, { active: true, login: 'karim' })).status,
  ).toBe(403);
  expect((await manager.post(`${path}/reset-password`)).status).toBe(404);
  expect(
    (
      await manager.post('/users', {
        id: supervisor.id,
        login: 'karim',
        displayName: 'Karim',
      })
    ).status,
  ).toBe(409);
  expect(
    listOutcomes(
      await importFile(
        manager,
        'people',
        csv('name,staff number', 'Karim Meunier,9'),
      ),
    ),
  ).toEqual(['erased']);

  await agent.edit('users', agent.id, { locale: 'fr' });
  expect(await agent.read(path)).toMatchObject({
    displayName: 'Ancien salarié',
    active: false,
  });
});
