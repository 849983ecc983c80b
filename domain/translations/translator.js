import { createInstance } from 'i18next';
import { memoize } from '../time/memoize.js';
import en from './en/index.js';
import es from './es/index.js';
import fr from './fr/index.js';
import { languageOf } from './languages.js';
import pt from './pt/index.js';

// Metro evaluates an import on first use, so a phone loads only the language it shows.
const STRING_LOADERS = {
  en: () => en,
  fr: () => fr,
  es: () => es,
  pt: () => pt,
};

// Subjects share sections such as `fieldErrors`. Only those are copied, whereas
// i18next's `addResourceBundle` clones every string.
const mergeSections = trees => {
  const merged = {};
  for (const tree of trees) {
    for (const name of Object.keys(tree)) {
      merged[name] =
        name in merged ? mergeSections([merged[name], tree[name]]) : tree[name];
    }
  }
  return merged;
};

/** Returns the i18next instance of one of LANGUAGES, creating it on first use. */
export const getI18n = memoize(language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    // A test checks that every language has every key.
    fallbackLng: false,
    resources: {
      [language]: { translation: mergeSections(STRING_LOADERS[language]()) },
    },
    initAsync: false,
    // No string is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
});

export const translatorFor = memoize(locale => getI18n(languageOf(locale)).t);
