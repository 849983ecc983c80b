import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { copyErasuresToLog, createErasureLog } from '../erasure/erasureLog.js';

const eventFields = { at: z.iso.datetime(), orgId: z.guid() };

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    ...eventFields,
    type: z.enum(['disabled', 'enabled', 'erased', 'password_changed']),
    userId: z.guid(),
  }),
  z.object({
    ...eventFields,
    type: z.literal('site_code'),
    siteId: z.guid(),
    code: z.string(),
  }),
]);

const parseLine = line => {
  try {
    return eventSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
};

/**
 * An append-only file of the account changes and site codes that a restore must
 * not undo, one JSON line each. It is in `photoDir`, which outlives the database.
 */
export const createAccountLog = photoDir => {
  const filePath = path.join(photoDir, 'account-log.jsonl');
  return {
    filePath,
    erasureLog: createErasureLog(photoDir),

    append: async events => {
      await mkdir(photoDir, { recursive: true, mode: 0o700 });
      // The line break comes first, so that a line cut by a crash damages no other.
      const text = events.map(event => `\n${JSON.stringify(event)}`).join('');
      await appendFile(filePath, text, { mode: 0o600, flush: true });
    },

    /** Returns `{ events, damagedLineCount }`, or null if there is no file. */
    read: async () => {
      const text = await readFile(filePath, 'utf8').catch(error => {
        if (error.code !== 'ENOENT') throw error;
        return null;
      });
      if (text === null) return null;
      const lines = text.split('\n').filter(Boolean);
      const events = lines.map(parseLine).filter(Boolean);
      return { events, damagedLineCount: lines.length - events.length };
    },
  };
};

const moveEventsToLog = async (pool, accountLog) => {
  const { rows } = await pool.query(
    `select id, at, type, org_id as "orgId", user_id as "userId" from account_events order by id`,
  );
  if (rows.length === 0) return;
  // A crash or a concurrent call repeats a line, which changes nothing at a restore.
  await accountLog.append(
    rows.map(({ id, at, ...event }) => ({ at: new Date(at), ...event })),
  );
  await pool.query('delete from account_events where id = any ($1)', [
    rows.map(({ id }) => id),
  ]);
};

/** Logs the committed account events and erasures. If that fails, they wait for the next call. */
export const flushAccountLog = async ({ pool, accountLog, log }) => {
  if (!accountLog) return;
  try {
    await moveEventsToLog(pool, accountLog);
    await copyErasuresToLog(pool, accountLog.erasureLog);
  } catch (err) {
    log.error({ err }, 'appending to the account log failed');
  }
};

/** Covers the changes of imports and jobs, and those that a crash left unlogged. */
export const accountLogFlush = {
  name: 'account_log_flush',
  cron: '* * * * *',
  run: flushAccountLog,
};
