import { listAmounts } from '@tidyround/domain/payroll/amounts';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { describe, expect } from 'vitest';
import { accepted } from '../support/client.js';
import { workVisit } from '../support/figures.js';
import { test } from '../support/fixtures.js';
import {
  FEBRUARY,
  JANUARY,
  MARCH,
  closeMonth,
  enterHours,
  getNonZeroAmounts,
  markAbsent,
  planTuesdays,
  readItem,
  readPayroll,
  runOnDate,
} from '../support/payroll.js';
import { readPdf } from '../support/pdf.js';
import { at, tapsOnVisit } from '../support/taps.js';

const SICK_DAY = { firstDay: '2027-02-09', absenceKind: 'sick' };

const reassignVisit = (
  server,
  { supervisor },
  assignment,
  person,
  scope = 'day',
) =>
  runOnDate(server, '2027-02-08', () =>
    supervisor.edit('assignments', assignment.id, {
      scope,
      on: '2027-02-09',
      newId: randomUUID(),
      agentIds: [person.id],
    }),
  );

test('a pause is neither worked nor night time', async ({
  server,
  company,
}) => {
  const { agent } = company;
  const date = '2027-03-02';
  const series = await planTuesdays(server, company, {
    start: '05:00',
    end: '07:00',
  });
  const taps = tapsOnVisit(agent, series, date);
  await taps.start('05:00');
  for (const [tap, time] of [
    ['pause', '05:30'],
    ['resume', '05:50'],
    ['complete', '07:00'],
  ]) {
    await accepted(taps[tap](time, { updatedAt: at(time, date) }));
  }

  expect(getNonZeroAmounts(await readItem(agent, MARCH, agent))).toEqual({
    workedMin: 100,
    nightMin: 40,
  });
});

describe('absence', () => {
  test('counts its planned visits by kind, and the other unworked ones are missed', async ({
    server,
    company,
  }) => {
    const { agent, supervisor } = company;
    const series = await planTuesdays(server, company);
    await enterHours(supervisor, series, '2027-02-02', 100);
    await markAbsent(supervisor, agent, { ...SICK_DAY, lastDay: '2027-02-16' });

    expect(
      getNonZeroAmounts(await readItem(supervisor, FEBRUARY, agent)),
    ).toEqual({ workedMin: 100, sick: 240, missedMin: 120 });
  });

  test.for(['before', 'after'])(
    'counts a visit that was covered %s it was accepted',
    async (order, { server, company }) => {
      const { agent, colleague, supervisor } = company;
      const series = await planTuesdays(server, company);
      if (order === 'before')
        await reassignVisit(server, company, series, colleague);
      await markAbsent(supervisor, agent, SICK_DAY);
      if (order === 'after')
        await reassignVisit(server, company, series, colleague);

      expect(getNonZeroAmounts(await readItem(agent, FEBRUARY, agent))).toEqual(
        { sick: 120, missedMin: 360 },
      );
    },
  );

  test('does not count a series that went to someone else for good', async ({
    server,
    company,
  }) => {
    const { agent, colleague, supervisor } = company;
    const series = await planTuesdays(server, company);
    await reassignVisit(server, company, series, colleague, 'following');
    await markAbsent(supervisor, agent, SICK_DAY);

    expect(getNonZeroAmounts(await readItem(agent, FEBRUARY, agent))).toEqual({
      missedMin: 120,
    });
  });
});

describe('an account that is disabled from 10 to 20 March', () => {
  const disableAndEnable = async (server, { manager, agent }) => {
    for (const [date, active] of [
      ['2027-03-10', false],
      ['2027-03-20', true],
    ]) {
      server.clock.set(at('12:00', date));
      await manager.edit('users', agent.id, { active });
    }
  };

  test('does not miss the visit of the 16th', async ({ server, company }) => {
    const { manager, agent } = company;
    await planTuesdays(server, company);
    await disableAndEnable(server, company);

    expect(getNonZeroAmounts(await readItem(manager, MARCH, agent))).toEqual({
      missedMin: 240,
    });
  });

  test('keeps an absence on the 16th', async ({ server, company }) => {
    const { manager, agent } = company;
    await planTuesdays(server, company);
    await markAbsent(manager, agent, { ...SICK_DAY, firstDay: '2027-03-16' });
    await disableAndEnable(server, company);

    expect(getNonZeroAmounts(await readItem(manager, MARCH, agent))).toEqual({
      sick: 120,
      missedMin: 240,
    });
  });

  test('shows that period to a lead and not to a colleague', async ({
    server,
    company,
  }) => {
    const { supervisor, colleague, agent } = company;
    await disableAndEnable(server, company);

    const path = `/users/${agent.id}`;
    expect((await supervisor.read(path)).inactivePeriods).toHaveLength(1);
    expect(await colleague.read(path)).not.toHaveProperty('inactivePeriods');
  });
});

