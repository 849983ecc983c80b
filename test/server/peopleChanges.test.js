import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { book, inspect } from '../support/quality.js';
import { TODAY } from '../support/server.js';

/** Creates an appointment and a request of `agent`, both in the hands of `supervisor`. */
const createOpenRecords = async company => {
  const { agent, supervisor } = company;
  await book(company);
  const { id } = await agent.create('requests', {
    type: 'other',
    subject: 'A new badge',
  });
  await supervisor.edit('requests', id, { status: 'in_progress' });
};

const readLeadIds = async ({ agent }) => ({
  organiserId: (await agent.list('appointments'))[0].organiserId,
  assigneeId: (await agent.list('requests'))[0].assigneeId,
});

test('open appointments and requests follow an agent to another team', async ({
  company,
}) => {
  const {
    manager,
    agent,
    south,
    otherSupervisor: { id },
  } = company;
  await createOpenRecords(company);

  await manager.edit('users', agent.id, { teamId: south.id });

  expect(await readLeadIds(company)).toEqual({
    organiserId: id,
    assigneeId: id,
  });
});

test('open appointments and requests go to a team’s new supervisor', async ({
  company,
}) => {
  const {
    manager,
    north,
    otherSupervisor: { id },
  } = company;
  await createOpenRecords(company);

  await manager.edit('teams', north.id, { supervisorId: id });

  expect(await readLeadIds(company)).toEqual({
    organiserId: id,
    assigneeId: id,
  });
});

test('a demoted supervisor loses their team and its open records', async ({
  company,
}) => {
  const { manager, supervisor, north } = company;
  await createOpenRecords(company);

  await manager.edit('users', supervisor.id, { role: 'agent' });

  expect((await manager.read(`/teams/${north.id}`)).supervisorId).toBeNull();
  expect(await readLeadIds(company)).toEqual({
    organiserId: manager.id,
    assigneeId: null,
  });
});

test('an archived team keeps its past figures', async ({ company }) => {
  const { manager, agent, north, south } = company;
  await inspect(company, { date: '2027-03-02' });
  await manager.edit('users', agent.id, { teamId: south.id });

  await manager.edit('teams', north.id, { active: false });

  const { quality } = await manager.read(
    `/insights?from=2027-03-01&to=${TODAY}&teamId=${north.id}`,
  );
  expect(quality).toMatchObject({ count: 1, score: 80 });
});

test('an archived team takes no new member', async ({
  company: { manager, outsider, north },
}) => {
  await manager.edit('teams', north.id, { active: false });

  const { body } = await manager.patch(`/users/${outsider.id}`, {
    teamId: north.id,
  });

  expect(body.error.fields).toEqual({ teamId: 'team_archived' });
});

test('a staff number that differs only by leading zeros is refused', async ({
  company: { manager, agent, colleague },
}) => {
  await manager.edit('users', agent.id, { staffNumber: '007' });

  const responses = [
    await manager.patch(`/users/${colleague.id}`, { staffNumber: '7' }),
    await manager.post('/users', {
      login: 'b.kim',
      displayName: 'Bo Kim',
      staffNumber: '07',
    }),
  ];

  expect(responses.map(({ body }) => body.error.fields.staffNumber)).toEqual([
    'taken',
    'taken',
  ]);
});

test('a person with a stored duplicate staff number stays editable', async ({
  server,
  company: { manager, agent, colleague },
}) => {
  await server.pool.query(
    `update users set staff_number = '7', staff_number_key = '7' where id = any ($1)`,
    [[agent.id, colleague.id]],
  );

  const { status } = await manager.patch(`/users/${agent.id}`, {
    staffNumber: '7',
    phone: '06 39 98 00 09',
  });

  expect(status).toBe(200);
});
