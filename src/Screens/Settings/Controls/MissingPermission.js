import { useEffect, useState } from 'react';
import { useServices } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';

/** Warns that the system blocks notifications or exact alarms, and opens its settings. */
export const MissingPermission = () => {
  const { t } = useTranslation();
  const { notifier, openSettings } = useServices();
  const [permission, setPermission] = useState(null);
  useEffect(
    () => notifier?.observeMissingPermission(setPermission),
    [notifier],
  );

  if (!permission) return null;
  return (
    <>
      <Note tone="warning">
        {t(`settings.missingPermission.${permission}`)}
      </Note>
      <Button
        small
        role="link"
        kind="plain"
        icon="cog-outline"
        title={t('photos.openSettings')}
        onPress={
          permission === 'alarms' ? notifier.openAlarmSettings : openSettings
        }
      />
    </>
  );
};
