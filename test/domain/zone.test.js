import { instantOf, timeAt, timeZoneNamed } from '@tidyround/domain/time/zone';
import { expect, test } from 'vitest';

test('a clock change decades ahead is known', () => {
  expect(timeAt('2050-03-27T00:59:00Z', 'Europe/Paris')).toBe('01:59');
  expect(timeAt('2050-03-27T01:00:00Z', 'Europe/Paris')).toBe('03:00');
});

test('an alias follows the rules of its zone', () => {
  expect(instantOf('2027-07-01', '06:00', 'Europe/Monaco')).toBe(
    '2027-07-01T04:00:00.000Z',
  );
});

test.for([
  ['europe/PARIS', 'Europe/Paris'],
  ['utc', 'UTC'],
  ['Europe/Par', undefined],
])('the name %s is spelled %s', ([name, expected]) => {
  expect(timeZoneNamed(name)).toBe(expected);
});
