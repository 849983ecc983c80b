import { toRefusal } from '../db/failures.js';
import { createResponseMeter } from '../limits/responseSize.js';
import { buildErrorResponse } from './responses.js';

/** A group with this many writes takes no more requests, which bounds its time on the event loop. */
const FULL_GROUP_WRITE_COUNT = 100;

/**
 * Group commit. An organisation's transactions run one at a time, so the requests
 * that arrive during one share the next, with its queries and its fsync. A group
 * has one role, which the SQL policies read from the transaction.
 *
 * `commit(requests)` runs a list of `{ caller, writes }` in one transaction, and
 * returns a list of responses for each. `runExclusive(orgId, work)` is the
 * organisation's mutex.
 */
export const createGroupCommit = ({ commit, runExclusive, log }) => {
  const openGroups = new Map();

  const buildFailureResponse = (error, { actor }) => {
    const refusal = toRefusal(error);
    if (refusal.code !== 'invalid') log.error({ err: error }, 'write failed');
    return buildErrorResponse(refusal, actor.locale);
  };

  const commitEachWrite = async ({ caller, writes }) => {
    const responses = [];
    const isFull = createResponseMeter();
    for (const write of writes) {
      try {
        const [[response]] = await commit([{ caller, writes: [write] }]);
        responses.push(response);
      } catch (error) {
        responses.push(buildFailureResponse(error, caller));
      }
      if (responses.at(-1).status >= 500 || isFull(responses)) break;
    }
    return responses;
  };

  const commitGroup = async requests => {
    try {
      return await commit(requests);
    } catch (error) {
      if (toRefusal(error).code === 'unavailable') {
        return requests.map(({ caller }) => [
          buildFailureResponse(error, caller),
        ]);
      }
      // One write rolled back the whole group. Separate transactions isolate it.
      const responses = [];
      for (const request of requests) {
        responses.push(await commitEachWrite(request));
      }
      return responses;
    }
  };

  const getOpenGroup = ({ orgId, role }) => {
    const groupKey = `${orgId} ${role}`;
    const openGroup = openGroups.get(groupKey);
    if (openGroup?.writeCount < FULL_GROUP_WRITE_COUNT) return openGroup;

    const group = { requests: [], writeCount: 0 };
    group.responses = runExclusive(orgId, () => {
      if (openGroups.get(groupKey) === group) openGroups.delete(groupKey);
      return commitGroup(group.requests);
    });
    openGroups.set(groupKey, group);
    return group;
  };

  const commitInGroup = async request => {
    const group = getOpenGroup(request.caller.actor);
    const index = group.requests.length;
    group.requests.push(request);
    group.writeCount += request.writes.length;
    return (await group.responses)[index];
  };

  return commitInGroup;
};
