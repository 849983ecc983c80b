import { z } from 'zod';
import { canRead } from '../records/audience.js';
import { optionalText } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { STATUSES, interventions, ruledOut } from './interventions.js';
import { refuseEarlyTap, wasRecentlyOnCrew } from './limits.js';
import { recordTap, tapFields } from './taps.js';
import { getUserWorkTime } from './workTimes.js';

export const CANCEL_REASON_LENGTH = 500;

/** Admits someone who was taken off `record` while their device was offline. */
export const admitsFormerCrew = context =>
  wasRecentlyOnCrew(context.record, context);

/** Whether the actor is on the crew of `record`, leads it, has time on it, or just left it. */
export const canRunWork = context =>
  canRead(interventions, context.record, context) || admitsFormerCrew(context);

export const changeStatus = {
  name: 'changeStatus',
  method: 'PATCH',
  entity: 'interventions',
  isTap: true,
  schema: z.object({
    status: z.enum(STATUSES),
    cancelReason: optionalText(CANCEL_REASON_LENGTH).optional(),
    ...tapFields,
  }),
  skipsConflictCheck: true,
  admits: admitsFormerCrew,
  allows: canRunWork,
  apply: context => {
    const { records, actor, record: intervention, input, time } = context;
    refuseFields({
      cancelReason:
        input.status === 'cancelled' && !input.cancelReason && 'required',
    });
    if (input.status === 'planned') throw ruledOut(intervention);

    const workTime = getUserWorkTime(records, intervention, actor.id);
    refuseEarlyTap(intervention, workTime, time);
    const outcome = recordTap({ intervention, workTime }, context);
    if (!outcome) throw ruledOut(intervention);
    return outcome;
  },
};
