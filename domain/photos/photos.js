import { entities as qualityEntities } from '../quality/index.js';
import { settledOn } from '../records/window.js';
import { entities as reportEntities } from '../reports/index.js';
import { entities as requestEntities } from '../requests/index.js';
import { OWNER_ENTITIES, photoIdsOf } from './attachments.js';

const owners = [...reportEntities, ...qualityEntities, ...requestEntities];

const ownerOf = ({ ownerType, ownerId }, records) => {
  const entity = owners.find(({ name }) => name === OWNER_ENTITIES[ownerType]);
  return { entity, record: records.get(entity.name, ownerId) };
};

const photosOf = (owner, records) =>
  photoIdsOf(owner).map(id => records.get('photos', id));

/** A photo has the rights and the lifetime of the record that holds it. */
export const photos = {
  name: 'photos',
  audience: (photo, records) => {
    const { entity, record } = ownerOf(photo, records);
    return record ? entity.audience(record, records) : [];
  },
  settledOn: (photo, records) => {
    const { entity, record } = ownerOf(photo, records);
    return record
      ? settledOn(entity, record, records)
      : photo.createdAt.slice(0, 10);
  },
  follows: Object.fromEntries(
    Object.values(OWNER_ENTITIES).map(name => [name, photosOf]),
  ),
  datedBy: 'createdAt',
  filters: ['ownerId'],
};
