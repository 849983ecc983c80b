import { Mutex } from 'async-mutex';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import Papa from 'papaparse';

// A sheet is `{ name, columns, rows }`. A column is `{ title, valueOf, kind, width }`,
// where `kind` is 'text' unless it is 'whole', 'decimal' or 'date'. In an XLSX file,
// a sheet's `blankRowCount` adds empty rows whose text columns are formatted as text.

export const SPREADSHEET_FORMATS = ['csv', 'xlsx'];

// Without it, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const OPENS_FORMULA = /^[=+\-@\t\r]/;

/** Replaces each row with its values, so that the sheet can be sent to a worker. */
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
  const decimalMark = (0.5).toLocaleString(locale)[1];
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

// A large workbook takes seconds of CPU and hundreds of MB, so workbooks are
// built off the main thread, one at a time.
const xlsxMutex = new Mutex();

const buildXlsx = sheets =>
  xlsxMutex.runExclusive(async () => {
    const worker = new Worker(new URL('./xlsxWorker.js', import.meta.url), {
      workerData: sheets,
    });
    const [bytes] = await once(worker, 'message');
    return Buffer.from(bytes);
  });

/** Answers with a file in which text stays text. A CSV holds the first sheet alone. */
export const sendSpreadsheet = async (
  res,
  { name, format, locale, sheets },
) => {
  const file =
    format === 'csv'
      ? buildCsv(evaluateSheet(sheets[0]), locale)
      : await buildXlsx(sheets.map(evaluateSheet));
  res.attachment(`${name}.${format}`).send(file);
};
