import { isLead } from '../people/roles.js';
import { dateAt } from '../time/zone.js';
import { clockState, ownEvents, withTap } from './clock.js';
import { isClosed, workTimesOf } from './interventions.js';
import { workTimeOf } from './workTimes.js';

const NEXT_STATUSES = {
  planned: ['in_progress', 'cancelled'],
  in_progress: ['in_progress', 'paused', 'done', 'cancelled'],
  paused: ['in_progress', 'paused', 'done', 'cancelled'],
  done: [],
  cancelled: [],
};

const canBecome = (intervention, status) =>
  NEXT_STATUSES[intervention.status].includes(status);

const withStart = (intervention, { time, timeZone }) => {
  const { adHoc, date, startedAt } = intervention;
  return startedAt && startedAt <= time
    ? intervention
    : {
        ...intervention,
        startedAt: time,
        date: adHoc ? dateAt(time, timeZone) : date,
      };
};

const withEntry = (intervention, { actor, input, key, time }, extra) => {
  const { status, cancelReason } = input;
  const { startedAt, history } = intervention;
  const at = startedAt > time ? startedAt : time;
  return {
    ...intervention,
    status,
    endedAt: isClosed(input) ? at : null,
    cancelReason: status === 'cancelled' ? cancelReason : null,
    history: [
      ...history,
      { id: key, status, at: time, by: actor.id, ...extra },
    ],
  };
};

const moveAsLead = (intervention, context) => {
  const { input } = context;
  if (!canBecome(intervention, input.status)) return null;
  if (intervention.status === input.status) return { intervention };

  const moved = withEntry(intervention, context, {
    stopsClocks: isClosed(input),
  });
  const isFirstStart = !isClosed(input) && !intervention.startedAt;
  return { intervention: isFirstStart ? withStart(moved, context) : moved };
};

const followingClocks = (intervention, mine, { records, timeZone }) => {
  const isAnyoneWorking = workTimesOf(records, intervention)
    .filter(({ id }) => id !== mine.id)
    .concat(mine)
    .some(({ events }) => clockState(events) === 'running');
  const time = mine.events[0]?.at ?? intervention.startedAt;
  return {
    ...withStart(intervention, { time, timeZone }),
    status: isAnyoneWorking ? 'in_progress' : 'paused',
  };
};

const moveAsWorker = (intervention, before, context) => {
  const { actor, input, key, time } = context;
  const { status } = input;
  const own = ownEvents(before.events);
  const isOnCrew = intervention.agentIds.includes(actor.id);
  const isLegal = canBecome(intervention, status);

  const hasFinished =
    clockState(own) === 'stopped' ||
    (isClosed(intervention) && intervention.history.at(-1)?.by === actor.id);
  const movesMyClock =
    status === 'in_progress' || (own.length > 0 && status !== 'planned');
  const undoesDone = status === 'cancelled' && intervention.status === 'done';
  if (hasFinished || undoesDone) return null;
  if (!movesMyClock && !(isOnCrew && isLegal)) return null;

  const events = withTap(own, { id: key, status, at: time });
  const mine = { ...before, events };
  if (!isLegal) return { intervention, mine };

  // An agent who was taken off the work cannot call it off for the others.
  const closes =
    status === 'done' ||
    (status === 'cancelled' && (isOnCrew || isLead(actor)));
  const stopsClocks = status === 'cancelled';
  return {
    intervention: closes
      ? withEntry(intervention, context, { stopsClocks })
      : followingClocks(intervention, mine, context),
    mine,
  };
};

/** Whether the actor's change to `status` updates their own work time. */
export const recordsOwnTime = (intervention, status, { records, actor }) =>
  !isLead(actor) ||
  intervention.agentIds.includes(actor.id) ||
  workTimeOf(records, intervention, actor.id).events.length > 0 ||
  (intervention.formerAgentIds.includes(actor.id) && status === 'in_progress');

/**
 * Applies `input.status` and returns `{ intervention, mine }`, where `mine` is the
 * actor's work time if they record any. Returns null for an illegal transition.
 */
export const moveOf = (intervention, context) => {
  const { records, actor, input, key } = context;
  const mine = workTimeOf(records, intervention, actor.id);
  const isReplay = [...mine.events, ...intervention.history].some(
    ({ id, by = actor.id }) => id === key && by === actor.id,
  );
  if (isReplay) return { intervention };

  return recordsOwnTime(intervention, input.status, context)
    ? moveAsWorker(intervention, mine, context)
    : moveAsLead(intervention, context);
};
