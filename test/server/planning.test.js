import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const visitsOf = async (person, from, to = from) =>
  (await person.read(`/visits?from=${from}&to=${to}`)).items;

/** March's visits, as "day start", with the state of those that are not planned. */
const march = async person =>
  (await visitsOf(person, '2027-03-01', '2027-03-31')).map(
    ({ date, start, state }) =>
      `${date.slice(8)} ${start} ${state}`.replace(' planned', ''),
  );

const change = (person, { id }, scope, on, fields) =>
  person.patch(`/assignments/${id}`, {
    ...{ scope, on, newId: randomUUID() },
    ...fields,
  });

const titlesFor = async person =>
  (await person.list('notifications')).map(({ title }) => title);

const CANCEL = { cancelled: true, cancelReason: 'Site closed' };

test('06:00 stays 06:00 in Paris across the clock change', async ({
  company: { plan, agent },
}) => {
  await plan({ date: '2027-03-22', start: '06:00', weeklyRepeat: true });
  await plan({
    date: '2027-03-27',
    start: '22:00',
    end: '06:00',
    endsNextDay: true,
  });

  const visits = await visitsOf(agent, '2027-03-22', '2027-03-29');
  expect(visits.map(({ startsAt, endsAt }) => [startsAt, endsAt])).toEqual([
    ['2027-03-22T05:00:00.000Z', '2027-03-22T09:00:00.000Z'],
    ['2027-03-27T21:00:00.000Z', '2027-03-28T04:00:00.000Z'],
    ['2027-03-29T04:00:00.000Z', '2027-03-29T08:00:00.000Z'],
  ]);
});

test('a moved day follows later edits of the series, and ends with it', async ({
  company: { plan, supervisor },
}) => {
  const series = await plan({ weeklyRepeat: true });
  await change(supervisor, series, 'day', '2027-03-18', { date: '2027-03-19' });
  await change(supervisor, series, 'following', '2027-03-11', {
    start: '07:00',
  });
  expect(await march(supervisor)).toEqual([
    '04 08:00',
    '11 07:00',
    '19 07:00',
    '25 07:00',
  ]);

  await change(supervisor, series, 'following', '2027-03-11', CANCEL);
  expect(await march(supervisor)).toEqual([
    '04 08:00',
    '11 07:00 cancelled',
    '19 07:00 cancelled',
    '25 07:00 cancelled',
  ]);

  await change(supervisor, series, 'following', TODAY, {
    repeatUntil: '2027-03-10',
  });
  expect(await march(supervisor)).toEqual(['04 08:00']);
});

test('every other week keeps its rhythm when split in a week off', async ({
  company: { plan, supervisor },
}) => {
  const series = await plan({
    weeklyRepeat: true,
    weekdays: [1],
    everyWeeks: 2,
  });
  await change(supervisor, series, 'following', '2027-03-15', {
    start: '09:00',
  });
  expect(await march(supervisor)).toEqual(['08 08:00', '22 09:00']);
});

test('past days and started visits never change', async ({
  server,
  company: { plan, supervisor, agent },
}) => {
  const series = await plan({ weeklyRepeat: true });
  server.clock.set('2027-03-11T07:00:00Z');
  await agent.create('interventions', {
    assignmentId: series.id,
    date: '2027-03-11',
  });

  const reasonOn = async on =>
    (await change(supervisor, series, 'day', on, { end: '11:00' })).body.error
      .reason;
  expect(await reasonOn(TODAY)).toBe('visit_past');
  expect(await reasonOn('2027-03-11')).toBe('visit_started');

  await change(supervisor, series, 'following', TODAY, { start: '09:00' });
  expect(await march(supervisor)).toEqual([
    '04 08:00 missed',
    '11 08:00 in_progress',
    '18 09:00',
    '25 09:00',
  ]);
});

test('editing a series on the evening of a missed visit leaves it missed', async ({
  server,
  company: { plan, supervisor },
}) => {
  const series = await plan({
    weeklyRepeat: true,
    weekdays: [4, 5],
    repeatUntil: '2027-03-11',
  });
  server.clock.set('2027-03-05T18:00:00Z');
  await change(supervisor, series, 'following', '2027-03-05', { end: '11:00' });
  expect(await march(supervisor)).toEqual([
    '04 08:00 missed',
    '05 08:00 missed',
    '11 08:00',
  ]);
});

test('a weekday added after its slot has ended is not missed', async ({
  server,
  company: { plan, supervisor },
}) => {
  const series = await plan({ weeklyRepeat: true, repeatUntil: '2027-03-11' });
  server.clock.set('2027-03-05T18:00:00Z');
  await change(supervisor, series, 'following', '2027-03-05', {
    weekdays: [4, 5],
  });
  expect(await march(supervisor)).toEqual([
    '04 08:00 missed',
    '05 08:00',
    '11 08:00',
  ]);
});

test('restoring a series leaves a separately cancelled visit cancelled', async ({
  company: { plan, supervisor },
}) => {
  const series = await plan({ weeklyRepeat: true });
  await change(supervisor, series, 'day', '2027-03-18', { start: '07:00' });
  await change(supervisor, series, 'day', '2027-03-25', {
    ...CANCEL,
    cancelReason: 'Public holiday',
  });
  await change(supervisor, series, 'following', '2027-03-11', CANCEL);
  await change(supervisor, series, 'following', '2027-03-11', {
    cancelled: false,
  });
  expect(await march(supervisor)).toEqual([
    '04 08:00',
    '11 08:00',
    '18 07:00',
    '25 08:00 cancelled',
  ]);
});

