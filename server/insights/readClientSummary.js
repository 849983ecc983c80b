import { isRework } from '@tidyround/domain/interventions/interventions';
import { sortBy } from '@tidyround/domain/text/sorting';
import { loadPictures } from '../documents/pdfPhotos.js';
import { createRecordScope } from '../hours/scope.js';
import { checkRowCount } from '../planning/periodLimit.js';
import { loadSiteHistory } from './readSiteHistory.js';

// Keeps the file small enough to send by e-mail.
const MAX_PHOTO_COUNT = 36;

// The PDF's pages stay in memory until the last one is drawn.
const MAX_VISIT_COUNT = 10_000;

/** The uploaded photos of `owners`, oldest first, each with its `owner`. */
const loadUploadedPhotos = async ({ getRecords }, owners) => {
  const photos = await getRecords(
    'photos',
    owners.flatMap(({ photoIds }) => photoIds),
  );
  return sortBy(owners, ({ date }) => date)
    .flatMap(owner => owner.photoIds.map(id => ({ ...photos.get(id), owner })))
    .filter(({ objectKey }) => objectKey);
};

const filterByRecord = async ({ getRecords }, entity, items, predicate) => {
  const records = await getRecords(
    entity,
    items.map(({ id }) => id),
  );
  return items.filter(({ id }) => predicate(records.get(id)));
};

const isShared = ({ sharedWithClient }) => sharedWithClient;

const loadSummary = async (reader, scope) => {
  const history = await loadSiteHistory(reader, scope);
  const { site, visits } = history;
  const reports = await filterByRecord(
    reader,
    'reports',
    history.reports,
    isShared,
  );
  const checks = await filterByRecord(
    reader,
    'quality-checks',
    history.checks,
    isShared,
  );
  const jobs = await filterByRecord(
    reader,
    'interventions',
    history.extraJobs,
    job => !isRework(job),
  );
  const sharedJobs = await filterByRecord(
    reader,
    'interventions',
    jobs,
    isShared,
  );
  checkRowCount(visits.length, MAX_VISIT_COUNT);
  return {
    site,
    visits,
    checks,
    extraJobs: jobs.map(job =>
      sharedJobs.includes(job) ? job : { ...job, description: '' },
    ),
    organization: await reader.getRecord('organizations', site.orgId),
    sectors: await reader.findRecords('sectors', { siteId: site.id }),
    photos: await loadUploadedPhotos(reader, [...reports, ...checks]),
  };
};

/** A site's history with its latest `pictures`, each with the record that is its `owner`. */
export const readClientSummary = async (context, caller, query) => {
  const { photos, ...summary } = await context.store.read(caller, reader =>
    loadSummary(reader, createRecordScope(context, caller, query)),
  );
  const latest = photos.slice(-MAX_PHOTO_COUNT);
  const files = await loadPictures(context.photoStore, latest, 'thumb');
  return {
    ...summary,
    ...query,
    photoCount: photos.length,
    pictures: latest.map(({ owner }, index) => ({ ...files[index], owner })),
  };
};
