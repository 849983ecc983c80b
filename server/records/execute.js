import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { Refusal } from '@tidyround/domain/records/refusal';
import { parsePath } from '@tidyround/domain/commands/routing';
import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { dateAt } from '@tidyround/domain/time/zone';
import { presentIfReadable, buildErrorResponse } from './responses.js';
import { findReceipts, receiptName, saveReceipts } from './idempotencyKeys.js';

const SUCCESS = { POST: 201, PATCH: 200, DELETE: 204 };

const attempt = (write, context) => {
  try {
    const key = write.key ?? write.fallbackKey;
    const command = write.command ?? inferCommandName(write);
    const outcome = executeCommand({ ...write, command, key }, context);
    return { status: SUCCESS[write.method], recordId: outcome.id, outcome };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    const { status, code, current } = refusal;
    return { status, errorCode: code, recordId: current?.id, refusal };
  }
};

// A first attempt and its receipt are answered by the same code.
const answer = (write, verdict, context) => {
  const { status, errorCode, recordId, outcome, refusal } = verdict;
  const entity = recordId && parsePath(write.path).entity;
  const stored = entity && context.records.get(entity.name, recordId);
  const record = presentIfReadable(entity, stored, context);

  if (errorCode) {
    const why = refusal ?? new Refusal(errorCode);
    return buildErrorResponse(why, context.actor.locale, record);
  }
  if (status === SUCCESS.DELETE) return { status, body: null };
  return {
    status,
    body: { id: recordId, ...record, replaced: outcome?.replaced },
    isFirst: Boolean(outcome?.save[entity.name]),
  };
};

const runRequest = ({ caller, writes }, { overlay, receipts, now }) => {
  const { actor, timeZone } = caller;
  const today = dateAt(now, timeZone);
  const context = { records: overlay.records, actor, timeZone, now, today };
  const outcomes = [];
  const issued = [];

  const results = writes.map(write => {
    const name = receiptName(actor.id, write.key);
    if (write.key && receipts.has(name)) {
      return answer(write, receipts.get(name), context);
    }
    const verdict = attempt(write, context);
    const { status, errorCode, recordId, outcome } = verdict;
    if (outcome) {
      overlay.stage(outcome);
      outcomes.push(outcome);
    }
    if (write.key) {
      const receipt = { status, errorCode, recordId };
      receipts.set(name, receipt);
      issued.push({ ...receipt, userId: actor.id, key: write.key });
    }
    return answer(write, verdict, context);
  });
  return { actor, results, outcomes, issued };
};

/** Runs each request's writes in order, in one unitOfWork, and gives their answers. */
export const execute = async (unitOfWork, requests) => {
  const { db, now, records, decide, stage, notify } = unitOfWork;
  const { orgId } = requests[0].caller.actor;
  const earlier = await findReceipts(db, orgId, requests);

  const runs = await decide(() => {
    const overlay = createOverlay(records);
    const receipts = new Map(earlier);
    return requests.map(each => runRequest(each, { overlay, receipts, now }));
  });

  for (const { actor, outcomes } of runs) {
    outcomes.forEach(stage);
    notify(
      outcomes.flatMap(({ notices = [] }) => notices),
      actor,
    );
  }
  await saveReceipts(
    db,
    orgId,
    runs.flatMap(({ issued }) => issued),
  );
  return runs.map(({ results }) => results);
};
