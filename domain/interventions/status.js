import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { responsibleLeadIds } from '../people/roles.js';
import { optionalText } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import {
  STATUSES,
  noticeAbout,
  ruledOut,
  workTimesOf,
} from './interventions.js';
import { moveOf } from './moves.js';
import { aligned, workTimeOf } from './workTimes.js';

const cancelNotice = (intervention, { records, actor }) => {
  const { agentIds } = intervention;
  const leadIds = agentIds.flatMap(id => responsibleLeadIds(records, id));
  const to = [...agentIds, ...leadIds];
  return noticeAbout(intervention, 'cancelled', to, actor.id);
};

const flagNotices = (intervention, times, { records }) =>
  times
    .filter(
      ({ flags, userId }) =>
        flags.length > 0 &&
        workTimeOf(records, intervention, userId).flags.length === 0,
    )
    .map(({ userId }) => {
      const to = responsibleLeadIds(records, userId);
      return noticeAbout(intervention, 'flagged', to, userId);
    });

/** Saves what a move changed, and tells the people concerned. */
export const outcomeOf = ({ intervention, mine }, context) => {
  const { records, timeZone } = context;
  const stored = records.get('interventions', intervention.id);
  const hasChanged = !isEqual(stored, intervention);
  const times = workTimesOf(records, intervention)
    .filter(({ id }) => id !== mine?.id)
    .concat(mine?.events.length > 0 ? mine : [])
    .map(time => aligned(time, intervention, timeZone))
    .filter(
      time => !isEqual(time, workTimeOf(records, intervention, time.userId)),
    );
  const isCalledOff =
    stored && hasChanged && intervention.status === 'cancelled';

  return {
    id: intervention.id,
    save: {
      interventions: hasChanged ? [intervention] : [],
      'work-times': times,
    },
    notices: isCalledOff
      ? [cancelNotice(intervention, context)]
      : flagNotices(intervention, times, context),
  };
};

/** Lets in someone who was taken off the work while their phone was offline. */
export const wasOnCrew = ({ actor, record }) =>
  record.formerAgentIds.includes(actor.id);

export const changeStatus = {
  name: 'changeStatus',
  method: 'PATCH',
  entity: 'interventions',
  schema: z.object({
    status: z.enum(STATUSES),
    cancelReason: optionalText(500).optional(),
  }),
  skipsConflictCheck: true,
  admits: wasOnCrew,
  allows: () => true,
  apply: context => {
    const { record, input } = context;
    refuseFields({
      cancelReason:
        input.status === 'cancelled' && !input.cancelReason && 'required',
    });
    const move = moveOf(record, context);
    if (!move) throw ruledOut(record);
    return outcomeOf(move, context);
  },
};
