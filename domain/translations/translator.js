import { createInstance } from 'i18next';
import en from './en/index.js';
import es from './es/index.js';
import fr from './fr/index.js';
import pt from './pt/index.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // Nothing here is drawn as HTML.
  interpolation: { escapeValue: false },
});

// Subjects share sections such as `fieldErrors`, so their files merge deeply.
for (const [language, subjects] of Object.entries({ en, fr, es, pt })) {
  for (const strings of subjects) {
    i18n.addResourceBundle(language, 'translation', strings, true);
  }
}

export const translatorFor = locale => i18n.getFixedT(locale);
