import { isFilledRow } from '@tidyround/domain/imports/header';
import { MAX_COLUMN_COUNT } from '@tidyround/domain/imports/kinds';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createKeyedMutex } from '../records/keyedMutex.js';
import { fileRefusal } from './fileRefusal.js';
import { repackWorkbook } from './repackWorkbook.js';

const SCRIPT = fileURLToPath(new URL('workbookProcess.js', import.meta.url));
// The process parses untrusted bytes, so it gets none of the server's settings.
const PROCESS_OPTIONS = {
  env: {},
  timeout: 30_000,
  maxBuffer: 32 * 1024 * 1024,
};

const runExclusive = createKeyedMutex();

// A few bytes can declare a range of cells that fills any heap, so
// workbooks are opened one at a time, in a small process of their own.
const open = async bytes => {
  const running = promisify(execFile)(
    process.execPath,
    ['--max-old-space-size=160', SCRIPT],
    PROCESS_OPTIONS,
  );
  // A process that dies is reported below, not by its broken pipe.
  const input = running.child.stdin.on('error', () => {});
  const sendWorkbook = async () => input.end(repackWorkbook(bytes));
  try {
    // The workbook is repacked while the process starts.
    const [{ stdout }] = await Promise.all([running, sendWorkbook()]);
    return JSON.parse(stdout);
  } catch (error) {
    running.child.kill();
    if (!error.signal && !(error instanceof RangeError)) throw error;
    return { problem: 'workbook_too_large' };
  }
};

const isTooWide = ({ rows }) =>
  rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT);

/** Returns the visible `sheets` of a workbook that hold anything. */
export const readWorkbook = async bytes => {
  const { sheets, problem } = await runExclusive('workbook', () => open(bytes));
  if (problem) throw fileRefusal(problem);
  if (sheets.some(isTooWide)) throw fileRefusal('workbook_too_large');
  return {
    sheets: sheets
      .map(sheet => ({ ...sheet, rows: sheet.rows.filter(isFilledRow) }))
      .filter(({ rows }) => rows.length > 0),
  };
};
