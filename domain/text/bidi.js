// Invisible controls of the Unicode bidirectional algorithm (UAX #9).
const LEFT_TO_RIGHT_MARK = '\u200e';
export const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';

const WORD_JOINER = '\u2060';

const ARABIC_LETTER = /[\u0621-\u064a]/;
const PARAGRAPHS = /.+/g;
// Without a mark, a number after one of these joins a Latin name before it.
const SEPARATORS = /[·،:] (?![\u0621-\u064a])|, (?=\d)/g;

// "22:00–02:00 +1"
const TIME_RANGES = /\d\d:\d\d–\u2060?(\d\d:\d\d|…)(\s\+\d)?/g;
// "+33 6 12 34 56 78". Eight digits or more, so that a year before a time is no match.
const PHONE_NUMBERS = /(\+|\(\d+\) ?)?\d(( ?\(0\) ?|[ .-])?\d){7,}/g;
// "4521#", "12-34", "45A"
const CODES = /[#*]?\b[a-z]*\d+[-#*a-z][\w#*-]*|[#*]\d+/gi;

// Neither may wrap: its halves would land at opposite edges.
const isolateTimeRange = range =>
  LEFT_TO_RIGHT_ISOLATE + range.replace('–', `–${WORD_JOINER}`) + POP_ISOLATE;

const markLeftToRight = text =>
  LEFT_TO_RIGHT_MARK + text.replaceAll(' ', '\u00a0') + LEFT_TO_RIGHT_MARK;

/** Keeps the time ranges, phone numbers and codes in `text` left to right. */
export const isolateNumbers = text =>
  text
    .replace(TIME_RANGES, isolateTimeRange)
    .replace(PHONE_NUMBERS, markLeftToRight)
    .replace(CODES, markLeftToRight);

const markParagraph = paragraph => {
  const arabicIndex = paragraph.search(ARABIC_LETTER);
  const isolated = isolateNumbers(paragraph);
  if (arabicIndex === -1) return isolated;
  const separated = isolated.replace(SEPARATORS, `$&${RIGHT_TO_LEFT_MARK}`);
  return arabicIndex === 0 ? separated : RIGHT_TO_LEFT_MARK + separated;
};

/**
 * Prepares `text` for display to a reader of Arabic. A paragraph takes the direction
 * of its first letter, so an Arabic one that starts with a Latin name needs a mark.
 */
export const addBidiMarks = text => text.replace(PARAGRAPHS, markParagraph);

export const hasArabicLetter = text => ARABIC_LETTER.test(text);
