import { PHOTO_LIMIT } from '@tidyround/domain/photos/attachments';
import { useState } from 'react';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { Button } from '../Button.js';
import { Field, useField, useParentForm } from '../Forms/Field.js';
import { Line } from '../Layout.js';
import { Note } from '../Note.js';
import { SettingsLink } from '../SettingsLink.js';
import { PhotoGrid } from './PhotoGrid.js';

const toArray = value =>
  Array.isArray(value) ? value : [value].filter(Boolean);

/** Edits an array of up to `maxCount` photo ids, or one id if the value is not an array. */
export const PhotoField = ({ name = 'photoIds', maxCount = PHOTO_LIMIT }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { photos } = useUserSession();
  const { getValues, pendingUpdates, pickerResults } = useParentForm();
  const attempt = useAttempt();
  const field = useField(name);
  const [errorCode, setErrorCode] = useState(null);
  const [resizingCount, setResizingCount] = useState(0);

  const limit = Array.isArray(field.value) ? maxCount : 1;
  const ids = toArray(field.value);
  const remainingCount = limit - ids.length - resizingCount;
  const setIds = next => field.onChange(limit === 1 ? (next[0] ?? null) : next);

  const pickPhotos = async (source, onSelect) => {
    // Writes the draft, because the OS may kill the app while the camera is open.
    setIds(ids);
    const result = await services.photos
      .pick({ source, limit: remainingCount, newId: services.newId, onSelect })
      .finally(() => setResizingCount(0));
    setIds([...toArray(getValues(name)), ...result.ids]);
    setErrorCode(result.problem);
  };

  const addPhotos = source => {
    if (remainingCount <= 0) return setErrorCode('too_many');
    const update = attempt(() =>
      pickPhotos(source, selectedCount => {
        setResizingCount(Math.min(selectedCount, remainingCount));
        // Resizing can take seconds, and a save must not omit these photos.
        pendingUpdates.push(update);
      }),
    );
    pickerResults.push(update);
    return update;
  };

  const removePhoto = id => {
    setIds(ids.filter(other => other !== id));
    setErrorCode(null);
    return attempt(() => photos.abandon(id));
  };

  return (
    <Field
      field={field}
      icon="camera-outline"
      label={t(`fieldNames.${name}`)}
      aside={`${ids.length} / ${limit}`}
    >
      <PhotoGrid
        ids={ids}
        placeholderCount={resizingCount}
        onRemove={removePhoto}
      />
      <Line>
        <Button
          small
          fill
          icon="camera"
          title={t('photos.take')}
          onPress={() => addPhotos('camera')}
        />
        <Button
          small
          fill
          kind="outline"
          icon="image-multiple-outline"
          title={t('photos.gallery')}
          onPress={() => addPhotos('gallery')}
        />
      </Line>
      {errorCode && (
        <Note tone="warning">
          {t(`photos.problems.${errorCode}`, { count: limit })}
        </Note>
      )}
      {errorCode === 'denied' && <SettingsLink />}
    </Field>
  );
};
