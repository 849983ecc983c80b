import { createRowReader } from '@tidyround/domain/imports/cells';
import { readWeekdays } from '@tidyround/domain/imports/weekdays';
import { suggestLogin } from '@tidyround/domain/people/logins';
import { addBidiMarks } from '@tidyround/domain/text/bidi';
import { normalizeDigits } from '@tidyround/domain/text/digits';
import { joinList } from '@tidyround/domain/text/joinList';
import { matcherFor } from '@tidyround/domain/text/search';
import {
  formatDate,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import moment from 'moment';
import { expect, test } from 'vitest';

const t = translatorFor('ar');

test.each([
  [0, '0 أيام'],
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
])('a count of %i takes its plural form', (count, expected) => {
  expect(t('requests.dayCount', { count })).toBe(expected);
});

test('a date has Arabic names and the digits 0-9', () => {
  expect(formatDate('2027-03-04', 'ar', 'weekdayWithYear')).toBe(
    'الخميس 4 مارس 2027',
  );
});

test('Arabic never becomes the default locale, which formats stored dates', () => {
  formatDate('2027-03-04', 'ar', 'full');
  expect(moment.locale()).toBe('en');
});

test('a duration has Arabic units', () => {
  expect([45, 120].map(minutes => formatMinutes(minutes, t))).toEqual([
    '45 د',
    '2 س',
  ]);
});

test('Arabic and Persian digits become 0-9', () => {
  expect(normalizeDigits('٠١٢٣٤٥٦٧٨٩ ۰۴۹')).toBe('0123456789 049');
});

test('the Arabic decimal separator becomes a point', () => {
  expect(normalizeDigits('١٧٫٥')).toBe('17.5');
});

test('a search ignores hamzas, vowel marks and the form of digits', () => {
  expect(matcherFor('احمد ١٢')('أَحمد', '12')).toBe(true);
});

test('an Arabic sentence that starts with a Latin name is marked right to left', () => {
  expect(addBidiMarks('Maria غائبة')).toBe('\u200fMaria غائبة');
});

test('a Latin sentence keeps its own direction', () => {
  expect(addBidiMarks('Use the stairs.')).toBe('Use the stairs.');
});

test.each([
  ['الاثنين والأربعاء', [1, 3]],
  ['من الإثنين إلى الجمعة', [1, 2, 3, 4, 5]],
  ['نهاية الأسبوع', [6, 7]],
])('an import reads the weekdays %s', (text, expected) => {
  expect(readWeekdays(text)).toEqual(expected);
});

test('an import reads dates and times in Arabic digits', () => {
  const row = { texts: { date: '١٥ مارس ٢٠٢٧', start: '٠٦:٣٠' } };
  expect(createRowReader('planning', [row])(row).values).toEqual({
    date: '2027-03-15',
    start: '06:30',
  });
});

test.each([
  ['Олена Коваленко', '0042', 'o.kovalenko'],
  ['سميرة حداد', 'A-٤٢', 'a42'],
  ['سميرة حداد', '', 's.hdad'],
])(
  '%s with the staff number "%s" gets the login %s',
  (name, staffNumber, expected) => {
    expect(suggestLogin(name, staffNumber)).toBe(expected);
  },
);

test.for([
  [['الاثنين', 'الخميس'], 'الاثنين، الخميس'],
  [['Awa Diallo', 'Jo Okafor'], 'Awa Diallo, Jo Okafor'],
])('a list of %j takes the comma of its script', ([items, expected]) => {
  expect(joinList(items)).toBe(expected);
});
