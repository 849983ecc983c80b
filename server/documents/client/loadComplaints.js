import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { sortBy } from '@tidyround/domain/text/sorting';
import { dateAt } from '@tidyround/domain/time/zone';
import {
  loadClientWork,
  loadSharedReports,
  loadUploadedPhotos,
} from './loadWork.js';

const getResolutionTime = ({ history }) =>
  history.find(({ status }) => status === 'resolved' || status === 'closed')
    ?.at ?? null;

/** The complaints at the site of `scope` that were open on any day of its period, oldest first. */
export const loadComplaints = async ({ selectRecords }, scope) => {
  const { siteId, from, to, now, timeZone } = scope;
  const wasOpenInPeriod = request =>
    dateAt(request.createdAt, timeZone) <= to &&
    dateAt(getResolutionTime(request) ?? now, timeZone) >= from;
  const complaints = await selectRecords(
    'requests',
    `t.complainant is not null and t.site_id = $2`,
    [siteId],
  );
  return sortBy(
    complaints.filter(wasOpenInPeriod),
    ({ createdAt }) => createdAt,
  );
};

// Rework that was moved to another site is another client's.
const loadRework = async ({ findRecords }, { id, siteId }) => {
  const jobs = await findRecords('interventions', { requestId: id, siteId });
  return sortBy(
    jobs.filter(({ outcome }) => outcome !== 'cancelled'),
    ({ date }) => date,
  );
};

/** All that a client may see of the shared complaint `request`. */
export const loadClientComplaint = async (reader, request, { now }) => {
  const rework = await loadRework(reader, request);
  const reports = await loadSharedReports(reader, rework);
  return {
    subject: request.subject,
    description: request.description,
    reportedAt: request.createdAt,
    resolvedAt: getResolutionTime(request),
    fixes: await loadClientWork(reader, rework, now),
    beforePhotos: await loadUploadedPhotos(reader, photoIdsOf(request)),
    afterPhotos: await loadUploadedPhotos(reader, reports.flatMap(photoIdsOf)),
  };
};
