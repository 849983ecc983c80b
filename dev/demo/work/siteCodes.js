import { replaceSiteCode } from '../../../server/presence/replaceSiteCode.js';

const LABELLED_SITES = ['Linden Clinic', 'Town Library'];

/**
 * Gives each of LABELLED_SITES a code, and returns `getScannedCode(visit)`. Nobody
 * scanned at the clinic yesterday, which leaves hours flagged `not_scanned`.
 */
export const addSiteCodes = async demo => {
  const { context, callerOf, people, placeOf, travelTo, at, day, historyDays } =
    demo;
  const siteCodes = {};
  travelTo(at(-historyDays - 1, '09:00'));
  for (const site of LABELLED_SITES) {
    const { siteId } = placeOf(site);
    siteCodes[siteId] = await replaceSiteCode(
      context,
      callerOf(people.elise),
      siteId,
    );
  }
  const clinicId = placeOf('Linden Clinic').siteId;
  return ({ assignment: { siteId }, date }) =>
    siteId === clinicId && date === day(-1) ? undefined : siteCodes[siteId];
};
