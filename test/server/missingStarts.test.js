import { expect } from 'vitest';
import { missingStarts } from '../../server/jobs/missingStarts.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const FRIDAY = '2027-03-05';

const statesOn = async (person, date) =>
  (await person.read(`/visits?from=${date}&to=${date}`)).items.map(
    ({ state }) => state,
  );

const alertsFor = async person =>
  (await person.list('notifications'))
    .filter(({ title }) => title === 'No start received')
    .map(({ body }) => body);

const runJobAt = (server, date, time) => {
  server.clock.set(`${date}T${time}:00+01:00`);
  return missingStarts.run(server.context);
};

test('a start made offline clears "No start received" when it arrives, at its own time', async ({
  server,
  company: { plan, manager, supervisor, agent },
}) => {
  const { id } = await plan({ date: FRIDAY, start: '06:00', end: '07:15' });

  await runJobAt(server, FRIDAY, '06:13');
  expect(await statesOn(supervisor, FRIDAY)).toEqual(['planned']);
  expect(await alertsFor(supervisor)).toEqual([]);

  await Promise.all([1, 2].map(() => runJobAt(server, FRIDAY, '06:15')));
  expect(await statesOn(supervisor, FRIDAY)).toEqual(['no_start']);

  await runJobAt(server, FRIDAY, '07:30');
  expect(await statesOn(supervisor, FRIDAY)).toEqual(['missed']);
  expect(await alertsFor(supervisor)).toEqual([
    'Awa Diallo · Harbour Point · Friday 5 March, 06:00',
  ]);
  expect(await alertsFor(manager)).toEqual([]);

  const { startedAt } = await agent.create('interventions', {
    assignmentId: id,
    date: FRIDAY,
    updatedAt: '2027-03-05T04:58:00.000Z',
  });
  expect(startedAt).toBe('2027-03-05T04:58:00.000Z');
  expect(await statesOn(supervisor, FRIDAY)).toEqual(['in_progress']);
});

test('backdated, started, cancelled and uncovered visits raise no alert', async ({
  server,
  company: { plan, manager, supervisor, agent, colleague },
}) => {
  await plan({ start: '06:00', end: '07:30' });
  const started = await plan();
  const cancelled = await plan({ start: '08:01' });
  await plan({ start: '08:02', agentIds: [colleague.id] });
  await agent.create('interventions', {
    assignmentId: started.id,
    date: TODAY,
  });
  await supervisor.edit('assignments', cancelled.id, {
    cancelled: true,
    cancelReason: 'Site closed',
  });
  await manager.edit('users', colleague.id, { active: false });

  await runJobAt(server, TODAY, '08:30');
  expect(await statesOn(supervisor, TODAY)).toEqual([
    'planned',
    'in_progress',
    'cancelled',
    'to_cover',
  ]);
  expect(await alertsFor(supervisor)).toEqual([]);
});

test('each supervisor of a night crew hears of their own agent after midnight', async ({
  server,
  company: { plan, manager, supervisor, otherSupervisor, agent, outsider },
}) => {
  const night = { start: '23:50', end: '03:00', endsNextDay: true };
  await plan({ ...night, agentIds: [agent.id, outsider.id] }, manager);

  await runJobAt(server, FRIDAY, '00:05');
  expect(await alertsFor(supervisor)).toEqual([
    'Awa Diallo · Harbour Point · Thursday 4 March, 23:50',
  ]);
  expect(await alertsFor(otherSupervisor)).toEqual([
    'Tom Baker · Harbour Point · Thursday 4 March, 23:50',
  ]);
});
