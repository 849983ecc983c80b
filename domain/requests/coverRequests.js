import { z } from 'zod';
import { hasLeftBy } from '../people/leaving.js';
import { getCurrentLeadIds } from '../people/roles.js';
import { assignments, canAssign } from '../planning/assignments.js';
import { hasStarted } from '../planning/attendance.js';
import { changeCrew } from '../planning/changeDay.js';
import {
  buildEditNotices,
  buildVisitsNotice,
} from '../planning/crewNotices.js';
import { getChangedRecords, replaceInCrew } from '../planning/planEdits.js';
import {
  findPlannedVisit,
  getVisitOn,
  hasEnded,
  inTimeOrder,
} from '../planning/visits.js';
import { audienceOf, canRead } from '../records/audience.js';
import { date, uuid, withDefaults } from '../records/fields.js';
import { createOverlay } from '../records/overlay.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { isAbsent } from './absences.js';
import {
  getCoverStatus,
  listOpenVisits,
  listRequestVisits,
} from './coverStatus.js';

/** Asks `userId` to take the visits of `assignmentIds`, each of which has a single date. */
export const coverRequests = {
  name: 'cover-requests',
  audience: ({ userId }) => [userId],
  leadAudience: ({ askedBy }) => audienceOf(askedBy),
  getRetentionDate: ({ lastDay }) => lastDay,
  filters: ['userId'],
};

/** The distinct planned visits that `input.visits` names, in time order. */
const findNamedVisits = ({ records, input: { visits = [] } }) => {
  const namedVisits = visits
    .map(named => findPlannedVisit(records, named.assignmentId, named.date))
    .filter(Boolean);
  return inTimeOrder([
    ...new Map(namedVisits.map(visit => [visit.id, visit])).values(),
  ]);
};

const canAskCover = context =>
  canAssign(context, [context.input.userId], 'userId') &&
  canAssign(context, [context.input.absenteeId], 'absenteeId');

// Another lead may have covered it, or the absentee started it, while the write was queued.
const needsCover = (visit, context) => {
  const {
    records,
    input: { userId, absenteeId },
  } = context;
  const { assignment } = visit;
  const { agentIds, cancelled } = assignment;
  if (
    cancelled ||
    agentIds.includes(userId) ||
    !canRead(assignments, assignment, context)
  )
    return false;
  return absenteeId
    ? agentIds.includes(absenteeId) && !hasStarted(records, visit, absenteeId)
    : agentIds.length === 0;
};

// An ended visit keeps the absentee, as the record that they missed it.
const getCoveredCrew = (
  visit,
  { input: { userId, absenteeId }, time, timeZone },
) => {
  const { agentIds } = visit.assignment;
  return absenteeId && !hasEnded(visit, { now: time, timeZone })
    ? replaceInCrew(agentIds, absenteeId, userId)
    : [...agentIds, userId];
};

/** Returns the `revisions` and the `save` that give each of `visits` the crew `getCrew(visit)`. */
const changeCrews = (context, visits, getCrew) => {
  // Two days of one series both rewrite its run, so each change reads the previous ones.
  const { records, stage, changes } = createOverlay(context.records);
  const revisions = visits.flatMap(({ assignment, date: visitDate }) => {
    const visit = findPlannedVisit(records, assignment.id, visitDate);
    const planEdit = changeCrew({ ...context, records }, visit, getCrew(visit));
    stage({ save: getChangedRecords(records, [planEdit]) });
    return planEdit.revisions;
  });
  const save = { assignments: [], interventions: [] };
  changes().forEach(({ entity, record }) => save[entity].push(record));
  return { revisions, save };
};

const buildAskNotices = (revisions, context) => {
  const { userId } = context.input;
  const editNotices = buildEditNotices(revisions);
  const openVisits = revisions
    .map(({ after }) => getVisitOn(after, after.date))
    .filter(visit => !hasEnded(visit, context));
  if (openVisits.length === 0) return editNotices;
  return [
    buildVisitsNotice([userId], 'assignment.coverAsked', openVisits),
    ...editNotices.filter(({ to }) => !to.includes(userId)),
  ];
};

