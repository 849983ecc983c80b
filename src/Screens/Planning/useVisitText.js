import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useLookup } from '../../Hooks/useRecords.js';
import { formatUnbrokenSlot } from './formatSlot.js';

/** Returns a function that words a visit as "Maple School · today 11:00–13:00". */
export const useVisitText = () => {
  const format = useFormat();
  const getSite = useLookup('sites');
  return ({ date, assignment }) =>
    joinLabels(
      getSite(assignment.siteId)?.name,
      `${format.day(date)} ${formatUnbrokenSlot(assignment)}`,
    );
};
