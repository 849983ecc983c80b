import { findRunningIntervention } from '@tidyround/domain/interventions/steps';
import { useMe, useRecordSelector } from './useRecords.js';

const selectRunningSiteId = (records, userId) =>
  findRunningIntervention(records, userId)?.siteId ?? null;

/** Returns the id of the site where the user's clock is running, or null. */
export const useCurrentSiteId = () =>
  useRecordSelector(selectRunningSiteId, useMe().id);
