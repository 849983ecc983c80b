import isEqual from 'fast-deep-equal';
import { addDays } from '../time/dates.js';
import { setInterventionCrew } from './planEdits.js';
import { expandVisits } from './visits.js';

// After a restore, devices resend in any order: a crew-mate's start can reach the
// server before a change of the plan that preceded it. Such a write `isRewound`.

/** Whether the intervention of `visit` began after the rewound write in `context`. */
export const isStartedLater = (visit, { records, now, isRewound }) =>
  Boolean(isRewound) && records.get('interventions', visit.id)?.createdAt > now;

const reviseIntervention = ({ id, assignment }, records) => {
  const intervention = records.get('interventions', id);
  const { agentIds } = assignment;
  if (isEqual(agentIds, intervention.agentIds)) return [];
  return [setInterventionCrew(intervention, agentIds)];
};

/** Adds to `effects` the new crews of the interventions that began later, up to `arrivalDate`. */
export const addLaterStarts = (effects, context, arrivalDate) => {
  const { assignments, interventions = [] } = effects.save ?? {};
  if (!assignments) return effects;

  const savedIds = new Set(interventions.map(({ id }) => id));
  // One more day at each end, for a night shift and an early start.
  const revised = expandVisits(
    assignments,
    addDays(context.today, -1),
    addDays(arrivalDate, 1),
  )
    .filter(visit => !savedIds.has(visit.id) && isStartedLater(visit, context))
    .flatMap(visit => reviseIntervention(visit, context.records));
  return {
    ...effects,
    save: { ...effects.save, interventions: [...interventions, ...revised] },
  };
};
