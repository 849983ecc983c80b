import isEqual from 'fast-deep-equal';

/** Whether `before` and `after` differ in any of `fields`. */
export const hasChanged = (before, after, fields) =>
  fields.some(name => !isEqual(before[name], after[name]));
