import { findPeriod } from '@tidyround/domain/hours/people';
import { getStartedOutcome } from '@tidyround/domain/insights/outcomes';
import { NO_START_MINUTES } from '@tidyround/domain/planning/attendance';
import { datesBetween } from '@tidyround/domain/time/dates';
import { timeAt } from '@tidyround/domain/time/zone';
import { listDisplaceableIds } from '../hours/planQueries.js';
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

// The driver's cost is per row and column, so rows that differ little share one.
const VISIT_OUTCOMES = `
  select site_id as "siteId", outcome, ${IS_ON_TIME} as "isOnTime",
    string_agg(id, ',') as ids,
    to_json(array_agg(date - first_date)) as "dayIndexes"
  from interventions join scope using (org_id)
  where ${IS_STARTED_VISIT} and ${IN_SCOPE}
  group by site_id, outcome, "isOnTime"`;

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

/** The started or closed visits, as `{ id, siteId, date, outcome, isOnTime }`. */
export const loadVisitOutcomes = async (db, scope) => {
  const dates = datesBetween(scope.from, scope.to);
  const visits = [];
  for (const row of await queryInScope(db, scope, VISIT_OUTCOMES)) {
    const { siteId, isOnTime, dayIndexes } = row;
    const outcome = getStartedOutcome(row);
    row.ids.split(',').forEach((id, index) => {
      const date = dates[dayIndexes[index]];
      visits.push({ id, siteId, date, outcome, isOnTime });
    });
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

/** Returns the planned `visits` in `scope` that were started neither there nor elsewhere. */
export const findUnstartedVisits = async (db, scope, { visits, started }) => {
  const excludeStarted = (candidates, startedVisits) => {
    const startedIds = new Set(startedVisits.map(({ id }) => id));
    return candidates.filter(({ id }) => !startedIds.has(id));
  };
  const unstarted = excludeStarted(visits, started).filter(visit =>
    isInScope(visit, scope),
  );
  const displaceableIds = listDisplaceableIds(unstarted, scope);
  if (displaceableIds.length === 0) return unstarted;
  return excludeStarted(
    unstarted,
    await queryInScope(db, scope, STARTED_IDS, [displaceableIds]),
  );
};

/** The ad-hoc work that was done, oldest first. */
export const loadExtraJobs = (db, scope) => queryInScope(db, scope, EXTRA_JOBS);
