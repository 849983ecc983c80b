import { replaceSiteCode } from '../../../server/presence/replaceSiteCode.js';

/** Gives the library a label, and returns its `{ siteId, code }`. */
export const addSiteLabel = async ({
  context,
  callerOf,
  people,
  placeOf,
  travelTo,
  at,
}) => {
  const { siteId } = placeOf('Town Library');
  travelTo(at(-7, '05:00'));
  const code = await replaceSiteCode(context, callerOf(people.elise), siteId);
  return { siteId, code };
};
