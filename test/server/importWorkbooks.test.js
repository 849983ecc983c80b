import { utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { readDisplayedSheets } from '../../server/imports/displayedSheets.js';

const createWorkbook = (rows, sheetProperties) =>
  utils.book_new({ ...utils.aoa_to_sheet(rows), ...sheetProperties }, 'List');

const readSheets = workbook =>
  readDisplayedSheets(write(workbook, { type: 'buffer', cellStyles: true }));

const readCells = workbook =>
  readSheets(workbook)[0].rows.map(({ cells }) => cells);

test.for([
  [46461, 'm/d/yy', '2027-03-15'],
  [46461, '[$-40C]d mmm', '2027-03-15'],
  [46461.25, 'dd/mm/yyyy hh:mm', '2027-03-15 06:00'],
  [0.2708333, 'h:mm AM/PM', '06:30'],
  [35 / 24, '[h]:mm', '35:00'],
  [6.3, '0.00', '6.30'],
  [7, '000', '007'],
  [447700900123, 'General', '447700900123'],
])('the number %s in the format %s is read as %s', ([v, z, expected]) => {
  expect(readCells(createWorkbook([[{ t: 'n', v, z }]]))).toEqual([[expected]]);
});

test('dates may count from 1904', () => {
  const workbook = createWorkbook([[{ t: 'n', v: 44999, z: 'dd/mm/yyyy' }]]);
  workbook.Workbook = { WBProps: { date1904: true } };
  expect(readCells(workbook)).toEqual([['2027-03-15']]);
});

test('a cell merged over two rows is in both', () => {
  const workbook = createWorkbook([['Ana', 'Mon-Fri'], ['Bo'], ['Cy']], {
    '!merges': [utils.decode_range('B1:B2')],
  });
  expect(readCells(workbook)).toEqual([
    ['Ana', 'Mon-Fri'],
    ['Bo', 'Mon-Fri'],
    ['Cy'],
  ]);
});

test('a broken formula is read as its error', () => {
  expect(readCells(createWorkbook([[{ t: 'e', v: 0x17 }]]))).toEqual([
    ['#REF!'],
  ]);
});

test('hidden rows and columns are marked', () => {
  const workbook = createWorkbook([['Name', 'Role'], ['Ana']], {
    '!rows': [{}, { hidden: true }],
    '!cols': [{ wch: 9 }, { wch: 9, hidden: true }],
  });
  const [{ rows, hiddenColumns }] = readSheets(workbook);
  expect(rows.filter(row => row.isHidden)).toMatchObject([{ line: 2 }]);
  expect(hiddenColumns).toEqual([1]);
});

test('a hidden sheet is not read', () => {
  const workbook = createWorkbook([['Name']]);
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([['Name']]), 'Leavers');
  utils.book_set_sheet_visibility(workbook, 'Leavers', 1);
  expect(readSheets(workbook)).toMatchObject([{ name: 'List' }]);
});
