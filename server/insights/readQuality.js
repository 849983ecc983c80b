import { TOP_RATING } from '@tidyround/domain/quality/score';
import {
  AT_SITE,
  DATED_IN_PERIOD,
  buildPersonCondition,
  queryInScope,
} from '../hours/scope.js';

export const CHECKS = `(
  select * from quality_checks join scope using (org_id)
  where not voided and ${DATED_IN_PERIOD} and ${AT_SITE}
    and ${buildPersonCondition('agent_id', DATED_IN_PERIOD)}) checks`;

const AVERAGE = 'count(*) as count, round(avg(score))::int as score';

const lowestBy = column => `
  select ${column} as id, ${AVERAGE} from ${CHECKS}
  group by ${column} order by avg(score), ${column}`;

const WEAKEST_ITEMS = `
  select label, count(*) as count, round(avg(rating), 1)::float as rating,
    (array_agg(id order by rating, date desc))[1] as "worstCheckId"
  from ${CHECKS}, jsonb_to_recordset(items) as item (label text, rating int)
  group by label having min(rating) < ${TOP_RATING}
  order by avg(rating), count(*) desc, label limit 20`;

/** Average scores overall, by site and by agent, and the weakest items. Lowest first. */
export const readQuality = async (db, scope) => ({
  ...(await queryInScope(db, scope, `select ${AVERAGE} from ${CHECKS}`))[0],
  sites: await queryInScope(db, scope, lowestBy('site_id')),
  agents: await queryInScope(db, scope, lowestBy('agent_id')),
  items: await queryInScope(db, scope, WEAKEST_ITEMS),
});
