import { canRead } from '@tidyround/domain/records/audience';
import { wordRefusal } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';

/** A record in the form in which it leaves the server for this reader. */
export const present = (entity, record, context) => ({
  ...(entity.present ? entity.present(record, context) : record),
  ...entity.constantFields,
});

/** The same, for a write transaction, which sees more than its caller may. */
export const presentIfReadable = (entity, record, context) =>
  record && canRead(entity, record, context)
    ? present(entity, record, context)
    : undefined;

export const buildErrorResponse = (refusal, locale, current) => {
  const { status, code, reason, fields } = refusal;
  const message = wordRefusal(translatorFor(locale), refusal);
  return {
    status,
    body: { error: { code, message, reason, fields }, current },
  };
};
