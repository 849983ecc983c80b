import { createHandover } from '@tidyround/domain/planning/handovers';
import { addMinutes } from '@tidyround/domain/time/dates';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { leavers } from '../../server/jobs/leavers.js';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';
import { MARCH, markAbsent, readItem } from '../support/payroll.js';
import { TODAY } from '../support/server.js';
import { at } from '../support/taps.js';
import { listNoticeBodies, listVisitField } from '../support/visits.js';

const [FRIDAY, MONDAY, MARCH_11] = ['2027-03-05', '2027-03-08', '2027-03-11'];
const WEEKLY = { weeklyRepeat: true };
const EVENING = { start: '18:00', end: '19:00' };

const test = base.extend({
  /** The supervisor gives the work of `agent` to `colleague` from Monday. */
  handOver: ({ company: { supervisor, agent, colleague } }, provide) =>
    provide(fields =>
      supervisor.create('handovers', {
        userId: agent.id,
        from: MONDAY,
        toUserId: colleague.id,
        ...fields,
      }),
    ),
  listCrews: ({ company: { manager } }, provide) =>
    provide(() => listVisitField(manager, 'agentIds', TODAY, MARCH_11)),
});

describe('a handover', () => {
  test('leaves crew-mates and earlier visits as they are', async ({
    company: { plan, manager, agent, colleague, outsider },
    handOver,
    listCrews,
  }) => {
    await plan({ ...WEEKLY, agentIds: [agent.id, outsider.id] }, manager);

    await handOver();

    expect(await listCrews()).toEqual([
      [agent.id, outsider.id],
      [colleague.id, outsider.id],
    ]);
  });

  test('keeps the absence minutes of a visit that was already covered', async ({
    server,
    company: { plan, supervisor, agent, colleague },
    handOver,
  }) => {
    const { id } = await plan(WEEKLY);
    await markAbsent(supervisor, agent, { firstDay: MARCH_11 });
    await supervisor.create('cover-requests', {
      userId: colleague.id,
      absenteeId: agent.id,
      visits: [{ assignmentId: id, date: MARCH_11 }],
    });
    server.clock.set(addMinutes(server.clock.now(), 1));

    await handOver();

    const { absenceMin } = await readItem(supervisor, MARCH, agent);
    expect(absenceMin.other).toBe(120);
  });

  test('from a past date leaves a visit that has ended', async ({
    server,
    company: { plan, agent, colleague },
    handOver,
    listCrews,
  }) => {
    await plan(WEEKLY);
    server.clock.set(at('16:00'));

    await handOver({ from: '2027-03-01' });

    expect(await listCrews()).toEqual([[agent.id], [colleague.id]]);
  });

  test('takes one-offs, and a day that was moved past its date', async ({
    company: { plan, supervisor, colleague },
    handOver,
    listCrews,
  }) => {
    const { id } = await plan(WEEKLY);
    await supervisor.edit('assignments', id, {
      scope: 'day',
      on: TODAY,
      newId: randomUUID(),
      date: MONDAY,
    });
    await plan({ ...EVENING, date: MONDAY });

    await handOver();

    expect(await listCrews()).toEqual([
      [colleague.id],
      [colleague.id],
      [colleague.id],
    ]);
  });

  test('gives a series with an exception to that person', async ({
    company: { plan, supervisor, colleague },
    handOver,
    listCrews,
  }) => {
    await plan({ ...WEEKLY, date: MONDAY });
    const { id } = await plan({ ...WEEKLY, ...EVENING, date: MONDAY });

    await handOver({
      exceptions: [{ assignmentId: id, toUserId: supervisor.id }],
    });

    expect(await listCrews()).toEqual([[colleague.id], [supervisor.id]]);
  });

  test('to nobody leaves a manager’s series for the supervisor to cover', async ({
    company: { plan, manager, supervisor },
    handOver,
  }) => {
    await plan(WEEKLY, manager);

    await handOver({ toUserId: null });

    expect(await listVisitField(supervisor, 'state', TODAY, MARCH_11)).toEqual([
      'planned',
      'to_cover',
    ]);
  });

  test('takes the open ad-hoc jobs that are due from its date', async ({
    company: { place, supervisor, agent, colleague },
    handOver,
  }) => {
    const job = {
      ...place,
      adHoc: true,
      description: 'Shampoo the carpet',
      agentIds: [agent.id],
    };
    await supervisor.create('interventions', { ...job, date: FRIDAY });
    await supervisor.create('interventions', { ...job, date: MONDAY });

    await handOver();

    expect(await colleague.list('interventions')).toMatchObject([
      { date: MONDAY, agentIds: [colleague.id] },
    ]);
  });

  test('notifies the successor once', async ({
    company: { plan, colleague },
    handOver,
  }) => {
    await plan(WEEKLY);
    await plan({ ...WEEKLY, ...EVENING });

    await handOver();

    expect(await colleague.list('notifications')).toMatchObject([
      {
        title: 'You take over from Awa Diallo',
        body: '2 assignments are yours from Monday 8 March.',
      },
    ]);
  });

  test('made offline also takes a series that was planned meanwhile', async ({
    company: { plan, manager, supervisor, agent, colleague },
    deviceOf,
  }) => {
    await plan(WEEKLY);
    const phone = await deviceOf(supervisor);
    await phone.connect(offline);
    await phone.submit(createHandover, {
      userId: agent.id,
      from: MONDAY,
      toUserId: colleague.id,
    });
    await plan({ ...WEEKLY, ...EVENING }, manager);

    await phone.connect(online);

    expect(await listNoticeBodies(agent, 'assignment.handedOver')).toEqual([
      '2 assignments leave your planning from Monday 8 March.',
    ]);
  });

  test('to another team’s agent is refused on toUserId', async ({
    company: { outsider },
    handOver,
  }) => {
    await expect(handOver({ toUserId: outsider.id })).rejects.toThrow(
      '"toUserId":"not_in_team"',
    );
  });
});

