import { Refusal } from '@tidyround/domain/records/refusal';
import { sortBy } from '@tidyround/domain/text/sorting';
import { dateAt } from '@tidyround/domain/time/zone';
import { readWork } from './readWork.js';
import { AT_SITE, CREATED_IN_PERIOD, DATED_IN_PERIOD } from './scope.js';

const CHECKS = `
  select id, date, score, sector_id as "sectorId", agent_id as "agentId",
    photo_ids as "photoIds"
  from quality_checks join scope using (org_id)
  where ${DATED_IN_PERIOD} and ${AT_SITE}
  order by date, created_at`;

const REPORTS = `
  select id, title, created_at as "createdAt", author_id as "authorId",
    photo_ids as "photoIds"
  from reports join scope using (org_id)
    join (select org_id, id as intervention_id, site_id from interventions) work
      using (org_id, intervention_id)
  where ${CREATED_IN_PERIOD} and ${AT_SITE}
  order by created_at`;

/** A `site` with its `visits`, `extraJobs`, `checks` and `reports`, each oldest first. */
export const readSiteHistory = async scope => {
  const { records, decide, rowsOf, siteId, timeZone } = scope;
  const site = await decide(() => records.get('sites', siteId));
  if (!site) throw new Refusal('not_found');

  const { visits, extraJobs } = await readWork(scope);
  return {
    site,
    visits: sortBy(visits, ({ date, start }) => date + start),
    extraJobs: sortBy(extraJobs, ({ date }) => date),
    checks: await rowsOf(CHECKS),
    reports: (await rowsOf(REPORTS)).map(({ createdAt, ...report }) => ({
      ...report,
      date: dateAt(createdAt.toISOString(), timeZone),
    })),
  };
};
