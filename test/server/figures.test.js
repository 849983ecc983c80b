import { randomUUID } from 'node:crypto';
import readExcelFile from 'read-excel-file/node';
import { describe, expect } from 'vitest';
import { accepted } from '../support/client.js';
import {
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  WEEK,
  readClientPdfText,
  readCsvRows,
  readEntries,
  readTotals,
  runBeforeWeek,
  workVisit,
} from '../support/figures.js';
import { at, tapsOn, tapsOnVisit } from '../support/taps.js';
import { test as workTest } from '../support/work.js';

const test = workTest.extend({
  planAhead: ({ server, company }, provide) =>
    provide(fields => runBeforeWeek(server, () => company.plan(fields))),

  depot: async ({ company: { manager } }, provide) => {
    const { id } = await manager.create('sites', { name: 'Depot' });
    await provide({ siteId: id, sectorId: id });
  },
});

const sumNumbers = numbers =>
  numbers.reduce((total, value) => total + value, 0);

/** The worked minutes of `query` in /hours, its CSV and /insights. */
const readWorkedMinutes = async (reader, query = WEEK) => {
  const entries = await readEntries(reader, query);
  const rows = await readCsvRows(reader, query);
  return {
    hours: sumNumbers(entries.map(({ workedMin }) => workedMin)),
    csv: sumNumbers(rows.map(row => Number(row['Worked (min)']))),
    insights: (await readTotals(reader, query)).workedMin,
  };
};

const buildExpectedMinutes = minutes => ({
  hours: minutes,
  csv: minutes,
  insights: minutes,
});

const enterHours = ({ supervisor, agent }, assignment, fields) =>
  supervisor.create('work-times', {
    userId: agent.id,
    assignmentId: assignment.id,
    date: assignment.date,
    reason: 'Forgot to start',
    ...fields,
  });

describe('a clock that runs 08:00–11:30 through a visit entered as 10:00–11:30', () => {
  test.beforeEach(async ({ company, planAhead, depot }) => {
    const next = await planAhead({ ...depot, start: '10:00', end: '11:30' });
    await workVisit(
      company.agent,
      await planAhead(),
      THURSDAY,
      '08:00',
      '11:30',
    );
    await enterHours(company, next, {
      startedAt: at('10:00'),
      endedAt: at('11:30'),
    });
  });

  test('counts 210 minutes', async ({ company: { manager } }) => {
    const [, people] = await readExcelFile(
      await manager.read(`/hours?${WEEK}&format=xlsx`),
    );

    expect(await readWorkedMinutes(manager)).toEqual(buildExpectedMinutes(210));
    expect(people.data.map(row => row[4])).toEqual(['Worked (min)', 210]);
  });

  test('counts 120 at the first site, when only that site is asked for', async ({
    company: { manager, site },
  }) => {
    expect(
      await readWorkedMinutes(manager, `${WEEK}&siteId=${site.id}`),
    ).toEqual(buildExpectedMinutes(120));
  });

  test('leaves only the tapped entry to review', async ({
    company: { manager },
  }) => {
    expect(await readEntries(manager)).toMatchObject([
      { presence: 'declared', flags: ['overlap'], needsReview: true },
      { presence: 'entered', flags: ['overlap'], needsReview: false },
    ]);
  });

  test('can be accepted by the workTimeId of its entry', async ({
    company: { supervisor },
  }) => {
    const [{ workTimeId }] = await readEntries(supervisor);
    await supervisor.edit('work-times', workTimeId, { reviewed: true });

    expect(await readEntries(supervisor)).toMatchObject([
      { workTimeId, needsReview: false },
      { needsReview: false },
    ]);
  });
});

test('a night that overlaps the next day’s visit counts once, day by day', async ({
  company: { manager, agent },
  planAhead,
}) => {
  const night = tapsOnVisit(
    agent,
    await planAhead({
      date: MONDAY,
      start: '22:00',
      end: '02:00',
      endsNextDay: true,
    }),
    MONDAY,
  );
  const early = await planAhead({
    date: TUESDAY,
    start: '01:00',
    end: '03:00',
  });
  await accepted(night.start('22:00'));
  await accepted(night.complete('02:00', { updatedAt: at('02:00', TUESDAY) }));
  await workVisit(agent, early, TUESDAY, '01:00', '03:00');

  expect([
    await readWorkedMinutes(manager, `from=${MONDAY}&to=${MONDAY}`),
    await readWorkedMinutes(manager, `from=${TUESDAY}&to=${TUESDAY}`),
  ]).toEqual([buildExpectedMinutes(180), buildExpectedMinutes(120)]);
});

