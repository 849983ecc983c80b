import { addAmounts, listNonZeroAmounts, sumAmounts } from './amounts.js';

/**
 * What is still to carry forward for one person's closed `month`: its `amounts`
 * as counted now, less its frozen ones and the adjustments already made to it.
 * `frozenLines` are that person's `{ month, amounts, adjustments }` in closed months.
 * Returns `{ month, ...differences }`, or null if there is none.
 */
export const buildAdjustment = (month, amounts, frozenLines) => {
  const settled = sumAmounts(
    frozenLines.flatMap(line =>
      line.month === month
        ? line.amounts
        : line.adjustments.filter(adjustment => adjustment.month === month),
    ),
  );
  const differences = addAmounts(sumAmounts([amounts]), settled, -1);
  return listNonZeroAmounts(differences).length > 0
    ? { month, ...differences }
    : null;
};
