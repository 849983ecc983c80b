import transliterate from '@sindresorhus/transliterate';
import { hasArabicLetter } from '../text/bidi.js';
import { fold } from '../text/search.js';

const LONGEST_PART = 30;
const LATIN_LETTER = /[a-z]/i;

const isCapitals = word => word.length > 2 && word === word.toUpperCase();

/**
 * Returns an ASCII login: "m.costa" for both "Maria Costa" and "COSTA Maria".
 * Other scripts are transliterated. Arabic omits its short vowels, so
 * an Arabic `name` gets `staffNumber` if there is one.
 */
export const suggestLogin = (name, staffNumber) => {
  const staffLogin = fold(staffNumber ?? '').replace(/[^a-z\d]/g, '');
  if (staffLogin && hasArabicLetter(name)) return staffLogin;

  const words = name.trim().split(/\s+/);
  if (
    words[0].endsWith(',') ||
    (isCapitals(words[0]) && !isCapitals(words.at(-1)))
  ) {
    words.reverse();
  }
  const [first = 'user', ...others] = words
    .map(word =>
      fold(LATIN_LETTER.test(word) ? word : transliterate(word))
        .replace(/[^a-z]/g, '')
        .slice(0, LONGEST_PART),
    )
    .filter(Boolean);
  return others.length > 0 ? `${first[0]}.${others.at(-1)}` : first;
};

/** Returns `nextLogin(name, staffNumber)`, which appends a number ("m.costa2") if the login is in `taken`. */
export const createLoginMaker = taken => {
  const counts = new Map();
  return (name, staffNumber) => {
    const stem = suggestLogin(name, staffNumber);
    for (;;) {
      const count = (counts.get(stem) ?? 0) + 1;
      const login = count === 1 ? stem : stem + count;
      counts.set(stem, count);
      if (!taken.has(login)) return login;
    }
  };
};
