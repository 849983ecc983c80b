import { rowReaderFor } from '@tidyround/domain/imports/cells';
import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import { readTable } from '@tidyround/domain/imports/table';
import { readText } from './readText.js';
import { readWorkbook } from './readWorkbook.js';
import { fileRefusal } from './fileRefusal.js';

const ZIP_MARK = '504b0304';

/** A file's `rows` with their values, the `errors` in its headings, and its `ignoredColumns`. */
export const readFile = async (kind, bytes, dateOrder) => {
  const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_MARK;
  const sheets = isWorkbook ? await readWorkbook(bytes) : readText(kind, bytes);
  if (sheets.every(sheet => sheet.length === 0))
    throw fileRefusal('empty_file');

  const table = readTable(kind, sheets);
  if (table.rows.length > MOST_ROWS) throw fileRefusal('too_many_rows');
  const readRow = rowReaderFor(kind, table.rows, dateOrder);
  return {
    ...table,
    rows: table.rows.map(row => ({ ...row, ...readRow(row) })),
  };
};
