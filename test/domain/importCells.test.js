import { orderSettledBy, readingsOf } from '@tidyround/domain/imports/dates';
import { readTime } from '@tidyround/domain/imports/times';
import { readWeekdays } from '@tidyround/domain/imports/weekdays';
import { createLoginMaker } from '@tidyround/domain/people/logins';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ...[
    '2027-03-02',
    '2027/3/2',
    '20270302',
    '2027-03-02 00:00:00',
    '2027-03-02T00:00:00Z',
    '46448',
  ],
  ...[
    '2 March 2027',
    'March 2nd, 2027',
    '02-Mar-27',
    'mar. 2 mars 2027',
    '2 de marzo de 2027',
    '2 de março de 2027',
  ],
])('%s can only be 2 March 2027', text => {
  expect(readingsOf(text)).toEqual({ dmy: '2027-03-02', mdy: '2027-03-02' });
});

test.each(['02/03/2027', '2.3.27', '2-3-2027 00:00', 'mar. 02/03/2027'])(
  '%s is 2 March or 3 February',
  text => {
    expect(readingsOf(text)).toEqual({ dmy: '2027-03-02', mdy: '2027-02-03' });
  },
);

test.each(['31/02/2027', '2 March', '2 jui 2027', '1999-03-02', 'soon', '12'])(
  '%s is no date',
  text => {
    expect(readingsOf(text)).toEqual({});
  },
);

test('a day past the 12th settles the order of a file’s dates', () => {
  expect(orderSettledBy(['02/03/2027', '15/03/2027'])).toBe('dmy');
  expect(orderSettledBy(['02/03/2027', '3/15/27'])).toBe('mdy');
  expect(orderSettledBy(['02/03/2027', '2027-03-15'])).toBeUndefined();
});

test.each([
  [
    '06:30',
    [
      '6:30',
      '06:30:00',
      '6h30',
      '6 h 30',
      '6.30',
      '0630',
      '630',
      '6:30 a. m.',
      '0.270833333',
      '30/12/1899 06:30',
    ],
  ],
  ['18:00', ['18', '18h', '18:00 h', '6 PM', '6:00:00 pm', '0,75']],
  ['00:00', ['0:00', '24:00', '12:00 AM']],
  ['00:30', ['0.30', '12:30am']],
  ['12:00', ['12 pm', '0.5']],
  [undefined, ['6.5', '25:00', '24:30', '6:60', '13 pm', 'noonish', '6-8']],
])('spellings of the time %s', (time, texts) => {
  expect(texts.map(readTime)).toEqual(texts.map(() => time));
});

test.each([
  [
    [1, 2, 3, 4, 5],
    [
      'Mon-Fri',
      'Monday to Friday',
      'du lundi au vendredi',
      'lun. – ven.',
      'de lunes a viernes',
      'L-V',
      'M-F',
      'L, M, X, J y V',
      '2ª a 6ª',
      'segunda-feira a sexta-feira',
      '1-5',
      'Weekdays',
    ],
  ],
  [
    [1, 3, 5],
    [
      'Mon, Wed & Fri',
      'lun-mer-ven',
      'lun/mié/vie',
      'seg, qua e sex',
      'Fridays, Mondays and Weds',
      '135',
      'M/W/F',
    ],
  ],
  [[1, 6, 7], ['Sat-Mon']],
  [
    undefined,
    ['M', 'T', 'L M J', 'Mon-', 'Mon except holidays', '8', 'sometimes'],
  ],
])('spellings of the weekdays %j', (days, texts) => {
  expect(texts.map(readWeekdays)).toEqual(texts.map(() => days));
});

test('any text gives a well-formed value or none', () => {
  const piece = fc.constantFrom(
    ...'0123456789:/-., hTª',
    '12',
    '2027',
    'mar',
    'pm',
    'lun',
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: piece }),
  );
  fc.assert(
    fc.property(anyText, text => {
      expect(readingsOf(text).dmy ?? '2027-01-01').toMatch(
        /^20\d\d-[01]\d-[0-3]\d$/,
      );
      expect(readTime(text) ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      expect((readWeekdays(text) ?? [1]).join('')).toMatch(
        /^(?=.)1?2?3?4?5?6?7?$/,
      );
    }),
    { seed: 6, numRuns: 5000 },
  );
});

test('logins are made of plain letters, and count up past those in use', () => {
  const names = [
    'Noël Lecœur',
    'DIALLO Awa',
    'Diallo, Adama',
    "Sean O'Neil",
    'Cher',
    'Уляна',
  ];
  const nextLogin = createLoginMaker(new Set(['a.diallo']));
  expect(names.map(name => nextLogin(name))).toEqual([
    'n.lecoeur',
    'a.diallo2',
    'a.diallo3',
    's.oneil',
    'cher',
    'ulyana',
  ]);
});
