import { fold } from '../text/search.js';
import { weekdayNamed } from './calendarNames.js';
import { dictionaryOf } from './vocabulary.js';

const LONGEST_LIST = 200;

const groupNamed = dictionaryOf([
  [[1, 2, 3, 4, 5, 6, 7], 'imports.words.everyDay'],
  [[1, 2, 3, 4, 5], 'imports.words.workingDays'],
  [[6, 7], 'imports.words.weekend'],
]);

const linkNamed = dictionaryOf([
  ['', 'imports.words.and'],
  ['-', 'imports.words.to'],
]);

// Monday to Sunday in English, French, Spanish and Portuguese.
const INITIALS_BY_LANGUAGE = ['mtwtfss', 'lmmjvsd', 'lmxjvsd', 'stqqssd'];

/** Returns the weekday of `initial` if the languages that match all `words` agree on it. */
const parseInitial = (initial, words) => {
  const letters = words.filter(
    word => /^[a-z]$/.test(word) && linkNamed(word) === undefined,
  );
  const weekdays = INITIALS_BY_LANGUAGE.filter(initials =>
    letters.every(letter => initials.includes(letter)),
  ).flatMap(initials =>
    [...initials].flatMap((letter, index) =>
      letter === initial ? [index + 1] : [],
    ),
  );
  return new Set(weekdays).size === 1 ? weekdays[0] : undefined;
};

const parseWeekday = (word, words) =>
  /^[1-7]$/.test(word)
    ? word
    : (weekdayNamed(word) ??
      weekdayNamed(word.replace(/s$/, '')) ??
      parseInitial(word, words));

const daysFrom = (first, last) =>
  Array.from(
    { length: ((last - first + 7) % 7) + 1 },
    (_, step) => ((first - 1 + step) % 7) + 1,
  );

/** Weekday numbers from "Mon Wed", "lun-ven", "de lunes a viernes", "2ª a 6ª" and the like. */
export const readWeekdays = text => {
  if (text.length > LONGEST_LIST) return undefined;
  const words = fold(text)
    // Portuguese counts from Sunday.
    .replace(/([2-6])\.?ª/g, (_, ordinal) => ` ${ordinal - 1} `)
    .replace(/-?feiras?/g, '')
    .replace(/[–—>]/g, '-')
    // Arabic attaches "and" to the next word.
    .replace(/و(?=ال)/g, ' ')
    .match(/[a-z\p{Script=Arabic}]+|\d|-/gu);
  // Now "1-5" or "135". Three or more days joined by dashes are a list.
  const digits = (words ?? [])
    .map(word =>
      word === '-'
        ? word
        : (linkNamed(word) ?? parseWeekday(word, words) ?? '?'),
    )
    .join('')
    .replace(/\d(-\d){2,}/g, list => list.replaceAll('-', ''))
    .replace(/(\d)-(\d)/g, (_, first, last) =>
      daysFrom(Number(first), Number(last)).join(''),
    );
  return /^\d+$/.test(digits)
    ? [...new Set(digits)].sort().map(Number)
    : groupNamed(text);
};
