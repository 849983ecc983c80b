import { z } from 'zod';
import { announcements } from '../announcements/announcements.js';
import { siteInstructions } from '../planning/siteInstructions.js';
import { entities as qualityEntities } from '../quality/index.js';
import { Refusal } from '../records/refusal.js';
import { getRetentionDate } from '../records/window.js';
import { entities as reportEntities } from '../reports/index.js';
import { entities as requestEntities } from '../requests/index.js';
import { OWNER_ENTITIES, listRetainedPhotoIds } from './attachments.js';

const owners = [
  ...reportEntities,
  ...qualityEntities,
  ...requestEntities,
  siteInstructions,
  announcements,
];

const getOwnerEntity = ({ ownerType }) =>
  owners.find(({ name }) => name === OWNER_ENTITIES[ownerType]);

const findOwner = (photo, records) => {
  const entity = getOwnerEntity(photo);
  return { entity, record: records.get(entity.name, photo.ownerId) };
};

const listPhotos = (owner, records) =>
  listRetainedPhotoIds(owner).map(id => records.get('photos', id));

/** A photo has the rights and the lifetime of the record that holds it. */
export const photos = {
  name: 'photos',
  verbatimFields: ['objectKey', 'ownerType', 'status'],
  getReaders: photo => getOwnerEntity(photo).readers,
  audience: (photo, records, today) => {
    const { entity, record } = findOwner(photo, records);
    return record ? entity.audience(record, records, today) : [];
  },
  leadAudience: (photo, records) => {
    const { entity, record } = findOwner(photo, records);
    return record ? entity.leadAudience?.(record, records) : null;
  },
  getRetentionDate: (photo, records) => {
    const { entity, record } = findOwner(photo, records);
    return record
      ? getRetentionDate(entity, record, records)
      : photo.createdAt.slice(0, 10);
  },
  audienceDependencies: Object.fromEntries(
    Object.values(OWNER_ENTITIES).map(name => [name, listPhotos]),
  ),
  datedBy: 'createdAt',
  filters: ['ownerId'],
};

/** Takes a photo that will never be uploaded out of its record, which would wait for ever. */
export const withdrawPhoto = {
  name: 'withdrawPhoto',
  method: 'DELETE',
  entity: 'photos',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.addedBy === actor.id,
  apply: ({ records, record: photo }) => {
    const { entity, record } = findOwner(photo, records);
    if (!record) throw new Refusal('not_found');
    if (photo.objectKey) throw new Refusal('changed', { current: photo });

    const rest = record.photoIds
      ? { photoIds: record.photoIds.filter(id => id !== photo.id) }
      : { photoId: null };
    return {
      save: { [entity.name]: [{ ...record, ...rest }] },
      remove: { photos: [photo.id] },
    };
  },
};
