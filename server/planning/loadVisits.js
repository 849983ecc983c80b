import { expandWithinLimit } from './periodLimit.js';

export const IS_SERIES = '(t.weekly_repeat or t.monthly_repeat is not null)';

/** Selects the assignments that can have a visit from the date `$2` to the date `$3`. */
export const ASSIGNMENT_IN_PERIOD = `t.date <= $3
  and (t.settled_on is null or t.settled_on >= $2 or (t.cancelled and ${IS_SERIES}))`;

export const loadVisits = async ({ selectRecords }, from, to) => {
  const assignments = await selectRecords('assignments', ASSIGNMENT_IN_PERIOD, [
    from,
    to,
  ]);
  return expandWithinLimit(assignments, { from, to });
};
