import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { useApiQuery } from '../../../Hooks/useApiQuery.js';
import { useFormat } from '../../../Hooks/useFormat.js';

/** Returns `formatLastContact(user)`, whose text is empty until the server has responded. */
export const useLastContact = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useApiQuery({ path: '/last-contacts' });

  return useMemo(() => {
    const instants = new Map(data?.items.map(({ userId, at }) => [userId, at]));
    return ({ id, erasedAt }) => {
      if (!data || erasedAt) return '';
      return instants.has(id)
        ? capitalise(format.dayAndTime(instants.get(id)))
        : t('admin.people.never');
    };
  }, [data, format, t]);
};
