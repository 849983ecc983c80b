import { listLoginStems } from '@tidyround/domain/imports/people';
import { listEntitiesToRead } from '@tidyround/domain/imports/dryRun';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import { addDays } from '@tidyround/domain/time/dates';
import { asOwner } from '../db/transaction.js';

// A login is unique on the whole server.
export const findTakenLogins = async (db, rows) => {
  const stems = listLoginStems(rows).filter(stem => !stem.includes('\0'));
  if (stems.length === 0) return new Set();
  const found = await asOwner(db, () =>
    db.query(
      `select login from users where login = any ($1) or rtrim(login, '0123456789') = any ($1)`,
      [stems],
    ),
  );
  return new Set(found.rows.map(({ login }) => login));
};

/** Returns the names in `rows` that an erased person had. */
export const findErasedNames = async (db, rows) => {
  const names = rows.flatMap(({ values }) => values.name ?? []);
  if (names.length === 0) return new Set();
  const found = await db.query(
    `select name from unnest($1::text[]) as name
     where exists (select from erased_names)
       and name_digest((select request_org()), name) in (select digest from erased_names)`,
    [names],
  );
  return new Set(found.rows.map(({ name }) => name));
};

/** Every part of the series that reach the rows' dates, and the work that locks their visits. */
const loadPlanning = async ({ selectRecords }, rows, today) => {
  const dates = rows.flatMap(({ values }) => values.date ?? []);
  const [firstDate] = [today, ...dates].sort();
  const assignments = await selectRecords(
    'assignments',
    `t.series_id in (select series_id from assignments
       where org_id = $1 and (settled_on is null or settled_on >= $2))`,
    [firstDate],
  );
  // The condition on `stamp` lets PostgreSQL use its partial index of `settled_on`.
  const interventions = await selectRecords(
    'interventions',
    't.stamp is not null and (t.settled_on is null or t.settled_on >= $2)',
    [addDays(today, -1)],
  );
  return { assignments, interventions };
};

/** Returns a reader of the stored records that `rows` may match. */
export const loadRecordsToMatch = async (reader, { kind, rows, today }) => {
  // A site's first instructions are a change only if someone is planned there.
  const readsPlanning =
    kind === 'planning' || rows.some(({ values }) => values.instructions);
  const recordsByEntity = readsPlanning
    ? await loadPlanning(reader, rows, today)
    : {};
  for (const entity of listEntitiesToRead(kind)) {
    recordsByEntity[entity] = await reader.selectRecords(
      entity,
      't.settled_on is null',
    );
  }
  return indexRecords(recordsByEntity);
};
