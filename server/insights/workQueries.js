import { findPeriod } from '@tidyround/domain/hours/people';
import { getStartedOutcome } from '@tidyround/domain/insights/outcomes';
import { NO_START_MINUTES } from '@tidyround/domain/planning/attendance';
import { timeAt } from '@tidyround/domain/time/zone';
import {
  buildVisitKeyColumns,
  listDisplaceableIds,
  querySeriesRows,
} from '../hours/planQueries.js';
import {
  AT_SITE,
  DATED_IN_PERIOD,
  buildPersonCondition,
  queryInScope,
} from '../hours/scope.js';

const IN_SCOPE = `${DATED_IN_PERIOD} and ${AT_SITE}
  and (only_people is null or audience && only_people and exists (
    select from jsonb_array_elements_text(agent_ids) as agent_id
    where ${buildPersonCondition('agent_id', DATED_IN_PERIOD)}))`;

// A visit's intervention stays 'planned' when only zero minutes were entered.
const IS_STARTED_VISIT = `not ad_hoc and status <> 'planned'`;

// Null when nobody tapped Start.
const IS_ON_TIME = `arrived_at - planned_start < '${NO_START_MINUTES} minutes'`;

// One row for each series and outcome.
const VISIT_OUTCOMES = `
  select ${buildVisitKeyColumns('id')}, site_id as "siteId", outcome,
    array_agg(date - first_date) as "dayIndexes",
    array_agg(${IS_ON_TIME}) as "onTimeFlags"
  from interventions join scope using (org_id)
  where ${IS_STARTED_VISIT} and ${IN_SCOPE}
  group by "seriesId", "originalDate", site_id, outcome`;

const STARTED_VISITS = `
  select id, date, assignment_id as "assignmentId", site_id as "siteId",
    sector_id as "sectorId", agent_ids as "agentIds", planned_start as start,
    planned_end as "end", outcome, ${IS_ON_TIME} as "isOnTime"
  from interventions join scope using (org_id)
  where ${IS_STARTED_VISIT} and ${IN_SCOPE}`;

const STARTED_IDS = `
  select id from interventions join scope using (org_id)
  where ${IS_STARTED_VISIT} and id = any ($9)`;

const EXTRA_JOBS = `
  select id, date, description, site_id as "siteId", sector_id as "sectorId",
    agent_ids as "agentIds"
  from interventions join scope using (org_id)
  where ad_hoc and outcome = 'done' and ${IN_SCOPE}
  order by date`;

/** The started or closed visits, as rows for `listStartedVisits`. */
export const loadOutcomeRows = (db, scope) =>
  querySeriesRows(db, scope, VISIT_OUTCOMES);

/** Returns `{ originalDate, siteId, date, outcome, isOnTime }` for each visit. `dates` are the scope's. */
export const listStartedVisits = (outcomeRows, dates) => {
  const visits = [];
  for (const row of outcomeRows) {
    row.dayIndexes.forEach((dayIndex, index) =>
      visits.push({
        originalDate: row.originalDate ?? dates[dayIndex],
        siteId: row.siteId,
        date: dates[dayIndex],
        outcome: getStartedOutcome(row),
        isOnTime: row.onTimeFlags[index],
      }),
    );
  }
  return visits;
};

/** The same visits, with the place, crew and slot that a list shows. */
export const loadStartedVisits = async (db, scope) => {
  const formatTime = instant => timeAt(instant.toISOString(), scope.timeZone);
  const rows = await queryInScope(db, scope, STARTED_VISITS);
  return rows.map(row => ({
    ...row,
    start: formatTime(row.start),
    end: formatTime(row.end),
    outcome: getStartedOutcome(row),
  }));
};

const isInScope = ({ date, assignment }, scope) =>
  (!scope.siteId || assignment.siteId === scope.siteId) &&
  (scope.isEveryone ||
    assignment.agentIds.some(id => findPeriod(scope.periodsByUser, id, date)));

/** Returns the `visits` whose ids are not those of `startedVisits`. */
export const excludeStarted = (visits, startedVisits) => {
  const startedIds = new Set(startedVisits.map(({ id }) => id));
  return visits.filter(({ id }) => !startedIds.has(id));
};

/** Of `visits` with no start in `scope`, returns those in `scope` with none elsewhere either. */
export const findUnstartedVisits = async (db, scope, visits) => {
  const candidates = visits.filter(visit => isInScope(visit, scope));
  const displaceableIds = listDisplaceableIds(candidates, scope);
  if (displaceableIds.length === 0) return candidates;
  return excludeStarted(
    candidates,
    await queryInScope(db, scope, STARTED_IDS, [displaceableIds]),
  );
};

/** The ad-hoc work that was done, oldest first. */
export const loadExtraJobs = (db, scope) => queryInScope(db, scope, EXTRA_JOBS);
