import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { isShared } from '@tidyround/domain/sharing/content';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';
import { sortBy } from '@tidyround/domain/text/sorting';
import { dateAt } from '@tidyround/domain/time/zone';
import { loadLetterhead } from '../letterhead.js';
import { loadClientComplaint } from './loadComplaints.js';
import { loadSiteRecords } from './loadSiteRecords.js';
import { loadClientWork, loadUploadedPhotos } from './loadWork.js';

const describeCheck = ({ id, date, sectorId, score, photoIds }) => ({
  id,
  date,
  sectorId,
  score,
  photoIds,
});

const describeReport = (
  { id, createdAt, title, body, photoIds },
  timeZone,
) => ({
  id,
  date: dateAt(createdAt, timeZone),
  title,
  body,
  photoIds,
});

const loadOwnedPhotos = async (reader, owners) => {
  const ownersById = new Map(owners.map(owner => [owner.id, owner]));
  const photoIds = sortBy(owners, ({ date }) => date).flatMap(photoIdsOf);
  const photos = await loadUploadedPhotos(reader, photoIds);
  return photos.map(photo => ({
    ...photo,
    owner: ownersById.get(photo.ownerId),
  }));
};

/** All that a site's PDF may print. Nothing private gets past this function. */
export const loadSiteSummary = async (reader, scope) => {
  const records = await loadSiteRecords(reader, scope);
  const { id: siteId, orgId, name, addressText, clientName } = records.site;
  const sectors = await reader.findRecords('sectors', { siteId });
  const checks = records.checks.filter(isShared).map(describeCheck);
  const reports = records.reports
    .filter(isShared)
    .map(report => describeReport(report, scope.timeZone));
  const complaints = [];
  for (const request of records.complaints.filter(isShared)) {
    complaints.push(await loadClientComplaint(reader, request, scope));
  }
  return {
    letterhead: await loadLetterhead(reader, orgId),
    site: { name, addressText, clientName },
    sectorNames: new Map(
      sectors.map(sector => [
        sector.id,
        getSectorName(sector, scope.caller.actor.locale),
      ]),
    ),
    totals: records.totals,
    visits: records.visits,
    extraJobs: await loadClientWork(reader, records.extraJobs, scope.now),
    complaints,
    checks,
    reports,
    photos: await loadOwnedPhotos(reader, [...reports, ...checks]),
  };
};
