import pg from 'pg';
import { isQueryTimeout } from './failures.js';

const formatSqlArray = ids => `{${ids.filter(Boolean).join()}}`;

const setLocal = settings =>
  Object.entries(settings)
    .map(([name, value]) => `set local "${name}" = ${pg.escapeLiteral(value)}`)
    .join(';');

const runTransaction = async (pool, begin, work) => {
  const db = await pool.connect();
  try {
    const beginResults = await db.query(begin);
    const result = await work(db, beginResults.at(-1).rows);
    await db.query('commit');
    db.release();
    return result;
  } catch (error) {
    // A rollback would wait behind the query that timed out.
    if (isQueryTimeout(error)) db.release(error);
    else await db.query('rollback').then(() => db.release(), db.release);
    throw error;
  }
};

/**
 * One consistent view of what the policies let this caller read. `openingSql` shares
 * the round trip of `begin`, and `work(db, openingRows)` gets its last statement's rows.
 */
export const readTransaction = (
  pool,
  { actor, reach },
  work,
  openingSql = '',
) =>
  runTransaction(
    pool,
    `begin isolation level repeatable read read only; ${setLocal({
      role: 'tidyround_request',
      'request.org': actor.orgId,
      'request.role': actor.role,
      'request.users': formatSqlArray([actor.id]),
      'request.reach': formatSqlArray(reach),
    })}; ${openingSql}`,
    work,
  );

/** Returns the id that all of `actors` share, or null. */
export const getSoleUserId = ([first, ...others]) =>
  others.every(({ id }) => id === first.id) ? first.id : null;

/** Sets what `row_writer(id)` returns in a transaction that has several users. */
export const setRowWriters = (db, userIdsByRowId) =>
  db.query({
    name: 'set row writers',
    text: `select from set_config('request.writers', $1, true)`,
    values: [JSON.stringify(Object.fromEntries(userIdsByRowId))],
  });

/** Sees the whole organisation, for actors who share it and one role. */
export const writeTransaction = (pool, actors, work) =>
  runTransaction(
    pool,
    `begin; ${setLocal({
      role: 'tidyround_request',
      lock_timeout: '15s',
      idle_in_transaction_session_timeout: '45s',
      'request.org': actors[0].orgId,
      'request.role': actors[0].role,
      'request.users': formatSqlArray(actors.map(({ id }) => id)),
      'request.user': getSoleUserId(actors) ?? '',
      'request.writing': 'on',
    })}`,
    work,
  );

/** Reaches the tables of secrets from inside a write transaction. */
export const asOwner = async (db, work) => {
  await db.query('set local role none');
  const result = await work();
  await db.query('set local role tidyround_request');
  return result;
};
