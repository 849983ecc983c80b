import { Refusal } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { ignoreFields } from '../http/requestBody.js';
import { thumbKeyOf } from './folderStore.js';
import { checkUploadFields, uploadFields, uploadPhoto } from './upload.js';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;

export const photoRoutes = context => {
  const { store, photoStore, tables } = context;

  const upload = async ({ caller, body, file }, res) => {
    res.status(201).json(await uploadPhoto(context, caller, body, file.buffer));
  };

  const downloadPhoto = async ({ caller, params, query }, res) => {
    const photo = await store.read(caller, ({ getRecord }) =>
      getRecord('photos', params.id),
    );
    if (!photo?.objectKey) throw new Refusal('not_found');

    const key =
      query.size === 'thumb' ? thumbKeyOf(photo.objectKey) : photo.objectKey;
    res.type('jpeg').send(await photoStore.get(key));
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
      handle: upload,
    },
    {
      method: 'GET',
      path: '/photos/:id/file',
      query: { size: z.enum(['full', 'thumb']).optional() },
      handle: downloadPhoto,
    },
  ];
};
