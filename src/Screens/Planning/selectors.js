import { getVisitIntervention } from '@tidyround/domain/interventions/visitInterventions';
import { isLead } from '@tidyround/domain/people/roles';
import {
  expandVisits,
  inTimeOrder,
  getLastShownDay,
} from '@tidyround/domain/planning/visits';
import { addVisitState } from '@tidyround/domain/planning/visitState';

export const selectPlace = (records, { siteId, sectorId }) => {
  const site = records.get('sites', siteId);
  return {
    siteName: site?.name,
    address: site?.addressText,
    sectorName: records.get('sectors', sectorId)?.name,
  };
};

/** The visit's intervention, or the one that its first start would create. */
export const selectIntervention = (records, visit, timeZone) =>
  getVisitIntervention(visit, { records, timeZone });

const isShown = ({ date, assignment }) =>
  !assignment.cancelled || date <= getLastShownDay(assignment);

/** The visits of `assignments` from `from` to `to`, in time order. */
export const listShownVisits = (assignments, from, to) =>
  inTimeOrder(expandVisits(assignments, from, to).filter(isShown));

export const selectPlannedVisits = (records, from, to) =>
  listShownVisits(records.all('assignments'), from, to);

const getRemoteState = ({ id, state }, remoteStatuses) => {
  if (!remoteStatuses) return state === 'missed' ? 'unknown' : state;
  const status = remoteStatuses.get(id) ?? 'planned';
  return status === 'planned' ? state : status;
};

// The device lacks most work from before `firstDate`, so only the server can tell a miss.
const applyRemoteStatus = (visit, { firstDate, remoteStatuses }) => {
  if (visit.date >= firstDate) return visit;
  const state = getRemoteState(visit, remoteStatuses);
  return {
    ...visit,
    state,
    problems: state === 'missed' ? visit.problems : [],
  };
};

/** Adds `state` and `problems` to each of `visits`. */
export const selectVisitStates = (
  records,
  visits,
  planContext,
  cacheWindow,
) => {
  const context = { ...planContext, records };
  // An agent's device holds a visit that they declined until the server confirms it.
  const { actor } = context;
  const readableVisits = isLead(actor)
    ? visits
    : visits.filter(visit => visit.assignment.agentIds.includes(actor.id));
  return readableVisits.map(visit =>
    applyRemoteStatus(addVisitState(visit, context), cacheWindow),
  );
};
