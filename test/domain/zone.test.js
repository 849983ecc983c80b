import { instantOf, loadZoneRules, timeAt } from '@tidyround/domain/time/zone';
import { findZoneName } from '@tidyround/domain/time/zoneData';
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
  expect(findZoneName(name)).toBe(expected);
});

test('current stored rules are reused', () => {
  const storedRules = loadZoneRules('Europe/Lisbon', undefined);
  expect(loadZoneRules('Europe/Lisbon', storedRules)).toBe(storedRules);
});

test('the stored rules of another zone are replaced', () => {
  loadZoneRules('Asia/Tokyo', loadZoneRules('UTC', undefined));
  expect(timeAt('2027-03-04T00:00:00Z', 'Asia/Tokyo')).toBe('09:00');
});

test('rules stored by an older release are replaced', () => {
  const { packed } = loadZoneRules('UTC', undefined);
  loadZoneRules('Asia/Dubai', { name: 'Asia/Dubai', version: '0.5.0', packed });
  expect(timeAt('2027-03-04T00:00:00Z', 'Asia/Dubai')).toBe('04:00');
});
