// One statement, because every request for visits or hours needs all three.
const SELECT_CLOSED_DAYS = `
  select
    (select coalesce(json_agg(closure), '[]') from (
      select id, site_ids as "siteIds", first_day as "firstDay", last_day as "lastDay", reason
      from closures where org_id = $1 and first_day <= $3 and last_day >= $2) closure) as closures,
    (select coalesce(json_agg(holiday), '[]') from (
      select id, date, name
      from holidays where org_id = $1 and date between $2 and $3) holiday) as holidays,
    (select coalesce(json_agg(site), '[]') from (
      select id, closed_on_holidays as "closedOnHolidays",
        closed_on_holidays_until as "closedOnHolidaysUntil"
      from sites
      where org_id = $1 and (closed_on_holidays or closed_on_holidays_until >= $2)) site) as sites`;

/** Returns the `{ closures, holidays, sites }` that `findClosure` reads for a period. */
export const loadClosedDays = async (db, orgId, { from, to }) =>
  (await db.query(SELECT_CLOSED_DAYS, [orgId, from, to])).rows[0];
