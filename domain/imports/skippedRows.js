import { hasText } from './header.js';
import { dictionaryOf } from './vocabulary.js';

const MAX_TOTAL_LENGTH = 60;
const MIN_SENTENCE_WORD_COUNT = 5;

const isTotalLabel = dictionaryOf([[true, 'imports.words.total']]);
const isNoteLabel = dictionaryOf([[true, 'imports.words.note']]);

// A site or a client may be called Total, but its row has other words too.
const isTotal = ({ cells }) => {
  const labels = cells.filter(
    cell => /\p{L}{4}/u.test(cell) && !/^\d+ \p{L}+$/u.test(cell),
  );
  return (
    labels.length === 1 &&
    labels[0].length <= MAX_TOTAL_LENGTH &&
    isTotalLabel(labels[0].replace(/[:=(\d].*/s, ''))
  );
};

const isMarkedAsNote = text =>
  /^\s*[*†]/.test(text) ||
  (text.includes(':') && isNoteLabel(text.split(':')[0]));

const isSentence = text =>
  text.includes(':') || text.split(' ').length >= MIN_SENTENCE_WORD_COUNT;

/** The one-cell rows that end the table, if marked as notes or set apart from it. */
const listFootnotes = (rows, header) => {
  const lastWideIndex = rows.findLastIndex(
    ({ cells }) => cells.filter(hasText).length > 1,
  );
  let previous = rows[lastWideIndex];
  let isAfterTotal = false;
  let isAfterGap = false;
  return rows.slice(lastWideIndex + 1).filter(row => {
    const text = row.cells.find(hasText);
    isAfterTotal ||= previous && isTotal(previous);
    isAfterGap ||= row.line > previous?.line + 1;
    previous = row;
    const isSetApart = isAfterTotal || (isAfterGap && isSentence(text));
    return isMarkedAsNote(text) || (header.cellCount > 1 && isSetApart);
  });
};

/** Returns why each of `rows` that holds no record is skipped, by line. */
export const findSkipReasons = (rows, header) =>
  new Map([
    ...listFootnotes(rows, header).map(({ line }) => [line, 'footnote']),
    ...rows.filter(isTotal).map(({ line }) => [line, 'total']),
    ...rows.filter(row => row.isHidden).map(({ line }) => [line, 'hidden']),
  ]);
