import {
  buildNoStartNotices,
  findMissingUserIds,
  isInAlertWindow,
} from '@tidyround/domain/planning/noStart';
import { addDays } from '@tidyround/domain/time/dates';
import { dateAt } from '@tidyround/domain/time/zone';
import { loadAttendanceRecords } from '../planning/loadAttendanceRecords.js';
import { loadVisits } from '../planning/loadVisits.js';
import { forEachOrganization } from './organizations.js';

const SELECT_ALERTS = `
  select visit_id as "visitId", to_char(date, 'YYYY-MM-DD') as date, user_id as "userId"
  from no_start_alerts`;

const INSERT_ALERTS = `
  insert into no_start_alerts
  select $1, * from jsonb_to_recordset($2) as alert ("visitId" text, date date, "userId" uuid)`;

const DELETE_ALERTS_BEFORE = 'delete from no_start_alerts where date < $1';

// Yesterday is included for its night shifts.
const getAlertPeriod = (now, timeZone) => {
  const today = dateAt(now, timeZone);
  return { from: addDays(today, -1), to: today };
};

const buildAlert = ({ id, date }, userId) => ({ visitId: id, date, userId });

const getAlertKey = ({ visitId, date, userId }) =>
  `${visitId} ${date} ${userId}`;

/** Returns the `alerts` that are due and not yet stored, with their `notices`. */
const findNewAlerts = async (reader, { actor, timeZone }, now) => {
  const period = getAlertPeriod(now, timeZone);
  const periodVisits = await loadVisits(reader, period.from, period.to);
  const visits = periodVisits.filter(visit =>
    isInAlertWindow(visit, { now, timeZone }),
  );
  if (visits.length === 0) return { alerts: [], notices: [] };

  const records = await loadAttendanceRecords(reader, actor, period);
  const { rows } = await reader.db.query(SELECT_ALERTS);
  const storedKeys = new Set(rows.map(getAlertKey));

  const alerts = [];
  const notices = [];
  for (const visit of visits) {
    const userIds = findMissingUserIds(visit, {
      records,
      now,
      timeZone,
    }).filter(
      userId => !storedKeys.has(getAlertKey(buildAlert(visit, userId))),
    );
    alerts.push(...userIds.map(userId => buildAlert(visit, userId)));
    notices.push(...buildNoStartNotices(records, visit, userIds));
  }
  return { alerts, notices };
};

const sendAlerts = async (unitOfWork, caller) => {
  const { db, now, notify } = unitOfWork;
  const { alerts, notices } = await findNewAlerts(unitOfWork, caller, now);
  notify(notices);
  await db.query(DELETE_ALERTS_BEFORE, [
    getAlertPeriod(now, caller.timeZone).from,
  ]);
  await db.query(INSERT_ALERTS, [caller.actor.orgId, JSON.stringify(alerts)]);
};

export const missingStarts = {
  name: 'missingStarts',
  cron: '* * * * *',
  run: context =>
    forEachOrganization(context, async caller => {
      const { store, clock } = context;
      // Most runs find nothing, and need not take the organisation's write lock.
      const { alerts } = await store.read(caller, reader =>
        findNewAlerts(reader, caller, clock.now()),
      );
      if (alerts.length > 0) {
        await store.transact(caller, unitOfWork =>
          sendAlerts(unitOfWork, caller),
        );
      }
    }),
};
