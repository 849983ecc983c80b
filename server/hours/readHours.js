import { entryFilter, hoursOf } from '@tidyround/domain/hours/hours';
import { reaches } from '@tidyround/domain/people/roles';

// A month can hold tens of thousands, so only what hours need is read.
const WORK_TIMES = `
  select intervention_id as "interventionId", user_id as "userId",
         site_id as "siteId", date, planned_min as "plannedMin",
         events, flags, corrections
  from work_times
  where org_id = $1 and date between $2 and $3`;

/**
 * The hours of the people within the caller's reach, as `entries`, with the
 * `records` that name their people, teams and sites.
 */
export const readHours = ({ store, clock }, caller, { from, to, ...filters }) =>
  store.read(caller, async ({ db, records, select }) => {
    const { actor, timeZone } = caller;
    for (const entity of ['users', 'teams', 'sites']) {
      await select(entity, 'true');
    }
    const assignments = await select(
      'assignments',
      `t.date <= $3 and coalesce(t.settled_on, 'infinity') >= $2`,
      [from, to],
    );
    const { rows } = await db.query(WORK_TIMES, [actor.orgId, from, to]);

    const entries = hoursOf({
      assignments,
      workTimes: rows,
      from,
      to,
      now: clock.now(),
      timeZone,
      includes: userId => reaches(records, actor, userId),
    });
    return { entries: entries.filter(entryFilter(records, filters)), records };
  });
