/** Red for a loss, and amber for less than was sold. */
export const getMarginTone = ({ marginCents, soldMarginCents }) => {
  if (marginCents < 0) return 'bad';
  return marginCents < soldMarginCents ? 'warning' : 'good';
};

/** The margin as a whole percentage of the price, or null without a price. */
export const getMarginPercent = ({ marginCents, priceCents }) =>
  priceCents > 0 ? Math.round((100 * marginCents) / priceCents) : null;
