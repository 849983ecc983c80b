import { findLatestStarted } from '../contracts/inForce.js';
import { createSiteContract, findTerms } from '../contracts/siteContracts.js';
import { createWorkContract } from '../contracts/workContracts.js';
import { mondayOf } from '../time/dates.js';

// New figures start a contract on `applyFrom`, so that earlier months keep theirs.

/** The field of a site's terms that each column feeds. */
export const TERM_FIELDS = {
  soldHours: 'soldMinPerMonth',
  monthlyPrice: 'monthlyPriceCents',
  hourlyCost: 'hourlyCostCents',
};

export const saveContractHours = (
  { records, create, annotateRow, applyFrom },
  userId,
  weeklyMin,
) => {
  if (weeklyMin === undefined) return;
  const current = findLatestStarted(
    records.where('work-contracts', { userId }),
    applyFrom,
  );
  if (current?.weeklyMin === weeklyMin) return;
  if (current) annotateRow({ replaces: { contractHours: current.weeklyMin } });
  const from = current ? applyFrom : mondayOf(applyFrom);
  create(createWorkContract, { userId, from, weeklyMin });
};

export const saveSiteTerms = (
  { records, create, annotateRow, applyFrom },
  siteId,
  row,
) => {
  const contracts = records.where('site-contracts', { siteId });
  const latest = findLatestStarted(contracts, applyFrom);
  const terms = Object.entries(TERM_FIELDS);
  const changedTerms = terms.filter(
    ([column, field]) => column in row && row[column] !== latest?.[field],
  );
  if (changedTerms.length === 0) return;
  for (const [column, field] of changedTerms) {
    if (latest) annotateRow({ replaces: { [column]: latest[field] } });
  }
  create(createSiteContract, {
    siteId,
    from: applyFrom,
    until: findTerms(contracts, applyFrom)?.until,
    ...Object.fromEntries(
      terms.map(([column, field]) => [field, row[column] ?? latest?.[field]]),
    ),
  });
};
