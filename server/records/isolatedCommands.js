import { approvePayroll } from '@tidyround/domain/payroll/approvals';
import { closePayroll } from '@tidyround/domain/payroll/periods';
import { toRefusal } from '../db/failures.js';
import { createResponseMeter } from '../limits/responseSize.js';
import {
  freezeFigures,
  loadFiguresToApprove,
  loadFiguresToClose,
} from '../payroll/commandFigures.js';
import { executeRequests } from './executeRequests.js';
import { buildErrorResponse } from './responses.js';

/**
 * The commands that decide on a month's `figures`, which `load` counts with SQL
 * under the organisation's lock. SQL does not see staged changes, so these share
 * their transaction with no other command. `save` runs in it after a success.
 */
const ISOLATED_COMMANDS = new Map([
  [approvePayroll.name, { load: loadFiguresToApprove }],
  [closePayroll.name, { load: loadFiguresToClose, save: freezeFigures }],
]);

const getIsolationKey = ({ normalized }) =>
  ISOLATED_COMMANDS.has(normalized?.command)
    ? JSON.stringify([normalized.command, normalized.body?.month])
    : null;

/** Splits `writes` into the `{ isolationKey, writes }` that can each share a transaction. */
const splitAtIsolatedWrites = writes => {
  const segments = [];
  for (const write of writes) {
    const isolationKey = getIsolationKey(write);
    if (segments.at(-1)?.isolationKey !== isolationKey) {
      segments.push({ isolationKey, writes: [] });
    }
    segments.at(-1).writes.push(write);
  }
  return segments;
};

/** Runs a request whose writes have one isolation key, and returns its responses. */
const executeIsolated = async (unitOfWork, request) => {
  const { caller, writes } = request;
  const { load, save } = ISOLATED_COMMANDS.get(writes[0].normalized.command);
  const bodies = writes.map(({ normalized }) => normalized.body);
  const figures = await load(unitOfWork, caller, bodies);
  const [responses] = await executeRequests(unitOfWork, [
    { ...request, figures },
  ]);
  const hasSaved = responses.some(
    ({ outcome }) => outcome?.save[outcome.entity],
  );
  if (hasSaved) await save?.(unitOfWork, caller, figures);
  return responses;
};

/**
 * Returns a function that commits a request's writes in order: isolated commands
 * with `transact`, and all others with `commitInGroup`. Responses are matched to writes
 * by index, so it stops at a server failure and at the first write that was not run.
 */
export const createRequestCommit = ({ commitInGroup, transact, log }) => {
  const commitIsolated = async request => {
    const { caller, writes } = request;
    try {
      return await transact(caller, unitOfWork =>
        executeIsolated(unitOfWork, request),
      );
    } catch (error) {
      log.error({ err: error }, 'write failed');
      const response = buildErrorResponse(
        toRefusal(error),
        caller.actor.locale,
      );
      return response.status >= 500 ? [response] : writes.map(() => response);
    }
  };

  return async request => {
    const responses = [];
    const segments = splitAtIsolatedWrites(request.writes);
    const isFull = createResponseMeter();
    for (const { isolationKey, writes } of segments) {
      if (isFull(responses)) break;
      const commit = isolationKey ? commitIsolated : commitInGroup;
      const segmentResponses = await commit({ ...request, writes });
      responses.push(...segmentResponses);
      const hasEndedEarly = segmentResponses.length < writes.length;
      if (hasEndedEarly || responses.at(-1).status >= 500) break;
    }
    return responses;
  };
};
