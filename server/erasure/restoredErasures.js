import { buildPersonPatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { addMinutes } from '@tidyround/domain/time/dates';
import { dateAt } from '@tidyround/domain/time/zone';
import { asOwner } from '../db/transaction.js';
import { serverCaller } from '../records/store.js';
import { replaceMentions } from './mentions.js';

// As long as a device keeps the journal of a user who has not signed in again.
const RETENTION_MINUTES = 30 * 24 * 60;

/** Stores how `user` may be named, in the transaction in which a restore erases them again. */
export const saveRestoredErasure = ({ db, now }, user) =>
  asOwner(db, () =>
    db.query('insert into restored_erasures values ($1, $2, $3, $4)', [
      user.orgId,
      user.id,
      JSON.stringify(buildPersonPatterns(user)),
      addMinutes(now, RETENTION_MINUTES),
    ]),
  );

export const deleteExpiredRestoredErasures = ({ pool, clock }) =>
  pool.query('delete from restored_erasures where expires_at < $1', [
    clock.now(),
  ]);

/** Replaces those people's names in the records that the `results` of resent writes saved. */
export const replaceResentMentions = async (
  { pool, store, tables },
  { actor: { orgId }, timeZone },
  results,
) => {
  const savedRecords = results.flatMap(({ outcome }) =>
    Object.entries(outcome?.save ?? {}).flatMap(([entity, records]) =>
      records.map(({ id }) => ({ entity, id })),
    ),
  );
  if (savedRecords.length === 0) return;
  const { rows: erasures } = await pool.query(
    `select patterns, u.display_name as replacement
     from restored_erasures e join users u on (u.org_id, u.id) = (e.org_id, e.user_id)
     where e.org_id = $1 and patterns <> '[]'`,
    [orgId],
  );
  if (erasures.length === 0) return;

  await store.transact(
    serverCaller({ id: orgId, timeZone }),
    async ({ db, now, getRecord }) => {
      const targets = [];
      // A later write may have deleted a record.
      for (const target of savedRecords) {
        if (await getRecord(target.entity, target.id)) targets.push(target);
      }
      const transaction = { db, tables, orgId, today: dateAt(now, timeZone) };
      for (const erasure of erasures)
        await replaceMentions(transaction, { ...erasure, targets });
    },
  );
};
