import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  buildComplaintFields,
  completeWork,
  logComplaint,
  planRework,
} from '../support/complaints.js';
import { test } from '../support/fixtures.js';
import { noticesOf } from '../support/quality.js';
import { TODAY } from '../support/server.js';

const INCIDENT = { type: 'incident', subject: 'The client is unhappy' };

const readHistory = ({ supervisor, site }) =>
  supervisor.read(`/sites/${site.id}/history?from=${TODAY}&to=${TODAY}`);

test.for([
  [{ siteId: null }, { siteId: 'required' }],
  [{ type: 'other' }, { complainant: 'not_editable' }],
  [{ complainant: ' ' }, { complainant: 'required' }],
])(
  'a complaint with %j is refused',
  async ([fields, expected], { company }) => {
    const { body } = await company.supervisor.post(
      '/requests',
      buildComplaintFields(company, fields),
    );
    expect(body.error.fields).toEqual(expected);
  },
);

test('a supervisor can put their own complaint in progress, and becomes its assignee', async ({
  company,
}) => {
  const { id } = await logComplaint(company);
  expect(
    await company.supervisor.edit('requests', id, { status: 'in_progress' }),
  ).toMatchObject({
    status: 'in_progress',
    assigneeId: company.supervisor.id,
  });
});

test('a lead rewords a complaint, and its history keeps the earlier text', async ({
  company,
}) => {
  const { id, subject } = await logComplaint(company, {
    description: 'Awa forgot it',
  });

  const { description, history } = await company.supervisor.edit(
    'requests',
    id,
    { description: '' },
  );

  expect(description).toBe('');
  expect(history[1].previousText).toEqual({
    subject,
    description: 'Awa forgot it',
  });
});

test.for([
  [
    'text of an incident that is no complaint',
    'subject',
    { subject: 'Reworded' },
  ],
  [
    'photo of an agent’s incident',
    'photoId',
    { complainant: 'The client', photoId: null },
  ],
])('a lead cannot change the %s', async ([, name, fields], { company }) => {
  const { agent, supervisor, site } = company;
  const { id } = await agent.create('requests', {
    ...INCIDENT,
    siteId: site.id,
    photoId: randomUUID(),
  });

  const { body } = await supervisor.patch(`/requests/${id}`, fields);

  expect(body.error.fields).toEqual({ [name]: 'not_editable' });
});

test('a supervisor cannot make their own incident a complaint', async ({
  company: { supervisor, site },
}) => {
  const { id } = await supervisor.create('requests', {
    ...INCIDENT,
    siteId: site.id,
  });
  const response = await supervisor.patch(`/requests/${id}`, {
    complainant: 'A tenant',
  });
  expect(response.status).toBe(403);
});

test('a lead makes an agent’s incident a complaint', async ({
  company: { agent, supervisor, site },
}) => {
  const { id } = await agent.create('requests', INCIDENT);
  const fields = {
    complainant: 'A tenant',
    siteId: site.id,
    dueOn: '2027-03-06',
  };
  expect(await supervisor.edit('requests', id, fields)).toMatchObject(fields);
});

test('the supervisor who is handed a manager’s complaint reads it, with its photo', async ({
  company,
}) => {
  const { manager, supervisor } = company;
  const { id, photoId } = await logComplaint(
    company,
    { photoId: randomUUID() },
    manager,
  );
  await manager.edit('requests', id, { assigneeId: supervisor.id });

  expect(await supervisor.list('requests')).toMatchObject([{ id }]);
  expect(await supervisor.list('photos')).toMatchObject([{ id: photoId }]);
});

test('a complaint that is handed on leaves the former assignee’s device', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor } = company;
  const { id } = await logComplaint(company, {}, manager);
  await manager.edit('requests', id, { assigneeId: supervisor.id });
  const { cursor } = await supervisor.read('/sync');
  await manager.edit('requests', id, { assigneeId: otherSupervisor.id });

  const { removed } = await supervisor.read(`/sync?cursor=${cursor}`);
  expect(removed.requests).toEqual([id]);
});

test('planning rework puts an open complaint in progress', async ({
  company,
}) => {
  const { id } = await logComplaint(company);
  await planRework(company, { requestId: id });
  expect(await company.supervisor.read(`/requests/${id}`)).toMatchObject({
    status: 'in_progress',
    history: [{ status: 'open' }, { status: 'in_progress' }],
  });
});

test('rework cannot name a complaint that its planner cannot read', async ({
  company,
}) => {
  const { supervisor, otherSupervisor, place } = company;
  const { id } = await logComplaint(company, {}, otherSupervisor);
  const { body } = await supervisor.post('/interventions', {
    ...place,
    description: 'Mop',
    requestId: id,
  });
  expect(body.error.fields).toEqual({ requestId: 'unknown' });
});

