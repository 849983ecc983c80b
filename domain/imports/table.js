import { IMPORT_KINDS } from './kinds.js';
import { bare, spellingsOf } from './vocabulary.js';

/** The headings are looked for in this many rows, empty ones aside. */
export const HEAD_ROWS = 30;

const LONGEST_HEADING = 80;

const hasText = cell => /[\p{L}\p{N}]/u.test(cell);

const tidy = (cell = '') =>
  cell
    .normalize()
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // Payroll exports write ="007" to keep the zeros.
    .replace(/^="(.*)"$/, '$1');

/** A sheet is a list of these. A row with no letter or digit, such as a ruler, gives undefined. */
export const sheetRow = (line, cells) =>
  cells.some(hasText) ? { line, cells } : undefined;

const knownHeadings = ({ columns, unlisted = [], borrows = {} }) =>
  new Map(
    [...columns, ...unlisted].flatMap(column =>
      [column, ...(borrows[column] ?? [])]
        .flatMap(name => spellingsOf(`imports.headings.${name}`))
        .map((spelling, rank) => [spelling, { column, rank }])
        .reverse(),
    ),
  );

/** Where each column is. Of two headings for one column, the more usual wins. */
const placesIn = ({ cells }, known) => {
  const places = new Map();
  cells.forEach((cell, index) => {
    if (cell.length > LONGEST_HEADING) return;
    const heading =
      known.get(bare(cell)) ?? known.get(bare(cell.replace(/[([].*/s, '')));
    if (!heading) return;
    const rival = places.get(heading.column);
    if (rival?.rank === heading.rank) rival.isDoubled = true;
    else if (!(rival?.rank < heading.rank))
      places.set(heading.column, { ...heading, index });
  });
  return places;
};

// A title such as "Sites" reads as a heading too, but has an empty row under it.
const beats = (candidate, best) =>
  candidate.places.size > best.places.size ||
  (candidate.places.size === 1 &&
    best.places.size === 1 &&
    candidate.sheet === best.sheet &&
    candidate.index === best.index + 1 &&
    candidate.row.line > best.row.line + 1);

/** The row, in any of these sheets, that names the most columns. */
export const findHeadings = (kind, sheets) => {
  const known = knownHeadings(IMPORT_KINDS[kind]);
  let best;
  for (const sheet of sheets) {
    sheet.slice(0, HEAD_ROWS).forEach((row, index) => {
      const candidate = { sheet, row, index, places: placesIn(row, known) };
      if (!best || beats(candidate, best)) best = candidate;
    });
  }
  return best;
};

const headingErrors = (kind, { row: { line }, places }) => {
  const has = column =>
    places.has(column) || (column === 'name' && places.has('lastName'));
  return [
    ...IMPORT_KINDS[kind].required
      .filter(column => !has(column))
      .map(column => ({ line, column, code: 'missing_column' })),
    ...[...places.values()]
      .filter(({ isDoubled }) => isDoubled)
      .map(({ column }) => ({ line, column, code: 'column_twice' })),
  ];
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

/** The rows under the headings, as `{ line, texts }` with no empty cell in `texts`. */
export const readTable = (kind, headings) => {
  const { sheet, index, places, row: head } = headings;
  const used = new Set([...places.values()].map(place => place.index));
  const headText = head.cells.join('\n');

  const textsOf = cells =>
    Object.fromEntries(
      [...places]
        .map(([column, place]) => [column, tidy(cells[place.index])])
        .filter(([, text]) => text),
    );

  return {
    errors: headingErrors(kind, headings),
    ignoredColumns: head.cells
      .filter((cell, at) => hasText(cell) && !used.has(at))
      .map(tidy),
    rows: sheet
      .slice(index + 1)
      .filter(({ cells }) => cells.join('\n') !== headText)
      .map(({ line, cells, fault }) => ({
        line,
        texts: joinNameColumns(textsOf(cells)),
        // A separator inside an unquoted cell shifts every cell after it.
        fault:
          fault ||
          (cells.slice(head.cells.length).some(hasText) && 'extra_cells'),
      })),
  };
};
