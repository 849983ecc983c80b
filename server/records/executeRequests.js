import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { Refusal } from '@tidyround/domain/records/refusal';
import { dateAt } from '@tidyround/domain/time/zone';
import { replaceLateMentions } from '../erasure/lateMentions.js';
import { createTimeSlicer } from '../limits/eventLoop.js';
import { createResponseMeter } from '../limits/responseSize.js';
import {
  findIdempotencyKeys,
  getErrorDetails,
  getScopedKey,
  saveIdempotencyKeys,
} from './idempotencyKeys.js';
import { buildWriteResponse } from './responses.js';
import { MAX_ROUNDS } from './runWithRecords.js';

const SUCCESS_STATUSES = { POST: 201, PATCH: 200, DELETE: 204 };

const buildRefusedResult = refusal => ({
  status: refusal.status,
  errorCode: refusal.code,
  errorDetails: getErrorDetails(refusal),
  recordId: refusal.current?.id,
  refusal,
});

const executeWrite = (write, context) => {
  if (write.refusal) return buildRefusedResult(write.refusal);
  try {
    const outcome = executeCommand(write.normalized, context);
    const status = SUCCESS_STATUSES[write.method];
    return { status, recordId: outcome.id, outcome };
  } catch (error) {
    if (error instanceof Refusal) return buildRefusedResult(error);
    throw error;
  }
};

const getStoredResult = (write, usedKey) =>
  usedKey.fingerprint === null || usedKey.fingerprint === write.fingerprint
    ? usedKey
    : buildRefusedResult(new Refusal('key_reused'));

const executeRequest = async (request, round) => {
  const { overlay, usedKeys, now, yieldIfDue } = round;
  const { actor, timeZone, restoreWindow } = request.caller;
  const today = dateAt(now, timeZone);
  const { records } = overlay;
  const { figures } = request;
  const context = {
    records,
    actor,
    timeZone,
    now,
    today,
    figures,
    restoreWindow,
  };
  const outcomes = [];
  const newKeys = [];

  const runWrite = write => {
    const { key, fingerprint } = write;
    const scopedKey = getScopedKey(actor.id, key);
    const usedKey = key && usedKeys.get(scopedKey);
    if (usedKey) {
      return buildWriteResponse(
        write,
        getStoredResult(write, usedKey),
        context,
      );
    }

    const result = executeWrite(write, context);
    const { outcome, refusal, ...storedResult } = result;
    if (outcome) {
      overlay.stage(outcome);
      outcomes.push(outcome);
    }
    if (key && !(refusal && write.isProvisional)) {
      const userId = actor.id;
      const newKey = { userId, key, fingerprint, ...storedResult };
      usedKeys.set(scopedKey, newKey);
      newKeys.push(newKey);
    }
    return buildWriteResponse(write, result, context);
  };

  const responses = [];
  const isFull = createResponseMeter();
  for (const write of request.writes) {
    if (isFull(responses)) break;
    await yieldIfDue();
    responses.push(runWrite(write));
  }
  return { actor, responses, outcomes, newKeys };
};

/** Fetches the record that each write names, which saves its command a round. */
const preloadRecords = async ({ getRecords }, writes) => {
  const idsByEntity = {};
  for (const { entity, recordId } of writes) {
    if (recordId) (idsByEntity[entity] ??= []).push(recordId);
  }
  for (const [entity, ids] of Object.entries(idsByEntity)) {
    await getRecords(entity, ids);
  }
};

/** Runs the writes of each `{ caller, writes }` in order, and returns a list of responses for each. */
export const executeRequests = async (unitOfWork, incomingRequests) => {
  const { db, now, runWithRecords, stageAs, notify } = unitOfWork;
  const requests = await replaceLateMentions(unitOfWork, incomingRequests);
  const { orgId } = requests[0].caller.actor;
  const storedKeys = await findIdempotencyKeys(db, orgId, requests);

  const writes = requests.flatMap(request => request.writes);
  await preloadRecords(unitOfWork, writes);

  // A write can depend on the one before it, so their rounds can add up.
  const executions = await runWithRecords(async records => {
    const round = {
      overlay: createOverlay(records),
      usedKeys: new Map(storedKeys),
      now,
      yieldIfDue: createTimeSlicer(),
    };
    const roundExecutions = [];
    for (const request of requests) {
      roundExecutions.push(await executeRequest(request, round));
    }
    return roundExecutions;
  }, MAX_ROUNDS * writes.length);

  for (const { actor, outcomes } of executions) {
    outcomes.forEach(outcome => stageAs(actor, outcome));
    notify(
      outcomes.flatMap(({ notices = [] }) => notices),
      actor,
    );
  }
  await saveIdempotencyKeys(
    db,
    orgId,
    executions.flatMap(({ newKeys }) => newKeys),
  );
  return executions.map(({ responses }) => responses);
};
