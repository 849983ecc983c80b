import {
  AT_SITE,
  CREATED_IN_PERIOD,
  buildPersonCondition,
  queryInScope,
} from '../hours/scope.js';

export const buildFiledCondition = authorColumn => `
  ${CREATED_IN_PERIOD} and ${AT_SITE}
  and ${buildPersonCondition(authorColumn, CREATED_IN_PERIOD)}`;

// A median, because one forgotten order would swamp an average.
const minutesUntil = instant => `
  round(percentile_cont(0.5) within group (
    order by greatest(0, date_part('epoch', ${instant} - created_at) / 60))
    filter (where ${instant} is not null))`;

const ORDERS = `
  select count(*) as count,
    count(*) filter (where status in ('pending', 'approved')) as open,
    ${minutesUntil('decided_at')} as "decisionMin",
    ${minutesUntil('delivered_at')} as "deliveryMin"
  from orders join scope using (org_id)
  where ${buildFiledCondition('requester_id')}`;

// The first entry is the filing: an absence that was filed as accepted never waited.
const REQUESTS = `
  select count(*) as count,
    count(*) filter (where status in ('open', 'in_progress')) as open,
    ${minutesUntil('answered_at')} as "answerMin",
    ${minutesUntil('resolved_at')} as "resolutionMin"
  from requests join scope using (org_id), lateral (
    select min(entry.at) filter (where entry.by <> author_id or entry.status <> 'open') as answered_at,
      min(entry.at) filter (where entry.status = 'resolved') as resolved_at
    from jsonb_to_recordset(history - 0) as entry (at timestamptz, by uuid, status text)
    where history -> 0 ->> 'status' = 'open') steps
  where ${buildFiledCondition('author_id')}`;

/** How long the orders and requests that were filed in the period took. */
export const readTurnaround = async (db, scope) => ({
  orders: (await queryInScope(db, scope, ORDERS))[0],
  requests: (await queryInScope(db, scope, REQUESTS))[0],
});
