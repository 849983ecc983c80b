import { createOverlay } from '../records/overlay.js';
import { addDays } from '../time/dates.js';

export const MAX_INSPECTION_DAYS = 366;

/** `{ id, lastCheckedOn }` for each site that has had `inspectEveryDays`. Its id is the site's. */
export const siteInspections = {
  name: 'site-inspections',
  readers: 'leads',
  audience: () => [],
};

const findLastCheckDate = (records, siteId) =>
  records
    .where('quality-checks', { siteId }, ['siteId', 'date', 'voided'])
    .filter(({ voided }) => !voided)
    .map(({ date }) => date)
    .sort()
    .at(-1) ?? null;

/** Returns `save` with the inspection records of `siteIds` that it makes out of date. */
export const addSiteInspections = (storedRecords, save, siteIds) => {
  const { records, stage } = createOverlay(storedRecords);
  stage({ save });
  const inspections = [...new Set(siteIds)]
    .filter(id => records.get('sites', id).inspectEveryDays)
    .map(id => ({ id, lastCheckedOn: findLastCheckDate(records, id) }))
    .filter(
      ({ id, lastCheckedOn }) =>
        lastCheckedOn !== records.get(siteInspections.name, id)?.lastCheckedOn,
    );
  return { ...save, [siteInspections.name]: inspections };
};

/**
 * Returns `{ lastCheckedOn, dueOn }`, both null for a site that was never checked.
 * Returns null for a site that has no `inspectEveryDays`, or is archived.
 */
export const getInspectionSchedule = (records, site) => {
  if (!site.inspectEveryDays || !site.active) return null;
  const lastCheckedOn =
    records.get(siteInspections.name, site.id)?.lastCheckedOn ?? null;
  return {
    lastCheckedOn,
    dueOn: lastCheckedOn && addDays(lastCheckedOn, site.inspectEveryDays),
  };
};
