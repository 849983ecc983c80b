import { createRowReader } from '@tidyround/domain/imports/cells';
import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import { readTable } from '@tidyround/domain/imports/table';
import { fileRefusal } from './fileRefusal.js';

/** Returns the table under `header`, with the `values` and `problems` of each row. */
export const parseTable = (kind, header, options) => {
  const table = readTable(kind, header, options);
  if (table.rows.length > MOST_ROWS) throw fileRefusal('too_many_rows');
  const readRow = createRowReader(
    kind,
    table.rows.filter(({ skipReason }) => !skipReason),
    options.dateOrder,
  );
  return {
    ...table,
    rows: table.rows.map(row => ({ ...row, ...readRow(row) })),
  };
};
