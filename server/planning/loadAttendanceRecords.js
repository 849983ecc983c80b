import { users } from '@tidyround/domain/people/users';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import { loadClosedDays } from './loadClosedDays.js';

// A period can hold tens of thousands of these, so only what attendance reads is selected.
const SELECT_INTERVENTIONS = `
  select id, status, outcome from interventions
  where org_id = $1 and date between $2 and $3 and not ad_hoc`;

// `hasStarted` reads the taps and corrections only of a work time with no counted minutes.
const SELECT_WORK_TIMES = `
  select id, worked_min as "workedMin",
    case when worked_min = 0 then events end as events,
    case when worked_min = 0 then corrections end as corrections
  from work_times
  where org_id = $1 and date between $2 and $3`;

// Presented, so that a visit's state does not reveal a crew-mate's leaving date.
const loadPeople = async ({ findRecords }, actor) => {
  const storedUsers = await findRecords('users', {});
  const teams = await findRecords('teams', {});
  const records = indexRecords({ users: storedUsers, teams });
  const presentUser = user => users.present(user, { records, actor });
  return { users: storedUsers.map(presentUser), teams };
};

/** Loads the `records` that give the state and attendance of a period's visits. */
export const loadAttendanceRecords = async (reader, actor, { from, to }) => {
  const { db, selectRecords } = reader;
  const { orgId } = actor;
  const interventions = await db.query(SELECT_INTERVENTIONS, [orgId, from, to]);
  const workTimes = await db.query(SELECT_WORK_TIMES, [orgId, from, to]);
  const absences = await selectRecords(
    'requests',
    `t.outcome = 'accepted' and t.first_day <= $3 and t.last_day >= $2`,
    [from, to],
  );
  return indexRecords({
    interventions: interventions.rows,
    'work-times': workTimes.rows,
    requests: absences,
    ...(await loadClosedDays(db, orgId, { from, to })),
    ...(await loadPeople(reader, actor)),
  });
};
