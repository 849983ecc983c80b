import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import {
  HEAD_ROWS,
  findHeadings,
  sheetRow,
} from '@tidyround/domain/imports/table';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import { fileRefusal } from './fileRefusal.js';

const SEPARATORS = [';', '\t', ',', '|'];
const MOST_COLUMNS = 16_384;

const detectEncodings = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];

const decode = bytes => {
  const { encoding } = jschardet.detect(bytes, { detectEncodings });
  if (!encoding) throw fileRefusal('not_a_spreadsheet');
  return iconv.decode(bytes, encoding);
};

const split = (text, delimiter, mostRows) => {
  const sheet = [];
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      if (cells.length > MOST_COLUMNS) throw fileRefusal('too_many_columns');
      const row = sheetRow(++line, cells);
      if (row) sheet.push({ ...row, fault: errors.length > 0 && 'bad_quotes' });
      if (sheet.length > mostRows) parser.abort();
    },
  });
  return sheet;
};

/** The one sheet of a CSV file. Its separator is the one that reveals the most headings. */
export const readText = (kind, bytes) => {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const tops = SEPARATORS.map(separator => split(text, separator, HEAD_ROWS));
  const best = findHeadings(kind, tops);
  return best
    ? [split(text, SEPARATORS[tops.indexOf(best.sheet)], HEAD_ROWS + MOST_ROWS)]
    : [];
};