test('an incident with linked work cannot be withdrawn', async ({
  company: { agent, place },
}) => {
  const { id } = await agent.create('requests', INCIDENT);
  await agent.create('interventions', {
    ...place,
    description: 'Mop',
    requestId: id,
  });
  expect((await agent.send('DELETE', `/requests/${id}`)).status).toBe(409);
});

test('completed rework notifies the lead, with a link to its complaint', async ({
  company,
}) => {
  const { id } = await logComplaint(company);
  await completeWork(
    company.agent,
    await planRework(company, { requestId: id }),
  );
  expect(await company.supervisor.list('notifications')).toMatchObject([
    { title: 'Rework finished', targetType: 'requests', targetId: id },
  ]);
});

test('a site’s history lists complaints, and no other incident', async ({
  company,
}) => {
  const { id } = await logComplaint(company);
  await company.agent.create('requests', {
    ...INCIDENT,
    siteId: company.site.id,
  });
  expect((await readHistory(company)).complaints).toMatchObject([
    { id, date: TODAY, status: 'open' },
  ]);
});

test('a report that names a site is in that site’s history', async ({
  company,
}) => {
  const { id } = await company.agent.create('reports', {
    title: 'No access',
    siteId: company.site.id,
  });
  expect((await readHistory(company)).reports).toMatchObject([{ id }]);
});

test('a report on an unstarted visit takes its site, and starts nothing', async ({
  company: { agent, site, plan },
}) => {
  const visit = { assignmentId: (await plan()).id, date: TODAY };
  expect(
    await agent.create('reports', { title: 'No access', visit }),
  ).toMatchObject({ siteId: site.id, visit });
  expect(await agent.list('interventions')).toEqual([]);
});

test('a report cannot name someone else’s visit', async ({
  company: { outsider, plan },
}) => {
  const visit = { assignmentId: (await plan()).id, date: TODAY };
  const { body } = await outsider.post('/reports', {
    title: 'No access',
    visit,
  });
  expect(body.error.fields).toEqual({ visit: 'unknown' });
});

test('a report that needs action notifies the supervisor once', async ({
  company: { agent, supervisor },
}) => {
  const { id } = await agent.create('reports', {
    title: 'Water leak',
    needsAction: true,
  });
  await agent.edit('reports', id, { body: 'Under the sink' });
  expect(await noticesOf(supervisor)).toEqual(['Report needs action']);
});

test('a report that needs action stays on devices until it is handled', async ({
  company: { agent, supervisor },
}) => {
  const updatedAt = '2026-11-02T09:00:00.000Z';
  const { id } = await agent.create('reports', {
    title: 'Water leak',
    needsAction: true,
    updatedAt,
  });
  const pullReports = async () =>
    (await supervisor.read('/sync')).changes.reports ?? [];
  expect(await pullReports()).toMatchObject([{ id }]);

  await supervisor.edit('reports', id, { handled: true, updatedAt });
  expect(await pullReports()).toEqual([]);
});

test('an agent cannot cancel yesterday’s missed visit', async ({
  company: { agent, plan },
}) => {
  const date = '2027-03-03';
  const { body } = await agent.post('/interventions', {
    assignmentId: (await plan({ date })).id,
    date,
    status: 'cancelled',
    cancelReason: 'No access',
  });
  expect(body.error.fields).toEqual({ date: 'not_startable' });
});

test('an agent cannot withdraw an incident that became a complaint', async ({
  company,
}) => {
  const { agent } = company;
  const { id } = await logComplaint(company, { onBehalfOf: agent.id });
  expect((await agent.send('DELETE', `/requests/${id}`)).status).toBe(403);
});

const eraseSupervisor = async ({ manager, supervisor }) => {
  const { id } = await manager.create('deletion-requests', {
    userId: supervisor.id,
  });
  await manager.edit('deletion-requests', id, { status: 'done' });
};

test('erasing the lead who logged a complaint only replaces their name in it', async ({
  company,
}) => {
  const { manager, supervisor } = company;
  const { displayName } = await manager.read(`/users/${supervisor.id}`);
  const { id, subject, complainant } = await logComplaint(company, {
    description: `Phoned ${displayName} twice`,
  });

  await eraseSupervisor(company);

  expect(await manager.read(`/requests/${id}`)).toMatchObject({
    status: 'open',
    subject,
    complainant,
    description: 'Phoned Former employee twice',
  });
});

test('a manager takes over the complaint of an erased lead', async ({
  company,
}) => {
  const { manager, supervisor } = company;
  const { id } = await logComplaint(company);
  await supervisor.edit('requests', id, { status: 'in_progress' });

  await eraseSupervisor(company);

  expect(
    await manager.edit('requests', id, { status: 'resolved' }),
  ).toMatchObject({ status: 'resolved', assigneeId: manager.id });
});
