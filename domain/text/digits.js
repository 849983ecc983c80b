// Arabic-Indic digits, and their Persian and Urdu forms.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

// Both ranges start at a multiple of 16.
const getDigitValue = digit => digit.charCodeAt(0) % 16;

/** Replaces the Arabic digits in `text` with 0-9, and their decimal separator with a point. */
export const normalizeDigits = text =>
  text
    .replace(ARABIC_DIGITS, getDigitValue)
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.');
