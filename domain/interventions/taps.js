import { z } from 'zod';
import { isLead, responsibleLeadIds } from '../people/roles.js';
import { addFirstScan } from '../presence/presence.js';
import { isValidScan } from '../presence/siteCodes.js';
import { requiredText } from '../records/fields.js';
import { minutesBetween } from '../time/dates.js';
import { getCorrection, isClockOpen } from './clock.js';
import { buildCompletionNotices } from './completionNotices.js';
import { EVENT_TYPES } from './derive.js';
import { getOwnEvents, isStart, isStop } from './events.js';
import { isClosed, noticeAbout, workTimesOf } from './interventions.js';
import { buildFlagNotices, reconcileWork } from './reconcile.js';
import { recordsOwnTime, getUserWorkTime } from './workTimes.js';

const MAX_CLOCK_SKEW_MIN = 2;

/** The input fields that every tap command takes. */
export const tapFields = {
  deviceId: requiredText(100).optional(),
  sequence: z.int().min(0).optional(),
  siteCode: requiredText(200).optional(),
  clockWasSetBack: z.boolean().optional(),
};

const buildTap = (
  { key, time, deviceTime, now, input, actor },
  planChanged,
) => ({
  id: key,
  type: EVENT_TYPES[input.status],
  at: time,
  receivedAt: now,
  ...(input.deviceId && { deviceId: input.deviceId }),
  ...(input.sequence !== undefined && { sequence: input.sequence }),
  ...(input.clockWasSetBack && { clockWasSetBack: true }),
  ...(Math.abs(minutesBetween(time, deviceTime)) > MAX_CLOCK_SKEW_MIN && {
    claimedAt: deviceTime,
  }),
  ...(actor.active === false && { afterDisabling: true }),
  ...(planChanged && { planChanged }),
});

const addToHistory = (intervention, context, { movesClocks }) => {
  const { key, time, now, actor } = context;
  const { status, cancelReason } = context.input;
  const entry = {
    id: key,
    status,
    at: time,
    by: actor.id,
    ...(movesClocks && { movesClocks, receivedAt: now }),
    ...(status === 'cancelled' && { cancelReason }),
  };
  return { ...intervention, history: [...intervention.history, entry] };
};

/** Whether `tap` follows its author's final stop, on the device that made that stop. */
const followsOwnStop = (tap, { events }) => {
  const stop = getOwnEvents(events).findLast(
    event => isStop(event) || isStart(event),
  );
  if (!stop || !isStop(stop) || tap.at < stop.at) return false;
  if (!tap.deviceId) return true;
  return tap.deviceId === stop.deviceId && !(tap.sequence < stop.sequence);
};

/** Whether `status` needs a start that nobody has made. */
const skipsStart = (intervention, status) =>
  intervention.status === 'planned' && ['paused', 'done'].includes(status);

const addOwnTap = ({ intervention, workTime, planChanged }, context) => {
  const { actor, input } = context;
  const { status } = input;
  const tap = buildTap(context, planChanged);
  if (isValidScan(workTime.siteId, context)) tap.isScanned = true;
  if (followsOwnStop(tap, workTime)) return null;
  if (workTime.events.length === 0 && skipsStart(intervention, status)) {
    return null;
  }

  // An agent who was taken off the work cannot cancel it for the others.
  const canCancel = isLead(actor) || intervention.agentIds.includes(actor.id);
  const closes = status === 'done' || (status === 'cancelled' && canCancel);
  return {
    intervention: closes
      ? addToHistory(intervention, context, { movesClocks: false })
      : intervention,
    workTime: { ...workTime, events: [...workTime.events, tap] },
  };
};

const hasFinishedBy = (workTime, time) =>
  Boolean(getCorrection(workTime)) ||
  (!isClockOpen(workTime) && workTime.events.findLast(isStop)?.at <= time);

/**
 * Whether a lead's tap on closed work may move a clock, now or once other taps
 * arrive. Without a `deviceId`, only a crew member's first start is awaited.
 */
const mayMoveClock = (intervention, { records, actor, input, time }) => {
  const isUnfinished = workTime => !hasFinishedBy(workTime, time);
  if (workTimesOf(records, intervention).some(isUnfinished)) return true;

  const followsOwnClosing = intervention.history.some(
    entry => isClosed(entry) && entry.by === actor.id && entry.at <= time,
  );
  if (followsOwnClosing || !records.get('interventions', intervention.id)) {
    return false;
  }
  return (
    Boolean(input.deviceId) ||
    intervention.agentIds.some(userId =>
      isUnfinished(getUserWorkTime(records, intervention, userId)),
    )
  );
};

const addLeadTap = (intervention, context) => {
  // A disabled lead's delivery token could backdate a tap, and cut the crew's hours.
  if (context.actor.active === false) return null;
  if (skipsStart(intervention, context.input.status)) return null;
  if (isClosed(intervention) && !mayMoveClock(intervention, context)) {
    return null;
  }
  return {
    intervention: addToHistory(intervention, context, { movesClocks: true }),
  };
};

const LEAD_NOTICES = {
  in_progress: 'resumedByLead',
  paused: 'pausedByLead',
  done: 'stoppedByLead',
  cancelled: 'stoppedByLead',
};

const buildTapNotices = ({ intervention, workTime }, save, context) => {
  const { records, actor, input, key } = context;
  const { agentIds, createdBy } = intervention;
  const buildNotice = (name, to) =>
    noticeAbout(intervention, name, to, actor.id);

  const [saved] = save.interventions;
  if (saved?.status === 'cancelled' && !isClosed(intervention)) {
    const leadIds = agentIds.flatMap(id => responsibleLeadIds(records, id));
    return [buildNotice('cancelled', [...agentIds, ...leadIds])];
  }

  const notices = [
    ...buildFlagNotices(save['work-times'], context),
    ...buildCompletionNotices(intervention, saved, context),
  ];
  if (!workTime) {
    const affectedIds = save['work-times']
      .filter(({ events }) => events.some(({ id }) => id === key))
      .map(({ userId }) => userId);
    notices.push(buildNotice(LEAD_NOTICES[input.status], affectedIds));
  } else if (workTime.events.length === 1 && !agentIds.includes(actor.id)) {
    notices.push(buildNotice('offCrew', [...agentIds, createdBy]));
  }
  return notices;
};

/**
 * Records the actor's tap for `context.input.status`, and returns the command's
 * outcome, or null if the state rules refuse the tap. `workTime` is the actor's.
 */
export const recordTap = ({ intervention, workTime, planChanged }, context) => {
  const { actor, input, key } = context;
  const isReplay = workTime.events
    .concat(intervention.history)
    .some(({ id, by = actor.id }) => id === key && by === actor.id);
  if (isReplay) return { id: intervention.id };

  const facts = recordsOwnTime(intervention, input.status, context)
    ? addOwnTap({ intervention, workTime, planChanged }, context)
    : addLeadTap(intervention, context);
  if (!facts) return null;

  const reconciled = reconcileWork(facts, context);
  const save = facts.workTime?.events.at(-1).isScanned
    ? addFirstScan(reconciled, workTime.siteId, context)
    : reconciled;
  const notices = buildTapNotices(facts, save, context);
  return { id: intervention.id, save, notices };
};
