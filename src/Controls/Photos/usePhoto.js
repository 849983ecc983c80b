import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';

/** 'waiting', 'failed', 'missing' or 'uploaded'; undefined while it is only in a form. */
export const usePhotoState = id => {
  const queued = useSelector(
    state => state.outbox.photos.find(photo => photo.id === id)?.state,
  );
  const status = useRecord('photos', id)?.status;
  if (status === 'uploaded') return status;
  return queued ?? (status && 'waiting');
};

/** `{ uri, error }` for the photo, which is looked for again once its upload has arrived. */
export const usePhotoUri = (id, size) => {
  const { photos } = useUserSession();
  const objectKey = useRecord('photos', id)?.objectKey;
  const load = useCallback(
    async () => ({ uri: await photos.uriOf(id, size), objectKey }),
    [photos, id, size, objectKey],
  );
  const { data, error } = useRemoteQuery(load);
  return { uri: data?.uri, error };
};
