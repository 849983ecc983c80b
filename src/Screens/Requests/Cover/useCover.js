import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { handOver, suggestCover } from '@tidyround/domain/requests/cover';
import { useMemo } from 'react';
import { useServices, useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';

/** Returns the `offers` for an absentee's visits, and `acceptOffer(offer)`. */
export const useCover = ({ absentee, visits, limit, query }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const { newId } = useServices();
  const records = useRecords();
  const actor = useMe();
  const { timeZone } = useFormat();
  const attempt = useAttempt();

  const offers = useMemo(
    () =>
      suggestCover(
        { absentee, visits, limit, query },
        { records, actor, timeZone },
      ),
    [absentee, visits, limit, query, records, actor, timeZone],
  );

  const acceptOffer = offer => {
    const { id, displayName: name } = offer.user;
    const steps = offer.visits.map(visit => [
      editAssignment,
      { ...handOver(visit, absentee.id, id), newId: newId() },
    ]);
    return attempt(
      () => submitAll(steps),
      t('cover.given', { count: steps.length, name }),
    );
  };

  return { offers, acceptOffer };
};