test('those added, kept and taken off are each told once', async ({
  company: { plan, manager, agent, colleague, outsider },
}) => {
  const series = await plan({
    weeklyRepeat: true,
    agentIds: [agent.id, colleague.id],
  });
  await change(manager, series, 'following', '2027-03-11', {
    agentIds: [colleague.id, outsider.id],
  });
  await change(manager, series, 'day', '2027-03-18', CANCEL);

  expect(await titlesFor(agent)).toEqual([
    'New assignment',
    'You were taken off an assignment',
  ]);
  expect(await titlesFor(colleague)).toEqual([
    'New assignment',
    'Assignment changed',
    'Visit cancelled',
  ]);
  expect(await titlesFor(outsider)).toEqual([
    'New assignment',
    'Visit cancelled',
  ]);
  expect(await march(agent)).toEqual(['04 08:00']);
});

test('a notification of new weekdays names the first visit on them', async ({
  company: { plan, supervisor, agent },
}) => {
  const series = await plan({ weeklyRepeat: true });
  await change(supervisor, series, 'following', '2027-03-11', {
    weekdays: [1],
  });
  expect(await agent.list('notifications')).toContainEqual(
    expect.objectContaining({
      body: 'Harbour Point · from Monday 15 March, 08:00–10:00',
    }),
  );
});

test('a supervisor adds and removes only their own agents and themselves', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor, agent, outsider } = company;
  const shared = await company.plan(
    { agentIds: [agent.id, outsider.id] },
    manager,
  );
  const statusOf = async (person, ...crew) => {
    const agentIds = crew.map(({ id }) => id);
    return (await person.patch(`/assignments/${shared.id}`, { agentIds }))
      .status;
  };

  expect(await statusOf(agent, agent)).toBe(403);
  expect(await statusOf(supervisor, agent)).toBe(403);
  expect(await statusOf(supervisor, outsider, otherSupervisor)).toBe(403);
  expect(await statusOf(supervisor, outsider, supervisor)).toBe(200);
  expect(await statusOf(otherSupervisor, supervisor)).toBe(200);
  expect(await statusOf(otherSupervisor, supervisor, outsider)).toBe(404);
});

test('two offline edits of one day merge, and the older loses a shared field', async ({
  company: { plan, manager, supervisor },
}) => {
  const series = await plan({ weeklyRepeat: true });
  const offline = (person, updatedAt, fields, base) =>
    change(person, series, 'day', '2027-03-11', { ...fields, base, updatedAt });
  const earlier = series.updatedAt;

  await offline(manager, undefined, { start: '07:00' }, { start: '08:00' });
  await offline(supervisor, earlier, { end: '11:00' }, { end: '10:00' });
  const lost = await offline(
    supervisor,
    earlier,
    { start: '09:00' },
    { start: '08:00' },
  );

  expect(lost.status).toBe(409);
  expect(await visitsOf(manager, '2027-03-11')).toMatchObject([
    { start: '07:00', end: '11:00' },
  ]);
});

test('a one-off keeps its visit when it is moved and then made to repeat', async ({
  company: { plan, supervisor },
}) => {
  const { id } = await plan({ date: '2027-03-19' });
  await supervisor.edit('assignments', id, { date: '2027-03-12' });
  await supervisor.edit('assignments', id, { weeklyRepeat: true });

  const visits = await visitsOf(supervisor, TODAY, '2027-03-31');
  expect(await march(supervisor)).toEqual(['12 08:00', '19 08:00', '26 08:00']);
  expect(visits[0].id).toBe(`${id}_2027-03-19`);
  expect(new Set(visits.map(visit => visit.id)).size).toBe(3);
});

test.for([
  [{ scope: undefined, start: '07:00' }, { scope: 'required' }],
  [{ newId: undefined, start: '07:00' }, { newId: 'required' }],
  [{ on: '2027-03-12', start: '07:00' }, { on: 'no_visit' }],
  [{ end: '07:00' }, { end: 'end_not_after_start' }],
  [{ endsNextDay: true }, { end: 'shift_too_long' }],
  [{ date: '2027-03-03' }, { date: 'day_is_past' }],
  [{ weekdays: [1] }, { weekdays: 'series_only' }],
  [{ cancelled: true, cancelReason: ' ' }, { cancelReason: 'required' }],
  [{ scope: 'following', weekdays: [] }, { weekdays: 'required' }],
  [{ scope: 'following', date: '2027-03-12' }, { date: 'one_day_only' }],
  [
    { scope: 'following', repeatUntil: TODAY },
    { repeatUntil: 'before_first_day' },
  ],
])('the edit %j is refused with %j', async ([fields, codes], { company }) => {
  const { plan, supervisor } = company;
  const series = await plan({ weeklyRepeat: true });
  const answer = await change(supervisor, series, 'day', '2027-03-11', fields);

  expect([answer.status, answer.body.error.fields]).toEqual([400, codes]);
  expect(await supervisor.list('assignments')).toEqual([series]);
});

test('a period is needed, runs forwards and lasts at most a year', async ({
  company: { agent },
}) => {
  const faultOf = async query =>
    (await agent.get(`/visits?${query}`)).body.error.fields;
  expect(await faultOf('from=2027-03-04')).toEqual({ to: 'required' });
  expect(await faultOf('from=2027-03-04&to=2027-03-03')).toEqual({
    to: 'before_first_day',
  });
  expect(await faultOf('from=2027-03-04&to=2029-03-04')).toEqual({
    to: 'period_too_long',
  });
});
