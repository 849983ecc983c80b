import {
  HEAD_ROWS,
  findHeader,
  isFilledRow,
} from '@tidyround/domain/imports/header';
import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { fileRefusal } from './fileRefusal.js';

const SEPARATORS = [';', '\t', ',', '|'];
const FILLERS = new Set([...SEPARATORS, ' ', '\r', '\n']);

// These bound the time that an odd file can hold the server.
const TOP_LENGTH = 100_000;
const MAX_LINE_COUNT = 5 * MOST_ROWS;
const ENDLESS_LINE = /^.{50000}/m;

const detectEncodings = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];

const detectEncoding = bytes => {
  const { encoding } = jschardet.detect(bytes, { detectEncodings });
  if (!encoding) throw fileRefusal('not_a_spreadsheet');
  return encoding.toLowerCase().replace('ascii', 'utf-8');
};

// Excel writes a line of separators for every row that was ever formatted.
const withoutEmptyEnd = text => {
  let end = text.length;
  while (FILLERS.has(text[end - 1])) end -= 1;
  return text.slice(0, end);
};

const parseRows = (text, delimiter, maxRowCount) => {
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      if (line >= MAX_LINE_COUNT) throw fileRefusal('too_many_rows');
      const row = {
        line: ++line,
        cells,
        fault: errors.length > 0 && 'bad_quotes',
      };
      if (isFilledRow(row)) rows.push(row);
      if (rows.length > maxRowCount) parser.abort();
    },
  });
  return { rows, isDelimited: true };
};

/** The one sheet of a CSV file. Its separator is the one that reveals the most headings. */
export const readText = (kind, bytes, encoding = detectEncoding(bytes)) => {
  const text = withoutEmptyEnd(iconv.decode(bytes, encoding)).replace(
    /\r\n?/g,
    '\n',
  );
  if (ENDLESS_LINE.test(text)) throw fileRefusal('line_too_long');

  const top = text.slice(0, TOP_LENGTH);
  const tops = SEPARATORS.map(separator =>
    parseRows(top, separator, HEAD_ROWS),
  );
  const best = findHeader(kind, tops);
  if (!best) return { sheets: [] };

  const maxRowCount = HEAD_ROWS + MOST_ROWS;
  const sheet = parseRows(
    text,
    SEPARATORS[tops.indexOf(best.sheet)],
    maxRowCount,
  );
  if (sheet.rows.length > maxRowCount) throw fileRefusal('too_many_rows');
  return { sheets: [sheet], encoding };
};
