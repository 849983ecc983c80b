import { capitalise } from '@tidyround/domain/translations/formats';
import { useCallback, useMemo } from 'react';
import { itemsAnswer } from '../../../API/answers.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';

/** Gives `lastContactOf(user)`, in words. It is empty until the server has answered. */
export const useLastContact = () => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const format = useFormat();
  const load = useCallback(
    () => api({ path: '/last-contacts', answer: itemsAnswer }),
    [api],
  );
  const { data } = useRemoteQuery(load);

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
