import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import {
  buildCoverFields,
  suggestCover,
} from '@tidyround/domain/requests/cover';
import { useServices, useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';

const selectOffers = (records, search, context) =>
  suggestCover(search, { ...context, records });

/** Returns the `offers` for a `suggestCover` search, and `acceptOffer(offer)`. */
export const useCover = search => {
  const { t } = useTranslation();
  const { submitAll, now } = useUserSession();
  const { newId } = useServices();
  const actor = useMe();
  const { timeZone } = useFormat();
  const attempt = useAttempt();

  const offers = useRecordSelector(selectOffers, search, { actor, timeZone });

  const acceptOffer = offer => {
    const { id, displayName: name } = offer.user;
    const people = { absenteeId: search.absentee.id, replacementId: id };
    const context = { now: now(), timeZone };
    const steps = offer.visits.map(visit => [
      editAssignment,
      { ...buildCoverFields(visit, people, context), newId: newId() },
    ]);
    return attempt(
      () => submitAll(steps),
      t('cover.given', { count: steps.length, name }),
    );
  };

  return { offers, acceptOffer };
};
