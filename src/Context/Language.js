import { i18n } from '@tidyround/domain/translations/translator';
import { createContext, useContext, useLayoutEffect } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../Redux/selectors.js';

const TranslationContext = createContext(null);

export const Language = ({ children }) => {
  const language = useSelector(selectLanguage);
  const translation = useI18next(undefined, { i18n });

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};

/**
 * Returns react-i18next's `{ t, i18n }` from one shared subscription. Its own
 * hook copies the i18n instance and adds a listener for each mounted component.
 */
export const useTranslation = () => useContext(TranslationContext);
