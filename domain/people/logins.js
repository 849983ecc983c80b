import { fold } from '../text/search.js';

const LONGEST_PART = 30;

const isCapitals = word => word.length > 2 && word === word.toUpperCase();

/** Returns an ASCII login: "m.costa" for both "Maria Costa" and "COSTA Maria". */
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

/** Returns `nextLogin(name)`, which appends a number ("m.costa2") if the login is in `taken`. */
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
