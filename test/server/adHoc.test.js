import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { tapsOn } from '../support/taps.js';
import { test, timeOf, workNoticesOf } from '../support/work.js';

const jobAt = place => ({
  adHoc: true,
  ...place,
  description: 'Spill in the lift',
});

test('an agent’s ad-hoc work is planned until they start it', async ({
  company: { agent, place },
}) => {
  const job = await agent.create('interventions', {
    ...jobAt(place),
    status: 'done',
  });
  expect(job).toMatchObject({
    adHoc: true,
    assignmentId: null,
    status: 'planned',
    agentIds: [agent.id],
    date: '2027-03-04',
  });

  const awa = tapsOn(agent, job.id);
  expect((await awa.pause('09:00')).status).toBe(409);
  expect((await awa.complete('09:00')).status).toBe(409);
  expect((await awa.resume('09:00')).body.status).toBe('in_progress');
  expect((await awa.cancel('09:30')).body.status).toBe('cancelled');
  expect((await awa.resume('09:40')).status).toBe(409);
});

test('a lead gives work to agents, and it counts on the day that it starts', async ({
  company,
}) => {
  const { agent, supervisor, place } = company;
  const job = await supervisor.create('interventions', {
    ...jobAt(place),
    agentIds: [agent.id],
    date: '2027-03-08',
  });

  expect(await workNoticesOf(agent)).toEqual([
    'New ad-hoc intervention: Harbour Point · due Monday 8 March',
  ]);
  expect((await tapsOn(agent, job.id).resume('15:00')).body.date).toBe(
    '2027-03-04',
  );
  const moved = await supervisor.patch(`/interventions/${job.id}`, {
    date: '2027-03-09',
  });
  expect(moved.body.error.fields).toEqual({ date: 'work_begun' });
});

test('bad input names its field', async ({ company }) => {
  const { agent, colleague, outsider, supervisor, place } = company;
  const fieldsOf = async (person, fields) =>
    (await person.post('/interventions', { ...jobAt(place), ...fields })).body
      .error.fields;

  expect(await fieldsOf(agent, { description: ' ' })).toEqual({
    description: 'required',
  });
  expect(await fieldsOf(agent, { sectorId: randomUUID() })).toEqual({
    sectorId: 'unknown',
  });
  expect(await fieldsOf(supervisor, { checkId: randomUUID() })).toEqual({
    checkId: 'unknown',
  });
  expect(await fieldsOf(agent, { agentIds: [colleague.id] })).toEqual({
    agentIds: 'not_in_team',
  });
  expect(await fieldsOf(supervisor, { agentIds: [outsider.id] })).toEqual({
    agentIds: 'not_in_team',
  });
});

test('an agent cannot move work that a lead gave them', async ({ company }) => {
  const { agent, supervisor, site, place } = company;
  const job = await supervisor.create('interventions', {
    ...jobAt(place),
    agentIds: [agent.id],
  });

  const move = person =>
    person.patch(`/interventions/${job.id}`, { sectorId: site.id });
  expect((await move(agent)).status).toBe(403);
  expect((await move(supervisor)).body).toMatchObject({
    sectorId: site.id,
    tasks: [],
  });
});

test('someone taken off it while offline keeps their time, flagged', async ({
  company,
}) => {
  const { agent, colleague, supervisor, place } = company;
  const job = await supervisor.create('interventions', {
    ...jobAt(place),
    agentIds: [agent.id],
  });
  await supervisor.edit('interventions', job.id, { agentIds: [colleague.id] });
  expect(await agent.list('interventions')).toEqual([]);

  const awa = tapsOn(agent, job.id);
  await awa.resume('09:00');
  expect((await awa.cancel('09:20')).body.status).toBe('paused');
  expect(await timeOf(agent)).toEqual({
    events: ['start 09:00', 'stop 09:20'],
    flags: ['off_crew'],
  });
});

test('an agent cannot rewrite the description of a lead’s job', async ({
  company: { supervisor, agent, place },
}) => {
  const { id } = await supervisor.create('interventions', {
    ...place,
    description: 'Strip and wax the hall',
    agentIds: [agent.id],
  });

  const { status } = await agent.patch(`/interventions/${id}`, {
    description: 'Sweep the hall',
  });

  expect(status).toBe(403);
});
