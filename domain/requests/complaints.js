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

/** The field codes for an edit of a request's text or photo. Only a complaint's, which a client may read, can change. */
export const getContentProblems = (before, after, actor) => {
  const getProblem = (name, isEditable) =>
    before[name] !== after[name] && !isEditable && 'not_editable';
  return {
    subject: getProblem('subject', isComplaint(after)),
    description: getProblem('description', isComplaint(after)),
    // Replacing a photo deletes it.
    photoId: getProblem(
      'photoId',
      isComplaint(after) && after.authorId === actor.id,
    ),
  };
};

/** What a history entry keeps of the text that `after` replaces. */
export const getPreviousText = ({ subject, description }, after) =>
  (subject !== after.subject || description !== after.description) && {
    previousText: { subject, description },
  };

export const isOverdue = (request, today) =>
  isUnresolved(request) && Boolean(request.dueOn) && request.dueOn < today;
