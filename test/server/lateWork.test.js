import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createCompany } from '../support/company.js';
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

describe.for(EDITS)('after %s went to someone else', ([, planned, scope]) => {
  let agent, colleague, supervisor, completionResponse;

  test.beforeAll(async ({ server }) => {
    server.clock.set(at('22:00'));
    const company = await createCompany(server);
    ({ agent, colleague, supervisor } = company);
    server.clock.set(at('07:00'));
    const assignment = await company.plan(planned);
    await supervisor.edit('assignments', assignment.id, {
      ...scope,
      newId: randomUUID(),
      agentIds: [colleague.id],
    });
    server.clock.set(at('22:00'));

    const awa = tapsOnVisit(agent, assignment);
    await awa.start('08:00');
    completionResponse = await awa.complete('09:50');
    await agent.create('reports', { title: 'Leak', interventionId: awa.id });
  });

  test('a completion is accepted without changing the crew', () => {
    expect(completionResponse.body).toMatchObject({
      status: 'done',
      agentIds: [colleague.id],
    });
  });

  test('a report is accepted and flagged', async () => {
    expect(await supervisor.list('reports')).toMatchObject([
      { flags: ['off_crew'] },
    ]);
  });

  test('time is accepted and flagged', async () => {
    expect(await hoursToday(supervisor)).toMatchObject([
      { userId: agent.id, plannedMin: 0, workedMin: 110, flags: ['off_crew'] },
      { userId: colleague.id, plannedMin: 120, workedMin: 0, flags: [] },
    ]);
  });

  test('the lead is asked to review the hours', async () => {
    expect(await workNoticesOf(supervisor)).toContain(
      'Hours to review: Awa Diallo · Harbour Point · Thursday 4 March',
    );
  });
});

describe.for(EDITS)('after %s was cancelled', ([, planned, scope]) => {
  let agent, leadStartResponse, completionResponse;

  test.beforeAll(async ({ server }) => {
    server.clock.set(at('22:00'));
    const company = await createCompany(server);
    const { supervisor, plan } = company;
    agent = company.agent;
    server.clock.set(at('07:00'));
    const assignment = await plan(planned);
    await supervisor.edit('assignments', assignment.id, {
      ...scope,
      newId: randomUUID(),
      cancelled: true,
      cancelReason: 'Site closed',
    });
    server.clock.set(at('22:00'));
    leadStartResponse = await tapsOnVisit(supervisor, assignment).start(
      '08:00',
    );

    const awa = tapsOnVisit(agent, assignment);
    await awa.start('08:00');
    completionResponse = await awa.complete('10:00');
  });

  test('a lead cannot start it', () => {
    expect(leadStartResponse.status).toBe(409);
  });

  test('a completion leaves it cancelled', () => {
    expect(completionResponse.body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Site closed',
    });
  });

  test('time is accepted and flagged', async () => {
    expect(await hoursToday(agent)).toMatchObject([
      { plannedMin: 0, workedMin: 120, flags: ['cancelled'] },
    ]);
  });
});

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
