import { PHOTO_LIMIT } from '@tidyround/domain/photos/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useWorkspace } from '../../Context/Engine.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { Button } from '../Button.js';
import { Field, useField, useParentForm } from '../Forms/Field.js';
import { Line } from '../Layout.js';
import { Note } from '../Note.js';
import { Sheet } from '../Sheets/Sheet.js';
import { Text } from '../Text.js';
import { PhotoGrid } from './PhotoGrid.js';

// A web page may not open the browser's settings, so there the link shows the way.
const SettingsLink = () => {
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);
  const { openSettings = () => setShowsSteps(true) } = useServices();
  return (
    <>
      <Button
        small
        role="link"
        kind="plain"
        icon="cog-outline"
        title={t('photos.openSettings')}
        onPress={openSettings}
      />
      {showsSteps && (
        <Sheet
          title={t('photos.openSettings')}
          onClose={() => setShowsSteps(false)}
        >
          <Text>{t('photos.browserSteps')}</Text>
        </Sheet>
      )}
    </>
  );
};

const listOf = value =>
  Array.isArray(value) ? value : [value].filter(Boolean);

/** Holds a list of up to 10 photo ids, or a single id when its value is no list. */
export const PhotoField = ({ name = 'photoIds' }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { photos } = useWorkspace();
  const { getValues } = useParentForm();
  const attempt = useAttempt();
  const field = useField(name);
  const [problem, setProblem] = useState(null);

  const limit = Array.isArray(field.value) ? PHOTO_LIMIT : 1;
  const ids = listOf(field.value);
  const change = next => field.onChange(limit === 1 ? (next[0] ?? null) : next);

  const add = async source => {
    const room = limit - ids.length;
    if (room <= 0) return setProblem('too_many');
    // Saves the draft: the system may end the app behind the camera.
    change(ids);
    const picked = await services.photos.pick({
      source,
      limit: room,
      newId: services.newId,
    });
    change([...listOf(getValues(name)), ...picked.ids]);
    return setProblem(picked.problem);
  };

  const remove = id => {
    change(ids.filter(other => other !== id));
    setProblem(null);
    return attempt(() => photos.abandon(id));
  };

  return (
    <Field
      field={field}
      icon="camera-outline"
      label={t(`fieldNames.${name}`)}
      aside={`${ids.length} / ${limit}`}
    >
      <PhotoGrid ids={ids} onRemove={remove} />
      <Line>
        <Button
          small
          fill
          icon="camera"
          title={t('photos.take')}
          onPress={() => attempt(() => add('camera'))}
        />
        <Button
          small
          fill
          kind="outline"
          icon="image-multiple-outline"
          title={t('photos.gallery')}
          onPress={() => attempt(() => add('gallery'))}
        />
      </Line>
      {problem && (
        <Note tone="warning">
          {t(`photos.problems.${problem}`, { count: limit })}
        </Note>
      )}
      {problem === 'denied' && <SettingsLink />}
    </Field>
  );
};
