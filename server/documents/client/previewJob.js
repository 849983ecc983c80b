import { parsePeriod } from '@tidyround/domain/time/period';
import { loadClientScope, loadSiteRecords } from './loadSiteRecords.js';

export default async (context, { caller, params, query }) => {
  const scope = await loadClientScope(context, caller, parsePeriod(query));
  const { totals, complaints, checks, reports, extraJobs } =
    await context.store.read(caller, reader =>
      loadSiteRecords(reader, { ...scope, siteId: params.id }),
    );
  return { json: { totals, complaints, checks, reports, extraJobs } };
};
