import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { upgradeWorkTime } from '@tidyround/domain/interventions/upgrade';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getBackupDirectory, readSnapshotJson } from '../formats/snapshot.js';
import { clientFor } from '../support/client.js';
import { START, startServer } from '../support/server.js';

const { tokens, recordsByEntity } = readSnapshotJson('1', 'manager');
const [{ id: templateId, agentIds, createdBy }] = recordsByEntity.interventions;

// Visits of one agent in January, each planned 08:00–10:00 UTC, as 1.0 stored them.
const VISITS = {
  short: { day: 4, events: 'start 08:00, stop 08:10' },
  paused: { day: 5, events: 'start 08:00, pause 08:30', status: 'paused' },
  long: { day: 6, events: 'start 08:00, stop 21:00', flags: ['over_plan'] },
  outer: {
    day: 7,
    events: 'start 08:00, pause 09:00, resume 09:30, stop 11:00',
  },
  inner: { day: 7, events: 'start 08:40, stop 10:00' },
  corrected: { day: 8, events: 'start 08:00, stop 10:00', correctedMin: 180 },
  following: { day: 8, events: 'start 10:00, stop 12:00' },
  forgotten: {
    day: 9,
    events: 'start 08:05',
    status: 'in_progress',
    correctedMin: 80,
  },
  entered: { day: 10, correctedMin: 115 },
};

const getDate = ({ day }) => `2027-01-${String(day).padStart(2, '0')}`;

const buildWorkTime = name => {
  const { events, flags = [], correctedMin } = VISITS[name];
  const date = getDate(VISITS[name]);
  const correction = {
    id: 'correction',
    workedMin: correctedMin,
    reason: 'Agreed',
    at: `${date}T22:00:00.000Z`,
    by: createdBy,
  };
  return {
    id: `${name}_${agentIds[0]}`,
    date,
    events: (events?.split(', ') ?? []).map(text => {
      const [type, time] = text.split(' ');
      return { id: text, type, at: `${date}T${time}:00.000Z` };
    }),
    flags,
    corrections: correctedMin ? [correction] : [],
  };
};

const insertVisits = async pool => {
  const copyTemplate = (table, idColumn, columns) =>
    pool.query(
      `insert into ${table} select copy.*
       from ${table} t, jsonb_populate_record(t, $2) copy where t.${idColumn} = $1`,
      [templateId, columns],
    );
  for (const [name, visit] of Object.entries(VISITS)) {
    const { status = 'done' } = visit;
    const date = getDate(visit);
    const settledOn = status === 'done' ? date : null;
    await copyTemplate('interventions', 'id', {
      id: name,
      date,
      status,
      planned_start: `${date}T08:00Z`,
      planned_end: `${date}T10:00Z`,
      settled_on: settledOn,
    });
    await copyTemplate('work_times', 'intervention_id', {
      ...buildWorkTime(name),
      intervention_id: name,
      settled_on: settledOn,
    });
  }
};

let server, manager;

beforeAll(async () => {
  server = await startServer({
    backupDirectory: getBackupDirectory('1'),
    beforeMigration: insertVisits,
  });
  manager = clientFor(server, tokens);
});

afterAll(() => server.stop());

test.for([
  ['short', 10, [], false],
  ['paused', 30, [], false],
  ['long', 780, ['over_plan'], true],
  ['outer', 130, ['overlap'], true],
  ['inner', 50, ['overlap'], true],
  ['corrected', 180, ['overlap'], false],
  ['following', 60, ['overlap'], true],
  ['forgotten', 80, [], false],
  ['entered', 115, [], false],
])(
  'the %s entry of 1.0 counts %i minutes, with the flags %j',
  async ([name, workedMin, flags, needsReview]) => {
    const workTime = await manager.read(`/work-times/${name}_${agentIds[0]}`);
    expect(workTime.workedMin).toBe(workedMin);
    expect(getCountedTime(workTime, START)).toMatchObject({
      workedMin,
      flags,
      needsReview,
    });
  },
);

test('a visit whose forgotten clock was corrected is done', async () => {
  expect(await manager.read('/interventions/forgotten')).toMatchObject({
    status: 'done',
    outcome: 'done',
    endedAt: '2027-01-09T09:25:00.000Z',
  });
});

test('a new device receives the old entries that are unresolved', async () => {
  const { changes } = await manager.read('/sync');
  const names = changes['work-times']
    .map(({ interventionId }) => interventionId)
    .filter(name => name in VISITS);
  expect(names.sort()).toEqual([
    'following',
    'inner',
    'long',
    'outer',
    'paused',
  ]);
});

test('a corrected entry that a device cached stays reviewed', () => {
  const cached = upgradeWorkTime({
    ...buildWorkTime('forgotten'),
    flags: ['off_crew'],
  });
  expect(getCountedTime(cached, START)).toMatchObject({
    workedMin: 80,
    clock: 'stopped',
    needsReview: false,
  });
});
