import { parseTypedTime } from '@tidyround/domain/time/parseTypedTime';
import {
  formatDate,
  resolveDateStyle,
} from '@tidyround/domain/translations/formats';
import { expect, test } from 'vitest';

test.each([
  ['2027-02-02', 'en', 'weekdayShort', 'Tue 2 Feb'],
  ['2026-02-02', 'en', 'weekdayShort', 'Mon 2 Feb 2026'],
  ['2028-01-03', 'fr', 'weekday', 'lundi 3 janvier 2028'],
  ['2026-02-02', 'es', 'day', '2 de febrero de 2026'],
  ['2026-02-02', 'en', 'weekdayName', 'Mon'],
  ['2027-03-04', 'en', 'field', 'Thu 4 March 2027'],
])(
  'in 2027, %s in %s with style %s is "%s"',
  (date, locale, style, expected) => {
    const resolvedStyle = resolveDateStyle(style, date, '2027-03-02');
    expect(formatDate(date, locale, resolvedStyle)).toBe(expected);
  },
);

test.each([
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['2215', '22:15'],
  [' 9:30 ', '09:30'],
  ['18h', '18:00'],
  ['6.45', '06:45'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
])('the typed time "%s" is %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(['', '24:00', '9:60', '9:3', '13pm', 'noon', '12345'])(
  '"%s" is not a time',
  text => {
    expect(parseTypedTime(text)).toBeNull();
  },
);