test('a clock that is running at another site takes its minutes from a finished visit', async ({
  company: { manager, agent, site },
  planAhead,
  depot,
}) => {
  const finished = await planAhead({ start: '19:00', end: '21:00' });
  const running = await planAhead({ ...depot, start: '20:30', end: '23:00' });
  await workVisit(agent, finished, THURSDAY, '19:00', '21:00');
  await accepted(tapsOnVisit(agent, running).start('20:30'));

  expect([
    await readWorkedMinutes(manager, `${WEEK}&siteId=${site.id}`),
    await readWorkedMinutes(manager),
  ]).toEqual([buildExpectedMinutes(90), buildExpectedMinutes(180)]);
});

test('five simultaneous 10-hour jobs dated 40 days back count 10 hours, all to review', async ({
  company: { manager, agent, place },
}) => {
  const date = '2027-01-23';
  for (let index = 0; index < 5; index += 1) {
    const { id } = await agent.create('interventions', {
      ...place,
      adHoc: true,
      description: `Job ${index}`,
      updatedAt: at('07:00', date),
    });
    await accepted(
      tapsOn(agent, id).resume('08:00', { updatedAt: at('08:00', date) }),
    );
    await accepted(
      tapsOn(agent, id).complete('18:00', { updatedAt: at('18:00', date) }),
    );
  }

  const query = `from=${date}&to=${date}`;
  expect(await readWorkedMinutes(manager, query)).toEqual(
    buildExpectedMinutes(600),
  );
  expect(await readEntries(manager, query)).toMatchObject(
    Array(5).fill({ needsReview: true }),
  );
});

test('zero minutes entered on a missed visit leave it missed', async ({
  company,
  planAhead,
}) => {
  const { manager, site } = company;
  await enterHours(company, await planAhead(), { workedMin: 0 });

  expect(await readEntries(manager)).toMatchObject([
    { workedMin: 0, differenceMin: -120, presence: null },
  ]);
  expect(await readTotals(manager)).toMatchObject({ done: 0, missed: 1 });
  expect(await readClientPdfText(manager, site.id)).toContain(
    '08:00–10:00 Missed',
  );
});

test('a visit is done when one of its crew completes it after another cancels', async ({
  company: { manager, agent, colleague, site },
  planAhead,
}) => {
  const assignment = await planAhead({ agentIds: [agent.id, colleague.id] });
  await accepted(tapsOnVisit(agent, assignment).start('08:00'));
  await accepted(tapsOnVisit(colleague, assignment).start('08:00'));
  await accepted(tapsOnVisit(agent, assignment).cancel('08:05'));
  await accepted(tapsOnVisit(colleague, assignment).complete('10:00'));

  expect(await readTotals(manager)).toMatchObject({ done: 1, cancelled: 0 });
  expect(await readClientPdfText(manager, site.id)).toContain('Done Declared');
});

test('three 20-minute visits export as 0.3333 hours each', async ({
  company: { manager, agent },
  planAhead,
}) => {
  for (const date of [MONDAY, TUESDAY, WEDNESDAY]) {
    const assignment = await planAhead({ date, end: '08:20' });
    await workVisit(agent, assignment, date, '08:00', '08:20');
  }

  expect(await readCsvRows(manager)).toMatchObject(
    Array(3).fill({ 'Worked (h)': '0.3333' }),
  );
});

test('a crew member who never starts shows as missing, though a colleague did the visit', async ({
  company: { manager, agent, colleague },
  planAhead,
}) => {
  const assignment = await planAhead({ agentIds: [agent.id, colleague.id] });
  await workVisit(colleague, assignment, THURSDAY, '08:00', '10:00');

  expect(
    await readEntries(manager, `${WEEK}&userId=${agent.id}`),
  ).toMatchObject([
    {
      workTimeId: null,
      presence: null,
      absenceKind: null,
      differenceMin: -120,
    },
  ]);
});

