export const TOP_RATING = 5;

/** The lowest score of the 'good' band. */
export const TARGET_SCORE = 80;

/** Best first. Each name is also a tone of the theme. */
export const BANDS = ['good', 'warning', 'bad'];

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** From 0 to 100. Multiplying first keeps halves exact: 23 of 40 is 58, not 57. */
export const scoreOf = items =>
  Math.round((sum(items.map(({ rating }) => rating)) * 20) / items.length);

export const bandOf = score => {
  if (score >= TARGET_SCORE) return 'good';
  return score >= 60 ? 'warning' : 'bad';
};

export const bandOfItem = item => bandOf(scoreOf([item]));

export const weakItems = items =>
  items.filter(item => bandOfItem(item) !== 'good');

/** Null when there is no check. */
export const averageScore = checks =>
  checks.length > 0
    ? Math.round(sum(checks.map(({ score }) => score)) / checks.length)
    : null;
