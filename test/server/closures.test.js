import { remindersFor } from '@tidyround/domain/notifications/reminders';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { missingStarts } from '../../server/jobs/missingStarts.js';
import { TIME_ZONE } from '../support/company.js';
import { test as base } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';
import { START, TODAY } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { listNoticeBodies, listVisitField } from '../support/visits.js';

const [FRIDAY, MARCH_11, MARCH_18] = ['2027-03-05', '2027-03-11', '2027-03-18'];
const WEEKLY = { weeklyRepeat: true };
const MONTHLY = { monthlyRepeat: { everyMonths: 1, weekday: 4, ordinal: 1 } };
const PERIOD = `from=${TODAY}&to=${MARCH_18}`;

const test = base.extend({
  /** Closes the site from today, a Thursday, to 11 March. */
  closeSite: ({ company: { manager, site } }, provide) =>
    provide(fields =>
      manager.create('closures', {
        siteIds: [site.id],
        firstDay: TODAY,
        lastDay: MARCH_11,
        reason: 'Building works',
        ...fields,
      }),
    ),
  listStates: ({ company: { manager } }, provide) =>
    provide(() => listVisitField(manager, 'state', TODAY, MARCH_18)),
  editDay: ({ company: { supervisor } }, provide) =>
    provide(({ id }, fields) =>
      supervisor.edit('assignments', id, {
        scope: 'day',
        on: TODAY,
        newId: randomUUID(),
        ...fields,
      }),
    ),
});

describe('on a closed day', () => {
  test('a weekly visit is closed, even if it is planned later', async ({
    company,
    closeSite,
    listStates,
  }) => {
    await closeSite();
    await company.plan(WEEKLY);

    expect(await listStates()).toEqual(['closed', 'closed', 'planned']);
  });

  test('a weekly visit with nobody on it is not to cover', async ({
    company,
    closeSite,
    listStates,
  }) => {
    await company.plan({ ...WEEKLY, agentIds: [] });
    await closeSite();

    expect(await listStates()).toEqual(['closed', 'closed', 'to_cover']);
  });

  test.for([
    ['weekly', 'closed', WEEKLY],
    ['monthly', 'to_reschedule', MONTHLY],
  ])(
    'a %s visit with a one-day change is %s for its replacement',
    async (
      [, expected, repeat],
      { company: { plan, colleague }, closeSite, editDay },
    ) => {
      await editDay(await plan(repeat), { agentIds: [colleague.id] });
      await closeSite();

      expect(await listVisitField(colleague, 'state', TODAY)).toEqual([
        expected,
      ]);
    },
  );

  test('one-off and moved visits stay planned', async ({
    company: { plan },
    closeSite,
    editDay,
    listStates,
  }) => {
    await plan();
    await editDay(await plan(MONTHLY), { date: FRIDAY });
    await closeSite();

    expect(await listStates()).toEqual(['planned', 'planned']);
  });

  test('a monthly visit can still be moved after it has ended', async ({
    server,
    company: { plan, manager },
    closeSite,
    editDay,
  }) => {
    const series = await plan(MONTHLY);
    await closeSite();
    server.clock.set(at('09:00', MARCH_11));

    await editDay(series, { date: MARCH_18 });

    expect((await manager.read(`/visits?${PERIOD}`)).items).toMatchObject([
      { date: MARCH_18, state: 'planned' },
    ]);
  });

  test('no missing start is reported', async ({
    server,
    company: { plan, supervisor },
    closeSite,
  }) => {
    await plan(WEEKLY);
    await closeSite();
    server.clock.set(at('08:30'));

    await missingStarts.run(server.context);

    expect(await listNoticeBodies(supervisor, 'assignment.noStart')).toEqual(
      [],
    );
  });

  test('the agent gets no reminder', async ({
    company: { plan, agent },
    closeSite,
    deviceOf,
  }) => {
    await plan(WEEKLY);
    await closeSite({ lastDay: TODAY });
    const records = (await deviceOf(agent)).records();

    expect(
      remindersFor({
        records,
        userId: agent.id,
        now: START,
        timeZone: TIME_ZONE,
      }),
    ).toMatchObject([{ params: { date: MARCH_11 } }]);
  });

  test('work recorded offline is kept and flagged, and is not planned time', async ({
    server,
    company: { plan, agent, manager },
    closeSite,
  }) => {
    const taps = tapsOnVisit(agent, await plan(WEEKLY));
    await closeSite();
    server.clock.set(at('18:00'));

    await taps.start('08:00');
    await taps.complete('10:00');

    expect((await manager.read(`/hours?${PERIOD}`)).items).toMatchObject([
      { date: TODAY, workedMin: 120, plannedMin: 0, flags: ['plan_changed'] },
      { date: MARCH_18, workedMin: 0, plannedMin: 120 },
    ]);
  });

  test('insights count a visit as neither planned nor missed', async ({
    server,
    company: { plan, manager },
    closeSite,
  }) => {
    await plan(WEEKLY);
    await plan(MONTHLY);
    await closeSite();
    server.clock.set(at('18:00', MARCH_18));

    expect((await manager.read(`/insights?${PERIOD}`)).totals).toMatchObject({
      planned: 1,
      missed: 1,
      plannedMin: 120,
    });
  });

  test('the client’s PDF says why there was no visit', async ({
    server,
    company: { plan, manager, site },
    closeSite,
  }) => {
    await plan(WEEKLY);
    await plan({ ...MONTHLY, start: '14:00', end: '16:00' });
    await closeSite();
    server.clock.set(at('18:00'));

    const { text } = await readPdf(
      await manager.read(`/sites/${site.id}/pdf?from=${TODAY}&to=${TODAY}`),
    );

    expect(text).toMatch(/10:00\s+Site closed.*16:00\s+To reschedule/s);
  });
});

