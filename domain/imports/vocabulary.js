import { fold } from '../text/search.js';
import { LANGUAGES } from '../translations/languages.js';
import { translatorFor } from '../translations/translator.js';

/** A heading or keyword, however it was cased, accented, spaced or punctuated. */
export const toKeyword = text =>
  fold(text.replaceAll('º', '').normalize('NFKC')).replace(
    /[^a-z0-9\p{Script=Arabic}]/gu,
    '',
  );

/** The spellings that the strings of all languages list under this key, the usual ones first. */
export const spellingsOf = key => {
  const lists = LANGUAGES.map(language =>
    translatorFor(language)(key).split(',').map(toKeyword),
  );
  return [...new Set([...lists.map(([usual]) => usual), ...lists.flat()])];
};

/** Gives `meaningOf(text)`, from pairs of a meaning and the key of its spellings. */
export const dictionaryOf = pairs => {
  const meanings = new Map(
    pairs.flatMap(([meaning, key]) =>
      spellingsOf(key).map(spelling => [spelling, meaning]),
    ),
  );
  return text => meanings.get(toKeyword(text));
};

/** A column's heading in the template and on screen. */
export const headingOf = (t, column) =>
  t(`imports.headings.${column}`).split(',')[0];
