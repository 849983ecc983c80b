import { getVisitOutcomes } from '@tidyround/domain/insights/outcomes';
import { loadVisits } from '../planning/loadVisits.js';
import { AT_SITE, DATED_IN_PERIOD } from './scope.js';

// A month can hold tens of thousands, so only what decides an outcome is read.
// A start found in `history` was entered by a lead, and is not the crew's arrival.
const STARTED_VISITS = `
  select id, status,
    case when history -> 0 ->> 'status' = 'in_progress'
      and (history -> 0 ->> 'at')::timestamptz = started_at then null
    else date_part('epoch', started_at - planned_start) / 60 end as "minutesLate"
  from interventions join scope using (org_id)
  where not ad_hoc and ${DATED_IN_PERIOD} and ${AT_SITE}`;

const EXTRA_JOBS = `
  select id, date, description, site_id as "siteId", sector_id as "sectorId",
    agent_ids as "agentIds"
  from interventions join scope using (org_id)
  where ad_hoc and status = 'done' and ${DATED_IN_PERIOD} and ${AT_SITE}`;

const loadSeriesParts = ({ select }, visits) => {
  const seriesIds = visits
    .filter(({ assignment }) => assignment.id !== assignment.seriesId)
    .map(({ assignment }) => assignment.seriesId);
  return select('assignments', 't.series_id = any ($2)', [
    [...new Set(seriesIds)],
  ]);
};

/** The scope's `visits` with their outcomes, and the ad-hoc `extraJobs` that were done. */
export const readWork = async scope => {
  const { rowsOf, from, to, siteId, memberIds } = scope;
  const team = memberIds && new Set(memberIds);
  const isInScope = work =>
    (!siteId || work.siteId === siteId) &&
    (!team || work.agentIds.some(id => team.has(id)));

  const visits = await loadVisits(scope, from, to, isInScope);
  const interventions = await rowsOf(STARTED_VISITS);
  const seriesParts = await loadSeriesParts(scope, visits);
  return {
    visits: getVisitOutcomes({ visits, interventions, seriesParts }, scope),
    extraJobs: (await rowsOf(EXTRA_JOBS)).filter(isInScope),
  };
};
