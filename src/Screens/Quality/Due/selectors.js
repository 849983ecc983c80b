import { isManager } from '@tidyround/domain/people/roles';
import { hasDateFrom } from '@tidyround/domain/planning/parts';
import { getInspectionSchedule } from '@tidyround/domain/quality/inspections';
import { findValidChecks, latestFirst } from '@tidyround/domain/quality/trend';
import { byName, sortBy } from '@tidyround/domain/text/sorting';
import { addDays } from '@tidyround/domain/time/dates';

const LOOKAHEAD_DAYS = 7;

// A supervisor checks only their own agents, so only where those work.
const listInspectableSites = (records, user, today) => {
  const sites = records
    .all('sites')
    .filter(site => site.inspectEveryDays && site.active);
  if (isManager(user) || sites.length === 0) return sites;

  const isCurrent = assignment =>
    !assignment.cancelled && hasDateFrom(assignment, today);
  const siteIds = new Set(
    [
      ...records.all('assignments').filter(isCurrent),
      ...records.all('interventions'),
      ...records.all('quality-checks'),
    ].map(({ siteId }) => siteId),
  );
  return sites.filter(({ id }) => siteIds.has(id));
};

export const selectHasInspections = records =>
  records.all('sites').some(site => site.inspectEveryDays && site.active);

/** The sites due within a week, with their `lastCheckedOn` and `dueOn`. Never-checked ones come first. */
export const selectDueSites = (records, user, today) =>
  sortBy(
    byName(listInspectableSites(records, user, today))
      .map(site => ({ ...site, ...getInspectionSchedule(records, site) }))
      .filter(({ dueOn }) => !dueOn || dueOn <= addDays(today, LOOKAHEAD_DAYS)),
    ({ dueOn }) => dueOn ?? '',
  );

export const selectDueSiteCount = (records, user, today) =>
  selectDueSites(records, user, today).length;

/** The score of a due site's last check, if this device holds it. */
export const selectLastScore = (records, { id, lastCheckedOn }) =>
  latestFirst(findValidChecks(records, { siteId: id })).find(
    ({ date }) => date === lastCheckedOn,
  )?.score;
