import { getPeriodsByUser } from '@tidyround/domain/hours/people';
import { isManager } from '@tidyround/domain/people/roles';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import { addDays } from '@tidyround/domain/time/dates';
import { instantOf } from '@tidyround/domain/time/zone';
import { selectColumns } from '../db/selectColumns.js';

const SCOPE = `
  with scope as not materialized (
    select $1::uuid as org_id, $2::date as first_date, $3::date as last_date,
      $4::timestamptz as since, $5::timestamptz as until, $6::uuid as only_site,
      $7::uuid[] as only_people, $8::jsonb as periods_by_user)`;

// Conditions for a table that is joined with `scope using (org_id)`.
export const DATED_IN_PERIOD = 'date between first_date and last_date';
export const CREATED_IN_PERIOD = 'created_at >= since and created_at < until';
export const AT_SITE = '(only_site is null or site_id = only_site)';

/** The condition that `periodCondition` holds for a period in which `userColumn` counts. */
export const buildPersonCondition = (userColumn, periodCondition) => `
  (only_people is null or exists (
    select from jsonb_to_recordset(periods_by_user -> ${userColumn}::text)
      as period (first_date date, last_date date, since timestamptz, until timestamptz)
    where ${periodCondition}))`;

const getBounds = ({ from, to }, timeZone) => ({
  first_date: from,
  last_date: to,
  since: instantOf(from, '00:00', timeZone),
  until: instantOf(addDays(to, 1), '00:00', timeZone),
});

const getPeopleValues = ({ periodsByUser, isEveryone, timeZone }) => {
  if (isEveryone) return [null, null];
  const bounds = [...periodsByUser].map(([userId, periods]) => [
    userId,
    periods.map(period => getBounds(period, timeZone)),
  ]);
  return [[...periodsByUser.keys()], Object.fromEntries(bounds)];
};

/** Returns the rows of `sql`, which finds `scope` in a row of that name. `values` start at `$9`. */
export const queryInScope = async (db, scope, sql, values = []) => {
  const { rows } = await db.query(`${SCOPE} ${sql}`, [
    scope.caller.actor.orgId,
    ...Object.values(getBounds(scope, scope.timeZone)),
    scope.siteId,
    ...getPeopleValues(scope),
    ...values,
  ]);
  return rows;
};

/** The same rows sent as one JSON value, which is parsed faster than thousands of rows. */
export const queryJsonInScope = async (db, scope, sql, values) => {
  const jsonSql = `select json_agg(result) as rows from (${sql}) result`;
  const [{ rows }] = await queryInScope(db, scope, jsonSql, values);
  return rows ?? [];
};

/** The scope of every record that `caller` may read, for `query`: `{ from, to, siteId? }`. */
export const createRecordScope = ({ clock }, caller, query) => ({
  ...query,
  caller,
  isEveryone: true,
  now: clock.now(),
  timeZone: caller.timeZone,
});

const loadDirectory = async (db, orgId) =>
  indexRecords({
    users: await selectColumns(
      db,
      orgId,
      'users',
      `role, display_name as "displayName", staff_number as "staffNumber",
       team_id as "teamId", former_teams as "formerTeams"`,
    ),
    teams: await selectColumns(
      db,
      orgId,
      'teams',
      'name, supervisor_id as "supervisorId"',
    ),
    sites: await selectColumns(db, orgId, 'sites', 'name'),
  });

/**
 * The scope of figures, for a `query` that may also hold `userId` and `teamId`.
 * Past work stays with the team of its day, so the scope's `caller` also reaches
 * former members: every query under it must be narrowed to `periodsByUser`.
 * `directory` holds the names of users, teams and sites.
 */
export const loadFigureScope = async (context, caller, query) => {
  const { actor } = caller;
  const directory = await context.store.read(caller, ({ db }) =>
    loadDirectory(db, actor.orgId),
  );
  const periodsByUser = getPeriodsByUser(directory, actor, query);
  const reach = isManager(actor)
    ? caller.reach
    : [...new Set([...caller.reach, ...periodsByUser.keys()])];
  return {
    ...createRecordScope(context, { ...caller, reach }, query),
    isEveryone: isManager(actor) && !query.userId && !query.teamId,
    periodsByUser,
    directory,
  };
};
