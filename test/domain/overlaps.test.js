import { buildSeries } from '@tidyround/domain/planning/assignments';
import { findOverlaps } from '@tidyround/domain/planning/overlaps';
import { expect, test } from 'vitest';

const WEEKLY = { weeklyRepeat: true, everyWeeks: 1, repeatUntil: null };
const FORTNIGHTLY = { ...WEEKLY, everyWeeks: 2 };

/** Awa's slot on a day of March 2027, which begins on a Monday. */
const slot = (day, start, end, fields) => ({
  agentIds: ['awa'],
  date: `2027-03-${day}`,
  start,
  end,
  endsNextDay: end < start,
  ...fields,
});

const morning = (day, fields) => slot(day, '08:00', '10:00', fields);

const clashDays = (planned, incoming) =>
  findOverlaps([{ ...buildSeries(planned), ...planned }], incoming).map(
    ({ visit }) => visit.date,
  );

test('slots overlap by a minute, but not when they only touch', () => {
  expect(clashDays(morning('01'), slot('01', '09:59', '11:00'))).toEqual([
    '2027-03-01',
  ]);
  expect(clashDays(morning('01'), slot('01', '10:00', '11:00'))).toEqual([]);
  expect(clashDays(morning('01'), slot('01', '07:00', '08:00'))).toEqual([]);
});

test('a night shift overlaps the next morning, whichever is planned first', () => {
  const night = slot('01', '22:00', '08:30');
  expect(clashDays(night, morning('02'))).toEqual(['2027-03-01']);
  expect(clashDays(morning('02'), night)).toEqual(['2027-03-02']);
  expect(clashDays(night, morning('01'))).toEqual([]);
});

test('repeats overlap on the first day that they share', () => {
  const everyThird = { ...WEEKLY, everyWeeks: 3 };
  expect(clashDays(morning('22'), morning('01', WEEKLY))).toEqual([
    '2027-03-22',
  ]);
  expect(
    clashDays(morning('01', FORTNIGHTLY), morning('08', everyThird)),
  ).toEqual(['2027-03-29']);
  expect(
    clashDays(morning('01', FORTNIGHTLY), morning('08', FORTNIGHTLY)),
  ).toEqual([]);
});

test.for([
  { agentIds: ['jo'] },
  { cancelled: true },
  { skippedDates: ['2027-03-08'] },
  { repeatUntil: '2027-03-07' },
])('a series with %j leaves the day free', fields => {
  const series = morning('01', { ...WEEKLY, ...fields });
  expect(clashDays(series, morning('08'))).toEqual([]);
});
