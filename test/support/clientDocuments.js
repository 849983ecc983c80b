import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { accepted } from './client.js';
import { jpeg } from './pictures.js';

const OWNER_TYPES = {
  reports: 'report',
  'quality-checks': 'quality',
  requests: 'request',
};

export const shareRecord = (lead, entity, { id }) =>
  lead.edit(entity, id, { sharedWithClient: true });

/** Creates a record with one uploaded photo, which its `photoWidth` identifies in a PDF. */
export const createWithPhoto = async (author, entity, fields, photoWidth) => {
  const id = randomUUID();
  const photoField =
    entity === 'requests' ? { photoId: id } : { photoIds: [id] };
  const record = await author.create(entity, { ...fields, ...photoField });
  const uploadFields = {
    id,
    ownerType: OWNER_TYPES[entity],
    ownerId: record.id,
  };
  await accepted(
    author.upload('/photos', uploadFields, await jpeg(photoWidth, 50)),
  );
  return record;
};

/** Returns the `[path, bytes]` of each file in `zipBytes`. */
export const readZip = zipBytes =>
  Object.entries(unzipSync(zipBytes)).map(([path, bytes]) => [
    path,
    Buffer.from(bytes),
  ]);
