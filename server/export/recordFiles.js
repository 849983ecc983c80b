import { entities } from '@tidyround/domain/commands/registry';
import Papa from 'papaparse';
import { BYTE_ORDER_MARK, OPENS_FORMULA } from '../documents/spreadsheet.js';
import { generatePages } from './pages.js';

const OMITTED_COLUMNS = [
  'org_id',
  'stamp',
  'audience',
  'lead_audience',
  'settled_on',
  'push_tokens',
];

const SOURCES = [
  ...entities
    .filter(({ readers }) => readers !== 'owner')
    .map(({ name }) => ({ table: name.replaceAll('-', '_') })),
  { table: 'payroll_lines', keyColumns: ['month', 'user_id'] },
];

const toCell = value =>
  value !== null && typeof value === 'object' ? JSON.stringify(value) : value;

// The library's own pattern misses a formula that has a line break.
const formatLines = lines =>
  `${Papa.unparse(lines, { escapeFormulae: OPENS_FORMULA })}\r\n`;

async function* generateCsv(pages) {
  let columns;
  for await (const page of pages) {
    if (!columns) {
      columns = Object.keys(page[0]).filter(
        column => !OMITTED_COLUMNS.includes(column),
      );
      yield Buffer.from(BYTE_ORDER_MARK + formatLines([columns]));
    }
    yield Buffer.from(
      formatLines(page.map(row => columns.map(column => toCell(row[column])))),
    );
  }
}

/** Yields one CSV file for each kind of record, with its whole history. */
export function* generateRecordFiles(context, caller) {
  for (const [done, source] of SOURCES.entries()) {
    context.reportProgress({ step: 'records', done, total: SOURCES.length });
    yield {
      path: `records/${source.table}.csv`,
      content: generateCsv(generatePages(context, caller, source)),
    };
  }
}
