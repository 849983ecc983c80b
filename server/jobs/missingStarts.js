import { buildNoStartNotices } from '@tidyround/domain/planning/noStart';
import { addDays } from '@tidyround/domain/time/dates';
import { dateAt } from '@tidyround/domain/time/zone';
import { loadVisits } from '../planning/loadVisits.js';
import { forEachOrganization } from './organizations.js';

const findUntold = async (reader, { now, timeZone }) => {
  const { db, records, decide } = reader;
  const today = dateAt(now, timeZone);
  const visits = await loadVisits(reader, addDays(today, -1), today);
  const { rows } = await db.query(
    `select visit_id || ' ' || to_char(date, 'YYYY-MM-DD') as name from no_start_alerts`,
  );
  const told = new Set(rows.map(({ name }) => name));
  const untold = visits.filter(({ id, date }) => !told.has(`${id} ${date}`));

  return decide(() =>
    untold
      .map(visit => ({
        ...visit,
        notices: buildNoStartNotices(visit, { records, now, timeZone }),
      }))
      .filter(({ notices }) => notices.length > 0),
  );
};

const tell = async (unitOfWork, { actor, timeZone }) => {
  const { db, now, notify } = unitOfWork;
  const late = await findUntold(unitOfWork, { now, timeZone });
  notify(late.flatMap(({ notices }) => notices));
  await db.query(
    `with forgotten as (delete from no_start_alerts where date < $4::date - 1)
     insert into no_start_alerts select $1, * from unnest($2::text[], $3::date[])`,
    [
      actor.orgId,
      late.map(({ id }) => id),
      late.map(({ date }) => date),
      dateAt(now, timeZone),
    ],
  );
};

export const missingStarts = {
  name: 'missingStarts',
  cron: '* * * * *',
  run: context =>
    forEachOrganization(context, async caller => {
      const { store, clock } = context;
      const moment = { now: clock.now(), timeZone: caller.timeZone };
      // Most minutes find nothing, and need not make the writers wait.
      const late = await store.read(caller, reader =>
        findUntold(reader, moment),
      );
      if (late.length > 0) {
        await store.transact(caller, unitOfWork => tell(unitOfWork, caller));
      }
    }),
};
