import { parsePath } from '@tidyround/domain/commands/routing';
import { canRead } from '@tidyround/domain/records/audience';
import { Refusal, wordRefusal } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';

/** Returns `record` as it leaves the server for `context.actor`. */
export const present = (entity, record, context) =>
  entity.present ? entity.present(record, context) : record;

export const buildErrorResponse = (refusal, locale, current) => {
  const { status, code, reason, fields } = refusal;
  const message = wordRefusal(translatorFor(locale), refusal);
  return {
    status,
    body: { error: { code, message, reason, fields }, current },
  };
};

// A write transaction sees the whole organisation, so the read permission is checked here.
const presentIfReadable = (entity, id, context) => {
  const record = context.records.get(entity.name, id);
  return record && canRead(entity, record, context)
    ? present(entity, record, context)
    : undefined;
};

const pickVisibleFields = (values, presentedRecord) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => name in presentedRecord),
  );

/**
 * Builds the response to `write` from its `result`, which is new or comes from
 * its idempotency key. Only a new result has an `outcome`.
 */
export const buildWriteResponse = (write, result, context) => {
  const { status, errorCode, errorDetails, recordId, outcome, refusal } =
    result;
  const entity = recordId && parsePath(write.path).entity;
  const record = entity
    ? presentIfReadable(entity, recordId, context)
    : undefined;

  if (errorCode) {
    const { locale } = context.actor;
    return buildErrorResponse(
      refusal ?? new Refusal(errorCode, errorDetails ?? {}),
      locale,
      record,
    );
  }
  if (write.method === 'DELETE') return { status, body: null, outcome };

  const replaced =
    record && outcome?.replaced && pickVisibleFields(outcome.replaced, record);
  return { status, body: { id: recordId, ...record, replaced }, outcome };
};
