import { OWNER_ENTITIES } from '@tidyround/domain/photos/attachments';
import { uuid } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { thumbKeyOf } from './fileSystemPhotoStore.js';
import { preparePhoto } from './prepare.js';

export const uploadFields = {
  id: uuid,
  ownerType: z.enum(Object.keys(OWNER_ENTITIES)),
  ownerId: uuid,
};

const uploadSchema = z.object(uploadFields);

// Runs outside row-level security, because the user who added a photo can lose
// access to its record before the upload, as when a check's agent changes team.
const findPhotoAddedBy = async ({ pool, tables }, actor, input) => {
  const { rows } = await pool.query({
    name: 'find photo added by user',
    text: `select row_to_json(r) as photo from ${tables.get('photos').source}
           where (t.org_id, t.id, t.owner_type, t.owner_id, t.added_by) = ($1, $2, $3, $4, $5)`,
    values: [actor.orgId, input.id, input.ownerType, input.ownerId, actor.id],
  });
  return rows[0]?.photo;
};

/** Says why the caller has no such photo, from the records that they may read. */
const buildUploadRefusal = async (
  { getRecord },
  { id, ownerType, ownerId },
) => {
  if (!(await getRecord(OWNER_ENTITIES[ownerType], ownerId))) {
    return new Refusal('not_found', { fields: { ownerId: 'unknown' } });
  }
  const photo = await getRecord('photos', id);
  const isListed = photo?.ownerId === ownerId && photo.ownerType === ownerType;
  return isListed
    ? new Refusal('forbidden')
    : new Refusal('invalid', { fields: { id: 'not_listed' } });
};

const requireOwnPhoto = async (context, caller, input) => {
  const photo = await findPhotoAddedBy(context, caller.actor, input);
  if (photo) return photo;
  throw await context.store.read(caller, reader =>
    buildUploadRefusal(reader, input),
  );
};

/** Refuses an upload before its file is read, if all its `fields` came before the file. */
export const checkUploadFields = async (context, caller, fields) => {
  const { success, data: input } = uploadSchema.safeParse(fields);
  if (success) await requireOwnPhoto(context, caller, input);
};

/** Stores the file of a photo that a record lists. A repeated upload changes nothing. */
export const uploadPhoto = async (
  context,
  { caller, body: input, file },
  signal,
) => {
  const { store, photoStore } = context;
  const { orgId } = caller.actor;
  const listedPhoto = await requireOwnPhoto(context, caller, input);
  if (listedPhoto.objectKey) return listedPhoto;

  // The files are stored first, so that a row never refers to a missing file.
  const { full, thumb, width, height } = await preparePhoto(file.buffer, {
    orgId,
    signal,
  });
  const objectKey = `${orgId}/${randomUUID()}.jpg`;
  await Promise.all([
    photoStore.put(objectKey, full),
    photoStore.put(thumbKeyOf(objectKey), thumb),
  ]);

  return store.transact(caller, async ({ now, getRecord, saveRecord }) => {
    // Another request may have withdrawn or uploaded the photo meanwhile.
    const photo = await getRecord('photos', input.id);
    if (photo?.ownerId !== input.ownerId || photo.addedBy !== caller.actor.id) {
      throw new Refusal('invalid', { fields: { id: 'not_listed' } });
    }
    if (photo.objectKey) return photo;
    return saveRecord('photos', {
      ...photo,
      status: 'uploaded',
      objectKey,
      width,
      height,
      uploadedAt: now,
    });
  });
};
