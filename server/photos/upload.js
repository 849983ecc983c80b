import { OWNER_ENTITIES } from '@tidyround/domain/photos/attachments';
import { uuid } from '@tidyround/domain/records/fields';
import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import { addAuditFields } from '@tidyround/domain/records/auditFields';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { serverCaller } from '../records/store.js';
import { thumbKeyOf } from './folderStore.js';
import { preparePhoto } from './prepare.js';

export const uploadFields = {
  id: uuid,
  ownerType: z.enum(Object.keys(OWNER_ENTITIES)),
  ownerId: uuid,
};

const requireListedPhoto = (records, actor, { id, ownerType, ownerId }) => {
  const owner = records.get(OWNER_ENTITIES[ownerType], ownerId);
  const photo = records.get('photos', id);
  if (!owner)
    throw new Refusal('not_found', { fields: { ownerId: 'unknown' } });

  const isListed = photo?.ownerId === ownerId && photo.ownerType === ownerType;
  refuseFields({ id: !isListed && 'not_listed' });
  if (photo.addedBy !== actor.id) throw new Refusal('forbidden');
  return photo;
};

// The user who added a photo can lose access to its record before the upload,
// for example when a check's agent changes team. The upload must still succeed.
const getLookupCaller = async (store, caller, photoId) => {
  const { actor, timeZone } = caller;
  const unrestrictedCaller = serverCaller({ id: actor.orgId, timeZone });
  const photo = await store.read(unrestrictedCaller, ({ records, decide }) =>
    decide(() => records.get('photos', photoId)),
  );
  return photo?.addedBy === actor.id ? unrestrictedCaller : caller;
};

/** Stores the file of a photo that a record lists. A repeated upload changes nothing. */
export const uploadPhoto = async (
  { store, photoStore },
  caller,
  input,
  bytes,
) => {
  const { actor } = caller;
  const findPhoto = ({ records, decide }) =>
    decide(() => requireListedPhoto(records, actor, input));

  const lookupCaller = await getLookupCaller(store, caller, input.id);
  const existingPhoto = await store.read(lookupCaller, findPhoto);
  if (existingPhoto.objectKey) return existingPhoto;

  // The files come first, so a row never points at nothing.
  const { full, thumb, width, height } = await preparePhoto(bytes);
  const objectKey = `${actor.orgId}/${randomUUID()}.jpg`;
  await Promise.all([
    photoStore.put(objectKey, full),
    photoStore.put(thumbKeyOf(objectKey), thumb),
  ]);

  return store.transact(caller, async unitOfWork => {
    const { records, now, stage } = unitOfWork;
    const photo = await findPhoto(unitOfWork);
    if (photo.objectKey) return photo;

    const stored = {
      status: 'uploaded',
      objectKey,
      width,
      height,
      uploadedAt: now,
    };
    const photos = [{ ...photo, ...stored }];
    stage(addAuditFields({ save: { photos } }, { records, actor, time: now }));
    return records.get('photos', photo.id);
  });
};
