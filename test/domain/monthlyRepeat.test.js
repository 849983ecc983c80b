import { addDays } from '@tidyround/domain/time/dates';
import fc from 'fast-check';
import rrule from 'rrule';
import { describe, expect, test } from 'vitest';
import { createPlanner } from '../support/planner.js';

const { RRule } = rrule;

// The range holds two leap days.
const TODAY = '2027-01-01';
const LAST_DAY = '2032-12-31';

const FIRST_TUESDAY = { everyMonths: 1, weekday: 2, ordinal: 1 };

// RFC 5545 skips a month that lacks the day, so this takes the last one that exists.
const buildDayOptions = ({ day, weekday, ordinal }) =>
  day
    ? {
        bymonthday: [28, 29, 30].filter(other => other < day).concat(day),
        bysetpos: -1,
      }
    : { byweekday: new rrule.Weekday(weekday - 1, ordinal) };

/** The dates of `monthlyRepeat` from `from`, according to rrule. */
const listExpectedDates = (from, monthlyRepeat) => {
  const options = { freq: RRule.MONTHLY, ...buildDayOptions(monthlyRepeat) };
  const [firstMatch] = new RRule({
    ...options,
    dtstart: new Date(from),
    count: 1,
  }).all();
  const rule = new RRule({
    ...options,
    dtstart: firstMatch,
    interval: monthlyRepeat.everyMonths,
    until: new Date(LAST_DAY),
  });
  return rule.all().map(date => date.toISOString().slice(0, 10));
};

const buildRecord = fields => fc.record(fields, { noNullPrototype: true });
const everyMonths = fc.integer({ min: 1, max: 12 });
const anyRule = fc.oneof(
  buildRecord({ everyMonths, day: fc.integer({ min: 1, max: 31 }) }),
  buildRecord({ everyMonths, day: fc.integer({ min: 28, max: 31 }) }),
  buildRecord({
    everyMonths,
    weekday: fc.integer({ min: 1, max: 7 }),
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
  }),
);
const anyStart = fc.nat(730).map(dayCount => addDays(TODAY, dayCount));
const anyEdit = buildRecord({
  visitIndex: fc.nat(8),
  kind: fc.constantFrom('time', 'day', 'rule', 'end'),
  monthlyRepeat: anyRule,
});

/** Edits the series `id` at its visit `on`, and returns what its `dates` should become. */
const applyEdit = (planner, id, dates, { on, kind, monthlyRepeat }) => {
  if (kind === 'end') {
    planner.edit(id, 'following', on, { repeatUntil: on });
    return dates.filter(date => date <= on);
  }
  if (kind === 'rule') {
    planner.edit(id, 'following', on, { monthlyRepeat, repeatUntil: null });
    return [
      ...dates.filter(date => date < on),
      ...listExpectedDates(on, monthlyRepeat),
    ];
  }
  planner.edit(id, kind === 'day' ? 'day' : 'following', on, {
    start: kind === 'day' ? '06:00' : '07:00',
  });
  return dates;
};

describe('compared with rrule', () => {
  test('a monthly series has the same dates', () => {
    const property = fc.property(anyStart, anyRule, (date, monthlyRepeat) => {
      const planner = createPlanner(TODAY);
      planner.plan({ date, monthlyRepeat });

      expect(planner.listDates(TODAY, LAST_DAY)).toEqual(
        listExpectedDates(date, monthlyRepeat),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('only a new rule or a new end changes the dates of a series', () => {
    const edits = fc.array(anyEdit, { minLength: 1, maxLength: 5 });
    const property = fc.property(
      anyStart,
      anyRule,
      edits,
      (date, monthlyRepeat, steps) => {
        const planner = createPlanner(TODAY);
        const id = planner.plan({ date, monthlyRepeat });
        let expected = listExpectedDates(date, monthlyRepeat);
        for (const { visitIndex, ...edit } of steps) {
          const on = expected[visitIndex % expected.length];
          expected = applyEdit(planner, id, expected, { ...edit, on });
          if (expected.length === 0) break;
        }

        expect(planner.listDates(TODAY, LAST_DAY)).toEqual(expected);
      },
    );
    fc.assert(property, { seed: 2, numRuns: 150 });
  });
});

test('day 31 falls back to the last day of a shorter month', () => {
  const planner = createPlanner(TODAY);
  planner.plan({
    date: '2028-01-01',
    monthlyRepeat: { everyMonths: 1, day: 31 },
  });

  expect(planner.listDates(TODAY, '2028-04-30')).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('everyMonths counts from the month of the first visit', () => {
  const planner = createPlanner(TODAY);
  planner.plan({
    date: '2027-03-04',
    monthlyRepeat: { ...FIRST_TUESDAY, everyMonths: 3 },
  });

  expect(planner.listDates(TODAY, '2027-12-31')).toEqual([
    '2027-04-06',
    '2027-07-06',
    '2027-10-05',
  ]);
});

test('a weekly series becomes monthly from a date', () => {
  const planner = createPlanner(TODAY);
  const id = planner.plan({ weeklyRepeat: true });

  planner.edit(id, 'following', '2027-01-15', {
    weeklyRepeat: false,
    monthlyRepeat: FIRST_TUESDAY,
  });

  expect(planner.listDates(TODAY, '2027-03-31')).toEqual([
    '2027-01-01',
    '2027-01-08',
    '2027-02-02',
    '2027-03-02',
  ]);
});

test('a monthly series becomes weekly from a date', () => {
  const planner = createPlanner(TODAY);
  const id = planner.plan({ monthlyRepeat: FIRST_TUESDAY });

  planner.edit(id, 'following', '2027-02-02', {
    weeklyRepeat: true,
    monthlyRepeat: null,
  });

  expect(planner.listDates(TODAY, '2027-02-14')).toEqual([
    '2027-01-05',
    '2027-02-02',
    '2027-02-09',
  ]);
});

test('an edit that repeats weeklyRepeat false does not end a monthly series', () => {
  const planner = createPlanner(TODAY);
  const id = planner.plan({ monthlyRepeat: FIRST_TUESDAY });

  planner.edit(id, 'following', '2027-01-05', {
    weeklyRepeat: false,
    end: '11:00',
  });

  expect(planner.listDates(TODAY, '2027-02-28')).toEqual([
    '2027-01-05',
    '2027-02-02',
  ]);
});

test.for([
  [
    'a fifth Tuesday',
    { monthlyRepeat: { ...FIRST_TUESDAY, ordinal: 5 } },
    'out_of_range',
  ],
  [
    'a day with a weekday',
    { monthlyRepeat: { ...FIRST_TUESDAY, day: 3 } },
    'invalid',
  ],
  [
    'both kinds of repeat',
    { monthlyRepeat: FIRST_TUESDAY, weeklyRepeat: true },
    'both_repeats',
  ],
])('%s is refused on monthlyRepeat', ([, fields, code]) => {
  expect(() => createPlanner(TODAY).plan(fields)).toThrow(
    expect.objectContaining({
      fields: expect.objectContaining({ monthlyRepeat: code }),
    }),
  );
});
