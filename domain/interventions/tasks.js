import { z } from 'zod';
import { requiredText, setOf } from '../records/fields.js';
import { mergeSet } from '../records/mergeEdit.js';
import { isClockOpen } from './clock.js';
import { getOwnEvents } from './events.js';
import { isClosed, ruledOut } from './interventions.js';
import { admitsFormerCrew, canRunWork } from './status.js';
import { getUserWorkTime } from './workTimes.js';

/** The ticked tasks, with those that colleagues ticked after it was closed. */
export const doneTasksOf = ({ tasks, doneTasks }, workTimes) =>
  tasks.filter(
    task =>
      doneTasks.includes(task) ||
      workTimes.some(({ lateTasks }) => lateTasks.includes(task)),
  );

export const tickTasks = {
  name: 'tickTasks',
  method: 'PATCH',
  entity: 'interventions',
  schema: z.object({ doneTasks: setOf(requiredText(200), { max: 100 }) }),
  skipsConflictCheck: true,
  admits: admitsFormerCrew,
  allows: canRunWork,
  apply: ({ records, actor, record, input, base }) => {
    // A phone may have copied an older task list, whose ticks mean nothing here.
    const mergeTicks = current => {
      const baseTasks = Array.isArray(base?.doneTasks)
        ? base.doneTasks
        : current;
      const merged = mergeSet(current, baseTasks, input.doneTasks);
      return record.tasks.filter(task => merged.includes(task));
    };
    if (!isClosed(record)) {
      const doneTasks = mergeTicks(record.doneTasks);
      return { save: { interventions: [{ ...record, doneTasks }] } };
    }

    // Closed work never changes, so late ticks go with their owner's time.
    const actorWorkTime = getUserWorkTime(records, record, actor.id);
    const events = getOwnEvents(actorWorkTime.events);
    if (!isClockOpen({ events, corrections: [] })) throw ruledOut(record);
    const lateTasks = mergeTicks(actorWorkTime.lateTasks);
    return { save: { 'work-times': [{ ...actorWorkTime, lateTasks }] } };
  },
};
