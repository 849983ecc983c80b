import { Refusal } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { createCloseSignal } from '../http/closeSignal.js';
import { ignoreFields } from '../http/requestBody.js';
import { findPhotoFile } from './findPhotoFile.js';
import { checkUploadFields, uploadFields, uploadPhoto } from './upload.js';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

export const createPhotoRoutes = context => {
  const { store, photoStore, tables, log } = context;

  const receivePhoto = async (input, res) => {
    res
      .status(201)
      .json(await uploadPhoto(context, input, createCloseSignal(res)));
  };

  const downloadPhoto = async ({ caller, params, query }, res) => {
    const photo = await store.read(caller, ({ getRecord }) =>
      getRecord('photos', params.id),
    );
    if (!photo?.objectKey) throw new Refusal('not_found');

    const bytes = await findPhotoFile(photoStore, photo.objectKey, query.size);
    if (!bytes) {
      log.warn({ objectKey: photo.objectKey }, 'photo file is missing');
      throw new Refusal('not_found');
    }
    res.type('jpeg').send(bytes);
  };

  // The server sets every field of a photo that is not in `uploadFields`.
  const photoFields = ignoreFields([...tables.get('photos').recordFields]);
  return [
    {
      method: 'POST',
      path: '/photos',
      body: { ...photoFields, ...uploadFields },
      maxFileBytes: MAX_FILE_BYTES,
      checkBeforeFile: (caller, fields) =>
        checkUploadFields(context, caller, fields),
      handle: receivePhoto,
    },
    {
      method: 'GET',
      path: '/photos/:id/file',
      query: { size: z.enum(['full', 'thumb']).optional() },
      handle: downloadPhoto,
    },
  ];
};
