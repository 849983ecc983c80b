import { memoize } from '../time/memoize.js';
import { IMPORT_KINDS, listFields } from './kinds.js';
import { toKeyword, spellingsOf } from './vocabulary.js';

// A sheet is `{ name?, rows, hiddenColumns? }`, and a row is `{ line, cells, isHidden? }`.

/** The headings are looked for in this many rows, empty ones aside. */
export const HEAD_ROWS = 30;

const MAX_HEADING_LENGTH = 80;
const SAMPLED_ROW_COUNT = 50;
const NAME_FIELDS = ['name', 'site', 'item'];
const NUMBER = /^[\d\s.,]+(m2|m²)?$/;
const SURFACE_HEADING = /^area|m2|sq/;

export const hasText = cell => /[\p{L}\p{N}]/u.test(cell);

/** False for a row with no letter or digit, such as a ruler. */
export const isFilledRow = ({ cells }) => cells.some(hasText);

/** Returns the first filled cells of the column at `columnIndex`, under `header`. */
export const sampleColumn = ({ sheet, index }, columnIndex) =>
  sheet.rows
    .slice(index + 1, index + 1 + SAMPLED_ROW_COUNT)
    .filter(({ isHidden }) => !isHidden)
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter(hasText);

const indexHeadings = memoize(
  kind =>
    new Map(
      listFields(kind).flatMap(field =>
        [field, ...(IMPORT_KINDS[kind].borrows?.[field] ?? [])]
          .flatMap(name => spellingsOf(`imports.headings.${name}`))
          .map((spelling, rank) => [spelling, { field, rank }])
          .reverse(),
      ),
    ),
);

const matchHeadings = ({ cells }, { hiddenColumns }, headings) =>
  cells.flatMap((cell, index) => {
    if (!cell || cell.length > MAX_HEADING_LENGTH) return [];
    const match =
      headings.get(toKeyword(cell)) ??
      headings.get(toKeyword(cell.replace(/[([].*/s, '')));
    return match && !hiddenColumns?.includes(index) ? { ...match, index } : [];
  });

const isBetterHeader = (candidate, best) => {
  const isSameSheet = candidate.sheet === best.sheet;
  if (candidate.fieldCount !== best.fieldCount) {
    // A value such as "Agent" is also a heading, and may follow unknown headings.
    const isValueRow =
      candidate.fieldCount === 1 &&
      isSameSheet &&
      candidate.cellCount > 1 &&
      candidate.cellCount <= best.cellCount;
    return candidate.fieldCount > best.fieldCount && !isValueRow;
  }
  if (best.cellCount > 1) return false;
  if (candidate.fieldCount === 0) return candidate.cellCount > 1;
  // A title such as "Sites" reads as a heading too, but has an empty row under it.
  return (
    isSameSheet &&
    candidate.index === best.index + 1 &&
    candidate.row.line > best.row.line + 1
  );
};

/** Returns `{ sheet, row, index, matches }` for the row of `sheets` that names the most fields. */
export const findHeader = (kind, sheets) => {
  const headings = indexHeadings(kind);
  let best;
  for (const sheet of sheets) {
    sheet.rows.slice(0, HEAD_ROWS).forEach((row, index) => {
      const matches = matchHeadings(row, sheet, headings);
      const fieldCount = new Set(matches.map(({ field }) => field)).size;
      const cellCount = row.cells.filter(hasText).length;
      const candidate = { sheet, row, index, matches, fieldCount, cellCount };
      if (!best || isBetterHeader(candidate, best)) best = candidate;
    });
  }
  return best;
};

const isNumericColumn = (header, { index }) => {
  const samples = sampleColumn(header, index);
  return samples.filter(cell => NUMBER.test(cell)).length > samples.length / 2;
};

/** Drops line numbers under "Item" and square metres under "Area". */
const filterByValues = (header, field, matches) => {
  const textMatches = matches.filter(match => !isNumericColumn(header, match));
  if (field === 'sector') {
    return matches.filter(
      match =>
        textMatches.includes(match) ||
        !SURFACE_HEADING.test(toKeyword(header.row.cells[match.index])),
    );
  }
  return NAME_FIELDS.includes(field) && textMatches.length > 0
    ? textMatches
    : matches;
};

/**
 * Returns the column indexes of each field. Every part of an address is kept.
 * Of two headings for another field, the more usual wins.
 */
export const guessMapping = header => {
  const mapping = {};
  for (const field of new Set(header.matches.map(match => match.field))) {
    const matches = filterByValues(
      header,
      field,
      header.matches.filter(match => match.field === field),
    );
    const bestRank = Math.min(...matches.map(({ rank }) => rank));
    const indexes = matches
      .filter(({ rank }) => field === 'address' || rank === bestRank)
      .map(({ index }) => index);
    if (indexes.length > 0) mapping[field] = indexes;
  }
  return mapping;
};
