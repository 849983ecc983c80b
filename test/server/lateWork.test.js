import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { test, timeOf, workNoticesOf } from '../support/work.js';

const hoursToday = async person =>
  (await person.read(`/hours?from=${TODAY}&to=${TODAY}`)).items;

const EDITS = [
  ['a one-off', { weeklyRepeat: false }, {}],
  ['one day of a series', { weeklyRepeat: true }, { scope: 'day', on: TODAY }],
  [
    'the rest of a series',
    { weeklyRepeat: true, date: '2027-02-25' },
    { scope: 'following', on: TODAY },
  ],
];

test.for(EDITS)(
  'time and a report are accepted and flagged after %s went to someone else',
  async ([, planned, scope], { server, company }) => {
    server.clock.set(at('07:00'));
    const { agent, colleague, supervisor, plan } = company;
    const assignment = await plan(planned);
    await supervisor.edit('assignments', assignment.id, {
      ...scope,
      newId: randomUUID(),
      agentIds: [colleague.id],
    });
    server.clock.set(at('22:00'));

    const awa = tapsOnVisit(agent, assignment);
    await awa.start('08:00');
    expect((await awa.complete('09:50')).body).toMatchObject({
      status: 'done',
      agentIds: [colleague.id],
    });
    await agent.create('reports', { title: 'Leak', interventionId: awa.id });

    expect(await supervisor.list('reports')).toMatchObject([
      { flags: ['off_crew'] },
    ]);
    expect(await hoursToday(supervisor)).toMatchObject([
      { userId: agent.id, plannedMin: 0, workedMin: 110, flags: ['off_crew'] },
      { userId: colleague.id, plannedMin: 120, workedMin: 0, flags: [] },
    ]);
    expect(await workNoticesOf(supervisor)).toContain(
      'Hours to review: Awa Diallo · Harbour Point · Thursday 4 March',
    );
  },
);

test.for(EDITS)(
  'time is accepted and flagged after %s was cancelled',
  async (
    [, planned, scope],
    { server, company: { agent, supervisor, plan } },
  ) => {
    server.clock.set(at('07:00'));
    const assignment = await plan(planned);
    await supervisor.edit('assignments', assignment.id, {
      ...scope,
      newId: randomUUID(),
      cancelled: true,
      cancelReason: 'Site closed',
    });
    server.clock.set(at('22:00'));
    expect(
      (await tapsOnVisit(supervisor, assignment).start('08:00')).status,
    ).toBe(409);

    const awa = tapsOnVisit(agent, assignment);
    await awa.start('08:00');
    expect((await awa.complete('10:00')).body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Site closed',
    });
    expect(await hoursToday(agent)).toMatchObject([
      { plannedMin: 0, workedMin: 120, flags: ['cancelled'] },
    ]);
  },
);

test.for([
  ['08:00', '10:00', '2027-03-01', '23:59', ['outside_times']],
  ['08:00', '10:00', '2027-03-02', '00:00', []],
  ['08:00', '10:00', '2027-03-02', '23:59', []],
  ['08:00', '10:00', '2027-03-03', '00:00', ['outside_times']],
  ['01:00', '03:00', '2027-03-01', '22:59', ['outside_times']],
  ['01:00', '03:00', '2027-03-01', '23:00', []],
  ['22:00', '02:00', '2027-03-03', '23:59', []],
])(
  'a visit of 2 March, %s–%s, started on %s at %s has the flags %j',
  async ([start, end, day, time, flags], { company: { agent, plan } }) => {
    const date = '2027-03-02';
    const assignment = await plan({
      date,
      start,
      end,
      endsNextDay: end < start,
    });
    await tapsOnVisit(agent, assignment, date).start(time, day);
    expect(await timeOf(agent)).toEqual({ events: [`start ${time}`], flags });
  },
);
