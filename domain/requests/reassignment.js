import { isActiveLeadOf, supervisorIdOf } from '../people/roles.js';
import { findByAny } from '../records/findByAny.js';
import {
  findAssignee,
  getAuthorLeadIds,
  isUnresolved,
  buildRequestNotice,
  withEntry,
} from './requests.js';

const hasStaleAssignee = (records, request) =>
  request.assigneeId !== null && !findAssignee(records, request);

// With no assignee, a request awaits every manager.
const chooseAssigneeId = (records, { authorId }) => {
  const supervisorId = supervisorIdOf(records, records.get('users', authorId));
  return isActiveLeadOf(records, supervisorId, authorId) ? supervisorId : null;
};

/** Reassigns the unresolved requests of `userIds` whose assignee no longer leads the author. */
export const reassignRequests = (userIds, context) => {
  const { records } = context;
  const reassigned = findByAny(
    records,
    'requests',
    ['authorId', 'assigneeId'],
    userIds,
  )
    .filter(
      request => isUnresolved(request) && hasStaleAssignee(records, request),
    )
    .map(request => {
      const change = { assigneeId: chooseAssigneeId(records, request) };
      return withEntry({ ...request, ...change }, context, change);
    });
  return {
    records: reassigned,
    notices: reassigned.map(request => ({
      ...buildRequestNotice(
        'reassigned',
        request,
        { id: request.authorId },
        getAuthorLeadIds(records, request),
      ),
      bulk: true,
    })),
  };
};
