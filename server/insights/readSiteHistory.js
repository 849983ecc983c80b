import { describeUnstartedVisit } from '@tidyround/domain/insights/outcomes';
import { Refusal } from '@tidyround/domain/records/refusal';
import { sortBy } from '@tidyround/domain/text/sorting';
import { dateAt } from '@tidyround/domain/time/zone';
import { loadAssignments, loadDaysOff } from '../hours/planQueries.js';
import {
  AT_SITE,
  CREATED_IN_PERIOD,
  DATED_IN_PERIOD,
  buildPersonCondition,
  createRecordScope,
  loadFigureScope,
  queryInScope,
} from '../hours/scope.js';
import { expandWithinLimit } from '../planning/periodLimit.js';
import {
  excludeStarted,
  findUnstartedVisits,
  loadExtraJobs,
  loadStartedVisits,
} from './workQueries.js';

const CHECKS = `
  select id, date, score, sector_id as "sectorId", agent_id as "agentId",
    photo_ids as "photoIds"
  from quality_checks join scope using (org_id)
  where not voided and ${DATED_IN_PERIOD} and ${AT_SITE}
    and ${buildPersonCondition('agent_id', DATED_IN_PERIOD)}
  order by date, created_at`;

// An intervention's site counts over the one that its report names.
const REPORTS = `
  select id, title, created_at as "createdAt", author_id as "authorId",
    photo_ids as "photoIds"
  from (
    select reports.*, work.site_id as report_site_id
    from reports join interventions work
      on (work.org_id, work.id) = (reports.org_id, reports.intervention_id)
    union all
    select reports.*, site_id from reports
    where intervention_id is null and site_id is not null
  ) located join scope using (org_id)
  where ${CREATED_IN_PERIOD} and report_site_id = only_site
    and ${buildPersonCondition('author_id', CREATED_IN_PERIOD)}
  order by created_at`;

// A complaint is about the site, whatever the team of the lead who logged it.
const COMPLAINTS = `
  select id, subject, complainant, status, created_at as "createdAt"
  from requests join scope using (org_id)
  where complainant is not null and ${CREATED_IN_PERIOD} and ${AT_SITE}
  order by created_at`;

/** The visits of `scope` with their outcomes, oldest first. */
export const loadVisitOutcomes = async ({ db }, scope) => {
  const visits = expandWithinLimit(await loadAssignments(db, scope), scope);
  const started = await loadStartedVisits(db, scope);
  const unstarted = await findUnstartedVisits(
    db,
    scope,
    excludeStarted(visits, started),
  );
  const context = { ...scope, records: await loadDaysOff(db, scope) };
  return sortBy(
    started.concat(
      unstarted.map(visit => describeUnstartedVisit(visit, context)),
    ),
    ({ id, date, start }) => date + start + id,
  );
};

/** Returns the rows of `sql`, each with the `date` of its `createdAt`. */
export const loadDatedRows = async (db, scope, sql) => {
  const rows = await queryInScope(db, scope, sql);
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    date: dateAt(createdAt.toISOString(), scope.timeZone),
  }));
};

/** The `site` of `scope` with its `visits`, `extraJobs`, `checks`, `reports` and `complaints`, each oldest first. */
export const loadSiteHistory = async (reader, scope) => {
  const site = await reader.getRecord('sites', scope.siteId);
  if (!site) throw new Refusal('not_found');
  return {
    site,
    visits: await loadVisitOutcomes(reader, scope),
    extraJobs: await loadExtraJobs(reader.db, scope),
    checks: await queryInScope(reader.db, scope, CHECKS),
    reports: await loadDatedRows(reader.db, scope, REPORTS),
    complaints: await loadDatedRows(reader.db, scope, COMPLAINTS),
  };
};

/** The records that the caller may read of `{ siteId, from, to, teamId? }`. */
export const readSiteHistory = async (context, caller, query) => {
  // A figure scope's own `caller` reaches former members, whose records must stay unread.
  const scope = query.teamId
    ? { ...(await loadFigureScope(context, caller, query)), caller }
    : createRecordScope(context, caller, query);
  return context.store.read(caller, reader => loadSiteHistory(reader, scope));
};
