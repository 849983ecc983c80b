import { readCents, readDuration } from '@tidyround/domain/imports/amounts';
import { createRowReader } from '@tidyround/domain/imports/cells';
import { findHeader, isFilledRow } from '@tidyround/domain/imports/header';
import { readTable } from '@tidyround/domain/imports/table';
import { expect, test } from 'vitest';

const parseLines = (kind, lines, { hiddenLine, ...options } = {}) => {
  const rows = lines
    .map((text, index) => ({
      line: index + 1,
      cells: text.split(','),
      isHidden: index + 1 === hiddenLine,
    }))
    .filter(isFilledRow);
  return readTable(kind, findHeader(kind, [{ rows }]), options);
};

const listSkipReasons = (...args) =>
  parseLines(...args).rows.map(row => row.skipReason);

test.for([
  [
    'sites',
    'Name,Address,Postcode,City',
    'Depot,1 Mill Lane,LS1 4AP,Leeds',
    { site: 'Depot', address: '1 Mill Lane, LS1 4AP, Leeds' },
  ],
  ['sites', 'Site,Area (m2)', 'Depot,1250', { site: 'Depot' }],
  ['sites', 'Site,Area', 'Depot,Hall', { site: 'Depot', sector: 'Hall' }],
  ['sites', 'Site,Sector', 'Depot,2', { site: 'Depot', sector: '2' }],
  [
    'catalogue',
    'Item,Description,Unit',
    '1,Bleach 5 L,can',
    { item: 'Bleach 5 L', unit: 'can' },
  ],
  ['catalogue', 'Item,Description', 'Bleach,For floors', { item: 'Bleach' }],
  ['catalogue', 'Description', 'Bleach', { item: 'Bleach' }],
  [
    'planning',
    'Site,Workers,Date,Time',
    'Depot,Ana,2027-03-15,06:00-08:00',
    {
      site: 'Depot',
      agents: 'Ana',
      date: '2027-03-15',
      start: '06:00',
      end: '08:00',
    },
  ],
])('a %s file headed %s reads %s', ([kind, headings, line, expected]) => {
  const { errors, rows } = parseLines(kind, [headings, line]);
  expect([errors, rows[0].texts]).toEqual([[], expected]);
});

test('unknown headings are found under a title, and shown with samples', () => {
  const { columns } = parseLines('people', [
    'Our list',
    'Who,Job',
    'Ana,agent',
    'Bo,',
  ]);
  expect(columns).toEqual([
    { index: 0, heading: 'Who', samples: ['Ana', 'Bo'] },
    { index: 1, heading: 'Job', samples: ['agent'] },
  ]);
});

test('a total and the footnote under it are skipped', () => {
  const lines = [
    'Name,Hours a week',
    'Ana Lima,35',
    'Total,35',
    '',
    'Updated in March',
  ];
  expect(listSkipReasons('people', lines)).toEqual([
    undefined,
    'total',
    'footnote',
  ]);
});

test('a name after an empty line is not a footnote', () => {
  const lines = ['Name,Phone', 'Ana Lima,0639', '', 'Bo Kim', '* on leave'];
  expect(listSkipReasons('people', lines)).toEqual([
    undefined,
    undefined,
    'footnote',
  ]);
});

test('a site called Total is not a total', () => {
  expect(
    listSkipReasons('sites', ['Site,Address', 'Total,1 Mill Lane']),
  ).toEqual([undefined]);
});

test('a hidden row is skipped until it is included', () => {
  const lines = ['Name', 'Ana Lima'];
  expect(listSkipReasons('people', lines, { hiddenLine: 2 })).toEqual([
    'hidden',
  ]);
  expect(
    listSkipReasons('people', lines, { hiddenLine: 2, includeLines: [2] }),
  ).toEqual([undefined]);
});

test('pre-numbered blank lines are empty', () => {
  const { rows } = parseLines('people', ['No,Name', '1,Ana Lima', '2,', '3,']);
  expect(rows).toMatchObject([{ line: 2 }]);
});

test.for(['#REF!', '#N/A', '#DIV/0!', '#NAME?', '#¡VALOR!'])(
  '%s is an error, not a name',
  name => {
    const { problems } = createRowReader('people', [])({ texts: { name } });
    expect(problems).toEqual({ name: 'formula_error' });
  },
);

test.for([
  ['35', 2100],
  ['17,5', 1050],
  ['17h30', 1050],
  ['17:30', 1050],
  ['0', 0],
  ['1,250', undefined],
])('%s hours are %s minutes', ([text, expected]) => {
  expect(readDuration(text)).toBe(expected);
});

test.for([
  ['1250', 125000],
  ['1 250,5 €', 125050],
  ['£1,250.50', 125050],
  ['1.250 EUR', 125000],
  ['-5', undefined],
])('the amount %s is %s cents', ([text, expected]) => {
  expect(readCents(text)).toBe(expected);
});
