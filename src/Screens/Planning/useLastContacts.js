import { isLead } from '@tidyround/domain/people/roles';
import { hasState } from '@tidyround/domain/planning/visitState';
import { useCallback, useEffect, useState } from 'react';
import { itemsAnswer } from '../../API/answers.js';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe } from '../../Hooks/useRecords.js';

/**
 * Returns `formatLastContact({ userId, state })`. For a missing start among
 * `visits`, it tells a lead when that person's phone last reached the server.
 */
export const useLastContacts = visits => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const format = useFormat();
  const me = useMe();
  const today = useToday();
  const minute = useMinute();
  const [contacts, setContacts] = useState(null);
  const isNeeded =
    isLead(me) && visits.some(visit => hasState(visit, 'no_start'));

  useEffect(() => {
    if (!isNeeded) return;
    api({ path: '/last-contacts', answer: itemsAnswer }).then(
      ({ items }) =>
        setContacts(new Map(items.map(({ userId, at }) => [userId, at]))),
      () => setContacts(null),
    );
  }, [api, isNeeded, minute]);

  return useCallback(
    ({ userId, state }) => {
      if (!contacts || state !== 'no_start') return undefined;
      const at = contacts.get(userId);
      if (!at) return t('planning.noContact');
      const isToday = format.dateOf(at) === today;
      return t('planning.lastContact', {
        when: isToday ? format.time(at) : format.dayAndTime(at),
      });
    },
    [contacts, t, format, today],
  );
};
