import { dateAt } from '@tidyround/domain/time/zone';
import { serverCaller } from '../records/store.js';
import { applyErasure } from './applyErasure.js';
import { saveErasure } from './erasureDigests.js';

// The logged erasures that the database lacks, of the organisations that it holds.
const MISSING_ERASURES_SQL = `
  select logged.erasure, o.time_zone as "timeZone"
  from jsonb_array_elements($1) as logged (erasure)
  join organizations o on o.id = (erasure ->> 'orgId')::uuid
  where (erasure ->> 'id')::uuid not in (select id from erasure_digests)
  order by erasure ->> 'typedBefore'`;

/** Repeats, in a restored database, the replacements of names that were made since its backup. */
export const replayErasures = async ({ pool, store, tables, accountLog }) => {
  const { erasures, damagedFileCount } = await accountLog.erasureLog.read();
  const { rows } = await pool.query(MISSING_ERASURES_SQL, [
    JSON.stringify(erasures),
  ]);

  for (const { erasure, timeZone } of rows) {
    const { orgId } = erasure;
    const caller = serverCaller({ id: orgId, timeZone });
    await store.transact(caller, async ({ db, now }) => {
      const today = dateAt(now, timeZone);
      await saveErasure(db, erasure);
      await applyErasure({ db, tables, orgId, today }, erasure);
    });
  }
  return { replacementCount: rows.length, damagedFileCount };
};
