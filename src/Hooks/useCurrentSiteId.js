import { runningInterventionOf } from '@tidyround/domain/interventions/steps';
import { useMe, useRecords } from './useRecords.js';

/** Returns the id of the site where the user's clock is running, or null. */
export const useCurrentSiteId = () => {
  const records = useRecords();
  const me = useMe();
  return runningInterventionOf(records, me.id)?.siteId ?? null;
};
