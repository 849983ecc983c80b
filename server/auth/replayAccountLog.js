import { pendingDeletionOf } from '@tidyround/domain/erasure/deletionRequests';
import { buildErasureEffects } from '@tidyround/domain/erasure/erasure';
import { buildDisabledUser } from '@tidyround/domain/people/inactivePeriods';
import { addPhotoRecords } from '@tidyround/domain/photos/attachments';
import { addAuditFields } from '@tidyround/domain/records/auditFields';
import { randomUUID } from 'node:crypto';
import { eraseFiles } from '../erasure/eraseFiles.js';
import { replaySiteCodes } from '../presence/replaySiteCodes.js';
import { serverCaller } from '../records/store.js';

// For each logged user who is in the database, what the database lacks.
const MISSING_CHANGES_SQL = `
  select u.id, u.login, u.org_id as "orgId", o.time_zone as "timeZone",
    case when e.is_erased then 'erased' when e.is_disabled and u.active then 'disabled' end as change,
    e.password_changed_at > coalesce(a.password_set_at, '-infinity') as "hasOldPassword",
    u.active and not e.is_erased and not e.is_disabled as "staysActive"
  from (
    select "orgId", "userId",
      bool_or(type = 'erased') as is_erased,
      coalesce(max(at) filter (where type = 'disabled'), '-infinity')
        > coalesce(max(at) filter (where type = 'enabled'), '-infinity') as is_disabled,
      max(at) filter (where type = 'password_changed') as password_changed_at
    from jsonb_to_recordset($1) as (at timestamptz, type text, "orgId" uuid, "userId" uuid)
    group by 1, 2) e
  join users u on (u.org_id, u.id) = (e."orgId", e."userId") and u.erased_at is null
  join organizations o on o.id = u.org_id
  left join accounts a on (a.org_id, a.user_id) = (u.org_id, u.id)
  order by u.login`;

const eraseUser = ({ store }, caller, userId) =>
  store.transact(caller, async unitOfWork => {
    const { now, runWithRecords, stage } = unitOfWork;
    const key = randomUUID();
    const outcome = await runWithRecords(records => {
      const context = { ...caller, records, key, now, time: now };
      const { save, remove } = buildErasureEffects(
        records.get('users', userId),
        context,
      );
      const request = pendingDeletionOf(records, userId);
      if (request) save['deletion-requests'] = [{ ...request, status: 'done' }];
      return addAuditFields(
        addPhotoRecords({ save, remove }, context),
        context,
      );
    });
    stage(outcome);
  });

const disableUser = ({ store }, caller, userId) =>
  store.transact(caller, async ({ now, getRecord, saveRecord }) =>
    saveRecord(
      'users',
      buildDisabledUser(await getRecord('users', userId), now),
    ),
  );

const APPLY_CHANGE = { erased: eraseUser, disabled: disableUser };

// An expired temporary password opens nothing, and a recovery code can still replace it.
const expirePassword = ({ pool }, { orgId, id }) =>
  pool.query(
    `update accounts set temporary_until = 'epoch' where (org_id, user_id) = ($1, $2)`,
    [orgId, id],
  );

/**
 * Applies the logged erasures and disablings that a restored database lacks, and
 * expires the passwords that were changed since. Returns null if there is no log.
 */
export const replayAccountLog = async context => {
  const log = await context.accountLog.read();
  if (!log) return null;
  const { rows: users } = await context.pool.query(MISSING_CHANGES_SQL, [
    JSON.stringify(log.events),
  ]);

  for (const user of users) {
    const caller = serverCaller({ id: user.orgId, timeZone: user.timeZone });
    if (user.hasOldPassword) await expirePassword(context, user);
    if (user.change) await APPLY_CHANGE[user.change](context, caller, user.id);
  }
  await eraseFiles(context);
  await replaySiteCodes(context, log.events);

  const countChanges = name =>
    users.filter(user => user.change === name).length;
  return {
    erasedCount: countChanges('erased'),
    disabledCount: countChanges('disabled'),
    loginsWithoutPassword: users
      .filter(
        ({ hasOldPassword, staysActive }) => hasOldPassword && staysActive,
      )
      .map(({ login }) => login),
    damagedLineCount: log.damagedLineCount,
  };
};