describe('an accepted absence, beside a colleague’s no-show', () => {
  test.beforeEach(async ({ company, planAhead }) => {
    const { supervisor, agent, colleague } = company;
    await planAhead({ agentIds: [agent.id, colleague.id] });
    await supervisor.create('requests', {
      type: 'absence',
      absenceKind: 'paid_leave',
      subject: 'Away',
      firstDay: THURSDAY,
      lastDay: THURSDAY,
      onBehalfOf: agent.id,
      outcome: 'accepted',
    });
  });

  test('has its kind and no difference', async ({ company: { manager } }) => {
    expect(await readEntries(manager)).toMatchObject([
      { plannedMin: 120, absenceKind: 'paid_leave', differenceMin: null },
      { plannedMin: 120, absenceKind: null, differenceMin: -120 },
    ]);
  });

  test('has its kind and no difference in the CSV', async ({
    company: { manager },
  }) => {
    expect(await readCsvRows(manager)).toMatchObject([
      { Person: 'Awa Diallo', Absence: 'Paid leave', 'Difference (min)': '' },
      { Person: 'Jo Okafor', Absence: '', 'Difference (min)': '-120' },
    ]);
  });

  test('is named in the missed visit’s absentIds in Insights', async ({
    company: { manager, agent },
  }) => {
    expect(await manager.read(`/insights?${WEEK}`)).toMatchObject({
      totals: { missed: 1, differenceMin: -120 },
      missedVisits: [{ absentIds: [agent.id] }],
    });
  });
});

describe('a series entered on Thursday night with Monday as its first day', () => {
  const SERIES = { date: MONDAY, weeklyRepeat: true, weekdays: [1, 2, 5] };

  test('plans only Friday', async ({ company: { manager, site, plan } }) => {
    await plan(SERIES);

    expect(await readEntries(manager)).toMatchObject([{ date: '2027-03-05' }]);
    expect(await readTotals(manager)).toMatchObject({
      planned: 1,
      missed: 0,
      unrecorded: 2,
      plannedMin: 120,
      differenceMin: 0,
    });
    expect(await readClientPdfText(manager, site.id)).toContain(
      '1 Visits planned 0 Visits done 0 Visits missed',
    );
  });

  test('plans a past visit once time is recorded on it', async ({
    company,
  }) => {
    await enterHours(company, await company.plan(SERIES), { workedMin: 100 });

    expect(await readTotals(company.manager)).toMatchObject({
      planned: 2,
      done: 1,
      plannedMin: 240,
      differenceMin: -20,
    });
  });
});

describe('a visit that was changed before its offline start arrived', () => {
  const workAfterChange = async (
    server,
    { agent, supervisor, place, plan },
    change,
  ) => {
    const series = await runBeforeWeek(server, async () => {
      const created = await plan({ date: MONDAY, weeklyRepeat: true });
      const edit = { on: MONDAY, newId: randomUUID(), ...change };
      await supervisor.edit('assignments', created.id, edit);
      return created;
    });
    const { id } = await agent.create('interventions', {
      assignmentId: series.id,
      date: MONDAY,
      visitSnapshot: { ...place, start: '08:00', end: '10:00' },
      updatedAt: at('08:00', MONDAY),
    });
    await accepted(
      tapsOn(agent, id).complete('10:00', { updatedAt: at('10:00', MONDAY) }),
    );
  };
  const ZERO_TOTALS = { planned: 0, missed: 0, plannedMin: 0, workedMin: 0 };

  test('counts at the site where it was done, and not at the new one', async ({
    server,
    company,
    depot,
  }) => {
    const { manager, site } = company;
    await workAfterChange(server, company, { scope: 'following', ...depot });

    expect([
      await readTotals(manager, `${WEEK}&siteId=${site.id}`),
      await readTotals(manager, `${WEEK}&siteId=${depot.siteId}`),
    ]).toMatchObject([
      { done: 1, plannedMin: 120, workedMin: 120 },
      ZERO_TOTALS,
    ]);
  });

  test('counts on the day when it was done, and not on the new one', async ({
    server,
    company,
  }) => {
    const { manager } = company;
    await workAfterChange(server, company, { scope: 'day', date: TUESDAY });

    expect([
      await readTotals(manager, `from=${MONDAY}&to=${MONDAY}`),
      await readTotals(manager, `from=${TUESDAY}&to=${TUESDAY}`),
    ]).toMatchObject([{ done: 1, workedMin: 120 }, ZERO_TOTALS]);
  });
});

test('an ordinary visit’s entry spans its pause without counting it', async ({
  company: { agent, north },
  planAhead,
}) => {
  const taps = tapsOnVisit(agent, await planAhead());
  await accepted(taps.start('08:00'));
  await accepted(taps.pause('09:00'));
  await accepted(taps.resume('09:15'));
  await accepted(taps.complete('10:05'));

  expect(await readEntries(agent)).toMatchObject([
    {
      workTimeId: `${taps.id}_${agent.id}`,
      teamId: north.id,
      startedAt: at('08:00'),
      endedAt: at('10:05'),
      workedMin: 110,
      recordedMin: 110,
      presence: 'declared',
      needsReview: false,
    },
  ]);
});
