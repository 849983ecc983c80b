import { z } from 'zod';
import { refreshAbsenceFlags } from '../interventions/reconcile.js';
import { responsibleLeadIds } from '../people/roles.js';
import { requireNotErased } from '../people/users.js';
import {
  date,
  optionalText,
  requiredText,
  someOf,
  text,
  uuid,
} from '../records/fields.js';
import { hasChanged } from '../records/hasChanged.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { resetSharingOnEdit } from '../sharing/content.js';
import {
  ABSENCE_KINDS,
  ABSENCE_OUTCOMES,
  getDayRangeProblems,
} from './absences.js';
import {
  COMPLAINANT_LENGTH,
  getComplaintProblems,
  getContentProblems,
  getPreviousText,
} from './complaints.js';
import {
  DESCRIPTION_LENGTH,
  REQUEST_STATUSES,
  SUBJECT_LENGTH,
  findAssignee,
  canProcess,
  getAuthorLeadIds,
  isComplaint,
  isUnresolved,
  buildRequestNotice,
  withEntry,
} from './requests.js';

const COMMENT_LENGTH = 1000;
const HISTORY_LIMIT = 200;

const fields = {
  comment: optionalText(COMMENT_LENGTH),
  assigneeId: uuid.nullable(),
  outcome: z.enum(ABSENCE_OUTCOMES).nullable(),
  absenceKind: z.enum(ABSENCE_KINDS),
};

// An erasure blanks its subject's requests, except for complaints.
const requireNotBlanked = (records, request) =>
  isComplaint(request) ||
  requireNotErased(records.get('users', request.authorId));

const isProcessor = ({ records, actor, record }) =>
  canProcess(records, actor, record) && requireNotBlanked(records, record);

const isAuthorOrProcessor = ({ records, actor, record }) =>
  (record.authorId === actor.id || canProcess(records, actor, record)) &&
  requireNotBlanked(records, record);

const isReplay = ({ record, key, actor }) =>
  record.history.some(({ id, by }) => id === key && by === actor.id);

const getOutcomeProblem = request =>
  request.type === 'absence' && !isUnresolved(request)
    ? !request.outcome && 'required'
    : request.outcome && 'not_editable';

/** Notifies the author's own leads, who plan the cover, when their days off change. */
const buildAbsenceNotices = (before, after, records) => {
  const wasAccepted = before.outcome === 'accepted';
  const hasDaysChanged = hasChanged(before, after, [
    'outcome',
    'firstDay',
    'lastDay',
  ]);
  if (!hasDaysChanged || !(wasAccepted || after.outcome === 'accepted'))
    return [];

  const { authorId } = after;
  const name = wasAccepted ? 'absenceChanged' : 'absent';
  return [
    buildRequestNotice(
      name,
      after,
      { id: authorId },
      getAuthorLeadIds(records, after),
    ),
  ];
};

/** Saves what the input changes as one history entry, and tells those concerned. */
const applyRequestChanges = context => {
  const { records, record, actor } = context;
  const { comment = null, ...incoming } = context.input;
  const changes = Object.fromEntries(
    Object.entries(incoming).filter(([name, value]) => record[name] !== value),
  );
  const hasChanges = Object.keys(changes).length > 0;
  if (!hasChanges && !comment) return {};

  const edited = { ...record, ...changes };
  const request = resetSharingOnEdit('requests', record, edited, actor);
  const { assigneeId, outcome, status } = changes;
  refuseFields({
    assigneeId:
      assigneeId && !findAssignee(records, request) && 'cannot_process',
    outcome: getOutcomeProblem(request),
    ...getComplaintProblems(records, request),
    ...getContentProblems(record, request, actor),
    ...(request.type === 'absence'
      ? getDayRangeProblems(request)
      : {
          firstDay: request.firstDay && 'not_editable',
          lastDay: request.lastDay && 'not_editable',
          absenceKind: request.absenceKind && 'not_editable',
        }),
  });
  if (status) request.assigneeId ??= actor.id;

  const previousDays = (changes.firstDay || changes.lastDay) && {
    previousDays: { firstDay: record.firstDay, lastDay: record.lastDay },
  };
  const noticeName = outcome ?? status ?? (hasChanges ? 'changed' : 'comment');
  return {
    save: {
      requests: [
        withEntry(request, context, {
          comment,
          ...changes,
          ...previousDays,
          ...getPreviousText(record, request),
        }),
      ],
      'work-times': refreshAbsenceFlags(request, context),
    },
    notices: [
      buildRequestNotice(noticeName, request, actor, [request.authorId]),
      buildRequestNotice(
        'assigned',
        request,
        actor,
        assigneeId ? [assigneeId] : [],
      ),
      ...buildAbsenceNotices(record, request, records),
    ],
  };
};