test('rehiring a leaver adds neither missed time nor an adjustment', async ({
  server,
  company,
}) => {
  const { manager, agent } = company;
  await planTuesdays(server, company);
  await markAbsent(manager, agent, SICK_DAY);
  await manager.edit('users', agent.id, {
    lastDay: '2027-02-05',
    active: false,
  });
  await closeMonth(manager, FEBRUARY);

  await manager.edit('users', agent.id, { active: true });

  expect(await readItem(manager, MARCH, agent)).toMatchObject({
    missedMin: 0,
    adjustments: [],
  });
});

test('the review lists flagged entries, missed visits and silent phones', async ({
  server,
  company,
}) => {
  const { agent, colleague, supervisor } = company;
  const series = await planTuesdays(server, company, {
    date: '2027-02-23',
    agentIds: [agent.id, colleague.id],
  });
  await workVisit(agent, series, '2027-02-23', '08:00', '10:00');

  const { review } = await readPayroll(supervisor, FEBRUARY);

  expect(review).toMatchObject({
    entries: [{ userId: agent.id, flags: ['received_late'] }],
    missedVisits: [{ userId: colleague.id, date: '2027-02-23' }],
    silentPhones: [{ userId: colleague.id, lastContactAt: null }],
  });
});

describe('files', () => {
  const readFile = (reader, query) =>
    reader.read(`/payroll?month=${FEBRUARY}&${query}`);

  /** The sums of the minute columns of a sheet, whose first row is its headings. */
  const sumMinuteColumns = ([headings, ...rows]) =>
    headings.flatMap((heading, index) =>
      heading.endsWith('(min)')
        ? rows.reduce((sum, row) => sum + Number(row[index]), 0)
        : [],
    );

  test('the figures, the CSV, the XLSX and the timesheet agree', async ({
    server,
    company,
  }) => {
    const { agent, manager } = company;
    const depot = await manager.create('sites', { name: 'Depot' });
    await manager.create('work-contracts', {
      userId: agent.id,
      from: '2027-01-01',
      weeklyMin: 240,
    });
    await manager.edit('organizations', company.orgId, {
      fullTimeWeeklyMin: 300,
    });
    await manager.create('holidays', { date: '2027-02-06', name: 'Feast' });
    const saturdays = { date: '2027-01-30' };
    const evening = await planTuesdays(server, company, {
      ...saturdays,
      start: '20:00',
      end: '21:40',
    });
    const night = await planTuesdays(server, company, {
      ...saturdays,
      siteId: depot.id,
      sectorId: depot.id,
      start: '22:00',
      end: '02:00',
      endsNextDay: true,
    });
    await closeMonth(manager, JANUARY);
    await enterHours(manager, evening, '2027-01-30', 55);
    await enterHours(manager, evening, '2027-02-06', 101);
    await enterHours(manager, night, '2027-02-06', 240);
    await markAbsent(manager, agent, {
      firstDay: '2027-02-13',
      absenceKind: 'paid_leave',
    });

    const item = await readItem(manager, FEBRUARY, agent);
    const sheets = (
      await readExcelFile(await readFile(manager, 'format=xlsx'))
    ).map(({ data }) => data);
    for (const by of ['person', 'week']) {
      const file = await readFile(manager, `format=csv&by=${by}`);
      sheets.push(Papa.parse(String(file), { skipEmptyLines: true }).data);
    }
    const { pages } = await readPdf(
      await manager.read(`/timesheets?month=${FEBRUARY}`),
    );

    // The week has 341 worked and 19 of travel: 60 above the contract, and 60 above full time.
    expect(listAmounts(item).map(([, minutes]) => minutes)).toEqual([
      341, 281, 120, 221, 19, 60, 60, 680, 340, 0, 0, 0,
    ]);
    expect(item.adjustments.map(getNonZeroAmounts)).toEqual([
      { workedMin: 55, missedMin: -100 },
    ]);
    expect(sheets.map(sumMinuteColumns)).toEqual(
      Array(4).fill([396, 281, 120, 221, 19, 60, 60, 580, 340, 0, 0, 0]),
    );
    expect(pages).toHaveLength(1);
    expect(pages[0]).toContain(
      'Worked 5 h 41 · Night 4 h 41 · Sunday 2 h · Holiday 3 h 41 · Travel 19 min · ' +
        'Extra 1 h · Overtime 1 h · Missed 11 h 20 · Paid leave 5 h 40 ' +
        'Adjustment for January 2027 Worked +55 min · Missed −1 h 40 Employee: date and signature',
    );
  });

  test('say "Draft" until the month is closed', async ({ server, company }) => {
    const { manager } = company;
    await planTuesdays(server, company);
    const listDraftMarks = async () =>
      [
        String(await readFile(manager, 'format=csv')),
        JSON.stringify(
          await readExcelFile(await readFile(manager, 'format=xlsx')),
        ),
        (await readPdf(await manager.read(`/timesheets?month=${FEBRUARY}`)))
          .text,
      ].map(text => text.includes('Draft'));

    expect(await listDraftMarks()).toEqual([true, true, true]);
    await closeMonth(manager, FEBRUARY);
    expect(await listDraftMarks()).toEqual([false, false, false]);
  });

  test('a timesheet of 31 days has one page for each person', async ({
    server,
    company,
  }) => {
    const { agent, colleague, manager } = company;
    await planTuesdays(server, company, {
      date: '2027-01-01',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      agentIds: [agent.id, colleague.id],
    });

    const { pages } = await readPdf(
      await manager.read(`/timesheets?month=${JANUARY}`),
    );

    expect(pages).toEqual([
      expect.stringContaining('Awa Diallo'),
      expect.stringContaining('Jo Okafor'),
    ]);
  });
});

