import { suggestCover } from '@tidyround/domain/requests/cover';
import { askCover } from '@tidyround/domain/requests/coverRequests';
import { useTranslation } from '../../../Context/Language.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';

const selectOffers = (records, search, context) =>
  suggestCover(search, { ...context, records });

/** Returns the `offers` for a `suggestCover` search, and `acceptOffer(offer)`. */
export const useCover = search => {
  const { t } = useTranslation();
  const actor = useMe();
  const { timeZone } = useFormat();
  const run = useRun();

  const offers = useRecordSelector(selectOffers, search, { actor, timeZone });

  const acceptOffer = ({ user, visits }) =>
    run(
      askCover,
      {
        userId: user.id,
        absenteeId: search.absentee?.id,
        visits: visits.map(({ assignment, date }) => ({
          assignmentId: assignment.id,
          date,
        })),
      },
      t('cover.given', { count: visits.length, name: user.displayName }),
    );

  return { offers, acceptOffer };
};
