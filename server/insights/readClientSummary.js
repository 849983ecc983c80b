import { sortBy } from '@tidyround/domain/text/sorting';
import { loadPictures } from '../documents/pdfPhotos.js';
import { checkRowCount } from '../planning/periodLimit.js';
import { readSiteHistory } from './readSiteHistory.js';
import { readInScope } from './scope.js';

// Keeps the file small enough to send by e-mail.
const MOST_PHOTOS = 36;

// The PDF's pages stay in memory until the last one is drawn.
const MAX_VISIT_COUNT = 10_000;

const uploadedPhotosOf = (owners, records) =>
  sortBy(owners, ({ date }) => date)
    .flatMap(owner =>
      owner.photoIds.map(id => ({ ...records.get('photos', id), owner })),
    )
    .filter(({ objectKey }) => objectKey);

const gather = async scope => {
  const { records, decide, siteId } = scope;
  const history = await readSiteHistory(scope);
  return decide(() => ({
    ...history,
    organization: records.get('organizations', history.site.orgId),
    sectors: records.where('sectors', { siteId }),
    photos: uploadedPhotosOf([...history.reports, ...history.checks], records),
  }));
};

/** A site's history with its latest `pictures`, each with the record that is its `owner`. */
export const readClientSummary = async (context, caller, scope) => {
  const { photos, ...found } = await readInScope(
    context,
    caller,
    scope,
    gather,
  );
  checkRowCount(found.visits.length, MAX_VISIT_COUNT);
  const latest = photos.slice(-MOST_PHOTOS);
  const files = await loadPictures(context.photoStore, latest, 'thumb');
  return {
    ...found,
    ...scope,
    photoCount: photos.length,
    pictures: latest.map(({ owner }, index) => ({ ...files[index], owner })),
  };
};
