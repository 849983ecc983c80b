import { addVisitState, hasState } from '@tidyround/domain/planning/visitState';
import {
  getCoverStatus,
  listOpenVisits,
  listRequestVisits,
} from '@tidyround/domain/requests/coverStatus';
import { sortBy } from '@tidyround/domain/text/sorting';
import { addDays } from '@tidyround/domain/time/dates';

/** The requests that the actor has yet to answer, as `{ id, visits }`. */
export const selectAskedRequests = (records, context) =>
  records
    .where('cover-requests', { userId: context.actor.id, status: 'asked' })
    .filter(request => getCoverStatus(records, request) === 'asked')
    .map(request => ({
      id: request.id,
      visits: listOpenVisits(request, { ...context, records }),
    }))
    .filter(({ visits }) => visits.length > 0);

/** By user id, the latest answer of each person who is on `assignment` as cover, or declined it. */
export const selectCoverAnswers = (records, assignment) => {
  const requests = records
    .all('cover-requests')
    .filter(({ assignmentIds }) => assignmentIds.includes(assignment?.id));
  const answers = new Map(
    sortBy(requests, ({ createdAt }) => createdAt).map(request => [
      request.userId,
      getCoverStatus(records, request),
    ]),
  );
  return Object.fromEntries(
    [...answers].filter(
      ([userId, status]) =>
        assignment.agentIds.includes(userId) === (status !== 'declined'),
    ),
  );
};

const listUnsettledVisits = (request, status, context) => {
  if (status === 'asked') return listOpenVisits(request, context);
  if (status === 'accepted') return [];
  return listRequestVisits(context.records, request).filter(visit =>
    hasState(addVisitState(visit, context), 'to_cover'),
  );
};

/** Other people's requests that have no answer, or whose declined visits are still to cover. */
export const selectUnsettledRequests = (records, context) =>
  records
    .all('cover-requests')
    .filter(
      ({ userId, lastDay }) =>
        userId !== context.actor.id && lastDay >= addDays(context.today, -1),
    )
    .map(request => {
      const status = getCoverStatus(records, request);
      const visits = listUnsettledVisits(request, status, {
        ...context,
        records,
      });
      return { id: request.id, userId: request.userId, status, visits };
    })
    .filter(({ visits }) => visits.length > 0);
