import { Refusal } from '@tidyround/domain/records/refusal';

const LIMITS = ['too_many_rows', 'line_too_long', 'workbook_too_large'];

export const fileRefusal = code =>
  new Refusal(LIMITS.includes(code) ? 'too_large' : 'invalid', {
    fields: { file: code },
  });