describe('a closure', () => {
  test('brings the visits back when it is deleted', async ({
    company: { plan, manager },
    closeSite,
    listStates,
  }) => {
    await plan(WEEKLY);
    const { id } = await closeSite();

    await manager.send('DELETE', `/closures/${id}`);

    expect(await listStates()).toEqual(['planned', 'planned', 'planned']);
  });

  test('of two sites notifies their agent once', async ({
    company: { plan, manager, agent, site },
    closeSite,
  }) => {
    const { id } = await manager.create('sites', { name: 'Depot' });
    await plan(WEEKLY);
    await plan({ ...WEEKLY, date: FRIDAY, siteId: id, sectorId: id });

    await closeSite({ siteIds: [id, site.id] });

    expect(await listNoticeBodies(agent, 'assignment.siteClosed')).toEqual([
      '3 of your visits are off. The first: Harbour Point, Thursday 4 March.',
    ]);
  });

  test('with a reversed range is refused on lastDay', async ({ closeSite }) => {
    await expect(closeSite({ firstDay: MARCH_18 })).rejects.toThrow(
      '"lastDay":"before_first_day"',
    );
  });
});

describe('a holiday', () => {
  test.for([
    [false, 'planned'],
    [true, 'closed'],
  ])(
    'at a site with closedOnHolidays %s leaves its visit %s',
    async (
      [closedOnHolidays, expected],
      { company: { plan, manager, site }, listStates },
    ) => {
      await plan(WEEKLY);
      await manager.create('holidays', { date: MARCH_11, name: 'Town day' });

      await manager.edit('sites', site.id, { closedOnHolidays });

      expect(await listStates()).toEqual(['planned', expected, 'planned']);
    },
  );

  test('that has passed stays closed when the site starts to work on holidays', async ({
    server,
    company: { plan, manager, site },
    listStates,
  }) => {
    await plan(WEEKLY);
    await manager.create('holidays', { date: TODAY, name: 'Town day' });
    await manager.create('holidays', { date: MARCH_11, name: 'Harbour day' });
    await manager.edit('sites', site.id, { closedOnHolidays: true });
    server.clock.set(at('09:00', FRIDAY));

    await manager.edit('sites', site.id, { closedOnHolidays: false });

    expect(await listStates()).toEqual(['closed', 'planned', 'planned']);
  });

  test('that was a working day stays one when closing on holidays is switched on and off', async ({
    server,
    company: { plan, manager, site },
    listStates,
  }) => {
    await plan(WEEKLY);
    await manager.create('holidays', { date: TODAY, name: 'Town day' });
    server.clock.set(at('09:00', FRIDAY));

    await manager.edit('sites', site.id, { closedOnHolidays: true });
    await manager.edit('sites', site.id, { closedOnHolidays: false });

    expect(await listStates()).toEqual(['missed', 'planned', 'planned']);
  });

  test('is refused on a date that has one', async ({
    company: { manager },
  }) => {
    const holiday = { date: TODAY, name: 'Town day' };
    await manager.create('holidays', holiday);

    await expect(manager.create('holidays', holiday)).rejects.toThrow(
      '"date":"holiday_exists"',
    );
  });
});

describe('public holidays', () => {
  test('of Moselle are those of France, with Good Friday and 26 December', async ({
    company: { manager },
  }) => {
    const { items } = await manager.read(
      '/public-holidays?year=2027&country=FR&region=57',
    );

    expect(items.map(({ date }) => date.slice(5)).join(' ')).toBe(
      '01-01 03-26 03-29 05-01 05-06 05-08 05-17 07-14 08-15 11-01 11-11 12-25 12-26',
    );
  });

  test('of another country’s region are refused', async ({
    company: { manager },
  }) => {
    await expect(
      manager.read('/public-holidays?year=2027&country=FR&region=BY'),
    ).rejects.toThrow('"region":"unknown"');
  });
});

describe('archiving a site', () => {
  test('ends its series, and keeps the visit that was already missed', async ({
    server,
    company: { plan, manager, site },
    editDay,
    listStates,
  }) => {
    await editDay(await plan(WEEKLY), { on: MARCH_11, start: '07:00' });
    server.clock.set(at('16:00'));

    await manager.edit('sites', site.id, { active: false });

    expect(await listStates()).toEqual(['missed']);
  });

  test('ends its terms with the month, later ones included', async ({
    company: { manager, site },
  }) => {
    for (const from of ['2027-01-01', '2027-07-01']) {
      await manager.create('site-contracts', {
        siteId: site.id,
        from,
        soldMinPerMonth: 600,
        monthlyPriceCents: 25_000,
        hourlyCostCents: 2100,
      });
    }

    await manager.edit('sites', site.id, { active: false });

    expect(await manager.list('site-contracts')).toMatchObject([
      { until: '2027-03-31' },
    ]);
  });

  test('leaves a one-off visit', async ({
    company: { plan, manager, site },
    listStates,
  }) => {
    await plan({ date: FRIDAY });

    await manager.edit('sites', site.id, { active: false });

    expect(await listStates()).toEqual(['planned']);
  });
});
