import { entities } from '@tidyround/domain/commands/registry';
import Papa from 'papaparse';
import { generatePages } from './pages.js';

// A site's code proves presence, and the other two belong to one person.
const PRIVATE_ENTITIES = ['site-codes', 'notifications', 'preferences'];

const SYNC_COLUMNS = [
  'org_id',
  'stamp',
  'audience',
  'lead_audience',
  'settled_on',
];
const OMITTED_COLUMNS = [...SYNC_COLUMNS, 'push_tokens'];

const SOURCES = [
  ...entities
    .filter(({ name }) => !PRIVATE_ENTITIES.includes(name))
    .map(({ name }) => ({ table: name.replaceAll('-', '_') })),
  { table: 'payroll_lines', keyColumns: ['month', 'user_id'] },
];

const BYTE_ORDER_MARK = '\ufeff';

const toCell = value =>
  value !== null && typeof value === 'object' ? JSON.stringify(value) : value;

// The library's own pattern misses a formula that has a line break.
const formatLines = lines =>
  `${Papa.unparse(lines, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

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
