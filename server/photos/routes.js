import { parse } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { Router } from 'express';
import { z } from 'zod';
import { receiveFile } from '../http/receiveFile.js';
import { thumbKeyOf } from './folderStore.js';
import { uploadPhoto } from './upload.js';

const MOST_BYTES = 15 * 1024 * 1024;

const querySchema = z.object({ size: z.enum(['full', 'thumb']).optional() });

export const photoRoutes = context => {
  const { store, photoStore } = context;

  const upload = async ({ caller, body, file }, res) => {
    res.status(201).json(await uploadPhoto(context, caller, body, file.buffer));
  };

  const downloadPhoto = async ({ caller, params, query }, res) => {
    const { size } = parse(querySchema, query);
    const photo = await store.read(caller, ({ records, decide }) =>
      decide(() => records.get('photos', params.id.toLowerCase())),
    );
    if (!photo?.objectKey) throw new Refusal('not_found');

    const key =
      size === 'thumb' ? thumbKeyOf(photo.objectKey) : photo.objectKey;
    res.type('jpeg').send(await photoStore.get(key));
  };

  return Router()
    .post('/photos', receiveFile(MOST_BYTES), upload)
    .get('/photos/:id/file', downloadPhoto);
};
