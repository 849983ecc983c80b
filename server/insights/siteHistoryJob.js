import { parsePeriod } from '@tidyround/domain/time/period';
import { readSiteHistory } from './readSiteHistory.js';

export default async (context, { caller, params, query }) => {
  const scope = { ...query, ...parsePeriod(query), siteId: params.id };
  return { json: await readSiteHistory(context, caller, scope) };
};
