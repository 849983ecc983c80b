import { indexRecords } from '@tidyround/domain/records/snapshot';
import { selectColumns } from '../db/selectColumns.js';
import { mapInSlices } from '../limits/eventLoop.js';

const IS_CLOSED = `(org_id, month) in (
  select org_id, month from payroll_periods where org_id = $1 and status = 'closed')`;

/** A domain reader of the names, settings, contracts, holidays and periods. */
export const loadReferenceRecords = async ({ db, findRecords }, orgId) =>
  indexRecords({
    organizations: await findRecords('organizations'),
    'payroll-periods': await findRecords('payroll-periods'),
    users: await selectColumns(
      db,
      orgId,
      'users',
      `display_name as "displayName", staff_number as "staffNumber", active,
       last_day as "lastDay"`,
    ),
    sites: await selectColumns(
      db,
      orgId,
      'sites',
      `closed_on_holidays as "closedOnHolidays",
       closed_on_holidays_until as "closedOnHolidaysUntil"`,
    ),
    holidays: await selectColumns(db, orgId, 'holidays', 'date'),
    'work-contracts': await selectColumns(
      db,
      orgId,
      'work_contracts',
      'user_id as "userId", "from", weekly_min as "weeklyMin"',
    ),
  });

/** The frozen `{ organizationName, rules }` of `month`, or undefined if it is open. */
export const loadSnapshot = async (db, orgId, month) => {
  const { rows } = await db.query(
    `select organization_name as "organizationName", rules
     from payroll_snapshots where org_id = $1 and month = $2 and ${IS_CLOSED}`,
    [orgId, month],
  );
  return rows[0];
};

/** The frozen lines of `userIds` in `month`. Their `days` are large, and only read on request. */
export const loadFrozenLines = async (db, orgId, request) => {
  const { month, userIds, includesDays = false } = request;
  const { rows } = await db.query(
    `select user_id as "userId", display_name as "displayName",
       staff_number as "staffNumber", amounts, adjustments, weeks,
       case when $4 then days end as days, true as approved
     from payroll_lines where org_id = $1 and month = $2 and user_id = any ($3)`,
    [orgId, month, userIds, includesDays],
  );
  return rows;
};

/** The amounts and adjustments frozen for `userIds` in `month` and in later closed months. */
export const loadSettledAmounts = async (db, orgId, { month, userIds }) => {
  const { rows } = await db.query(
    `select user_id as "userId", month, amounts, adjustments from payroll_lines
     where org_id = $1 and month >= $2 and user_id = any ($3) and ${IS_CLOSED}`,
    [orgId, month, userIds],
  );
  return rows;
};

/** `{ month, userIds }` for each closed month that has changed since `latestMonth` was closed. */
export const loadChangedMonths = async (db, orgId, latestMonth, userIds) => {
  const { rows } = await db.query(
    `select month, array_agg(user_id::text) as "userIds" from payroll_changes
     where org_id = $1 and after_month >= $2 and user_id = any ($3) and ${IS_CLOSED}
     group by month order by month`,
    [orgId, latestMonth, userIds],
  );
  return rows;
};

/** By user id, the fingerprint of the figures that were approved for `month`. */
export const loadApprovedFingerprints = async (db, orgId, month) => {
  const { rows } = await db.query({
    text: 'select user_id, fingerprint from payroll_approvals where org_id = $1 and month = $2',
    values: [orgId, month],
    rowMode: 'array',
  });
  return new Map(rows);
};

/** Freezes the figures of `month`, in place of those of an earlier close. */
export const saveSnapshot = async (db, orgId, month, figures) => {
  const { organizationName, rules, lines } = figures;
  const key = [orgId, month];
  for (const table of ['payroll_snapshots', 'payroll_changes']) {
    await db.query(
      `delete from ${table} where (org_id, month) = ($1, $2)`,
      key,
    );
  }
  await db.query('insert into payroll_snapshots values ($1, $2, $3, $4)', [
    ...key,
    organizationName,
    rules,
  ]);
  const lineTexts = await mapInSlices(lines, line =>
    JSON.stringify({ ...line, work: undefined }),
  );
  await db.query(
    `insert into payroll_lines select $1, $2, r.* from jsonb_to_recordset($3) as r (
       "userId" uuid, "displayName" text, "staffNumber" text,
       amounts jsonb, adjustments jsonb, weeks jsonb, days jsonb)`,
    [...key, `[${lineTexts.join()}]`],
  );

  // A night visit on the last day can still become a missed one, with no write.
  const hasVisitToCome = ({ work }) =>
    work.unworkedEntries.some(
      entry => entry.differenceMin === null && !entry.absenceKind,
    );
  await db.query(
    'insert into payroll_changes select $1, $2, unnest($3::uuid[]), $2',
    [...key, lines.filter(hasVisitToCome).map(({ userId }) => userId)],
  );
};
