import { expect } from 'vitest';
import { erase } from '../support/erasure.js';
import { test } from '../support/fixtures.js';
import {
  csv,
  importFile,
  importWithOptions,
  listOutcomes,
} from '../support/imports.js';

const WEEKDAYS = 'Awa Diallo,2027-03-08,06:00,08:00,Mon-Fri,';

const importPlanning = (manager, lines, options = {}) =>
  importWithOptions(
    manager,
    'planning',
    csv(
      'site,agents,date,start,end,days,until,week of the month',
      ...lines.map(line => `Harbour Point,${line}`),
    ),
    options,
  );

/** The visits of 15 to 21 March, as day of the month and start hour in Paris (UTC+1), such as "15 6h". */
const listWeekVisits = async manager => {
  const { items } = await manager.read('/visits?from=2027-03-15&to=2027-03-21');
  return items.map(
    ({ startsAt }) =>
      `${startsAt.slice(8, 10)} ${Number(startsAt.slice(11, 13)) + 1}h`,
  );
};

const FIVE_MORNINGS = ['15 6h', '16 6h', '17 6h', '18 6h', '19 6h'];

const editSeries = async (manager, changes) => {
  const [{ id }] = await manager.list('assignments');
  await manager.edit('assignments', id, {
    scope: 'following',
    on: '2027-03-17',
    newId: crypto.randomUUID(),
    ...changes,
  });
};

test.for([
  [
    'another weekday',
    'Awa Diallo,2027-03-08,06:00,08:00,Mon-Sat,',
    { days: [1, 2, 3, 4, 5] },
    [...FIVE_MORNINGS, '20 6h'],
  ],
  ['a last day', `${WEEKDAYS}2027-03-16`, { until: null }, ['15 6h', '16 6h']],
  [
    'a later first day',
    'Awa Diallo,2027-03-15,06:00,08:00,Mon-Fri,',
    undefined,
    FIVE_MORNINGS,
  ],
  [
    'one of its visits',
    'Awa Diallo,2027-03-16,06:00,08:00,,',
    undefined,
    FIVE_MORNINGS,
  ],
  [
    'a later start on one day',
    'Awa Diallo,2027-03-16,07:00,08:00,,',
    { start: '06:00' },
    FIVE_MORNINGS.with(1, '16 7h'),
  ],
  [
    'a second agent',
    `Jo Okafor & ${WEEKDAYS}`,
    { agents: 'Awa Diallo' },
    FIVE_MORNINGS,
  ],
])(
  'a series imported again with %s is not doubled',
  async ([, line, replaces, expected], { company: { manager } }) => {
    await importPlanning(manager, [WEEKDAYS]);

    const { rows } = await importPlanning(manager, [line]);

    expect(rows[0].replaces).toEqual(replaces);
    expect(listOutcomes(await importPlanning(manager, [line]))).toEqual([
      'unchanged',
    ]);
    expect(await listWeekVisits(manager)).toEqual(expected);
  },
);

test('a change applies from the chosen date', async ({
  company: { manager },
}) => {
  await importPlanning(manager, [WEEKDAYS]);
  await importPlanning(manager, [WEEKDAYS.replace('06:00', '07:00')], {
    applyFrom: '2027-03-18',
  });
  expect(await listWeekVisits(manager)).toEqual([
    '15 6h',
    '16 6h',
    '17 6h',
    '18 7h',
    '19 7h',
  ]);
});

test('an earlier first day adds only the earlier visits', async ({
  company: { manager },
}) => {
  await importPlanning(manager, [WEEKDAYS.replace('03-08', '03-18')]);
  await importPlanning(manager, [WEEKDAYS]);
  await importPlanning(manager, [WEEKDAYS]);
  expect(await listWeekVisits(manager)).toEqual(FIVE_MORNINGS);
});

test.for([
  [
    'moved to the evening',
    { start: '18:00', end: '20:00' },
    ['17 18h', '18 18h', '19 18h'],
  ],
  ['ended', { repeatUntil: '2027-03-17' }, ['17 6h']],
])(
  'the old file leaves a series that was %s, unless its row is included',
  async ([, changes, expected], { company: { manager } }) => {
    await importPlanning(manager, [WEEKDAYS]);
    await editSeries(manager, changes);

    expect(listOutcomes(await importPlanning(manager, [WEEKDAYS]))).toEqual([
      'outdated',
    ]);
    expect(await listWeekVisits(manager)).toEqual([
      '15 6h',
      '16 6h',
      ...expected,
    ]);

    await importPlanning(manager, [WEEKDAYS], { includeLines: [2] });
    expect(await listWeekVisits(manager)).toEqual(FIVE_MORNINGS);
  },
);

