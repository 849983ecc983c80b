import { leads } from '@tidyround/domain/people/roles';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { sortBy } from '@tidyround/domain/text/sorting';

const getUrgencyRank = ({ reviewCount, silentPhone, approved }) => {
  if (reviewCount > 0) return 0;
  if (approved) return 3;
  return silentPhone ? 1 : 2;
};

/** The items of `payroll`, each with what it has to review. Those that need a lead come first. */
export const selectPayrollRows = (records, payroll, actor) => {
  if (!payroll) return [];
  const indexByUser = list => groupBy(list, ({ userId }) => [userId]);
  const entries = indexByUser(payroll.review.entries);
  const missedVisits = indexByUser(payroll.review.missedVisits);
  const silentPhones = indexByUser(payroll.review.silentPhones);

  const rows = payroll.items.map(item => {
    const { userId, approved } = item;
    return {
      ...item,
      id: userId,
      reviewCount: entries.get(userId)?.length ?? 0,
      missedCount: missedVisits.get(userId)?.length ?? 0,
      silentPhone: silentPhones.get(userId)?.[0],
      isApprovable: !approved && leads(records, actor, userId),
    };
  });
  return sortBy(rows, getUrgencyRank);
};

export const hasSomethingToReview = row =>
  row.reviewCount + row.missedCount > 0 || Boolean(row.silentPhone);
