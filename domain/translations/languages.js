export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  ar: 'العربية',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const getDirection = language => (language === 'ar' ? 'rtl' : 'ltr');

/** The `Intl` locale for numbers in `language`, which always has the digits 0-9. */
export const getNumberLocale = language => `${language}-u-nu-latn`;

/** Our language for a tag such as `fr-CA`, or English. */
export const languageOf = tag =>
  LANGUAGES.find(language => tag?.toLowerCase().startsWith(language)) ?? 'en';
