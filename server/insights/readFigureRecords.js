import { countVisit, emptyTally } from '@tidyround/domain/insights/tally';
import { addDays } from '@tidyround/domain/time/dates';
import { loadFigureScope, queryInScope } from '../hours/scope.js';
import { CHECKS } from './readQuality.js';
import { loadDatedRows, loadVisitOutcomes } from './readSiteHistory.js';
import { buildFiledCondition } from './readTurnaround.js';

const MAX_RECORD_COUNT = 1000;

// One more row than the maximum shows that the list is incomplete.
const LIMIT = `limit ${MAX_RECORD_COUNT + 1}`;

const CHECK_ROWS = `
  select id, date, score, site_id as "siteId", sector_id as "sectorId",
    agent_id as "agentId"
  from ${CHECKS}
  where $9::text is null or items @> jsonb_build_array(jsonb_build_object('label', $9::text))
  order by date desc, created_at desc, id ${LIMIT}`;

const buildFiledRowsSql = (table, authorColumn) => `
  select id, status, site_id as "siteId", ${authorColumn} as "authorId",
    created_at as "createdAt"
  from ${table} join scope using (org_id)
  where ${buildFiledCondition(authorColumn)}
  order by created_at desc, id ${LIMIT}`;

const isPlanned = visit => countVisit(emptyTally(), visit).planned > 0;

/** Reads a week at a time from the latest, and stops once MAX_RECORD_COUNT is exceeded. */
const loadPlannedVisits = async (reader, scope) => {
  let visits = [];
  let { to } = scope;
  while (to >= scope.from && visits.length <= MAX_RECORD_COUNT) {
    const weekStart = addDays(to, -6);
    const from = weekStart > scope.from ? weekStart : scope.from;
    const weekVisits = await loadVisitOutcomes(reader, { ...scope, from, to });
    visits = visits.concat(weekVisits.filter(isPlanned).reverse());
    to = addDays(from, -1);
  }
  return visits;
};

const LOADERS = {
  visits: loadPlannedVisits,
  checks: ({ db }, scope) => queryInScope(db, scope, CHECK_ROWS, [scope.label]),
  orders: ({ db }, scope) =>
    loadDatedRows(db, scope, buildFiledRowsSql('orders', 'requester_id')),
  requests: ({ db }, scope) =>
    loadDatedRows(db, scope, buildFiledRowsSql('requests', 'author_id')),
};

/**
 * The records of `query.kind` that the dashboard counts for the same `query`, latest
 * first. They hold no typed text, because figures also cover former team members.
 */
export const readFigureRecords = async (context, caller, query) => {
  const scope = await loadFigureScope(context, caller, query);
  const items = await context.store.read(scope.caller, reader =>
    LOADERS[query.kind](reader, scope),
  );
  return {
    items: items.slice(0, MAX_RECORD_COUNT),
    more: items.length > MAX_RECORD_COUNT,
  };
};
