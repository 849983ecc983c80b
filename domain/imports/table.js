import { refuseFields } from '../records/refusal.js';
import { guessMapping, hasText, sampleColumn } from './header.js';
import {
  FIELD_SEPARATORS,
  IMPORT_KINDS,
  MAX_COLUMN_COUNT,
  listFields,
} from './kinds.js';
import { findSkipReasons } from './skippedRows.js';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;
const RANGE_SEPARATOR = / ?[-–—/>→]+ ?| (?:to|à|a|às|até|إلى) /i;

// A field that stands in for a required one.
const SUBSTITUTES = { name: 'lastName', start: 'timeRange', end: 'timeRange' };

const tidy = (cell = '') =>
  cell
    .normalize()
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // Payroll exports write ="007" to keep the zeros.
    .replace(/^="(.*)"$/, '$1');

const listMappingErrors = (kind, mapping, { line }) => [
  ...IMPORT_KINDS[kind].required
    .filter(column => !mapping[column] && !mapping[SUBSTITUTES[column]])
    .map(column => ({ line, column, code: 'missing_column' })),
  ...Object.keys(mapping)
    .filter(column => mapping[column].length > 1 && !FIELD_SEPARATORS[column])
    .map(column => ({ line, column, code: 'column_twice' })),
];

const validateMapping = (kind, mapping) => {
  const entries = Object.entries(mapping);
  const fields = listFields(kind);
  refuseFields({
    options: entries.some(([field]) => !fields.includes(field)) && 'invalid',
  });
  return Object.fromEntries(
    entries.filter(([, indexes]) => indexes.length > 0),
  );
};

// Beside "Prénom", "Nom" is the last name; beside "Apellidos", "Nombre" is the first.
const joinNameColumns = ({ firstName, lastName, secondLastName, ...texts }) => {
  const lastNames = [lastName, secondLastName].filter(Boolean).join(' ');
  const parts = [firstName, lastNames].filter(Boolean);
  const hasFullName = parts.every(part =>
    ` ${texts.name} `.includes(` ${part} `),
  );
  if (hasFullName) return texts;
  const words = [firstName, parts.length === 1 && texts.name, lastNames];
  return { ...texts, name: words.filter(Boolean).join(' ') };
};

const splitTimeRange = ({ timeRange, ...texts }) => {
  if (!timeRange) return texts;
  // A second range stays in `end`, which is then refused.
  const [start, ...rest] = timeRange.split(RANGE_SEPARATOR);
  return { start, end: rest.join(' - '), ...texts };
};

const readTexts = (cells, mapping) => {
  const texts = {};
  for (const [field, indexes] of Object.entries(mapping)) {
    const parts = indexes.map(index => tidy(cells[index]));
    const text =
      parts.length === 1
        ? parts[0]
        : parts.filter(hasText).join(FIELD_SEPARATORS[field]);
    if (text) texts[field] = text;
  }
  return splitTimeRange(joinNameColumns(texts));
};

const listColumns = header => {
  const { sheet, row } = header;
  const widestRows = sheet.isDelimited ? [row] : sheet.rows;
  const width = widestRows.reduce(
    (max, { cells }) => Math.max(max, cells.length),
    0,
  );
  const truncateCell = cell => tidy(cell).slice(0, MAX_SAMPLE_LENGTH);
  return Array.from(
    { length: Math.min(width, MAX_COLUMN_COUNT) },
    (_, index) => ({
      index,
      heading: truncateCell(row.cells[index]),
      samples: sampleColumn(header, index)
        .slice(0, SAMPLE_COUNT)
        .map(truncateCell),
    }),
  ).filter(({ heading, samples }) => hasText(heading) || samples.length > 0);
};

/** The rows under `header`, without repeated headings and pre-numbered blank lines. */
const listBodyRows = (kind, { sheet, index, row }, mapping) => {
  const headingText = row.cells.join('\n');
  const nameIndexes = mapping[IMPORT_KINDS[kind].required[0]] ?? [];
  const isLineNumber = (cell, cellIndex) =>
    /^\s*\d+\.?\s*$/.test(cell) && !nameIndexes.includes(cellIndex);
  const isBlank = cells =>
    cells.some(isLineNumber) && cells.filter(hasText).length === 1;
  return sheet.rows
    .slice(index + 1)
    .filter(({ cells }) => cells.join('\n') !== headingText && !isBlank(cells));
};

/** Reads the rows under `header` as `{ line, texts }`, with no empty cell in `texts`. */
export const readTable = (kind, header, options) => {
  const mapping = options.mapping
    ? validateMapping(kind, options.mapping)
    : guessMapping(header);
  const mappedIndexes = Object.values(mapping).flat();
  const columns = listColumns(header);
  const bodyRows = listBodyRows(kind, header, mapping);

  const includedLines = new Set(options.includeLines);
  const skipReasons = findSkipReasons(bodyRows, header);
  includedLines.forEach(line => skipReasons.delete(line));
  options.skipLines?.forEach(line => skipReasons.set(line, 'chosen'));

  // A separator inside an unquoted cell shifts every cell after it.
  const hasExtraCells = cells =>
    header.sheet.isDelimited &&
    cells.slice(header.row.cells.length).some(hasText);

  return {
    columns,
    mapping,
    errors: listMappingErrors(kind, mapping, header.row),
    ignoredColumns: columns
      .filter(({ index, heading }) => heading && !mappedIndexes.includes(index))
      .map(({ heading }) => heading),
    rows: bodyRows.map(({ line, cells, fault }) => ({
      line,
      texts: readTexts(cells, mapping),
      fault: fault || (hasExtraCells(cells) && 'extra_cells'),
      // A row with an unclosed quote contains the rows after it, so it is never skipped.
      skipReason: fault ? undefined : skipReasons.get(line),
      isIncluded: includedLines.has(line),
    })),
  };
};
