import { buildSharingBody } from '@tidyround/domain/sharing/content';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientFor } from '../support/client.js';
import { shareRecord } from '../support/clientDocuments.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';

const createSharedReport = async ({ agent, supervisor }, fields) =>
  shareRecord(
    supervisor,
    'reports',
    await agent.create('reports', { title: 'Leak', ...fields }),
  );

const createSharedCheck = async ({ agent, supervisor, place }) => {
  const check = await supervisor.create('quality-checks', {
    ...place,
    agentId: agent.id,
    date: TODAY,
    items: [{ label: 'Floors', rating: 4 }],
  });
  return shareRecord(supervisor, 'quality-checks', check);
};

const createAdHoc = ({ agent, place }) =>
  agent.create('interventions', { ...place, description: 'Spill' });

const createOtherPlace = async ({ manager }) => {
  const { id } = await manager.create('sites', { name: 'Depot' });
  return { siteId: id, sectorId: id };
};

test('a new report is private, whatever its body says', async ({
  company: { agent },
}) => {
  const report = await agent.create('reports', {
    title: 'Leak',
    sharedWithClient: true,
  });
  expect(report.sharedWithClient).toBe(false);
});

test('an agent reads that their report was shared', async ({ company }) => {
  await createSharedReport(company);
  expect(await company.agent.list('reports')).toMatchObject([
    { sharedWithClient: true },
  ]);
});

test.for([
  ['title', 'Do not tell the client'],
  ['body', 'Do not tell the client'],
  ['photoIds', [randomUUID()]],
])(
  'an agent’s edit of %s makes a shared report private',
  async ([field, value], { company }) => {
    const { id } = await createSharedReport(company);
    const report = await company.agent.edit('reports', id, { [field]: value });
    expect(report.sharedWithClient).toBe(false);
  },
);

test('an agent’s new description makes shared ad-hoc work private', async ({
  company,
}) => {
  const { id } = await shareRecord(
    company.supervisor,
    'interventions',
    await createAdHoc(company),
  );
  const job = await company.agent.edit('interventions', id, {
    description: 'I spilt it',
  });
  expect(job.sharedWithClient).toBe(false);
});

test('a lead cannot share a report that was edited after they read it', async ({
  company: { agent, supervisor },
}) => {
  const baseReport = await agent.create('reports', { title: 'Leak' });
  await agent.edit('reports', baseReport.id, { body: 'I broke the pipe' });

  const { body } = await supervisor.patch(
    `/reports/${baseReport.id}`,
    buildSharingBody('reports', baseReport, true),
  );

  expect(body.error.reason).toBe('edited_before_sharing');
  expect(body.current.sharedWithClient).toBe(false);
});

test('a share that arrives after a later decision to keep it private is refused', async ({
  server,
  company: { agent, supervisor, manager },
}) => {
  const { id } = await agent.create('reports', { title: 'Leak' });
  const tapTime = server.clock.now();
  server.clock.advance(5);
  await manager.edit('reports', id, { sharedWithClient: false });

  const { status } = await supervisor.patch(`/reports/${id}`, {
    sharedWithClient: true,
    updatedAt: tapTime,
  });

  expect(status).toBe(409);
});

test('a lead’s edit keeps a check shared', async ({ company }) => {
  const { id } = await createSharedCheck(company);
  const check = await company.supervisor.edit('quality-checks', id, {
    comment: 'Good',
  });
  expect(check.sharedWithClient).toBe(true);
});

test('a shared check that moves to another site becomes private', async ({
  company,
}) => {
  const { id } = await createSharedCheck(company);
  const check = await company.supervisor.edit(
    'quality-checks',
    id,
    await createOtherPlace(company),
  );
  expect(check.sharedWithClient).toBe(false);
});

test('a shared report becomes private when its work moves to another site', async ({
  company,
}) => {
  const { agent } = company;
  const job = await createAdHoc(company);
  await createSharedReport(company, { interventionId: job.id });

  await agent.edit('interventions', job.id, await createOtherPlace(company));

  expect(await agent.list('reports')).toMatchObject([
    { sharedWithClient: false },
  ]);
});

test('a shared report becomes private when it names another site’s visit', async ({
  company,
}) => {
  const { agent, site, plan } = company;
  const { id } = await createSharedReport(company, { siteId: site.id });
  const assignment = await plan(await createOtherPlace(company));

  const report = await agent.edit('reports', id, {
    visit: { assignmentId: assignment.id, date: TODAY },
  });

  expect(report.sharedWithClient).toBe(false);
});

test('a shared report becomes private when an earlier start moves its visit to another site', async ({
  server,
  company,
}) => {
  const { agent, colleague, supervisor, place, plan } = company;
  server.clock.set(at('07:00'));
  const assignment = await plan({ agentIds: [agent.id, colleague.id] });
  await supervisor.edit(
    'assignments',
    assignment.id,
    await createOtherPlace(company),
  );
  server.clock.set(at('08:10'));
  const taps = tapsOnVisit(agent, assignment);
  await taps.start('08:05');
  const { id } = await createSharedReport(company, { interventionId: taps.id });

  const { siteId } = await colleague.create('interventions', {
    assignmentId: assignment.id,
    date: TODAY,
    visitSnapshot: { ...place, start: '08:00', end: '10:00' },
    updatedAt: at('08:00'),
  });

  expect(siteId).toBe(place.siteId);
  expect(await supervisor.read(`/reports/${id}`)).toMatchObject({
    sharedWithClient: false,
  });
});

test('an absence cannot be shared', async ({
  company: { agent, manager, site },
}) => {
  const { id } = await agent.create('requests', {
    type: 'absence',
    subject: 'Sick',
    siteId: site.id,
    firstDay: TODAY,
    lastDay: TODAY,
  });
  const { status } = await manager.patch(`/requests/${id}`, {
    sharedWithClient: true,
  });
  expect(status).toBe(403);
});

test('a lead’s delivery token shares nothing', async ({
  server,
  company: { supervisor },
}) => {
  const { id } = await supervisor.create('reports', { title: 'Leak' });
  const client = clientFor(server, {
    accessToken: supervisor.tokens.deliveryToken,
  });
  const writes = ['shareReport', 'editReport'].map(command => ({
    key: randomUUID(),
    command,
    method: 'PATCH',
    path: `/reports/${id}`,
    body: { sharedWithClient: true, updatedAt: server.clock.now() },
  }));

  const { body } = await client.post('/deliveries', { writes });

  expect(body.statuses).toEqual([403, 400]);
});
