import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { readPayroll as countPayroll } from '../../server/payroll/readPayroll.js';
import { TIME_ZONE, createCompany } from '../support/company.js';
import { workVisit } from '../support/figures.js';
import { test as base } from '../support/fixtures.js';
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
  reopenMonth,
} from '../support/payroll.js';
import { readPdf } from '../support/pdf.js';
import { START } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';

const test = base.extend({
  series: async ({ server, company }, provide) =>
    provide(await planTuesdays(server, company)),
});

const tryToCloseMonth = async (manager, month) => {
  const { status, body } = await manager.post('/payroll-periods', { month });
  return [status, body.error?.reason ?? body.error?.fields.month];
};

const listAdjustments = async (reader, month, person) =>
  (await readItem(reader, month, person)).adjustments.map(adjustment => [
    adjustment.month,
    getNonZeroAmounts(adjustment),
  ]);

const buildPost = (path, body) => ({
  key: randomUUID(),
  method: 'POST',
  path,
  body,
});

test('a month that is counted in batches has the fingerprints of one count', async ({
  server,
  company,
}) => {
  const { manager, agent, colleague } = company;
  const agentIds = [agent.id, colleague.id];
  const series = await planTuesdays(server, company, { agentIds });
  await enterHours(manager, series, '2027-01-05', 90);
  const caller = { actor: manager, reach: [], timeZone: TIME_ZONE };
  const listFingerprints = items => items.map(item => item.fingerprint);

  const { lines } = await countPayroll(server.context, caller, {
    month: JANUARY,
    batchSize: 1,
  });

  const { items } = await readPayroll(manager, JANUARY);
  expect(items).toHaveLength(2);
  expect(listFingerprints(lines)).toEqual(listFingerprints(items));
});

describe('approval', () => {
  describe('of a month whose hours then change', () => {
    let approvedItem, changedItem;

    test.beforeAll(async ({ server }) => {
      server.clock.set(START);
      const company = await createCompany(server);
      const series = await planTuesdays(server, company);
      const { agent, supervisor } = company;
      await supervisor.create('payroll-approvals', {
        userId: agent.id,
        month: FEBRUARY,
      });
      approvedItem = await readItem(agent, FEBRUARY, agent);

      await enterHours(supervisor, series, '2027-02-02', 120);
      changedItem = await readItem(agent, FEBRUARY, agent);
    });

    test('shows to the agent before the change', () => {
      expect(approvedItem.approved).toBe(true);
    });

    test('is withdrawn by the change', () => {
      expect(changedItem).toMatchObject({
        approved: false,
        changedSinceApproval: true,
      });
    });
  });

  test('outlasts work in the next month', async ({ company, series }) => {
    const { agent, supervisor } = company;
    await supervisor.create('payroll-approvals', {
      userId: agent.id,
      month: FEBRUARY,
    });

    await enterHours(supervisor, series, '2027-03-02', 120);

    expect((await readItem(agent, FEBRUARY, agent)).approved).toBe(true);
  });

  test('of figures that have changed since they were read is refused', async ({
    company,
    series,
  }) => {
    const { agent, supervisor } = company;
    const { userId, fingerprint } = await readItem(supervisor, FEBRUARY, agent);
    await enterHours(supervisor, series, '2027-02-02', 120);

    const { body } = await supervisor.post('/payroll-approvals', {
      userId,
      month: FEBRUARY,
      fingerprint,
    });

    expect(body.error.reason).toBe('figures_changed');
  });
});

