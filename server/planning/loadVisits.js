import { expandWithinLimit } from './periodLimit.js';

/** Loads a period's visits, for the assignments that `isIncluded` accepts. */
export const loadVisits = async (
  { selectRecords },
  from,
  to,
  isIncluded = () => true,
) => {
  const candidates = await selectRecords(
    'assignments',
    `t.date <= $3 and (t.settled_on is null or t.settled_on >= $2
       or (t.cancelled and t.weekly_repeat))`,
    [from, to],
  );
  return expandWithinLimit(candidates.filter(isIncluded), { from, to });
};