describe('a leaving date', () => {
  const isActiveAt = async (server, reader, user, time) => {
    server.clock.set(at(time, FRIDAY));
    await leavers.run(server.context);
    return (await reader.read(`/users/${user.id}`)).active;
  };

  test('puts later visits to cover', async ({
    company: { plan, manager, supervisor, agent },
  }) => {
    await plan(WEEKLY);

    await manager.edit('users', agent.id, { lastDay: TODAY });

    expect(await listVisitField(supervisor, 'state', TODAY, MARCH_11)).toEqual([
      'planned',
      'to_cover',
    ]);
  });

  test('can be given with an invitation', async ({ company: { manager } }) => {
    const fields = {
      login: randomUUID(),
      displayName: 'Ana Paz',
      lastDay: MARCH_11,
    };

    expect((await manager.create('users', fields)).lastDay).toBe(MARCH_11);
  });

  test('ends the person’s planned hours', async ({
    company: { plan, manager, agent },
  }) => {
    await plan(WEEKLY);

    await manager.edit('users', agent.id, { lastDay: TODAY });

    expect(
      (await manager.read(`/hours?from=${TODAY}&to=${MARCH_11}`)).items,
    ).toMatchObject([{ date: TODAY }]);
  });

  test('is read only by the person and their leads', async ({
    company: { manager, supervisor, otherSupervisor, agent, colleague },
  }) => {
    await manager.edit('users', agent.id, { lastDay: TODAY });

    const users = await Promise.all(
      [agent, supervisor, otherSupervisor, colleague].map(reader =>
        reader.read(`/users/${agent.id}`),
      ),
    );

    expect(users.map(({ lastDay }) => lastDay)).toEqual([
      TODAY,
      TODAY,
      undefined,
      undefined,
    ]);
  });

  test('does not show in the state that a crew-mate reads', async ({
    company: { plan, manager, agent, colleague },
  }) => {
    await plan({ date: FRIDAY, agentIds: [agent.id, colleague.id] });

    await manager.edit('users', agent.id, { lastDay: TODAY });

    expect(await listVisitField(colleague, 'state', FRIDAY)).toEqual([
      'planned',
    ]);
  });

  test('disables the account at noon on the next day', async ({
    server,
    company: { manager, agent },
  }) => {
    await manager.edit('users', agent.id, { lastDay: TODAY });

    expect(await isActiveAt(server, manager, agent, '11:45')).toBe(true);
    expect(await isActiveAt(server, manager, agent, '12:00')).toBe(false);
  });

  test('never disables the last manager', async ({
    server,
    company: { manager, hire },
  }) => {
    const otherManager = await hire('Ada Lang', 'manager');
    await manager.edit('users', otherManager.id, { lastDay: '2027-03-03' });
    await manager.edit('users', manager.id, { lastDay: TODAY });

    expect(await isActiveAt(server, manager, otherManager, '12:00')).toBe(
      false,
    );
    expect(await isActiveAt(server, manager, manager, '12:15')).toBe(true);
  });

  test('does not disable an account again once it is enabled', async ({
    server,
    company: { manager, agent },
  }) => {
    await manager.edit('users', agent.id, { lastDay: TODAY });
    await isActiveAt(server, manager, agent, '12:00');

    await manager.edit('users', agent.id, { active: true });

    expect(await isActiveAt(server, manager, agent, '12:15')).toBe(true);
  });
});