test('a margin costs each person’s time, and ad-hoc work too', async ({
  server,
  company,
}) => {
  const { agent, colleague, manager, site, place } = company;
  await manager.create('site-contracts', {
    siteId: site.id,
    from: '2027-01-01',
    soldMinPerMonth: 240,
    monthlyPriceCents: 10_000,
    hourlyCostCents: 2100,
  });
  const series = await planTuesdays(server, company, {
    agentIds: [agent.id, colleague.id],
  });
  await enterHours(manager, series, '2027-03-02', 120);
  await enterHours(manager, series, '2027-03-02', 120, colleague.id);
  const rework = await agent.create('interventions', {
    ...place,
    adHoc: true,
    description: 'Redo the floors',
  });
  await manager.create('work-times', {
    interventionId: rework.id,
    userId: agent.id,
    workedMin: 60,
    reason: 'Forgot to start',
  });

  expect((await manager.read(`/margins?month=${MARCH}`)).items).toMatchObject([
    { siteId: site.id, workedMin: 300, costCents: 10_500, marginCents: -500 },
  ]);
});

const postSiteContract = ({ manager, site }, fields) =>
  manager.post('/site-contracts', {
    siteId: site.id,
    from: '2027-02-01',
    soldMinPerMonth: 60,
    monthlyPriceCents: 1,
    hourlyCostCents: 1,
    ...fields,
  });

test.for([
  [
    'a contract with negative hours',
    ({ manager, agent }) =>
      manager.post('/work-contracts', {
        userId: agent.id,
        from: '2027-02-01',
        weeklyMin: -60,
      }),
    { weeklyMin: 'out_of_range' },
  ],
  [
    'a site contract that ends before it starts',
    company => postSiteContract(company, { until: '2027-01-31' }),
    { until: 'before_first_day' },
  ],
  [
    'a cost with a fraction of a cent',
    company => postSiteContract(company, { hourlyCostCents: 21.5 }),
    { hourlyCostCents: 'not_whole' },
  ],
  [
    'a night that ends when it starts',
    ({ manager, orgId }) =>
      manager.patch(`/organizations/${orgId}`, { nightEnd: '21:00' }),
    { nightEnd: 'same_as_start' },
  ],
  [
    'closing a 13th month',
    ({ manager }) => manager.post('/payroll-periods', { month: '2027-13' }),
    { month: 'not_a_month' },
  ],
  [
    'approving a future month',
    ({ manager, agent }) =>
      manager.post('/payroll-approvals', {
        userId: agent.id,
        month: '2027-04',
      }),
    { month: 'month_not_started' },
  ],
  [
    'a date given as the payroll month',
    ({ manager }) => manager.get('/payroll?month=2027-02-01'),
    { month: 'not_a_month' },
  ],
])(
  '%s gets an error on its field',
  async ([, sendRequest, expected], { company }) => {
    const { body } = await sendRequest(company);

    expect(body.error.fields).toEqual(expected);
  },
);

test('contract hours replace those that start on the same day', async ({
  company,
}) => {
  const { agent, manager } = company;
  const contract = { userId: agent.id, from: '2027-02-01' };
  await manager.create('work-contracts', { ...contract, weeklyMin: 120 });
  await manager.create('work-contracts', { ...contract, weeklyMin: 1200 });

  expect(await agent.list('work-contracts')).toMatchObject([
    { weeklyMin: 1200 },
  ]);
});
