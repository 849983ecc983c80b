import { getNumberLocale } from '@tidyround/domain/translations/languages';
import { useMemo } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';

/** Returns a function that formats cents in the organisation's currency. */
export const useMoney = () => {
  const { language } = useTranslation().i18n;
  const currency = useRecord('organizations', useMe().orgId)?.currency;
  return useMemo(() => {
    const formatter = new Intl.NumberFormat(getNumberLocale(language), {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: 2,
    });
    return cents => formatter.format(cents / 100);
  }, [language, currency]);
};
