import {
  cacheTranslations,
  getI18n,
} from '@tidyround/domain/translations/translator';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useTranslation as useI18next } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../Redux/selectors.js';
import { useServices } from './Engine.js';

const TranslationContext = createContext(null);

export const Language = ({ children }) => {
  const { setDocumentLanguage } = useServices();
  const language = useSelector(selectLanguage);
  const { t, i18n } = useI18next(undefined, { i18n: getI18n(language) });
  const translation = useMemo(
    () => ({ t: cacheTranslations(t), i18n }),
    [t, i18n],
  );

  useEffect(() => {
    setDocumentLanguage?.(language);
  }, [setDocumentLanguage, language]);

  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
};

/**
 * Returns react-i18next's `{ t, i18n }` from one shared subscription. Its own
 * hook copies the i18n instance and adds a listener for each mounted component.
 */
export const useTranslation = () => useContext(TranslationContext);
