import { addDays } from '@tidyround/domain/time/dates';
import { instantOf } from '@tidyround/domain/time/zone';

const MEMBERS = 'select id from users where org_id = $1 and team_id = $2';

const SCOPE = `
  with scope as not materialized (
    select $1::uuid as org_id, $2::date as first_date, $3::date as last_date,
      $4::timestamptz as since, $5::timestamptz as until,
      $6::uuid as only_site, $7::uuid[] as only_people)`;

// Conditions for a table that is joined with `scope using (org_id)`.
export const DATED_IN_PERIOD = 'date between first_date and last_date';
export const CREATED_IN_PERIOD = 'created_at >= since and created_at < until';
export const AT_SITE = '(only_site is null or site_id = only_site)';
export const inTeam = column =>
  `(only_people is null or ${column} = any (only_people))`;

/**
 * Reads under the caller's rights, narrowed to a period and perhaps a site and a
 * team. `work` gets `rowsOf(sql)`, whose SQL finds all that in the row `scope`.
 */
export const readInScope = ({ store, clock }, caller, scope, work) =>
  store.read(caller, async reader => {
    const { from, to, siteId, teamId } = scope;
    const { actor, timeZone } = caller;
    const members =
      teamId && (await reader.db.query(MEMBERS, [actor.orgId, teamId]));
    const memberIds = members?.rows.map(({ id }) => id);
    const midnights = [from, addDays(to, 1)].map(day =>
      instantOf(day, '00:00', timeZone),
    );
    const values = [actor.orgId, from, to, ...midnights, siteId, memberIds];

    const rowsOf = async sql =>
      (await reader.db.query(`${SCOPE} ${sql}`, values)).rows;
    return work({
      ...reader,
      ...scope,
      memberIds,
      rowsOf,
      timeZone,
      now: clock.now(),
    });
  });
