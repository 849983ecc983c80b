import { randomUUID } from 'node:crypto';
import { refusalFor } from '../db/failures.js';
import { readTransaction } from '../db/transaction.js';
import { buildErrorResponse } from './responses.js';
import { execute } from './execute.js';
import { withUnitOfWork } from './unitOfWork.js';
import { createLegacyReads } from './legacyReads.js';
import { createQueries } from './queries.js';
import { createRecordCache } from './recordCache.js';
import { createKeyedMutex } from './keyedMutex.js';

export const BATCH_LIMIT = 500;

const isPlainObject = value => value?.constructor === Object;

// Chosen here, because rules may run several times and make no ids.
const withIds = write => ({
  ...write,
  fallbackKey: randomUUID(),
  body:
    write.method === 'POST' && isPlainObject(write.body)
      ? { id: randomUUID(), ...write.body }
      : write.body,
});

/** The caller for work that the server does on an organisation's behalf. */
export const serverCaller = ({ id, timeZone }) => ({
  actor: { id: null, orgId: id, role: 'manager', locale: 'en' },
  reach: [],
  timeZone,
});

/** The door to an organisation's records. */
export const createStore = ({ pool, tables, clock, log }) => {
  const runExclusive = createKeyedMutex();
  const openGroups = new Map();
  const unitOfWork = (callers, work) =>
    withUnitOfWork({ pool, tables, clock }, callers, work);

  const together = requests =>
    unitOfWork(
      requests.map(({ caller }) => caller),
      opened => execute(opened, requests),
    );

  const failure = (error, { actor }) => {
    const refusal = refusalFor(error);
    if (refusal.code !== 'invalid') log.error({ err: error }, 'write failed');
    return buildErrorResponse(refusal, actor.locale);
  };

  const oneByOne = async ({ caller, writes }) => {
    const results = [];
    for (const write of writes) {
      const result = await together([{ caller, writes: [write] }]).then(
        ([[only]]) => only,
        error => failure(error, caller),
      );
      results.push(result);
      if (result.status >= 500) break;
    }
    return results;
  };

  const runGroup = async requests => {
    try {
      return await together(requests);
    } catch (error) {
      if (refusalFor(error).code === 'unavailable') {
        return requests.map(({ caller }) => [failure(error, caller)]);
      }
      // The database refused one write, which must not undo its neighbours.
      const results = [];
      for (const request of requests) results.push(await oneByOne(request));
      return results;
    }
  };

  // Requests that wait for the same turn share its transaction and its fsync.
  const groupFor = ({ orgId, role }) => {
    const name = `${orgId} ${role}`;
    const open = openGroups.get(name);
    if (open && open.size < BATCH_LIMIT) return open;

    const group = { requests: [], size: 0 };
    group.results = runExclusive(orgId, () => {
      if (openGroups.get(name) === group) openGroups.delete(name);
      return runGroup(group.requests);
    });
    openGroups.set(name, group);
    return group;
  };

  return {
    /** `work` gets `db` and the queries, under the caller's row-level security. */
    read: (caller, work) =>
      readTransaction(pool, caller, db => {
        const cache = createRecordCache({
          db,
          tables,
          orgId: caller.actor.orgId,
        });
        const queries = createQueries(cache);
        return work({ db, ...queries, ...createLegacyReads(cache, queries) });
      }),

    /** Runs commands, and gives `{ status, body }` for each. */
    write: async (caller, writes) => {
      const group = groupFor(caller.actor);
      const position = group.requests.length;
      group.requests.push({ caller, writes: writes.map(withIds) });
      group.size += writes.length;
      return (await group.results)[position];
    },

    /** A unitOfWork for changes that are not commands: jobs, uploads, imports. */
    transact: (caller, work) =>
      runExclusive(caller.actor.orgId, () => unitOfWork([caller], work)),
  };
};
