export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Our language for a tag such as `fr-CA`, or English. */
export const languageOf = tag =>
  LANGUAGES.find(language => tag?.toLowerCase().startsWith(language)) ?? 'en';