test('the old file does not revive a cancelled series', async ({
  company: { manager },
}) => {
  await importPlanning(manager, [WEEKDAYS]);
  await editSeries(manager, { cancelled: true, cancelReason: 'Contract lost' });
  const { added } = await importPlanning(manager, [WEEKDAYS], {
    applyFrom: '2027-05-03',
  });
  expect(added).toEqual({});
});

test('a one-off after a series has ended is added', async ({
  company: { manager },
}) => {
  await importPlanning(manager, [WEEKDAYS]);
  await editSeries(manager, { repeatUntil: '2027-03-17' });
  await importPlanning(manager, ['Awa Diallo,2027-03-19,06:00,08:00,,']);
  expect(await listWeekVisits(manager)).toEqual([
    '15 6h',
    '16 6h',
    '17 6h',
    '19 6h',
  ]);
});

test('a one-off imported again with days becomes a series', async ({
  company: { manager },
}) => {
  await importPlanning(manager, ['Awa Diallo,2027-03-15,06:00,08:00,,']);
  await importPlanning(manager, ['Awa Diallo,2027-03-15,06:00,08:00,Mon-Fri,']);
  expect(await listWeekVisits(manager)).toEqual(FIVE_MORNINGS);
});

test('a later row for an agent who was taken off is skipped, with the reason', async ({
  company: { manager, colleague },
}) => {
  await importPlanning(manager, [WEEKDAYS]);
  await editSeries(manager, { agentIds: [colleague.id] });
  const result = await importPlanning(manager, [
    WEEKDAYS.replace('03-08', '04-05'),
  ]);
  expect(listOutcomes(result)).toEqual(['outdated']);
});

test('a series with nobody on it is staffed by a later file', async ({
  company: { manager, agent },
}) => {
  await importPlanning(manager, [WEEKDAYS.replace('Awa Diallo', '')]);
  await importPlanning(manager, [WEEKDAYS]);
  expect(await manager.list('assignments')).toMatchObject([
    { agentIds: [agent.id] },
  ]);
});

test('a monthly series is imported once', async ({ company: { manager } }) => {
  const line = 'Awa Diallo,2027-03-08,06:00,08:00,Fri,,last';
  await importPlanning(manager, [line]);
  await importPlanning(manager, [line]);
  expect(await manager.list('assignments')).toMatchObject([
    { monthlyRepeat: { everyMonths: 1, weekday: 5, ordinal: -1 } },
  ]);
});

test.for([
  ['staff number', { staffNumber: '0042' }, '42'],
  ['e-mail', { email: 'awa@example.com' }, 'AWA@example.com'],
])(
  'a new surname with the same %s is the same person',
  async ([heading, fields, cell], { company: { manager, agent } }) => {
    await manager.edit('users', agent.id, fields);
    const { added } = await importFile(
      manager,
      'people',
      csv(`name,${heading}`, `Awa Martin,${cell}`),
    );
    expect(added).toEqual({});
    expect((await manager.read(`/users/${agent.id}`)).displayName).toBe(
      'Awa Martin',
    );
  },
);

test('the old staff file does not recreate an erased person', async ({
  company: { manager, agent },
}) => {
  await erase(manager, agent);
  const result = await importFile(
    manager,
    'people',
    csv('name', 'DIALLO Awà', 'Jo Okafor'),
  );
  expect(listOutcomes(result)).toEqual(['erased', 'unchanged']);
});

test('a row that takes a team names the supervisor who loses it', async ({
  company: { manager, supervisor, north },
}) => {
  const file = csv('name,role,team', `Zoe Fox,supervisor,${north.name}`);
  const { rows } = await importFile(manager, 'people', file, '');
  expect(rows[0].accessChanges).toEqual([
    { code: 'becomes_supervisor', name: 'Zoe Fox' },
    { code: 'loses_team', name: supervisor.displayName, team: north.name },
    { code: 'leads_team', name: 'Zoe Fox', team: north.name },
  ]);
});

test('the retry of a saved import names the people who need new slips', async ({
  company: { manager },
}) => {
  const file = csv('name', 'Ana Lima', 'Jo Okafor');
  const { slips } = await importFile(manager, 'people', file);
  const { rows } = await importFile(manager, 'people', file);
  expect(rows.map(row => row.invitedId)).toEqual([slips[0].id, undefined]);
});
