import { z } from 'zod';
import { refreshAbsenceFlags } from '../interventions/reconcile.js';
import { findNotificationIds } from '../notifications/targets.js';
import { isLead, leads, reaches } from '../people/roles.js';
import { requireNotErased } from '../people/users.js';
import {
  date,
  optionalText,
  requiredText,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { ABSENCE_KINDS, getDayRangeProblems } from './absences.js';
import { COMPLAINANT_LENGTH, getComplaintProblems } from './complaints.js';
import {
  DESCRIPTION_LENGTH,
  REQUEST_TYPES,
  SUBJECT_LENGTH,
  getAuthorLeadIds,
  isComplaint,
  buildRequestNotice,
  withEntry,
} from './requests.js';

const schema = withDefaults(
  {
    id: uuid,
    type: z.enum(REQUEST_TYPES),
    subject: requiredText(SUBJECT_LENGTH),
    description: text(DESCRIPTION_LENGTH),
    photoId: uuid.nullable(),
    siteId: uuid.nullable(),
    firstDay: date.nullable(),
    lastDay: date.nullable(),
    absenceKind: z.enum(ABSENCE_KINDS).nullable(),
    onBehalfOf: uuid.nullable(),
    complainant: optionalText(COMPLAINANT_LENGTH),
    dueOn: date.nullable(),
  },
  {
    description: '',
    photoId: null,
    siteId: null,
    firstDay: null,
    lastDay: null,
    absenceKind: null,
    onBehalfOf: null,
    complainant: null,
    dueOn: null,
  },
);

const buildRequest = (context, state) => {
  const { records, actor } = context;
  const { onBehalfOf, ...fields } = context.input;
  const isAbsence = fields.type === 'absence';
  refuseFields({
    onBehalfOf: onBehalfOf && !records.get('users', onBehalfOf) && 'unknown',
    ...getComplaintProblems(records, fields),
    absenceKind: !isAbsence && fields.absenceKind && 'not_editable',
    ...(isAbsence && getDayRangeProblems(fields)),
  });

  const request = {
    ...fields,
    ...(isAbsence
      ? { absenceKind: fields.absenceKind ?? 'other' }
      : { firstDay: null, lastDay: null }),
    ...state,
    authorId: onBehalfOf ?? actor.id,
    createdBy: actor.id,
    history: [],
    sharedWithClient: false,
  };
  return withEntry(
    request,
    context,
    request.outcome && { outcome: request.outcome },
  );
};

const buildFilingEffects = (request, context, { authorNotice, leadNotice }) => {
  const { records, actor } = context;
  const { authorId } = request;
  const leadIds = getAuthorLeadIds(records, request);
  return {
    save: {
      requests: [request],
      'work-times': refreshAbsenceFlags(request, context),
    },
    notices: [
      buildRequestNotice(authorNotice, request, actor, [authorId]),
      buildRequestNotice(leadNotice, request, { id: authorId }, leadIds),
    ],
  };
};

export const createRequest = {
  name: 'createRequest',
  method: 'POST',
  entity: 'requests',
  schema,
  allows: ({ records, actor, input }) =>
    (isLead(actor) || !(input.complainant || input.dueOn)) &&
    reaches(records, actor, input.onBehalfOf ?? actor.id) &&
    requireNotErased(records.get('users', input.onBehalfOf)),
  apply: context => {
    const state = { status: 'open', assigneeId: null, outcome: null };
    return buildFilingEffects(buildRequest(context, state), context, {
      authorNotice: 'filed',
      leadNotice: 'new',
    });
  },
};

/** A lead who is told of an absence files and accepts it in one write. */
export const markAbsent = {
  name: 'markAbsent',
  method: 'POST',
  entity: 'requests',
  schema: schema.extend({
    type: z.literal('absence'),
    outcome: z.literal('accepted'),
  }),
  allows: ({ records, actor, input }) =>
    leads(records, actor, input.onBehalfOf) &&
    requireNotErased(records.get('users', input.onBehalfOf)),
  apply: context => {
    const state = { status: 'resolved', assigneeId: context.actor.id };
    return buildFilingEffects(buildRequest(context, state), context, {
      authorNotice: 'markedAbsent',
      leadNotice: 'absent',
    });
  },
};

export const withdrawRequest = {
  name: 'withdrawRequest',
  method: 'DELETE',
  entity: 'requests',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: ({ actor, record }) =>
    record.authorId === actor.id && (isLead(actor) || !isComplaint(record)),
  apply: ({ records, record, actor }) => {
    const reworks = records.where('interventions', { requestId: record.id });
    if (record.status !== 'open' || reworks.length > 0) {
      throw new Refusal('changed', {
        reason: 'request_not_open',
        current: record,
      });
    }
    const leadIds = getAuthorLeadIds(records, record).concat(
      record.assigneeId ?? [],
    );
    return {
      remove: {
        requests: [record.id],
        notifications: findNotificationIds(records, 'requests', record.id),
      },
      notices: [
        {
          to: leadIds,
          code: 'request.withdrawn',
          params: { type: record.type, userId: actor.id },
          target: ['users', actor.id],
        },
      ],
    };
  },
};
