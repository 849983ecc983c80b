import { describe, expect } from 'vitest';
import { missingStarts } from '../../server/jobs/missingStarts.js';
import { test as base } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';

const test = base.extend({
  /** Awa and Jo are planned from 08:00 to 10:00. It is 08:20, and only Awa has started. */
  assignment: [
    async ({ server, company: { plan, agent, colleague } }, provide) => {
      const assignment = await plan({ agentIds: [agent.id, colleague.id] });
      server.clock.set(at('08:20'));
      await tapsOnVisit(agent, assignment).start('08:00');
      await provide(assignment);
    },
    { auto: true },
  ],

  setCrew: ({ assignment, company: { manager } }, provide) =>
    provide((...crew) =>
      manager.edit('assignments', assignment.id, {
        agentIds: crew.map(({ id }) => id),
      }),
    ),
});

const readAttendance = async reader => {
  const { items } = await reader.read(`/visits?from=${TODAY}&to=${TODAY}`);
  return items[0].attendance;
};

const readStates = async reader =>
  (await readAttendance(reader)).map(({ state }) => state);

describe('when one of a crew has started', () => {
  test('the other has no start', async ({
    company: { supervisor, agent, colleague },
  }) => {
    expect(await readAttendance(supervisor)).toEqual([
      { userId: agent.id, state: 'started' },
      { userId: colleague.id, state: 'no_start' },
    ]);
  });

  test('the other has missed the visit once it ends', async ({
    server,
    company: { supervisor },
  }) => {
    server.clock.set(at('10:00'));

    expect(await readStates(supervisor)).toEqual(['started', 'missed']);
  });

  test.for([
    ['08:30', 'to_cover'],
    ['10:00', 'absent'],
  ])(
    'at %s the other’s accepted absence is %s',
    async (
      [time, expectedState],
      { server, company: { supervisor, colleague } },
    ) => {
      await supervisor.create('requests', {
        type: 'absence',
        subject: 'Time off',
        firstDay: TODAY,
        lastDay: TODAY,
        onBehalfOf: colleague.id,
        outcome: 'accepted',
      });
      server.clock.set(at(time));

      expect(await readStates(supervisor)).toEqual(['started', expectedState]);
    },
  );

  test('the supervisor is notified once, with the other’s name', async ({
    server,
    company: { supervisor },
  }) => {
    await missingStarts.run(server.context);
    await missingStarts.run(server.context);

    expect(await supervisor.list('notifications')).toMatchObject([
      {
        title: 'No start received',
        body: 'Jo Okafor · Harbour Point · Thursday 4 March, 08:00',
      },
    ]);
  });

  test('an agent reads only their own attendance', async ({
    company: { agent },
  }) => {
    expect(await readAttendance(agent)).toEqual([
      { userId: agent.id, state: 'started' },
    ]);
  });
});

describe('a replacement on a started visit', () => {
  test('joins the crew of its intervention', async ({
    setCrew,
    company: { agent, outsider },
  }) => {
    await setCrew(agent, outsider);

    expect(await outsider.list('interventions')).toMatchObject([
      { agentIds: [agent.id, outsider.id] },
    ]);
  });

  test.for([
    ['08:30', 'planned'],
    ['08:40', 'no_start'],
  ])(
    'who was added at 08:20 is, at %s, %s',
    async (
      [time, expectedState],
      { server, setCrew, company: { agent, outsider } },
    ) => {
      await setCrew(agent, outsider);
      server.clock.set(at(time));

      expect(await readStates(outsider)).toEqual([expectedState]);
    },
  );

  test('cannot displace someone who has started', async ({
    setCrew,
    company: { colleague, outsider },
  }) => {
    await expect(setCrew(colleague, outsider)).rejects.toThrow('visit_started');
  });

  test('has not missed a visit that had already ended', async ({
    server,
    setCrew,
    company: { manager, agent, colleague, outsider },
  }) => {
    server.clock.set(at('11:00'));

    await setCrew(agent, colleague, outsider);

    expect(await readStates(manager)).toEqual(['started', 'missed', 'planned']);
  });
});
