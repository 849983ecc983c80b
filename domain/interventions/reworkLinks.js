import { checks } from '../quality/checks.js';
import { linkProblem } from '../records/links.js';
import { reports } from '../reports/reports.js';
import {
  canProcess,
  buildRequestNotice,
  requests,
  withEntry,
} from '../requests/requests.js';

const getRequestProblem = (requestId, context) =>
  linkProblem(requests, requestId, context) ||
  (requestId &&
    context.records.get('requests', requestId).type !== 'incident' &&
    'not_an_incident');

/** The field codes for the records that new ad-hoc work puts right. */
export const getReworkProblems = context => {
  const { checkId, requestId, reportId } = context.input;
  return {
    checkId: linkProblem(checks, checkId, context),
    requestId: getRequestProblem(requestId, context),
    reportId: linkProblem(reports, reportId, context),
  };
};

/** Returns the `requests` to save and the `notices` when rework puts an open incident in progress. */
export const advanceReworkedRequest = context => {
  const { records, actor, input } = context;
  const request = records.get('requests', input.requestId);
  if (request?.status !== 'open' || !canProcess(records, actor, request)) {
    return { requests: [], notices: [] };
  }
  const advanced = {
    ...request,
    status: 'in_progress',
    assigneeId: request.assigneeId ?? actor.id,
  };
  return {
    requests: [withEntry(advanced, context)],
    notices: [
      buildRequestNotice('in_progress', request, actor, [request.authorId]),
    ],
  };
};