describe('closing', () => {
  test('takes ended months, once and in order', async ({
    company: { manager },
  }) => {
    const results = [];
    for (const month of [
      MARCH,
      '2026-12',
      '2026-12',
      '2026-11',
      FEBRUARY,
      JANUARY,
    ]) {
      results.push(await tryToCloseMonth(manager, month));
    }

    expect(results).toEqual([
      [400, 'month_not_ended'],
      [201, undefined],
      [409, 'month_closed'],
      [409, 'later_month_closed'],
      [409, 'earlier_month_open'],
      [201, undefined],
    ]);
  });

  describe('a month with a flagged entry', () => {
    let agent, resultBeforeReview;

    test.beforeAll(async ({ server }) => {
      server.clock.set(START);
      const company = await createCompany(server);
      const series = await planTuesdays(server, company);
      const { manager } = company;
      agent = company.agent;
      const id = await workVisit(agent, series, '2027-02-02', '08:00', '08:10');
      resultBeforeReview = await tryToCloseMonth(manager, FEBRUARY);

      await manager.edit('work-times', `${id}_${agent.id}`, { reviewed: true });
      await closeMonth(manager, FEBRUARY);
    });

    test('waits for its review', () => {
      expect(resultBeforeReview).toEqual([409, 'entries_to_review']);
    });

    test('approves everyone', async () => {
      expect(await readPayroll(agent, FEBRUARY)).toMatchObject({
        status: 'closed',
        items: [{ workedMin: 10, missedMin: 360, approved: true }],
      });
    });
  });

  test('does not wait for a clock left paused once it is accepted', async ({
    company,
    series,
  }) => {
    const { agent, manager } = company;
    const date = '2027-02-02';
    const taps = tapsOnVisit(agent, series, date);
    await taps.start('08:00');
    await taps.pause('09:30', { updatedAt: at('09:30', date) });

    await manager.edit('work-times', `${taps.id}_${agent.id}`, {
      reviewed: true,
    });

    expect(await tryToCloseMonth(manager, FEBRUARY)).toEqual([201, undefined]);
  });

  describe('during the month’s last night visit', () => {
    const planLastNight = async (server, company) => {
      const visit = await planTuesdays(server, company, {
        date: '2027-02-28',
        start: '22:00',
        end: '02:00',
        endsNextDay: true,
      });
      server.clock.set(at('00:30', '2027-03-01'));
      return visit;
    };

    test('waits for its clock', async ({ server, company }) => {
      const visit = await planLastNight(server, company);
      await tapsOnVisit(company.agent, visit, '2027-02-28').start('22:00');

      expect(await tryToCloseMonth(company.manager, FEBRUARY)).toEqual([
        409,
        'clocks_open',
      ]);
    });

    test('leaves it to be missed in an adjustment', async ({
      server,
      company,
    }) => {
      const { agent, manager } = company;
      await planLastNight(server, company);
      await closeMonth(manager, FEBRUARY);

      server.clock.advance(120);

      expect(await listAdjustments(manager, MARCH, agent)).toEqual([
        [FEBRUARY, { missedMin: 240 }],
      ]);
    });
  });

  test('counts the earlier writes of its batch, and adjusts for the later ones', async ({
    company,
    series,
  }) => {
    const { agent, manager } = company;
    const hours = {
      assignmentId: series.id,
      userId: agent.id,
      reason: 'Forgot',
    };
    const writes = [
      buildPost('/work-times', {
        ...hours,
        date: '2027-02-02',
        workedMin: 100,
      }),
      buildPost('/payroll-periods', { month: FEBRUARY }),
      buildPost('/work-times', { ...hours, date: '2027-02-09', workedMin: 90 }),
    ];

    await manager.post('/batch', { writes });
    const retry = await manager.post('/batch', { writes });

    expect(retry.body.results.map(({ status }) => status)).toEqual([
      201, 201, 201,
    ]);
    expect((await readItem(manager, FEBRUARY, agent)).workedMin).toBe(100);
    expect(await listAdjustments(manager, MARCH, agent)).toEqual([
      [FEBRUARY, { workedMin: 90, missedMin: -120 }],
    ]);
  });

  test('counts each write that races it once, in the month or in the next', async ({
    company,
    series,
  }) => {
    const { agent, manager, supervisor } = company;
    const enterDayHours = day =>
      enterHours(supervisor, series, `2027-02-${day}`, 100);

    await Promise.all([
      enterDayHours('02'),
      enterDayHours('09'),
      closeMonth(manager, FEBRUARY),
      enterDayHours('16'),
      enterDayHours('23'),
    ]);

    const { workedMin } = await readItem(manager, FEBRUARY, agent);
    const [adjustment] = (await readItem(manager, MARCH, agent)).adjustments;
    expect(workedMin + (adjustment?.workedMin ?? 0)).toBe(400);
  });
});

