import { isComplaint, isUnresolved } from './requests.js';

export const COMPLAINANT_LENGTH = 120;

/** The field codes for a request's `siteId`, `complainant` and `dueOn`. */
export const getComplaintProblems = (records, request) => {
  const { type, siteId, dueOn } = request;
  const siteProblem = siteId && !records.get('sites', siteId) && 'unknown';
  return isComplaint(request)
    ? {
        complainant: type !== 'incident' && 'not_editable',
        siteId: siteId ? siteProblem : 'required',
      }
    : { siteId: siteProblem, complainant: dueOn && 'required' };
};

export const isOverdue = (request, today) =>
  isUnresolved(request) && Boolean(request.dueOn) && request.dueOn < today;
