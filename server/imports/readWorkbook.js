import { sheetRow } from '@tidyround/domain/imports/table';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createKeyedMutex } from '../records/keyedMutex.js';
import { fileRefusal } from './fileRefusal.js';

const SCRIPT = fileURLToPath(new URL('workbookProcess.js', import.meta.url));
const LIMITS = { timeout: 30_000, maxBuffer: 32 * 1024 * 1024 };

const runExclusive = createKeyedMutex();

// A few bytes can place a cell so far out that its grid fills any memory, so
// workbooks are opened one at a time, in a small process of their own.
const open = async bytes => {
  const running = promisify(execFile)(
    process.execPath,
    ['--max-old-space-size=160', SCRIPT],
    LIMITS,
  );
  // A process that dies is reported below, not by its broken pipe.
  running.child.stdin.on('error', () => {}).end(bytes);
  try {
    return JSON.parse((await running).stdout);
  } catch (error) {
    if (!error.signal && !(error instanceof RangeError)) throw error;
    return { problem: 'workbook_too_large' };
  }
};

/** Each `{ name, sheet }` of a workbook that holds anything. */
export const readWorkbook = async bytes => {
  const { sheets, problem } = await runExclusive('workbook', () => open(bytes));
  if (problem) throw fileRefusal(problem);
  return sheets
    .map(({ name, rows }) => ({
      name,
      sheet: rows.flatMap(row => sheetRow(...row) ?? []),
    }))
    .filter(({ sheet }) => sheet.length > 0);
};