describe('a closed month', () => {
  const readFiles = async manager => [
    await manager.read(`/payroll?month=${JANUARY}&format=csv`),
    await manager.read(`/timesheets?month=${JANUARY}`),
  ];

  test('keeps its files through late work and new names', async ({
    company,
    series,
  }) => {
    const { agent, manager, orgId } = company;
    await closeMonth(manager, JANUARY);
    const expected = await readFiles(manager);

    await workVisit(agent, series, '2027-01-05', '08:00', '10:00');
    await manager.edit('users', agent.id, {
      displayName: 'Awa Sow',
      staffNumber: '7',
    });
    await manager.edit('organizations', orgId, { name: 'Brightside Group' });

    expect((await readFiles(manager)).map(String)).toEqual(
      expected.map(String),
    );
  });

  test('loses the name of an erased person', async ({ company, series }) => {
    const { agent, manager } = company;
    await enterHours(manager, series, '2027-01-05', 120);
    await closeMonth(manager, JANUARY);

    const request = await manager.create('deletion-requests', {
      userId: agent.id,
    });
    await manager.edit('deletion-requests', request.id, { status: 'done' });

    const [csv, pdf] = await readFiles(manager);
    expect(String(csv)).toContain('Former employee,2027-01,Final,,120');
    expect(csv + (await readPdf(pdf)).text).not.toContain('Awa');
  });

  test('is adjusted by its own settings, contracts and holidays', async ({
    company,
    series,
  }) => {
    const { agent, manager, orgId, site } = company;
    await enterHours(manager, series, '2027-01-05', 120);
    await closeMonth(manager, JANUARY);

    await manager.edit('organizations', orgId, {
      nightEnd: '09:00',
      fullTimeWeeklyMin: 90,
    });
    await manager.create('work-contracts', {
      userId: agent.id,
      from: '2026-01-01',
      weeklyMin: 60,
    });
    await manager.edit('sites', site.id, { closedOnHolidays: true });
    for (const date of ['2027-01-05', '2027-01-26']) {
      await manager.create('holidays', { date, name: 'Feast' });
    }
    await enterHours(manager, series, '2027-01-12', 120);

    expect(await listAdjustments(manager, FEBRUARY, agent)).toEqual([
      [JANUARY, { workedMin: 120, missedMin: -120 }],
    ]);
  });

  test('gives late work to the next open month, once', async ({
    company,
    series,
  }) => {
    const { agent, manager } = company;
    await closeMonth(manager, JANUARY);
    await enterHours(manager, series, '2027-01-05', 120);
    expect(await listAdjustments(manager, MARCH, agent)).toEqual([]);

    await closeMonth(manager, FEBRUARY);
    await enterHours(manager, series, '2027-01-05', 105);

    expect(await listAdjustments(manager, FEBRUARY, agent)).toEqual([
      [JANUARY, { workedMin: 120, missedMin: -120 }],
    ]);
    expect(await listAdjustments(manager, MARCH, agent)).toEqual([
      [JANUARY, { workedMin: -15 }],
    ]);
  });

  test('is adjusted for late work in the week that it shares with the month before', async ({
    server,
    company,
  }) => {
    const { agent, manager } = company;
    const series = await planTuesdays(server, company, { date: '2026-12-29' });
    await manager.create('work-contracts', {
      userId: agent.id,
      from: '2026-01-01',
      weeklyMin: 90,
    });
    await closeMonth(manager, '2026-12');
    await closeMonth(manager, JANUARY);

    await enterHours(manager, series, '2026-12-29', 120);

    expect(await listAdjustments(manager, FEBRUARY, agent)).toEqual([
      ['2026-12', { workedMin: 120, missedMin: -120 }],
      [JANUARY, { extraMin: 30 }],
    ]);
  });

  const LAST_TUESDAY = '2027-01-26';
  const LATE_CHANGES = {
    absence: ({ manager, agent }) =>
      markAbsent(manager, agent, { firstDay: LAST_TUESDAY }),
    cancellation: ({ manager }, series) =>
      manager.edit('assignments', series.id, {
        scope: 'day',
        on: LAST_TUESDAY,
        newId: randomUUID(),
        cancelled: true,
        cancelReason: 'Site shut',
      }),
    closure: ({ manager, site }) =>
      manager.create('closures', {
        siteIds: [site.id],
        firstDay: LAST_TUESDAY,
        lastDay: LAST_TUESDAY,
        reason: 'Works',
      }),
    'leaving date': ({ manager, agent }) =>
      manager.edit('users', agent.id, { lastDay: '2027-01-25' }),
  };

  test.for(Object.keys(LATE_CHANGES))(
    'is adjusted for a late %s',
    async (name, { company, series }) => {
      const { agent, manager } = company;
      await closeMonth(manager, JANUARY);

      await LATE_CHANGES[name](company, series);

      expect(
        (await readItem(manager, FEBRUARY, agent)).adjustments,
      ).toMatchObject([{ month: JANUARY, missedMin: -120 }]);
    },
  );

  test('has its flagged late work reviewed before the next month closes', async ({
    company,
    series,
  }) => {
    const { agent, manager } = company;
    await closeMonth(manager, JANUARY);

    await workVisit(agent, series, '2027-01-05', '08:00', '20:00');

    expect(await tryToCloseMonth(manager, FEBRUARY)).toEqual([
      409,
      'entries_to_review',
    ]);
  });

  describe('that a manager reopens', () => {
    let manager, february, reopenStatuses, closedAgain;

    test.beforeAll(async ({ server }) => {
      server.clock.set(START);
      ({ manager } = await createCompany(server));
      const january = await closeMonth(manager, JANUARY);
      february = await closeMonth(manager, FEBRUARY);

      reopenStatuses = {
        january: (await reopenMonth(manager, january)).status,
        february: (await reopenMonth(manager, february)).status,
      };
      closedAgain = await closeMonth(manager, FEBRUARY);
    });

    test('must be the latest', () => {
      expect(reopenStatuses).toEqual({ january: 409, february: 200 });
    });

    test('keeps the reason when it is closed again', () => {
      expect(closedAgain).toMatchObject({
        id: february.id,
        reopenings: [{ by: manager.id, reason: 'A visit was forgotten' }],
      });
    });
  });

  test('that is reopened twice says that it is already open', async ({
    company: { manager },
  }) => {
    const period = await closeMonth(manager, FEBRUARY);
    await reopenMonth(manager, period);

    const { body } = await reopenMonth(manager, period);

    expect(body.error.message).toBe('This month is already open.');
  });
});
