import { sumAmounts } from '@tidyround/domain/payroll/amounts';
import { addDays } from '@tidyround/domain/time/dates';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { seededRandom } from '../../dev/demo/studio.js';
import { test } from '../support/fixtures.js';
import {
  FEBRUARY,
  JANUARY,
  MARCH,
  closeMonth,
  enterHours,
  markAbsent,
  planTuesdays,
  readPayroll,
  reopenMonth,
} from '../support/payroll.js';

const MONTHS = ['2026-12', JANUARY, FEBRUARY];
const CHANGES_PER_MONTH = 14;

// Around each month's end, where weeks and journeys cross into the next.
const DATES = ['2026-12-29', '2027-01-29', '2027-02-25'].flatMap(date =>
  [0, 1, 2, 3, 4].map(days => addDays(date, days)),
);

const planDailySeries = async (server, company) => {
  const { agent, colleague, manager, orgId } = company;
  await manager.edit('organizations', orgId, { fullTimeWeeklyMin: 600 });
  await manager.create('work-contracts', {
    userId: agent.id,
    from: '2026-01-01',
    weeklyMin: 300,
  });
  await manager.create('holidays', { date: '2027-01-01', name: 'New Year' });
  const depot = await manager.create('sites', { name: 'Depot' });
  const daily = {
    date: '2026-12-01',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    agentIds: [agent.id, colleague.id],
  };
  return [
    await planTuesdays(server, company, {
      ...daily,
      start: '06:10',
      end: '08:00',
    }),
    await planTuesdays(server, company, {
      ...daily,
      siteId: depot.id,
      sectorId: depot.id,
      start: '22:00',
      end: '06:00',
      endsNextDay: true,
    }),
  ];
};

/** Makes one change to a past day. The plan's rules may refuse it. */
const changePastDay = (random, company, seriesList) => {
  const { agent, colleague, outsider, manager, site } = company;
  const person = random.oneOf([agent, colleague]);
  const series = random.oneOf(seriesList);
  const date = random.oneOf(DATES);
  const editVisit = fields =>
    manager.patch(`/assignments/${series.id}`, {
      scope: 'day',
      on: date,
      newId: randomUUID(),
      ...fields,
    });
  const workNightAndMorning = async () => {
    await enterHours(
      manager,
      seriesList[1],
      date,
      random.between(455, 485),
      person.id,
    );
    await enterHours(manager, seriesList[0], addDays(date, 1), 110, person.id);
  };

  return random.oneOf([
    workNightAndMorning,
    workNightAndMorning,
    () =>
      enterHours(manager, series, date, random.oneOf([0, 90, 480]), person.id),
    () =>
      markAbsent(manager, person, {
        firstDay: date,
        lastDay: addDays(date, 2),
        absenceKind: random.oneOf(['sick', 'paid_leave']),
      }),
    () => editVisit({ cancelled: true, cancelReason: 'Site shut' }),
    () => editVisit({ agentIds: [...series.agentIds, outsider.id] }),
    () =>
      manager.post('/closures', {
        siteIds: [site.id],
        firstDay: date,
        lastDay: date,
        reason: 'Works',
      }),
  ])();
};

const reviewAndClose = async (manager, month) => {
  const { review } = await readPayroll(manager, month);
  for (const { workTimeId } of review.entries) {
    await manager.edit('work-times', workTimeId, { reviewed: true });
  }
  return closeMonth(manager, month);
};

/** By month and person, the month's own amounts plus every adjustment to it. */
const readTotals = async ({ agent, colleague, outsider, manager }) => {
  const parts = [];
  for (const month of [...MONTHS, MARCH]) {
    for (const item of (await readPayroll(manager, month)).items) {
      const { userId, adjustments } = item;
      parts.push(
        { ...item, month },
        ...adjustments.map(each => ({ ...each, userId, isAdjustment: true })),
      );
    }
  }
  return {
    adjustmentCount: parts.filter(part => part.isAdjustment).length,
    totals: MONTHS.map(month =>
      [agent, colleague, outsider].map(({ id }) =>
        sumAmounts(
          parts.filter(part => part.month === month && part.userId === id),
        ),
      ),
    ),
  };
};

test.for([20_270_301, 71_482_913, 903_117_245])(
  'closed figures plus all later adjustments equal a fresh count, with seed %i',
  async (seed, { server, company }) => {
    const { manager } = company;
    const random = seededRandom(seed);
    const seriesList = await planDailySeries(server, company);
    const makeChanges = async count => {
      for (let index = 0; index < count; index += 1)
        await changePastDay(random, company, seriesList);
    };

    const periods = [];
    for (const month of MONTHS) {
      await makeChanges(random.between(1, CHANGES_PER_MONTH));
      if (random.chance(0.5)) {
        const period = await reviewAndClose(manager, month);
        await makeChanges(2);
        await reopenMonth(manager, period);
      }
      periods.unshift(await reviewAndClose(manager, month));
    }
    await makeChanges(3);
    const adjusted = await readTotals(company);

    for (const period of periods) await reopenMonth(manager, period);
    const recounted = await readTotals(company);

    expect(adjusted.adjustmentCount).toBeGreaterThan(0);
    expect(recounted.adjustmentCount).toBe(0);
    expect(adjusted.totals).toEqual(recounted.totals);
  },
);
