import { z } from 'zod';
import { leads } from '../people/roles.js';
import { requiredText, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { noticeAbout } from './interventions.js';
import { startVisit } from './startVisit.js';
import { changeStatus } from './status.js';
import { aligned, workTimeId, workTimeOf } from './workTimes.js';

const correction = z.object({
  workedMin: z
    .int()
    .min(0)
    .max(24 * 60),
  reason: requiredText(500),
});

const mayCorrect = ({ records, actor }, userId) =>
  actor.id !== userId && leads(records, actor, userId);

// The events stay as they were recorded, and the latest correction counts.
const corrected = (workTime, { actor, input, key, time }) => {
  const { interventionId, userId, corrections } = workTime;
  if (corrections.some(({ id }) => id === key)) return { id: workTime.id };

  const { workedMin, reason } = input;
  const entry = { id: key, workedMin, reason, at: time, by: actor.id };
  const work = { ...workTime, id: interventionId };
  return {
    id: workTime.id,
    save: {
      'work-times': [{ ...workTime, corrections: [...corrections, entry] }],
    },
    notices: [noticeAbout(work, 'corrected', [userId], actor.id)],
  };
};

export const correctHours = {
  name: 'correctHours',
  method: 'PATCH',
  entity: 'work-times',
  schema: correction,
  skipsConflictCheck: true,
  allows: context => mayCorrect(context, context.record.userId),
  apply: context => corrected(context.record, context),
};

/** The same correction, for someone who may have recorded no time at all. */
export const addHours = {
  name: 'addHours',
  method: 'POST',
  entity: 'work-times',
  schema: correction.extend({
    interventionId: requiredText(100),
    userId: uuid,
  }),
  allows: context => mayCorrect(context, context.input.userId),
  apply: context => {
    const { records, input, timeZone } = context;
    const work = records.get('interventions', input.interventionId);
    refuseFields({ interventionId: !work && 'unknown' });
    const crew = [...work.agentIds, ...work.formerAgentIds];
    refuseFields({ userId: !crew.includes(input.userId) && 'unknown' });

    const workTime = workTimeOf(records, work, input.userId);
    return corrected(aligned(workTime, work, timeZone), context);
  },
};

/** The `[command, fields]` steps that correct an entry of hours. */
export const correctionWrites = (records, entry, fields) => {
  const { interventionId, userId, assignmentId, date } = entry;
  const id = workTimeId(interventionId, userId);
  if (records.get('work-times', id)) return [[correctHours, { id, ...fields }]];

  const add = [addHours, { interventionId, userId, ...fields }];
  if (records.get('interventions', interventionId)) return [add];
  // Nobody started the visit, so the lead vouches that it was done.
  return [
    [startVisit, { assignmentId, date }],
    [changeStatus, { id: interventionId, status: 'done' }],
    add,
  ];
};
