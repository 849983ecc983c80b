import { createInstance } from 'i18next';
import { memoize } from '../time/memoize.js';
import { strings as ar } from './ar/index.js';
import { strings as en } from './en/index.js';
import { strings as es } from './es/index.js';
import { strings as fr } from './fr/index.js';
import { languageOf } from './languages.js';
import { strings as pt } from './pt/index.js';

// Metro evaluates a named import on first use, so a phone loads only the language it shows.
const STRING_LOADERS = {
  en: () => en,
  fr: () => fr,
  es: () => es,
  pt: () => pt,
  ar: () => ar,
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

const hasOnlyCount = options =>
  typeof options.count === 'number' && Object.keys(options).length === 1;

/**
 * Wraps i18next's `t`, which allocates kilobytes a call, to cache the strings
 * that take no options or only a `count`. Users' text never enters the cache.
 */
export const cacheTranslations = t => {
  const getConstantString = memoize(t);
  const getCountFormatter = memoize(key => memoize(count => t(key, { count })));
  return (key, options) => {
    if (typeof key !== 'string') return t(key, options);
    if (!options) return getConstantString(key);
    return hasOnlyCount(options)
      ? getCountFormatter(key)(options.count)
      : t(key, options);
  };
};

export const translatorFor = memoize(locale =>
  cacheTranslations(getI18n(languageOf(locale)).t),
);
