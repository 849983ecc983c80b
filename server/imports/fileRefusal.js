import { Refusal } from '@tidyround/domain/records/refusal';

const LIMITS = ['too_many_rows', 'too_many_columns', 'workbook_too_large'];

export const fileRefusal = code =>
  new Refusal(LIMITS.includes(code) ? 'too_large' : 'invalid', {
    fields: { file: code },
  });
