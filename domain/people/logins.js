import { fold } from '../text/search.js';

const LONGEST_PART = 30;

const isCapitals = word => word.length > 2 && word === word.toUpperCase();

/** "a.diallo" for Awa Diallo, and for DIALLO Awa. It can be typed on any keyboard. */
export const loginFor = name => {
  const words = name.trim().split(/\s+/);
  if (
    words[0].endsWith(',') ||
    (isCapitals(words[0]) && !isCapitals(words.at(-1)))
  ) {
    words.reverse();
  }
  const [first = 'user', ...others] = words
    .map(word =>
      fold(word)
        .replace(/[^a-z]/g, '')
        .slice(0, LONGEST_PART),
    )
    .filter(Boolean);
  return others.length > 0 ? `${first[0]}.${others.at(-1)}` : first;
};

/** Gives `nextLogin(name)`, which counts up (a.diallo2…) past those in `taken`. */
export const createLoginMaker = taken => {
  const counts = new Map();
  return name => {
    const stem = loginFor(name);
    for (;;) {
      const count = (counts.get(stem) ?? 0) + 1;
      const login = count === 1 ? stem : stem + count;
      counts.set(stem, count);
      if (!taken.has(login)) return login;
    }
  };
};
