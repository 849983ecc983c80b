import { isLead, reaches } from '@tidyround/domain/people/roles';
import { useEffect, useState } from 'react';
import { itemsAnswer } from '../../API/answers.js';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';

/**
 * While one of `visits` lacks its start, gives a lead `lastContactOf(userIds)`:
 * a sentence on when one of those phones last reached the server.
 */
export const useLastContacts = visits => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const format = useFormat();
  const records = useRecords();
  const me = useMe();
  const today = useToday();
  const minute = useMinute();
  const [contacts, setContacts] = useState(null);
  const isNeeded =
    isLead(me) && visits.some(({ state }) => state === 'no_start');

  useEffect(() => {
    if (!isNeeded) return;
    api({ path: '/last-contacts', answer: itemsAnswer }).then(
      ({ items }) =>
        setContacts(new Map(items.map(({ userId, at }) => [userId, at]))),
      () => setContacts(null),
    );
  }, [api, isNeeded, minute]);

  return userIds => {
    const known = userIds.filter(id => reaches(records, me, id));
    if (!contacts || known.length === 0) return undefined;
    const times = known.map(id => contacts.get(id)).filter(Boolean);
    const at = times.sort().at(-1);
    if (!at) return t('planning.noContact');
    const isToday = format.dateOf(at) === today;
    return t('planning.lastContact', {
      when: isToday ? format.time(at) : format.dayAndTime(at),
    });
  };
};
