import { interventionOf } from '@tidyround/domain/interventions/startVisit';
import { lastDayShown } from '@tidyround/domain/planning/assignments';
import { addVisitState } from '@tidyround/domain/planning/visitState';
import { expandVisits, inTimeOrder } from '@tidyround/domain/planning/visits';

export const selectPlace = (records, { siteId, sectorId }) => {
  const site = records.get('sites', siteId);
  return {
    siteName: site?.name,
    address: site?.addressText,
    sectorName: records.get('sectors', sectorId)?.name,
  };
};

export const selectNames = (records, userIds) =>
  userIds.map(id => records.get('users', id)?.displayName);

/** The visit's intervention, or the one that its first start would create. */
export const selectIntervention = (records, visit, timeZone) =>
  interventionOf(visit, { records, timeZone });

const isShown = ({ date, assignment }) =>
  !assignment.cancelled || date <= lastDayShown(assignment);

export const selectPlannedVisits = (records, from, to) =>
  inTimeOrder(
    expandVisits(records.all('assignments'), from, to).filter(isShown),
  );

// The device holds no work from before `firstDate`, so only the server can tell a miss.
const applyRemoteStatus = (visit, { firstDate, remoteStatuses }) => {
  if (visit.date >= firstDate) return visit;
  const status = remoteStatuses?.get(visit.id) ?? 'planned';
  if (status !== 'planned') return { ...visit, state: status, problems: [] };
  const isUnknown = !remoteStatuses && visit.state === 'missed';
  return isUnknown ? { ...visit, state: 'unknown', problems: [] } : visit;
};

/** Adds `state` and `problems` to each of `visits`. */
export const selectVisitStates = (
  records,
  visits,
  planContext,
  cacheWindow,
) => {
  const context = { ...planContext, records };
  return visits.map(visit =>
    applyRemoteStatus(addVisitState(visit, context), cacheWindow),
  );
};
