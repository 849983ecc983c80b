import { z } from 'zod';
import { audienceOf } from '../records/audience.js';
import { date, uuid, withDefaults } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { canAssign } from './assignments.js';
import { revisePart } from './history.js';
import { getPartId } from './parts.js';
import {
  getChangedRecords,
  replaceInCrew,
  setInterventionCrew,
} from './planEdits.js';
import { splitRuns } from './splitRuns.js';
import { isRepeating } from './visits.js';
import { findJobsFrom, findSeriesFrom } from './workload.js';

/** The record of who was given a person's work. The assignments hold its effect. */
export const handovers = {
  name: 'handovers',
  audience: ({ userId }) => [userId],
  leadAudience: ({ createdBy }) => audienceOf(createdBy),
  getRetentionDate: ({ from }) => from,
  filters: ['userId'],
};

/** @returns {import('./planEdits.js').PlanEdit} */
const handOverSeries = ({ seriesId, parts, toUserId }, from, context) => {
  const { input, now } = context;
  const { openRuns, otherParts } = splitRuns(
    parts.filter(isRepeating),
    { from, getNewId: () => getPartId(seriesId, input.id) },
    context,
  );
  const days = parts.filter(part => !isRepeating(part));
  const revisions = [...openRuns, ...days].map(before => {
    const agentIds = replaceInCrew(before.agentIds, input.userId, toUserId);
    return { before, after: revisePart(before, { agentIds }, now) };
  });
  return { revisions, otherParts };
};

// An ad-hoc job always has someone on it, so one that nobody takes goes to the lead.
const handOverJob = (job, { actor, input }) => {
  const crewIds = replaceInCrew(job.agentIds, input.userId, input.toUserId);
  return setInterventionCrew(job, crewIds.length > 0 ? crewIds : [actor.id]);
};

/** `successorIds` has one entry for each series and job that changes hands. */
const buildNotices = (successorIds, from, { id, userId }) => {
  if (successorIds.length === 0) return [];
  const buildNotice = (recipientId, code, count) => ({
    to: [recipientId],
    code,
    params: { userId, date: from, count },
    target: ['handovers', id],
    bulk: true,
  });
  return [
    buildNotice(userId, 'assignment.handedOver', successorIds.length),
    ...audienceOf(successorIds).map(successorId => {
      const count = successorIds.filter(each => each === successorId).length;
      return buildNotice(successorId, 'assignment.takenOver', count);
    }),
  ];
};

const getSuccessorProblem = (records, toUserId) => {
  if (toUserId === null) return undefined;
  const user = records.get('users', toUserId);
  if (!user) return 'unknown';
  return !user.active && 'account_disabled';
};

const getSeriesId = (records, { assignmentId }) =>
  records.get('assignments', assignmentId)?.seriesId;

const getExceptionsProblem = (records, exceptions) => {
  const seriesIds = exceptions.map(exception =>
    getSeriesId(records, exception),
  );
  const successorProblem = exceptions
    .map(({ toUserId }) => getSuccessorProblem(records, toUserId))
    .find(Boolean);
  if (seriesIds.includes(undefined)) return 'unknown';
  return new Set(seriesIds).size < seriesIds.length
    ? 'repeated'
    : successorProblem;
};

const validateHandover = (records, { userId, toUserId, exceptions }) =>
  refuseFields({
    userId: !records.get('users', userId) && 'unknown',
    toUserId:
      toUserId === userId
        ? 'same_person'
        : getSuccessorProblem(records, toUserId),
    exceptions: getExceptionsProblem(records, exceptions),
  });

const canHandOver = context => {
  const { userId, toUserId, exceptions = [] } = context.input;
  const exceptionUserIds = exceptions.map(exception => exception.toUserId);
  return (
    canAssign(context, [userId], 'userId') &&
    canAssign(context, [toUserId], 'toUserId') &&
    canAssign(context, exceptionUserIds, 'exceptions')
  );
};

/** Who takes the series `seriesId` in `handover`: a user id, or null for nobody. */
export const getSuccessorId = (records, handover, seriesId) => {
  const exception = handover.exceptions.find(
    each => getSeriesId(records, each) === seriesId,
  );
  return (exception ?? handover).toUserId;
};

export const createHandover = {
  name: 'createHandover',
  method: 'POST',
  entity: 'handovers',
  schema: withDefaults(
    {
      id: uuid,
      userId: uuid,
      from: date,
      toUserId: uuid.nullable(),
      exceptions: z
        .array(z.object({ assignmentId: uuid, toUserId: uuid.nullable() }))
        .max(500),
    },
    { exceptions: [] },
  ),
  allows: canHandOver,
  apply: context => {
    const { records, actor, input, today } = context;
    validateHandover(records, input);

    // A queued handover can arrive after its date, and the past stays.
    const from = input.from > today ? input.from : today;
    const series = findSeriesFrom(context, input.userId, from)
      .map(each => ({
        ...each,
        toUserId: getSuccessorId(records, input, each.seriesId),
      }))
      .filter(({ toUserId }) => toUserId !== input.userId);
    const jobs = findJobsFrom(context, input.userId, from);
    const planEdits = series.map(each => handOverSeries(each, from, context));
    const successorIds = [
      ...series.filter(each => each.assignment).map(each => each.toUserId),
      ...jobs.map(() => input.toUserId),
    ];
    return {
      save: {
        handovers: [{ ...input, createdBy: actor.id }],
        assignments: getChangedRecords(records, planEdits).assignments,
        interventions: jobs.map(job => handOverJob(job, context)),
      },
      notices: buildNotices(successorIds, from, input),
    };
  },
};
