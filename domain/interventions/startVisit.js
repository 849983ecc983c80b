import { z } from 'zod';
import { isLead, reaches } from '../people/roles.js';
import { findVisit, visitTimes } from '../planning/visits.js';
import { date, uuid } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { newIntervention } from './interventions.js';
import { moveOf } from './moves.js';
import { outcomeOf } from './status.js';

/** A visit's intervention, or the one that its first start would create. */
export const interventionOf = (visit, { records, timeZone }) => {
  const { id, assignment } = visit;
  const stored = records.get('interventions', id);
  if (stored) return stored;

  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  return newIntervention(records, {
    id,
    adHoc: false,
    assignmentId: assignment.id,
    siteId: assignment.siteId,
    sectorId: assignment.sectorId,
    agentIds: assignment.agentIds,
    formerAgentIds: assignment.formerAgentIds,
    date: visit.date,
    plannedStart: startsAt,
    plannedEnd: endsAt,
    status: assignment.cancelled ? 'cancelled' : 'planned',
    cancelReason: assignment.cancelReason,
    createdBy: assignment.createdBy,
  });
};

const canStartWork = (
  { agentIds, formerAgentIds, createdBy },
  { records, actor },
) =>
  formerAgentIds.includes(actor.id) ||
  (isLead(actor) && createdBy === actor.id) ||
  agentIds.some(userId => reaches(records, actor, userId));

export const startVisit = {
  name: 'startVisit',
  method: 'POST',
  entity: 'interventions',
  schema: z.object({ assignmentId: uuid, date }),
  allows: () => true,
  apply: context => {
    const { records, input } = context;
    const named = records.get('assignments', input.assignmentId);
    const visit = findVisit(records, input.assignmentId, input.date);
    const intervention = visit && interventionOf(visit, context);
    const work = intervention ?? named;
    if (!work || !canStartWork(work, context)) {
      throw new Refusal('not_found', { fields: { assignmentId: 'unknown' } });
    }
    refuseFields({ date: !visit && 'no_visit' });

    const start = { ...context, input: { status: 'in_progress' } };
    const move = moveOf(intervention, start);
    if (move) return outcomeOf(move, context);
    // Starting closed work again only shows it.
    if (records.get('interventions', visit.id)) return { id: visit.id };
    throw new Refusal('changed', { reason: 'intervention_cancelled' });
  },
};
