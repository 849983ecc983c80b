import {
  findAssignee,
  canProcess,
  getRequestKind,
  isUnresolved,
  requestAwaits,
} from '@tidyround/domain/requests/requests';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { createRecordSelector } from '../../Redux/createRecordSelector.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

const countAwaitingRequests = createRecordSelector(
  (records, user) =>
    records
      .all('requests')
      .filter(request => requestAwaits(records, user, request)).length,
);

/** How many requests this user has to process. */
export const selectRequestCount = state =>
  countAwaitingRequests(selectRecords(state), selectMe(state));

export const selectRequests = (records, { type, siteId }) =>
  newestFirst(
    records
      .all('requests')
      .filter(
        request =>
          (!type ||
            type === request.type ||
            type === getRequestKind(request)) &&
          (!siteId || request.siteId === siteId),
      ),
  );

export const selectRequestSearchTexts = (records, request) => [
  request.subject,
  request.description,
  request.complainant,
  records.get('users', request.authorId)?.displayName,
  records.get('sites', request.siteId)?.name,
];

/** The users to whom `request` can be assigned. */
export const selectProcessors = (records, request) =>
  records.all('users').filter(user => canProcess(records, user, request));

/** Who handled `request` or, while it is unresolved, who still can. */
export const selectAssignee = (records, request) =>
  isUnresolved(request)
    ? findAssignee(records, request)
    : records.get('users', request.assigneeId);
