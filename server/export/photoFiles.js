import { dateAt } from '@tidyround/domain/time/zone';
import { toPathSegment } from '../documents/fileNames.js';
import { splitIntoChunks } from '../limits/chunks.js';
import { findPhotoFile } from '../photos/findPhotoFile.js';
import { generatePages } from './pages.js';

const FILES_PER_READ = 16;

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

/** Yields the photos, of which a few are in memory at a time, then a list of those whose file is gone. */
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
    const readFile = async photo => {
      const site = toPathSegment(
        siteNames.get(photo.owner_id) ?? t('dataExport.noSite'),
      );
      const date = dateAt(
        new Date(photo.created_at).toISOString(),
        caller.timeZone,
      );
      return {
        path: `photos/${site}/${date}/${photo.id}.jpg`,
        content: await findPhotoFile(photoStore, photo.object_key),
      };
    };
    const uploadedPhotos = page.filter(row => row.object_key);
    for (const photos of splitIntoChunks(uploadedPhotos, FILES_PER_READ)) {
      reportProgress({ step: 'photos', done, total });
      for (const file of await Promise.all(photos.map(readFile))) {
        if (file.content) yield file;
        else missingPaths.push(file.path);
      }
      done += photos.length;
    }
  }
  if (missingPaths.length > 0) {
    yield {
      path: 'photos/missing.txt',
      content: Buffer.from(missingPaths.join('\r\n')),
    };
  }
}
