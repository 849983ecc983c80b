import { loginStems } from '@tidyround/domain/imports/people';
import {
  createRehearsal,
  listEntitiesToRead,
} from '@tidyround/domain/imports/rehearsal';
import { Refusal } from '@tidyround/domain/records/refusal';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { storePassword } from '../auth/accounts.js';
import { newTemporaryPassword } from '../auth/passwords.js';
import { asOwner } from '../db/transaction.js';

// The job notices a client's disconnection between these batches of rows.
const ROWS_AT_ONCE = 200;
// Leaves half of Node's four threads to sign-ins and photos.
const HASHES_AT_ONCE = 2;

// A login is unique on the whole server.
const findTakenLogins = async (db, rows) => {
  const stems = loginStems(rows).filter(stem => !stem.includes('\0'));
  if (stems.length === 0) return new Set();
  const found = await asOwner(db, () =>
    db.query(
      `select login from users where login = any ($1) or rtrim(login, '0123456789') = any ($1)`,
      [stems],
    ),
  );
  return new Set(found.rows.map(({ login }) => login));
};

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

/** The stored records that `rows` may match: reference data, open records, and their dates' assignments. */
const loadRecordsToMatch = async ({ selectRecords }, kind, rows) => {
  const snapshot = {};
  for (const entity of listEntitiesToRead(kind)) {
    snapshot[entity] = indexById(
      await selectRecords(entity, 't.settled_on is null'),
    );
  }
  const dates = new Set(rows.flatMap(({ values }) => values.date ?? []));
  snapshot.assignments = indexById(
    await selectRecords('assignments', 't.date = any ($2)', [[...dates]]),
  );
  return readSnapshot(snapshot);
};

const dryRunRows = async (reader, { caller, kind, rows, report }) => {
  const { db, now } = reader;
  const { run, result } = createRehearsal(kind, {
    actor: caller.actor,
    timeZone: caller.timeZone,
    now,
    rows,
    newId: randomUUID,
    records: await loadRecordsToMatch(reader, kind, rows),
    takenLogins: await findTakenLogins(db, rows),
  });
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_AT_ONCE === 0)
      await setImmediate(report('checking', index, rows.length));
    run(row);
  }
  return result;
};

const makePasswords = async (count, { caller, report }) => {
  const passwords = [];
  while (passwords.length < count) {
    report('passwords', passwords.length, count);
    const length = Math.min(HASHES_AT_ONCE, count - passwords.length);
    passwords.push(
      ...(await Promise.all(
        Array.from({ length }, () => newTemporaryPassword(caller.actor.orgId)),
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

const buildResponse = ({ rows, errors, created }) => ({
  rows,
  errors,
  added: Object.fromEntries(
    Object.entries(created).map(([entity, list]) => [entity, list.length]),
  ),
});

/** What saving these rows would do. `report(step, done, total)` hears of the progress. */
export const previewRows = ({ store, clock }, job) =>
  store
    .read(job.caller, reader =>
      dryRunRows({ ...reader, now: clock.now() }, job),
    )
    .then(buildResponse);

/** Saves every row, or none if one is refused. */
export const saveRows = async (context, job) => {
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

    job.report('saving', job.rows.length, job.rows.length);
    outcomes.forEach(unitOfWork.stage);
    unitOfWork.notify(
      outcomes
        .flatMap(({ notices = [] }) => notices)
        .map(notice => ({ ...notice, bulk: true })),
    );
    return {
      ...buildResponse(result),
      saved: true,
      slips: await openAccounts(unitOfWork, users, passwords),
    };
  });
};
