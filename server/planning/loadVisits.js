import { expandVisits } from '@tidyround/domain/planning/visits';

/** The visits of a period, from what `store.read` or a ledger hands its work. */
export const loadVisits = async ({ select }, from, to) => {
  const assignments = await select(
    'assignments',
    `t.date <= $3 and (t.settled_on is null or t.settled_on >= $2
       or (t.cancelled and t.weekly_repeat))`,
    [from, to],
  );
  return expandVisits(assignments, from, to);
};
