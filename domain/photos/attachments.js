import { setOf, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';

export const PHOTO_LIMIT = 10;

/** The entity behind each `ownerType`. */
export const OWNER_ENTITIES = {
  report: 'reports',
  quality: 'quality-checks',
  request: 'requests',
  instructions: 'site-instructions',
  announcement: 'announcements',
};

export const photoIds = setOf(uuid, { max: PHOTO_LIMIT });

export const photoIdsOf = record =>
  record?.photoIds ?? (record?.photoId ? [record.photoId] : []);

/** Returns the ids that `record` lists, and those in the versions of a check that a client signed. */
export const listRetainedPhotoIds = record => {
  const signedVersions = [
    record?.signature,
    ...(record?.earlierSignatures ?? []),
  ]
    .filter(signature => signature?.path)
    .map(({ version }) => version);
  return [...new Set([record, ...signedVersions].flatMap(photoIdsOf))];
};

/**
 * Keeps photo records in step with the ids that an outcome's records list: a
 * new id gets a pending record, and one that is no longer retained is removed, as
 * are those of a removed record.
 */
export const addPhotoRecords = (outcome, { records, actor }) => {
  const added = [];
  const dropped = [];

  for (const [ownerType, entity] of Object.entries(OWNER_ENTITIES)) {
    for (const ownerId of outcome.remove?.[entity] ?? []) {
      dropped.push(...photoIdsOf(records.get(entity, ownerId)));
    }
    for (const owner of outcome.save?.[entity] ?? []) {
      const before = photoIdsOf(records.get(entity, owner.id));
      const after = photoIdsOf(owner);
      // A signed photo keeps its record while it is unlisted, and can be listed again.
      const isOwnPhoto = photo =>
        photo?.ownerId === owner.id && photo.ownerType === ownerType;
      const newIds = after.filter(
        id => !before.includes(id) && !isOwnPhoto(records.get('photos', id)),
      );
      const isTaken = newIds.map(id => records.get('photos', id)).some(Boolean);
      refuseFields({
        [owner.photoIds ? 'photoIds' : 'photoId']: isTaken && 'taken',
      });

      const retainedIds = listRetainedPhotoIds(owner);
      dropped.push(...before.filter(id => !retainedIds.includes(id)));
      added.push(
        ...newIds.map(id => ({
          id,
          ownerType,
          ownerId: owner.id,
          addedBy: actor.id,
          status: 'pending',
          objectKey: null,
          width: null,
          height: null,
          uploadedAt: null,
        })),
      );
    }
  }

  if (added.length + dropped.length === 0) return outcome;
  return {
    ...outcome,
    save: { ...outcome.save, photos: added },
    remove: { ...outcome.remove, photos: dropped },
  };
};