export const moveRequest = {
  name: 'moveRequest',
  method: 'PATCH',
  entity: 'requests',
  schema: someOf(fields).extend({ status: z.enum(REQUEST_STATUSES) }),
  skipsConflictCheck: true,
  allows: isProcessor,
  apply: context => {
    const { record, input } = context;
    const stepCount =
      REQUEST_STATUSES.indexOf(input.status) -
      REQUEST_STATUSES.indexOf(record.status);
    // A step names the outcome that its author saw. Only `amendRequest` reverses one.
    if (record.outcome && input.outcome && input.outcome !== record.outcome) {
      const reason = `absence_${record.outcome}`;
      throw new Refusal('changed', { reason, current: record });
    }
    if (stepCount < 1) throw new Refusal('changed', { current: record });
    refuseFields({ status: stepCount > 1 && 'skipped_step' });
    return applyRequestChanges(context);
  },
};

/**
 * Returns the fields of each `moveRequest` that takes `request` to `targetState`, a
 * status or an outcome. A write advances one step, so deciding an open absence takes two.
 */
export const buildTransitions = (request, targetState, comment) => {
  const { id, status, outcome } = request;
  if (!ABSENCE_OUTCOMES.includes(targetState)) {
    return [{ id, status: targetState, ...(outcome && { outcome }), comment }];
  }
  const resolution = { id, status: 'resolved', outcome: targetState, comment };
  return status === 'open'
    ? [{ id, status: 'in_progress' }, resolution]
    : [resolution];
};

/** Hands a request to another lead, corrects an absence or a complaint, or makes an incident a complaint. */
export const amendRequest = {
  name: 'amendRequest',
  method: 'PATCH',
  entity: 'requests',
  schema: someOf({
    ...fields,
    firstDay: date,
    lastDay: date,
    complainant: requiredText(COMPLAINANT_LENGTH),
    siteId: uuid,
    dueOn: date.nullable(),
    subject: requiredText(SUBJECT_LENGTH),
    description: text(DESCRIPTION_LENGTH),
    photoId: uuid.nullable(),
  }),
  allows: isProcessor,
  apply: context => (isReplay(context) ? {} : applyRequestChanges(context)),
};

export const commentOnRequest = {
  name: 'commentOnRequest',
  method: 'PATCH',
  entity: 'requests',
  schema: z.object({ comment: requiredText(COMMENT_LENGTH) }),
  skipsConflictCheck: true,
  allows: isAuthorOrProcessor,
  apply: context => {
    if (isReplay(context)) return {};
    const { records, record, input, actor } = context;
    const assignee = findAssignee(records, record);
    const leadIds = assignee
      ? [assignee.id]
      : responsibleLeadIds(records, record.authorId);
    refuseFields({
      comment: record.history.length >= HISTORY_LIMIT && 'too_many',
    });
    return {
      save: { requests: [withEntry(record, context, input)] },
      notices: [
        buildRequestNotice('comment', record, actor, [
          record.authorId,
          ...leadIds,
        ]),
      ],
    };
  },
};
