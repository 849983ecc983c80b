import { dateAt } from '@tidyround/domain/time/zone';
import { toPathSegment } from '../documents/fileNames.js';
import { findPhotoFile } from '../photos/findPhotoFile.js';
import { generatePages } from './pages.js';

const countPhotos = async db => {
  const { rows } = await db.query(
    'select count(*)::int from photos where object_key is not null',
  );
  return rows[0].count;
};

/** Returns the name of the site of each owner of `photos` that has one, by owner id. */
const findSiteNames = async (db, photos) => {
  const { rows } = await db.query(
    `select owners.id, sites.name from (
       select reports.id, coalesce(work.site_id, reports.site_id) as site_id
       from reports left join interventions work
         on (work.org_id, work.id) = (reports.org_id, reports.intervention_id) union all
       select id, site_id from announcements union all
       select id, site_id from quality_checks union all
       select id, site_id from requests union all
       select id, site_id from site_instructions
     ) owners join sites on sites.id = owners.site_id where owners.id = any ($1)`,
    [photos.map(photo => photo.owner_id)],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
};

/** Yields the photos one at a time, then a list of those whose file is gone. */
export async function* generatePhotoFiles(context, caller, t) {
  const { store, photoStore, reportProgress } = context;
  const total = await store.read(caller, ({ db }) => countPhotos(db));
  const missingPaths = [];
  let done = 0;
  const pages = generatePages(context, caller, { table: 'photos' });
  for await (const page of pages) {
    const siteNames = await store.read(caller, ({ db }) =>
      findSiteNames(db, page),
    );
    for (const photo of page.filter(row => row.object_key)) {
      reportProgress({ step: 'photos', done: done++, total });
      const site = toPathSegment(
        siteNames.get(photo.owner_id) ?? t('dataExport.noSite'),
      );
      const date = dateAt(
        new Date(photo.created_at).toISOString(),
        caller.timeZone,
      );
      const path = `photos/${site}/${date}/${photo.id}.jpg`;
      const content = await findPhotoFile(photoStore, photo.object_key);
      if (content) yield { path, content };
      else missingPaths.push(path);
    }
  }
  if (missingPaths.length > 0) {
    yield {
      path: 'photos/missing.txt',
      content: Buffer.from(missingPaths.join('\r\n')),
    };
  }
}
