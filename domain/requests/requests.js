import { buildRemovableTarget } from '../notifications/targets.js';
import { isLead, leads, responsibleLeadIds } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';

export const REQUEST_TYPES = ['absence', 'equipment', 'incident', 'other'];

/** In the order in which a request passes through them. */
export const REQUEST_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];

export const SUBJECT_LENGTH = 120;
export const DESCRIPTION_LENGTH = 2000;

export const isUnresolved = ({ status }) =>
  status === 'open' || status === 'in_progress';

/** A complaint is an incident that a client reported. */
export const isComplaint = ({ complainant }) => Boolean(complainant);

/** The request's type, or 'complaint'. */
export const getRequestKind = request =>
  isComplaint(request) ? 'complaint' : request.type;

export const nextStatusOf = ({ status }) =>
  REQUEST_STATUSES[REQUEST_STATUSES.indexOf(status) + 1];

/** `authorId` is whose request it is, also when a lead (`createdBy`) filed it. */
export const requests = {
  name: 'requests',
  audience: ({ authorId }) => [authorId],
  // A manager can hand a complaint to any supervisor.
  leadAudience: request =>
    isComplaint(request) ? audienceOf(request.assigneeId) : null,
  getRetentionDate: request => {
    if (isUnresolved(request)) return null;
    const changedOn = request.updatedAt.slice(0, 10);
    return request.lastDay > changedOn ? request.lastDay : changedOn;
  },
  datedBy: 'createdAt',
  filters: ['authorId', 'siteId'],
};

/** The request with this write at the end of its history. */
export const withEntry = (request, { key, time, actor }, details) => ({
  ...request,
  history: [
    ...request.history,
    {
      id: key,
      at: time,
      by: actor.id,
      status: request.status,
      comment: null,
      ...details,
    },
  ],
});

export const getAuthorLeadIds = (records, { authorId }) =>
  responsibleLeadIds(records, authorId).filter(id => id !== authorId);

export const buildRequestNotice = (name, request, actor, to) => ({
  to,
  code: `request.${name}`,
  params: { type: getRequestKind(request), userId: actor.id },
  ...buildRemovableTarget('requests', request.id),
});

// A complaint is the client's request, so the lead who logged it may process it.
const isComplaintLead = (user, request) =>
  isComplaint(request) &&
  isLead(user) &&
  [request.authorId, request.assigneeId].includes(user.id);

export const canProcess = (records, user, request) =>
  Boolean(user?.active) &&
  (leads(records, user, request.authorId) || isComplaintLead(user, request));

// An assignee lapses when they leave, or the author changes team.
export const findAssignee = (records, request) => {
  const assignee = records.get('users', request.assigneeId);
  return canProcess(records, assignee, request) ? assignee : undefined;
};

/** Whether the request is this user's to move on: theirs, or nobody's yet. */
export const requestAwaits = (records, actor, request) =>
  isUnresolved(request) &&
  canProcess(records, actor, request) &&
  (findAssignee(records, request) ?? actor).id === actor.id;
