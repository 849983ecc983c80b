import { loadClosedDays } from '../planning/loadClosedDays.js';
import { ASSIGNMENT_IN_PERIOD } from '../planning/loadVisits.js';
import { indexRecords, queryInScope } from './scope.js';

const ASSIGNMENT_CONDITION = `${ASSIGNMENT_IN_PERIOD}
  and ($4::uuid is null or t.site_id = $4 or t.former_slots @> $5)
  and ($6::uuid[] is null or t.audience && $6)`;

// Where two absences overlap, the one that was filed later gives the day its kind.
const ABSENCES = `
  select id, author_id as "authorId", outcome, first_day as "firstDay",
    last_day as "lastDay", absence_kind as "absenceKind"
  from requests join scope using (org_id)
  where outcome = 'accepted' and first_day <= last_date and last_day >= first_date
  order by created_at desc, id`;

const LEAVERS = `
  select id, last_day as "lastDay" from users join scope using (org_id)
  where last_day < last_date`;

/** The assignments that can have a visit in `scope`, or that had one at its site. */
export const loadAssignments = (
  { selectRecords },
  scope,
  condition = 'true',
) => {
  const { from, to, siteId, isEveryone, periodsByUser } = scope;
  return selectRecords(
    'assignments',
    `${ASSIGNMENT_CONDITION} and ${condition}`,
    [
      from,
      to,
      siteId,
      JSON.stringify([{ siteId }]),
      isEveryone ? null : [...periodsByUser.keys()],
    ],
  );
};

/** A domain reader of the period's accepted absences, leaving dates and closed days. */
export const loadDaysOff = async (db, scope) =>
  indexRecords({
    requests: await queryInScope(db, scope, ABSENCES),
    users: await queryInScope(db, scope, LEAVERS),
    ...(await loadClosedDays(db, scope.caller.actor.orgId, scope)),
  });

/**
 * Work stays at the site and date that its phone showed. Returns the ids of the
 * `visits` whose work may therefore be stored outside `scope`.
 */
export const listDisplaceableIds = (visits, { siteId }) =>
  visits
    .filter(({ date, assignment: { originalDate } }) =>
      Boolean(siteId || (originalDate && originalDate !== date)),
    )
    .map(({ id }) => id);

/**
 * The columns `seriesId` and `originalDate` of the visit id in `idColumn`. The
 * second is null when it is the row's `date`, so that a series' rows group together.
 */
export const buildVisitKeyColumns = idColumn => `
  split_part(${idColumn}, '_', 1) as "seriesId",
  nullif(split_part(${idColumn}, '_', 2), date::text) as "originalDate"`;
