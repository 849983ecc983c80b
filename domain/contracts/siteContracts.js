import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { date, someOf, uuid, withDefaults } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { getMonth, getMonthPeriod } from '../time/months.js';
import { buildContractEffects, findLatestStarted } from './inForce.js';

export const siteContracts = {
  name: 'site-contracts',
  // An empty audience leaves only the managers.
  audience: () => [],
  filters: ['siteId'],
};

const fields = {
  from: date,
  until: date.nullable(),
  soldMinPerMonth: z.int().min(0).max(6_000_000),
  monthlyPriceCents: z.int().min(0).max(2_000_000_000),
  hourlyCostCents: z.int().min(0).max(100_000_000),
};

/** The one of a site's `contracts` that is in force on `day`. Later terms end earlier ones. */
export const findTerms = (contracts, day) => {
  const terms = findLatestStarted(contracts, day);
  return terms?.until && terms.until < day ? undefined : terms;
};

/** The terms of `siteId` that are in force on some day after `day`. */
export const listTermsAfter = (records, siteId, day) => {
  const contracts = records.where(siteContracts.name, { siteId });
  const current = findTerms(contracts, day);
  return contracts.filter(terms =>
    terms === current ? terms.until !== day : terms.from > day,
  );
};

/** The effects that end the terms of `siteId` with the month of `today`. Those that start later are deleted. */
export const endTermsWithMonth = (records, siteId, today) => {
  const { to: until } = getMonthPeriod(getMonth(today));
  const outlasting = listTermsAfter(records, siteId, until);
  const started = outlasting.filter(({ from }) => from <= until);
  const later = outlasting.filter(({ from }) => from > until);
  return {
    save: { [siteContracts.name]: started.map(terms => ({ ...terms, until })) },
    remove: { [siteContracts.name]: later.map(({ id }) => id) },
  };
};

const saveContract = ({ records, record, input }) => {
  const contract = { ...record, ...input };
  const { siteId, from, until } = contract;
  const siblings = records.where(siteContracts.name, { siteId });
  refuseFields({
    siteId: !records.get('sites', siteId) && 'unknown',
    until: until && until < from && 'before_first_day',
  });
  return buildContractEffects(siteContracts.name, contract, siblings);
};

export const createSiteContract = {
  name: 'createSiteContract',
  method: 'POST',
  entity: siteContracts.name,
  schema: withDefaults({ id: uuid, siteId: uuid, ...fields }, { until: null }),
  allows: managersOnly,
  apply: saveContract,
};

export const editSiteContract = {
  name: 'editSiteContract',
  method: 'PATCH',
  entity: siteContracts.name,
  schema: someOf(fields),
  allows: managersOnly,
  apply: saveContract,
};

export const deleteSiteContract = {
  name: 'deleteSiteContract',
  method: 'DELETE',
  entity: siteContracts.name,
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: ({ id }) => ({ remove: { [siteContracts.name]: [id] } }),
};
