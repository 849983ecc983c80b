import { createDryRun } from '@tidyround/domain/imports/dryRun';
import { Refusal } from '@tidyround/domain/records/refusal';
import { dateAt } from '@tidyround/domain/time/zone';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { storePassword } from '../auth/accounts.js';
import { createTemporaryPassword } from '../auth/passwords.js';
import { asOwner } from '../db/transaction.js';
import { saveMapping } from './savedMappings.js';
import {
  findErasedNames,
  findTakenLogins,
  loadRecordsToMatch,
} from './storedRecords.js';

// The job notices a client's disconnection between these batches of rows.
const ROWS_AT_ONCE = 200;
// Leaves half of Node's four threads to sign-ins and photos.
const HASHES_AT_ONCE = 2;

const dryRunRows = async (
  reader,
  { caller, kind, options, rows, reportProgress },
) => {
  const { db, now } = reader;
  const today = dateAt(now, caller.timeZone);
  const { runRow, result } = createDryRun(kind, {
    actor: caller.actor,
    timeZone: caller.timeZone,
    now,
    today,
    applyFrom: options.applyFrom ?? today,
    rows,
    newId: randomUUID,
    records: await loadRecordsToMatch(reader, { kind, rows, today }),
    erasedNames: await findErasedNames(db, rows),
    takenLogins: await findTakenLogins(db, rows),
  });
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_AT_ONCE === 0)
      await setImmediate(reportProgress('checking', index, rows.length));
    runRow(row);
  }
  return result;
};

const makePasswords = async (count, { caller, reportProgress }) => {
  const passwords = [];
  while (passwords.length < count) {
    reportProgress('passwords', passwords.length, count);
    const length = Math.min(HASHES_AT_ONCE, count - passwords.length);
    passwords.push(
      ...(await Promise.all(
        Array.from({ length }, () =>
          createTemporaryPassword(caller.actor.orgId),
        ),
      )),
    );
  }
  return passwords;
};

const openAccounts = ({ db, now }, users, passwords) =>
  asOwner(db, async () => {
    const slips = [];
    for (const [index, user] of users.entries()) {
      const { id, displayName, login, locale } = user;
      const { hash, password } = passwords[index];
      await storePassword(db, user, { hash, isTemporary: true, now });
      slips.push({
        id,
        displayName,
        login,
        locale,
        temporaryPassword: password,
      });
    }
    return slips;
  });

// Nobody is planned at a new site, so its notices are left out before their recipients are looked up.
const listNotices = ({ outcomes, created: { sites = [] } }) => {
  const newSiteIds = new Set(sites.map(({ id }) => id));
  return outcomes
    .flatMap(({ notices = [] }) => notices)
    .filter(({ params }) => !newSiteIds.has(params?.siteId))
    .map(notice => ({ ...notice, bulk: true }));
};

const buildResponse = ({ rows, errors, created }) => ({
  rows,
  errors,
  added: Object.fromEntries(
    Object.entries(created).map(([entity, list]) => [entity, list.length]),
  ),
});

/** What saving these rows would do. `job.reportProgress(step, done, total)` is called as it advances. */
export const previewRows = ({ store, clock }, job) =>
  store
    .read(job.caller, reader =>
      dryRunRows({ ...reader, now: clock.now() }, job),
    )
    .then(buildResponse);

/** Saves every row, or none if one is refused. */
export const commitRows = async (context, job) => {
  // Passwords are hashed before the organisation is locked, so they are counted first.
  const preview = job.kind === 'people' && (await previewRows(context, job));
  if (preview.errors?.length > 0) return preview;
  const passwords = await makePasswords(preview.added?.users ?? 0, job);

  return context.store.transact(job.caller, async unitOfWork => {
    const result = await dryRunRows(unitOfWork, job);
    const {
      errors,
      outcomes,
      created: { users = [] },
    } = result;
    if (errors.length > 0) return buildResponse(result);
    if (users.length > passwords.length) throw new Refusal('changed');

    job.reportProgress('saving', job.rows.length, job.rows.length);
    if (job.options.mapping) await saveMapping(unitOfWork.db, job);
    outcomes.forEach(unitOfWork.stage);
    unitOfWork.notify(listNotices(result));
    return {
      ...buildResponse(result),
      saved: true,
      slips: await openAccounts(unitOfWork, users, passwords),
    };
  });
};
