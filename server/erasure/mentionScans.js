import { completeDeletion } from '@tidyround/domain/erasure/deletionRequests';
import { buildPersonPatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { writeTransaction } from '../db/transaction.js';
import { createQueries } from '../records/queries.js';
import { createRecordCache } from '../records/recordCache.js';
import { findCandidates } from './mentions.js';

/**
 * @typedef {object} MentionScan
 * @property {object[]} patterns
 * @property {number} stamp Every matching row up to this stamp is in `candidates`.
 * @property {{ entity: string, id: string }[]} candidates
 */

/** Returns the ids of the deletion requests that the caller's prepared `writes` may complete. */
export const listDeletionRequestIds = (caller, writes) =>
  writes
    .filter(({ normalized }) => normalized?.command === completeDeletion.name)
    .filter(() => completeDeletion.allows(caller))
    .map(({ recordId }) => recordId);

/**
 * Searches all text for the people of `requestIds`. That takes seconds in a large organisation,
 * so it precedes the lock. It writes nothing, but only a write transaction sees every row.
 *
 * @returns {Promise<MentionScan[]>}
 */
export const scanMentions = ({ pool, tables }, { actor }, requestIds) =>
  writeTransaction(pool, [actor], async db => {
    const { orgId } = actor;
    const { rows: clocks } = await db.query(
      'select stamp from clocks where org_id = $1',
      [orgId],
    );
    const queries = createQueries(createRecordCache({ db, tables, orgId }));
    const requests = await queries.getRecords('deletion-requests', requestIds);

    const scans = [];
    for (const { userId } of requests.values()) {
      const user = await queries.getRecord('users', userId);
      if (user.erasedAt) continue;
      const patterns = buildPersonPatterns(user);
      const candidates = await findCandidates(queries, tables, patterns);
      scans.push({ patterns, stamp: clocks[0].stamp, candidates });
    }
    return scans;
  });
