import { interventions } from '../interventions/interventions.js';
import { isKnownAssignment } from '../interventions/startVisit.js';
import { getUserWorkTime } from '../interventions/workTimes.js';
import { isLead, responsibleLeadIds } from '../people/roles.js';
import { findVisit } from '../planning/visits.js';
import { linkProblem } from '../records/links.js';
import { refuseFields } from '../records/refusal.js';

const getFlags = ({ agentIds, outcome, history }, actor) => {
  if (isLead(actor)) return [];
  const isCancelled =
    outcome === 'cancelled' || history.some(({ inPlan }) => inPlan);
  // Whoever cancels a job often reports why.
  const hasCancelledIt = history.some(
    ({ status, by }) => status === 'cancelled' && by === actor.id,
  );
  return [
    !agentIds.includes(actor.id) && 'off_crew',
    isCancelled && !hasCancelledIt && 'cancelled',
  ].filter(Boolean);
};

/**
 * Gives a newly linked report's `flags` and `notices`. Someone who was taken off
 * the work while offline is let in and flagged; a stranger to it is refused.
 */
export const resolveInterventionLink = ({ id, interventionId }, context) => {
  if (!interventionId) return { flags: [], notices: [] };
  const { records, actor } = context;
  const intervention = records.get('interventions', interventionId);
  refuseFields({
    interventionId:
      !intervention?.formerAgentIds.includes(actor.id) &&
      linkProblem(interventions, interventionId, context),
  });

  const flags = getFlags(intervention, actor);
  const isNews =
    flags.length > 0 &&
    getUserWorkTime(records, intervention, actor.id).flags.length === 0;
  if (!isNews) return { flags, notices: [] };

  const { siteId, date } = intervention;
  const notice = {
    to: responsibleLeadIds(records, actor.id),
    code: 'intervention.reportFlagged',
    params: { siteId, date, userId: actor.id },
    target: ['reports', id],
  };
  return { flags, notices: [notice] };
};

/** Returns the `siteId` and `visit` to store for those of `context.input`. A visit implies its site. */
export const resolvePlace = context => {
  const { records, input } = context;
  const { siteId, visit: namedVisit } = input;
  refuseFields({
    siteId: siteId && !records.get('sites', siteId) && 'unknown',
  });
  if (!namedVisit) return {};

  const visit = findVisit(records, namedVisit.assignmentId, namedVisit.date);
  const isKnown = visit && isKnownAssignment(visit.assignment, context);
  refuseFields({ visit: !isKnown && 'unknown' });
  return {
    siteId: siteId ?? visit.assignment.siteId,
    visit: { ...namedVisit, id: visit.id },
  };
};
