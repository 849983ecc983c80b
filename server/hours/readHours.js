import { entryFilter, hoursOf } from '@tidyround/domain/hours/hours';
import { reaches } from '@tidyround/domain/people/roles';
import {
  MAX_PERIOD_ROWS,
  expandWithinLimit,
  checkRowCount,
} from '../planning/periodLimit.js';

// A month can hold tens of thousands, so only what hours need is read.
const WORK_TIMES = `
  select intervention_id as "interventionId", user_id as "userId",
         site_id as "siteId", date, planned_min as "plannedMin",
         to_char(planned_end, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "plannedEnd",
         events, flags, corrections, review, excluded_intervals as "excludedIntervals"
  from work_times
  where org_id = $1 and date between $2 and $3
    and user_id = any ($4) and ($5::uuid is null or site_id = $5)
  limit ${MAX_PERIOD_ROWS + 1}`;

const listUserIds = (records, actor, filters) => {
  const matchesFilters = entryFilter(records, filters);
  return records
    .all('users')
    .map(({ id }) => id)
    .filter(
      userId => reaches(records, actor, userId) && matchesFilters({ userId }),
    );
};

/**
 * The hours of the people within the caller's reach, as `entries`, with the
 * `records` that name their people, teams and sites.
 */
export const readHours = (
  { store, clock },
  caller,
  { from, to, siteId, ...userFilters },
) =>
  store.read(caller, async ({ db, records, select }) => {
    const { actor, timeZone } = caller;
    for (const entity of ['users', 'teams', 'sites']) {
      await select(entity, 'true');
    }
    const userIds = new Set(listUserIds(records, actor, userFilters));
    const isIncluded = userId => userIds.has(userId);
    const countIncludedAgents = ({ agentIds }) =>
      agentIds.filter(isIncluded).length;

    const candidates = await select(
      'assignments',
      `t.date <= $3 and coalesce(t.settled_on, 'infinity') >= $2
         and not t.cancelled and ($4::uuid is null or t.site_id = $4)`,
      [from, to, siteId],
    );
    const assignments = candidates.filter(({ agentIds }) =>
      agentIds.some(isIncluded),
    );
    expandWithinLimit(assignments, { from, to }, countIncludedAgents);
    const { rows } = await db.query(WORK_TIMES, [
      actor.orgId,
      from,
      to,
      [...userIds],
      siteId,
    ]);
    checkRowCount(rows.length);

    const entries = hoursOf({
      assignments,
      workTimes: rows,
      from,
      to,
      now: clock.now(),
      timeZone,
      includes: isIncluded,
    });
    checkRowCount(entries.length);
    return { entries, records };
  });
