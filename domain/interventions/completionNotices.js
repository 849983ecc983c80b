import { getCurrentLeadIds } from '../people/roles.js';
import { findAssignee, canProcess } from '../requests/requests.js';
import { isRework, noticeAbout } from './interventions.js';

/** Returns the assignee of `request`, and those of `leadIds` who can resolve it too. */
const listResolverIds = (records, request, leadIds) =>
  leadIds
    .filter(id => canProcess(records, records.get('users', id), request))
    .concat(findAssignee(records, request)?.id ?? []);

/**
 * Notifies the lead who planned a rework when `after` completes it. Those who can
 * resolve the incident that it puts right are taken to that incident.
 */
export const buildCompletionNotices = (before, after, { records, actor }) => {
  const isCompleted = after?.status === 'done' && before.status !== 'done';
  if (!isCompleted || !isRework(after)) return [];

  const buildNotice = to => noticeAbout(after, 'reworkDone', to, actor.id);
  const leadIds = after.agentIds.flatMap(agentId =>
    getCurrentLeadIds(records, after.createdBy, agentId),
  );
  const request = records.get('requests', after.requestId);
  if (!request) return [buildNotice(leadIds)];

  const resolverIds = listResolverIds(records, request, leadIds);
  return [
    buildNotice(leadIds.filter(id => !resolverIds.includes(id))),
    { ...buildNotice(resolverIds), target: ['requests', request.id] },
  ];
};
