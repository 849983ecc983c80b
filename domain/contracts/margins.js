import { sortBy } from '../text/sorting.js';
import { datesBetween } from '../time/dates.js';
import { getMonthPeriod } from '../time/months.js';
import { findTerms } from './siteContracts.js';

const buildMargin = (siteId, contracts, dates, getWorkedMin) => {
  const days = dates
    .map(date => ({
      terms: findTerms(contracts, date),
      workedMin: getWorkedMin(siteId, date),
    }))
    .filter(({ terms }) => terms);
  if (days.length === 0) return null;

  // Each figure is rounded once, after its days are added up.
  const sumOverDays = getValue =>
    days.reduce((total, day) => total + getValue(day), 0);
  const getProratedTotal = getValue =>
    Math.round(sumOverDays(({ terms }) => getValue(terms)) / dates.length);

  const priceCents = getProratedTotal(terms => terms.monthlyPriceCents);
  const costCents = Math.round(
    sumOverDays(({ terms, workedMin }) => workedMin * terms.hourlyCostCents) /
      60,
  );
  const soldCostCents = getProratedTotal(
    terms => (terms.soldMinPerMonth * terms.hourlyCostCents) / 60,
  );
  return {
    siteId,
    soldMin: getProratedTotal(terms => terms.soldMinPerMonth),
    workedMin: sumOverDays(({ workedMin }) => workedMin),
    priceCents,
    costCents,
    marginCents: priceCents - costCents,
    soldMarginCents: priceCents - soldCostCents,
  };
};

/**
 * The margin of each site that has terms in `month`, worst first. Only the days
 * under terms count. `times` are everyone's `{ siteId, date, workedMin }`.
 */
export const listMargins = (records, month, times) => {
  const minutesByDay = new Map();
  const getWorkedMin = (siteId, date) => minutesByDay.get(siteId + date) ?? 0;
  for (const { siteId, date, workedMin } of times) {
    minutesByDay.set(siteId + date, getWorkedMin(siteId, date) + workedMin);
  }

  const { from, to } = getMonthPeriod(month);
  const dates = datesBetween(from, to);
  const siteIds = records.all('site-contracts').map(({ siteId }) => siteId);
  const margins = [...new Set(siteIds)].sort().map(siteId => {
    const contracts = records.where('site-contracts', { siteId });
    return buildMargin(siteId, contracts, dates, getWorkedMin);
  });
  return sortBy(margins.filter(Boolean), ({ marginCents }) => marginCents);
};
