import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { isLead, reaches } from '../people/roles.js';
import { getClosedState } from '../planning/closedDays.js';
import { findSlot } from '../planning/history.js';
import { findVisit } from '../planning/visits.js';
import { date, requiredText, timeOfDay, uuid } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { resetReportSharing } from '../sharing/content.js';
import { getRecordedStart } from './clock.js';
import { ruledOut } from './interventions.js';
import { refuseEarlyTap, refuseUntimelyCancel } from './limits.js';
import { CANCEL_REASON_LENGTH, canRunWork } from './status.js';
import { recordTap, tapFields } from './taps.js';
import { getPlan, getVisitIntervention } from './visitInterventions.js';
import {
  getWorkTimePlan,
  recordsOwnTime,
  getUserWorkTime,
} from './workTimes.js';

export const isKnownAssignment = (assignment, { records, actor }) =>
  assignment.formerAgentIds.includes(actor.id) ||
  (isLead(actor) && assignment.createdBy === actor.id) ||
  assignment.agentIds.some(userId => reaches(records, actor, userId));

/** Whether the actor may run the visit in `input`. To strangers it does not exist. */
const canRunVisit = context => {
  const { records, input } = context;
  const visit = findVisit(records, input.assignmentId, input.date);
  const record = visit && getVisitIntervention(visit, context);
  if (record && canRunWork({ ...context, record })) return true;

  const assignment =
    visit?.assignment ?? records.get('assignments', input.assignmentId);
  if (!assignment || !isKnownAssignment(assignment, context)) {
    throw new Refusal('not_found', { fields: { assignmentId: 'unknown' } });
  }
  refuseFields({ date: !visit && 'no_visit' });
  return false;
};

/** Returns `visit` as the device showed it, provided that it once had those values. */
const getShownVisit = (visit, input) => {
  const slot = input.visitSnapshot && findSlot(visit, input.visitSnapshot);
  if (!slot) return visit;
  const assignment = { ...visit.assignment, ...slot };
  return { ...visit, date: input.date, assignment };
};

const isEarliestTime = (time, earliest) => !earliest || time < earliest;

/**
 * Records a tap on the visit in `input`. The intervention takes the site and
 * slot of the crew's earliest start, and a work time those of its owner's.
 */
const recordVisitTap = (status, context) => {
  const { records, actor, input, time, timeZone } = context;
  const visit = findVisit(records, input.assignmentId, input.date);
  const shownVisit = getShownVisit(visit, input);
  const plan = getPlan(shownVisit, timeZone);
  let intervention = getVisitIntervention(shownVisit, context);
  let workTime = getUserWorkTime(records, intervention, actor.id);
  refuseEarlyTap(plan, workTime, time);
  if (status === 'cancelled') refuseUntimelyCancel(plan, workTime, context);

  const isOwnStart =
    status === 'in_progress' && recordsOwnTime(intervention, status, context);
  if (isOwnStart && isEarliestTime(time, intervention.arrivedAt)) {
    intervention = { ...intervention, ...plan };
  }
  if (isOwnStart && isEarliestTime(time, getRecordedStart(workTime))) {
    workTime = { ...workTime, ...getWorkTimePlan(plan) };
  }

  const planChanged =
    !isEqual(plan, getPlan(visit, timeZone)) ||
    Boolean(getClosedState(records, visit));
  const outcome = recordTap(
    { intervention, workTime, planChanged },
    { ...context, input: { ...input, status } },
  );
  const stored = records.get('interventions', visit.id);
  if (outcome?.save && stored && stored.siteId !== intervention.siteId) {
    const reports = resetReportSharing(records, stored, intervention);
    return { ...outcome, save: { ...outcome.save, reports } };
  }
  if (outcome) return outcome;

  if (!stored) {
    throw new Refusal('changed', { reason: 'intervention_cancelled' });
  }
  if (status === 'cancelled') throw ruledOut(stored);
  // Starting closed work again only shows it.
  return { id: stored.id };
};

const visitFields = {
  assignmentId: uuid,
  date,
  visitSnapshot: z
    .strictObject({
      siteId: uuid,
      sectorId: uuid,
      start: timeOfDay,
      end: timeOfDay,
    })
    .optional(),
  ...tapFields,
};

export const startVisit = {
  name: 'startVisit',
  method: 'POST',
  entity: 'interventions',
  isTap: true,
  schema: z.object(visitFields),
  allows: canRunVisit,
  apply: context => recordVisitTap('in_progress', context),
};

export const cancelVisit = {
  name: 'cancelVisit',
  method: 'POST',
  entity: 'interventions',
  isTap: true,
  schema: z.object({
    ...visitFields,
    status: z.literal('cancelled'),
    cancelReason: requiredText(CANCEL_REASON_LENGTH),
  }),
  allows: canRunVisit,
  apply: context => recordVisitTap('cancelled', context),
};
