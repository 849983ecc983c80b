import moment from 'moment';
import { LANGUAGES } from '../translations/languages.js';
import { toKeyword } from './vocabulary.js';

import '../translations/formats.js';

/** Gives a name's number, from any start of it that has one meaning in all our languages. */
const numbering = namesIn => {
  const lists = LANGUAGES.map(language =>
    namesIn(moment.localeData(language)).map(toKeyword),
  );
  return word => {
    const numbers = lists.flatMap(names =>
      names.flatMap((name, index) =>
        name.startsWith(word) ? [index + 1] : [],
      ),
    );
    return new Set(numbers).size === 1 ? numbers[0] : undefined;
  };
};

export const monthNamed = numbering(locale => locale.months());

export const weekdayNamed = numbering(locale => {
  const [sunday, ...others] = locale.weekdays();
  return [...others, sunday];
});
