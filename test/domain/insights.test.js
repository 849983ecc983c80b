import { inSteps } from '@tidyround/domain/insights/steps';
import { emptyTally, percentDone } from '@tidyround/domain/insights/tally';
import { datesBetween } from '@tidyround/domain/time/dates';
import { expect, test } from 'vitest';

test.for([
  ['2027-03-01', '2027-03-03', 'day', [1, 1, 1]],
  ['2027-01-01', '2027-01-31', 'week', [3, 7, 7, 7, 7]],
  ['2026-12-15', '2027-02-28', 'month', [17, 31, 28]],
  ['2026-03-05', '2027-03-04', 'quarter', [27, 91, 92, 92, 63]],
])('%s to %s fits seven bars by the %s', ([from, to, unit, counts]) => {
  const days = datesBetween(from, to).map(date => ({
    ...emptyTally(),
    date,
    done: 1,
  }));
  const chart = inSteps(days, 7);

  expect(chart.unit).toBe(unit);
  expect(chart.steps.map(({ done }) => done)).toEqual(counts);
  expect([chart.steps[0].from, chart.steps.at(-1).to]).toEqual([from, to]);
});

test('one missed visit in a thousand is not 100% done, and no visit is not 0%', () => {
  expect(percentDone({ done: 999, missed: 1 })).toBe(99);
  expect(percentDone({ done: 0, missed: 0 })).toBe(null);
});
