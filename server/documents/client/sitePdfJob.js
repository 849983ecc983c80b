import { parsePeriod } from '@tidyround/domain/time/period';
import { loadClientScope } from './loadSiteRecords.js';
import { loadSiteSummary } from './loadSiteSummary.js';
import { buildSitePdf } from './sitePdf.js';

export default async (context, { caller, params, query }) => {
  const scope = await loadClientScope(context, caller, parsePeriod(query));
  const summary = await context.store.read(caller, reader =>
    loadSiteSummary(reader, { ...scope, siteId: params.id }),
  );
  return buildSitePdf(summary, scope, context.photoStore);
};
