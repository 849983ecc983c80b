import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test as base } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import { at } from '../support/taps.js';

const [FRIDAY, MARCH_11, MARCH_18] = ['2027-03-05', '2027-03-11', '2027-03-18'];
const CANCEL = { cancelled: true, cancelReason: 'Site closed' };
const RESTORE = { cancelled: false };
const NIGHT = { start: '22:00', end: '06:00', endsNextDay: true };

const test = base.extend({
  /** Plans Thursdays from 4 March, 08:00–10:00, for the supervisor to edit. */
  planSeries: ({ company: { plan, manager, supervisor } }, provide) =>
    provide(async planFields => {
      const { id } = await plan({ weeklyRepeat: true, ...planFields }, manager);
      const createEditor =
        scope =>
        (on, fields, editor = supervisor) =>
          editor.edit('assignments', id, {
            scope,
            on,
            newId: randomUUID(),
            ...fields,
          });
      const listField = async (name, from = TODAY, to = MARCH_18) => {
        const { items } = await manager.read(`/visits?from=${from}&to=${to}`);
        return items.map(visit => visit[name]);
      };
      return {
        editDay: createEditor('day'),
        editFollowing: createEditor('following'),
        listField,
      };
    }),
});

describe('an edit around the end of a visit', () => {
  test('a series reassigned at 16:10 leaves the morning’s missed visit with its agent', async ({
    server,
    planSeries,
    company: { agent, colleague },
  }) => {
    const series = await planSeries();
    server.clock.set(at('16:10'));

    await series.editFollowing(TODAY, { agentIds: [colleague.id] });

    expect(await series.listField('agentIds')).toEqual([
      [agent.id],
      [colleague.id],
      [colleague.id],
    ]);
  });

  test('this morning’s visit cannot be reassigned alone', async ({
    server,
    planSeries,
    company: { colleague },
  }) => {
    const series = await planSeries();
    server.clock.set(at('16:10'));

    await expect(
      series.editDay(TODAY, { agentIds: [colleague.id] }),
    ).rejects.toThrow('visit_past');
  });

  test('after midnight, a series edit reaches the night shift that has not ended', async ({
    server,
    planSeries,
  }) => {
    const series = await planSeries(NIGHT);
    server.clock.set(at('00:30', FRIDAY));

    await series.editFollowing(TODAY, { end: '05:00' });

    expect(await series.listField('end')).toEqual(['05:00', '05:00', '05:00']);
  });

  test('a missed visit can be cancelled', async ({ server, planSeries }) => {
    const series = await planSeries();
    server.clock.set(at('12:00', FRIDAY));

    await series.editDay(TODAY, CANCEL);

    expect(await series.listField('state')).toEqual([
      'cancelled',
      'planned',
      'planned',
    ]);
  });
});

describe('a series with a past first day', () => {
  const FIRST_DAY = '2027-02-25';

  test('misses only the visits that ended after its creation', async ({
    server,
    planSeries,
  }) => {
    const series = await planSeries({ date: FIRST_DAY });
    server.clock.set(at('12:00'));

    expect(await series.listField('state', FIRST_DAY, TODAY)).toEqual([
      'planned',
      'missed',
    ]);
  });

  test('plans no hours for a backdated visit', async ({
    planSeries,
    company: { supervisor },
  }) => {
    await planSeries({ date: FIRST_DAY });

    const { items } = await supervisor.read(
      `/hours?from=${FIRST_DAY}&to=${TODAY}`,
    );

    expect(items).toMatchObject([{ date: TODAY, plannedMin: 120 }]);
  });

  test('lets a backdated visit be cancelled', async ({ planSeries }) => {
    const series = await planSeries({ date: FIRST_DAY });

    await series.editDay(FIRST_DAY, CANCEL);

    expect(await series.listField('state', FIRST_DAY, TODAY)).toEqual([
      'cancelled',
      'planned',
    ]);
  });
});

describe('a one-day change', () => {
  test('stays cancelled when a series cancelled for the same reason is restored', async ({
    planSeries,
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, CANCEL);
    await series.editFollowing(TODAY, CANCEL);

    await series.editFollowing(TODAY, RESTORE);

    expect(await series.listField('state')).toEqual([
      'planned',
      'cancelled',
      'planned',
    ]);
  });

  test('is cancelled with the series after it was given to another team', async ({
    planSeries,
    company: { manager, outsider },
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { agentIds: [outsider.id] }, manager);

    await series.editFollowing(TODAY, CANCEL);

    expect(await series.listField('state')).toEqual([
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
  });

  test('takes the series’ new times when it was covered', async ({
    planSeries,
    company: { colleague },
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { agentIds: [colleague.id] });

    await series.editFollowing(TODAY, { start: '18:00', end: '20:00' });

    expect(await series.listField('start')).toEqual([
      '18:00',
      '18:00',
      '18:00',
    ]);
  });

  test('keeps its replacement when the series’ crew changes', async ({
    planSeries,
    company: { colleague, supervisor },
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { agentIds: [colleague.id] });

    await series.editFollowing(TODAY, { agentIds: [supervisor.id] });

    expect(await series.listField('agentIds')).toEqual([
      [supervisor.id],
      [colleague.id],
      [supervisor.id],
    ]);
  });

  test('takes the series’ new times when it was restored', async ({
    planSeries,
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, CANCEL);
    await series.editDay(MARCH_11, RESTORE);

    await series.editFollowing(TODAY, { end: '11:00' });

    expect(await series.listField('end')).toEqual(['11:00', '11:00', '11:00']);
  });

  test('keeps its own start, and takes the series’ new end', async ({
    planSeries,
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { start: '07:00' });

    await series.editFollowing(TODAY, { start: '09:00', end: '11:00' });

    expect(await series.listField('start')).toEqual([
      '09:00',
      '07:00',
      '09:00',
    ]);
    expect(await series.listField('end')).toEqual(['11:00', '11:00', '11:00']);
  });

  test('keeps its end if the series’ new one would precede its own start', async ({
    planSeries,
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { start: '09:30' });

    await series.editFollowing(TODAY, { end: '09:00' });

    expect(await series.listField('end')).toEqual(['09:00', '10:00', '09:00']);
  });

  test('follows the series again once it is undone', async ({ planSeries }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { start: '07:00' });
    await series.editDay(MARCH_11, { start: '08:00' });

    await series.editFollowing(TODAY, { start: '09:00' });

    expect(await series.listField('start')).toEqual([
      '09:00',
      '09:00',
      '09:00',
    ]);
  });

  test('returns with an extended series after it was given to another team', async ({
    planSeries,
    company: { manager, outsider },
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { agentIds: [outsider.id] }, manager);
    await series.editFollowing(TODAY, { repeatUntil: FRIDAY });

    await series.editFollowing(TODAY, { repeatUntil: null });

    expect(await series.listField('date')).toEqual([TODAY, MARCH_11, MARCH_18]);
  });

  test('leaves the plan with its weekday', async ({
    planSeries,
    company: { colleague },
  }) => {
    const series = await planSeries();
    await series.editDay(MARCH_11, { agentIds: [colleague.id] });

    await series.editFollowing(TODAY, { weekdays: [1] });

    expect(await series.listField('date')).toEqual([
      '2027-03-08',
      '2027-03-15',
    ]);
  });
});
