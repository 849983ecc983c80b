import { getNumberLocale } from '@tidyround/domain/translations/languages';
import Papa from 'papaparse';
import { buildXlsx } from './xlsx.js';

// A sheet is `{ name, columns, rows }`. A column is `{ title, valueOf, kind, width }`,
// where `kind` is 'text' unless it is 'whole', 'decimal' or 'date'. In an XLSX file,
// a sheet's `blankRowCount` adds empty rows whose text columns are formatted as text.

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'];

// Without it, Excel reads UTF-8 as the computer's own code page.
export const BYTE_ORDER_MARK = '\ufeff';

export const OPENS_FORMULA = /^[=+\-@\t\r]/;

/** Replaces each row with its values. */
const evaluateSheet = ({ columns, rows, ...sheet }) => ({
  ...sheet,
  columns: columns.map(({ title, kind = 'text', width }) => ({
    title,
    kind,
    width,
  })),
  rows: rows.map(row => columns.map(({ valueOf }) => valueOf(row) ?? '')),
});

const buildCsv = ({ columns, rows }, locale) => {
  // Where decimals take a comma, Excel splits columns at semicolons.
  const decimalMark = (0.5).toLocaleString(getNumberLocale(locale))[1];
  const formatters = {
    text: value => (OPENS_FORMULA.test(value) ? `'${value}` : value),
    whole: String,
    decimal: value => value.toFixed(4).replace('.', decimalMark),
    date: String,
  };
  const titles = columns.map(({ title }) => formatters.text(title));
  const formatCell = (value, index) =>
    value === '' ? null : formatters[columns[index].kind](value);
  const lines = rows.map(values => values.map(formatCell));
  const text = Papa.unparse([titles, ...lines], {
    delimiter: decimalMark === ',' ? ';' : ',',
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
};

/** Returns the `{ fileName, content }` of a file in which text stays text. A CSV holds the first sheet alone. */
export const buildSpreadsheet = async ({ name, format, locale, sheets }) => ({
  fileName: `${name}.${format}`,
  content:
    format === 'csv'
      ? buildCsv(evaluateSheet(sheets[0]), locale)
      : await buildXlsx(sheets.map(evaluateSheet)),
});
