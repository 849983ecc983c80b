import { hasArabicLetter } from './bidi.js';

/** Joins `items` with the comma of their script. */
export const joinList = items =>
  items.join(items.some(hasArabicLetter) ? '، ' : ', ');