export const askCover = {
  name: 'askCover',
  method: 'POST',
  entity: 'cover-requests',
  schema: withDefaults(
    {
      id: uuid,
      userId: uuid,
      absenteeId: uuid.nullable(),
      visits: z
        .array(z.object({ assignmentId: uuid, date }))
        .min(1)
        .max(500),
    },
    { absenteeId: null },
  ),
  allows: canAskCover,
  apply: context => {
    const { records, actor, input } = context;
    const { id, userId, absenteeId } = input;
    const visits = findNamedVisits(context).filter(visit =>
      needsCover(visit, context),
    );
    refuseFields({
      userId: !records.get('users', userId)?.active && 'unknown',
      absenteeId: absenteeId && !records.get('users', absenteeId) && 'unknown',
    });
    if (visits.length === 0)
      throw new Refusal('changed', { reason: 'already_covered' });

    const { revisions, save } = changeCrews(context, visits, visit =>
      getCoveredCrew(visit, context),
    );
    const request = {
      id,
      userId,
      absenteeId,
      askedBy: actor.id,
      assignmentIds: revisions.map(({ after }) => after.id),
      lastDay: visits.at(-1).date,
      status: userId === actor.id ? 'accepted' : 'asked',
    };
    return {
      save: { ...save, 'cover-requests': [request] },
      notices: buildAskNotices(revisions, context),
    };
  },
};

/**
 * The absentee returns to a declined visit, which shows the gap again. One who is
 * no longer away does not get back a visit that has nobody else, so it is to cover.
 */
const getDeclinedCrew = (
  visit,
  { records, record: { userId, absenteeId } },
) => {
  const { agentIds } = visit.assignment;
  const absentee = absenteeId && records.get('users', absenteeId);
  const isRestored =
    absentee &&
    (agentIds.length > 1 ||
      !absentee.active ||
      hasLeftBy(absentee, visit.date) ||
      isAbsent(records, absenteeId, visit.date));
  return replaceInCrew(agentIds, userId, isRestored ? absenteeId : null);
};

// A visit that is closed or cancelled in the plan can return, so it is declined too.
const listDeclinedVisits = ({ records, record, time, timeZone }) =>
  listRequestVisits(records, record).filter(
    visit =>
      visit.assignment.agentIds.includes(record.userId) &&
      !hasEnded(visit, { now: time, timeZone }),
  );

const ANSWER_CODES = {
  accepted: 'assignment.coverAccepted',
  declined: 'assignment.coverDeclined',
};

export const answerCover = {
  name: 'answerCover',
  method: 'PATCH',
  entity: 'cover-requests',
  schema: z.object({ status: z.enum(['accepted', 'declined']) }),
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.userId === actor.id,
  apply: context => {
    const {
      records,
      record,
      input: { status },
      time,
    } = context;
    const currentStatus = getCoverStatus(records, record);
    if (record.status === status) return {};
    if (currentStatus !== 'asked' && currentStatus !== status) {
      throw new Refusal('changed', {
        reason: 'cover_answered',
        current: record,
      });
    }

    const visits = listOpenVisits(record, { ...context, now: time });
    const declinedVisits =
      status === 'declined' ? listDeclinedVisits(context) : [];
    const { save } = changeCrews(context, declinedVisits, visit =>
      getDeclinedCrew(visit, context),
    );
    const { askedBy, userId } = record;
    const leadIds = getCurrentLeadIds(records, askedBy, userId);
    return {
      save: { ...save, 'cover-requests': [{ ...record, status }] },
      notices:
        visits.length > 0
          ? [buildVisitsNotice(leadIds, ANSWER_CODES[status], visits, userId)]
          : [],
    };
  },
};
