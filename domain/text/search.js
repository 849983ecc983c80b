import { normalizeDigits } from './digits.js';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

// Hermes allocates a regular expression each time its literal is evaluated.
const ACCENTS = /[\u0300-\u036f\u064b-\u065f]|\u0640/g;
const UNSPLIT_LETTERS = /[œæßøłđı]/g;

const getPlainLetter = letter => PLAIN_LETTERS[letter];

/** Text without case, accents, Arabic vowel marks or Arabic digits, for searching and matching. */
export const fold = text =>
  normalizeDigits(text)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(UNSPLIT_LETTERS, getPlainLetter);

export const getSearchWords = query => fold(query).split(/\s+/).filter(Boolean);

/** A test that passes when its texts hold every word of the query. */
export const matcherFor = query => {
  const words = getSearchWords(query);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const haystack = fold(texts.join(' '));
    return words.every(word => haystack.includes(word));
  };
};
