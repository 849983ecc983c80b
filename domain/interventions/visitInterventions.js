import { visitTimes } from '../planning/visits.js';
import { buildPlanCancellation, buildIntervention } from './interventions.js';

/** Returns the fields of an intervention that say where and when `visit` is. */
export const getPlan = (visit, timeZone) => {
  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  return {
    siteId: visit.assignment.siteId,
    sectorId: visit.assignment.sectorId,
    date: visit.date,
    plannedStart: startsAt,
    plannedEnd: endsAt,
  };
};

/** A visit's intervention, or the one that its first start would create. */
export const getVisitIntervention = (visit, { records, timeZone }) => {
  const { id, assignment } = visit;
  const stored = records.get('interventions', id);
  if (stored && stored.status !== 'planned') return stored;

  // One that holds only an entry of 0 minutes still follows the plan.
  return buildIntervention(records, {
    ...stored,
    id,
    adHoc: false,
    assignmentId: assignment.id,
    agentIds: assignment.agentIds,
    formerAgentIds: assignment.formerAgentIds,
    createdBy: assignment.createdBy,
    ...getPlan(visit, timeZone),
    ...(assignment.cancelled && {
      status: 'cancelled',
      outcome: 'cancelled',
      cancelReason: assignment.cancelReason,
      history: [buildPlanCancellation(assignment.updatedAt)],
    }),
  });
};
