import { z } from 'zod';
import { leads } from '../people/roles.js';
import { findVisit } from '../planning/visits.js';
import { date, instant, requiredText, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { DAY_MINUTES, addMinutes, minutesBetween } from '../time/dates.js';
import { getClockState, getRecordedStart, isClockOpen } from './clock.js';
import { getCountedTime, getCurrentFlags } from './countedTime.js';
import {
  getExpectedEnd,
  isLeftPaused,
  isLeftRunning,
  setFlags,
} from './flags.js';
import { noticeAbout } from './interventions.js';
import { isTooEarly } from './limits.js';
import { buildFlagNotices, reconcileWork } from './reconcile.js';
import { getVisitIntervention } from './visitInterventions.js';
import { workTimeId, getUserWorkTime } from './workTimes.js';

const minutes = z.int().min(0).max(DAY_MINUTES);

const correctionFields = {
  startedAt: instant.optional(),
  endedAt: instant.optional(),
  breakMin: minutes.optional(),
  workedMin: minutes.optional(),
  reason: requiredText(500),
};

// `leads` includes a manager's own entries, which they accept but never correct.
const isCorrector = ({ records, actor }, userId) =>
  actor.id !== userId && leads(records, actor, userId);

const isMidShift = (workTime, now) =>
  isClockOpen(workTime) &&
  !isLeftRunning(workTime, now) &&
  !isLeftPaused(workTime, now) &&
  (now < workTime.plannedEnd || now < getExpectedEnd(workTime));

/** Whether to offer a correction. One in mid-shift would stop the clock too early. */
export const canCorrect = (workTime, context) =>
  isCorrector(context, workTime.userId) && !isMidShift(workTime, context.now);

/** Whether to offer "Accept". A running clock has no final minutes to accept. */
export const canAccept = (workTime, { records, actor, now }) =>
  leads(records, actor, workTime.userId) &&
  getClockState(workTime) !== 'running' &&
  getCountedTime(workTime, now).needsReview;

/**
 * Marks `workTime` as reviewed at `time`. A review made offline covers neither
 * other people's events received since, nor the flags missing from `base.flags`.
 */
const markReviewed = (workTime, { actor, base, time, now }) => {
  const wasShown = flag =>
    !Array.isArray(base?.flags) || base.flags.includes(flag);
  const wasKnown = ({ by = workTime.userId, receivedAt = time }) =>
    by === actor.id || receivedAt <= time;
  const review = {
    at: time,
    by: actor.id,
    flags: getCurrentFlags(workTime, now).filter(
      flag => flag !== 'changed_since_review' && wasShown(flag),
    ),
    eventIds: workTime.events.filter(wasKnown).map(({ id }) => id),
  };
  return setFlags({ ...workTime, review }, {});
};

const parseTimes = (intervention, { input, now }) => {
  const { startedAt, endedAt, breakMin = 0 } = input;
  refuseFields({
    startedAt: !startedAt && 'required',
    endedAt: !endedAt && 'required',
  });
  const spanMin = Math.round(minutesBetween(startedAt, endedAt));
  refuseFields({
    startedAt: isTooEarly(intervention, startedAt) && 'too_early',
    endedAt:
      (endedAt < startedAt && 'before_start') ||
      (spanMin > DAY_MINUTES && 'over_a_day') ||
      (endedAt > now && 'in_future'),
  });
  refuseFields({ breakMin: breakMin > spanMin && 'out_of_range' });
  return { startedAt, endedAt, breakMin, workedMin: spanMin - breakMin };
};

// Ad-hoc work that the person never started gives a duration with no times.
const parseDuration = (intervention, workTime, { input, now }) => {
  const { workedMin } = input;
  const hasTimes = ['startedAt', 'endedAt', 'breakMin'].some(
    name => input[name] !== undefined,
  );
  refuseFields({
    workedMin:
      (hasTimes && 'invalid') || (isTooEarly(intervention, now) && 'too_early'),
  });
  const startedAt = getRecordedStart(workTime) ?? intervention.plannedStart;
  const endedAt = startedAt && addMinutes(startedAt, workedMin);
  return { startedAt, endedAt, breakMin: 0, workedMin };
};

// The events stay as they were recorded, and the latest correction counts.
const applyCorrection = (intervention, workTime, context) => {
  const { actor, input, key, time, now } = context;
  const { id, userId, corrections } = workTime;
  if (corrections.some(correction => correction.id === key)) return { id };

  const correction = {
    id: key,
    ...(input.workedMin === undefined
      ? parseTimes(intervention, context)
      : parseDuration(intervention, workTime, context)),
    reason: input.reason,
    at: time,
    receivedAt: now,
    by: actor.id,
  };
  const corrected = { ...workTime, corrections: [...corrections, correction] };
  const save = reconcileWork({ intervention, workTime: corrected }, context);
  const savedTimes = save['work-times'].map(saved =>
    saved.id === id ? markReviewed(saved, context) : saved,
  );
  return {
    id,
    save: { ...save, 'work-times': savedTimes },
    notices: [
      noticeAbout(intervention, 'corrected', [userId], actor.id),
      ...buildFlagNotices(savedTimes, context),
    ],
  };
};

export const correctHours = {
  name: 'correctHours',
  method: 'PATCH',
  entity: 'work-times',
  schema: z.object(correctionFields),
  skipsConflictCheck: true,
  allows: context => isCorrector(context, context.record.userId),
  apply: context => {
    const { records, record } = context;
    const intervention = records.get('interventions', record.interventionId);
    return applyCorrection(intervention, record, context);
  },
};

const findIntervention = context => {
  const { records, input } = context;
  if (input.interventionId) {
    const stored = records.get('interventions', input.interventionId);
    refuseFields({
      interventionId: !stored && 'unknown',
      assignmentId: input.assignmentId && 'invalid',
      date: input.date && 'invalid',
    });
    return stored;
  }

  refuseFields({ interventionId: !input.assignmentId && 'required' });
  refuseFields({ date: !input.date && 'required' });
  const visit = findVisit(records, input.assignmentId, input.date);
  refuseFields({ date: !visit && 'no_visit' });
  return getVisitIntervention(visit, context);
};

/** The same correction, for someone who may have recorded no time at all. */
export const addHours = {
  name: 'addHours',
  method: 'POST',
  entity: 'work-times',
  schema: z.object({
    ...correctionFields,
    userId: uuid,
    interventionId: requiredText(100).optional(),
    assignmentId: uuid.optional(),
    date: date.optional(),
  }),
  allows: context => isCorrector(context, context.input.userId),
  apply: context => {
    const { records, input } = context;
    const intervention = findIntervention(context);
    const crewIds = [...intervention.agentIds, ...intervention.formerAgentIds];
    refuseFields({ userId: !crewIds.includes(input.userId) && 'unknown' });

    const workTime = getUserWorkTime(records, intervention, input.userId);
    return applyCorrection(intervention, workTime, context);
  },
};

export const acceptHours = {
  name: 'acceptHours',
  method: 'PATCH',
  entity: 'work-times',
  schema: z.object({ reviewed: z.literal(true) }),
  skipsConflictCheck: true,
  allows: ({ records, actor, record }) => leads(records, actor, record.userId),
  apply: context => ({
    save: { 'work-times': [markReviewed(context.record, context)] },
  }),
};

/** Returns the `[command, fields]` that corrects an entry of hours, or enters it. */
export const buildCorrectionWrite = (records, entry, fields) => {
  const { interventionId, userId, assignmentId } = entry;
  const id = workTimeId(interventionId, userId);
  if (records.get('work-times', id)) return [correctHours, { id, ...fields }];

  const work = records.get('interventions', interventionId)
    ? { interventionId }
    : { assignmentId, date: entry.date };
  return [addHours, { ...work, userId, ...fields }];
};
