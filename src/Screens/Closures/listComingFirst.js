import { sortBy } from '@tidyround/domain/text/sorting';

/** A List's items: coming `records` in date order, then past ones under a heading, latest first. */
export const listComingFirst = (records, getLastDay, { today, t }) => {
  const sorted = sortBy(records, getLastDay);
  const past = sorted.filter(record => getLastDay(record) < today).reverse();
  const coming = sorted.slice(past.length);
  return past.length > 0
    ? [...coming, { id: 'past', heading: t('closures.past') }, ...past]
    : coming;
};
