import { fold } from '../text/search.js';

// A pattern is `{ source, isSingleWord }`. Its `source` has no word boundaries, and
// uses only the syntax that JavaScript and PostgreSQL share.

const MIN_MENTION_LENGTH = 2;

const MIN_PHONE_DIGIT_COUNT = 6;

// `\\n` is a line break in the text of a jsonb column.
const WORD_SEPARATOR = String.raw`(?:[\s\u00a0,'’-]|\\[nrt])+`;
const DIGIT_SEPARATOR = String.raw`[\s\u00a0\u202f.()/-]{0,3}`;
const COMBINING_MARKS = String.raw`[\u0300-\u036f]*`;

const LATIN_RANGES = [
  [0xc0, 0x24f],
  [0x1e00, 0x1eff],
];

const listAccentedLetters = () =>
  LATIN_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  );

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Matches `word` in any case, with or without accents. */
const buildWordSource = word => {
  const accentedLetters = listAccentedLetters();
  const buildCharacterSource = character => {
    if (character.toLowerCase() === character.toUpperCase())
      return escapePattern(character);
    const base = fold(character);
    const variants = [
      character,
      base,
      ...accentedLetters.filter(letter => fold(letter) === base),
    ]
      .flatMap(letter => [letter, letter.toLowerCase(), letter.toUpperCase()])
      .filter(letter => [...letter].length === 1);
    return `[${[...new Set(variants)].join('')}]${COMBINING_MARKS}`;
  };
  return [...word.normalize()].map(buildCharacterSource).join('');
};

/** Also matches the family name first: "DIALLO, Awa" for "Awa Diallo". */
export const buildNamePattern = name => {
  const words = name.split(/[\s,'’-]+/).filter(Boolean);
  if (words.join('').length < MIN_MENTION_LENGTH) return null;

  const sources = words.map(buildWordSource);
  const rotations = sources.map((_, index) =>
    [...sources.slice(index), ...sources.slice(0, index)].join(WORD_SEPARATOR),
  );
  return { source: rotations.join('|'), isSingleWord: words.length === 1 };
};

// A login of letters alone matches only as it is stored: "Rose" may be someone else.
const buildLoginPattern = login =>
  login?.length >= MIN_MENTION_LENGTH && {
    source: /^[a-z]+$/.test(login) ? login : buildWordSource(login),
    isSingleWord: true,
  };

// A country code has 1 to 3 digits.
export const listNationalNumbers = phone => {
  const digits = phone.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  const isInternational = /^\(?(\+|00)/.test(phone);
  return (isInternational ? [1, 2, 3] : [0])
    .map(length => digits.slice(length))
    .filter(number => number.length >= MIN_PHONE_DIGIT_COUNT);
};

/** Matches the national and international forms of `phone`, however its digits are grouped. */
const buildPhonePattern = phone => {
  const sources = listNationalNumbers(phone ?? '').map(digits =>
    [...digits].join(DIGIT_SEPARATOR),
  );
  if (sources.length === 0) return null;

  const prefix = String.raw`(?:(?:\+|00)[0-9]{1,3}${DIGIT_SEPARATOR})?(?:0${DIGIT_SEPARATOR})?`;
  return { source: `${prefix}(?:${sources.join('|')})`, isSingleWord: false };
};

/** The login comes after the address and the name, because they may contain it. */
export const buildPersonPatterns = ({ displayName, login, email, phone }) =>
  [
    buildLoginPattern(email),
    displayName && buildNamePattern(displayName),
    buildLoginPattern(login),
    buildPhonePattern(phone),
  ].filter(Boolean);

const WORD_CHARACTER = String.raw`[\p{L}\p{N}]`;

// One word is no mention where it is part of a login or of a compound name.
const addBoundaries = ({ source, isSingleWord }) => {
  const joiner = isSingleWord ? '[._@-]?' : '';
  return `(?<!${WORD_CHARACTER}${joiner})(?:${source})(?!${joiner}${WORD_CHARACTER})`;
};

export const compilePatterns = patterns =>
  new RegExp(patterns.map(addBoundaries).join('|'), 'gu');
