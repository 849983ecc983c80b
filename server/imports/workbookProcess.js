import { buffer } from 'node:stream/consumers';
import { readDisplayedSheets } from './displayedSheets.js';

// Reads a workbook from standard input, and prints `{ sheets }` or `{ problem }`.

const result = await buffer(process.stdin)
  .then(bytes => ({ sheets: readDisplayedSheets(bytes) }))
  .catch(() => ({ problem: 'not_a_spreadsheet' }));
process.stdout.write(JSON.stringify(result));
