import { readTransaction } from '../db/transaction.js';
import {
  listDeletionRequestIds,
  scanMentions,
} from '../erasure/mentionScans.js';
import { createFairQueue } from '../limits/fairQueue.js';
import { executeRequests } from './executeRequests.js';
import { createGroupCommit } from './groupCommit.js';
import { prepareWrite } from './incomingWrites.js';
import { createRequestCommit } from './isolatedCommands.js';
import { createKeyedMutex } from './keyedMutex.js';
import { createQueries } from './queries.js';
import { createRecordCache } from './recordCache.js';
import { withUnitOfWork } from './unitOfWork.js';

export const BATCH_LIMIT = 500;

/** The caller for work that the server does on an organisation's behalf. */
export const serverCaller = ({ id, timeZone }) => ({
  actor: { id: null, orgId: id, role: 'manager', locale: 'en' },
  reach: [],
  timeZone,
});

/** Reads and writes an organisation's records with a caller's permissions. */
export const createStore = ({ pool, tables, clock, log, onNotified }) => {
  const services = { pool, tables, clock, onNotified };
  const runExclusive = createKeyedMutex();
  // One organisation's reads leave half of the connections to the others.
  const enqueueRead = createFairQueue({
    concurrency: pool.options.max,
    concurrencyPerKey: Math.ceil(pool.options.max / 2),
  });

  const read = (caller, work, openingSql) =>
    readTransaction(
      pool,
      caller,
      (db, openingRows) => {
        const { orgId } = caller.actor;
        const cache = createRecordCache({ db, tables, orgId });
        return work({ db, openingRows, ...createQueries(cache) });
      },
      openingSql,
    );

  const commit = requests =>
    withUnitOfWork(
      services,
      requests.map(({ caller }) => caller),
      unitOfWork => executeRequests(unitOfWork, requests),
    );
  const commitInGroup = createGroupCommit({ commit, runExclusive, log });
  const transact = (caller, work) =>
    runExclusive(caller.actor.orgId, () =>
      withUnitOfWork(services, [caller], work),
    );
  const commitRequest = createRequestCommit({ commitInGroup, transact, log });

  const write = async (caller, incomingWrites) => {
    const writes = incomingWrites.map(each => prepareWrite(each, tables));
    const requestIds = listDeletionRequestIds(caller, writes);
    if (requestIds.length === 0) return commitRequest({ caller, writes });

    const mentionScans = await enqueueRead(caller.actor.orgId, () =>
      scanMentions(services, caller, requestIds),
    );
    return commitRequest({ caller: { ...caller, mentionScans }, writes });
  };

  return {
    /**
     * `work` gets `db`, the queries and the `openingRows` of `openingSql`, under the
     * caller's row-level security.
     */
    read: (caller, work, openingSql) =>
      enqueueRead(caller.actor.orgId, () => read(caller, work, openingSql)),

    /**
     * Runs `writes` in order, and returns `{ status, body, outcome }` for each that it
     * ran. It stops after a 5xx, and once the responses hold MAX_RESPONSE_BYTES.
     */
    write,

    /** `work` gets a unit of work, for changes that are not commands: jobs, uploads, imports. */
    transact,
  };
};
