import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

// A sheet is `{ name, columns, rows }`. A column is `{ title, valueOf, kind, width }`,
// where `kind` is 'text' unless it is 'whole', 'decimal' or 'date'. In an XLSX file,
// a sheet's `blankRowCount` adds empty rows whose text columns are formatted as text.

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'];

// Without it, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const OPENS_FORMULA = /^[=+\-@\t\r]/;

const cellsOf = ({ columns, rows }, writers) =>
  rows.map(row =>
    columns.map(({ kind = 'text', valueOf }) => {
      const value = valueOf(row) ?? '';
      return value === '' ? null : writers[kind](value);
    }),
  );

const toCsv = ([sheet], locale) => {
  // Where decimals take a comma, Excel splits columns at semicolons.
  const decimalMark = (0.5).toLocaleString(locale)[1];
  const writers = {
    text: value => (OPENS_FORMULA.test(value) ? `'${value}` : value),
    whole: String,
    decimal: value => value.toFixed(2).replace('.', decimalMark),
    date: String,
  };
  const titles = sheet.columns.map(({ title }) => writers.text(title));
  const text = Papa.unparse([titles, ...cellsOf(sheet, writers)], {
    delimiter: decimalMark === ',' ? ';' : ',',
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
};

const XLSX_WRITERS = {
  text: value => ({ value, type: String }),
  whole: value => ({ value, type: Number }),
  decimal: value => ({ value, type: Number, format: '0.00' }),
  date: value => ({ value: new Date(value), type: Date, format: 'yyyy-mm-dd' }),
};

// In a cell with Excel's default format, a typed 007 becomes 7.
const createBlankRows = ({ columns, blankRowCount = 0 }) =>
  Array(blankRowCount).fill(
    columns.map(({ kind = 'text' }) =>
      kind === 'text' ? { type: String, format: '@' } : null,
    ),
  );

const toXlsx = sheets =>
  writeExcelFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      stickyRowsCount: 1,
      columns: sheet.columns.map(({ title, width = 10 }) => ({
        width: Math.max(width, title.length + 3),
      })),
      data: [
        sheet.columns.map(({ title }) => ({
          value: title,
          fontWeight: 'bold',
        })),
        ...cellsOf(sheet, XLSX_WRITERS),
        ...createBlankRows(sheet),
      ],
    })),
  ).toBuffer();

/** Answers with a file in which text stays text. A CSV holds the first sheet alone. */
export const sendSpreadsheet = async (
  res,
  { name, format, locale, sheets },
) => {
  const file = format === 'csv' ? toCsv(sheets, locale) : await toXlsx(sheets);
  res.attachment(`${name}.${format}`).send(file);
};
