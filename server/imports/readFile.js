import { rowReaderFor } from '@tidyround/domain/imports/cells';
import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import { findHeadings, readTable } from '@tidyround/domain/imports/table';
import { fileRefusal } from './fileRefusal.js';
import { readText } from './readText.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_MARK = '504b0304';

/** A file's `rows` with their values, the `errors` in its headings, and what was left out. */
export const readFile = async (kind, bytes, dateOrder) => {
  const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_MARK;
  const tabs = isWorkbook ? await readWorkbook(bytes) : readText(kind, bytes);
  const headings = findHeadings(
    kind,
    tabs.map(({ sheet }) => sheet),
  );
  if (!headings) throw fileRefusal('empty_file');

  const table = readTable(kind, headings);
  if (table.rows.length > MOST_ROWS) throw fileRefusal('too_many_rows');
  const readRow = rowReaderFor(kind, table.rows, dateOrder);
  return {
    ...table,
    rows: table.rows.map(row => ({ ...row, ...readRow(row) })),
    ignoredSheets: tabs
      .filter(({ sheet }) => sheet !== headings.sheet)
      .map(({ name }) => name),
  };
};
