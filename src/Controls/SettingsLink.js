import { useState } from 'react';
import { useServices } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { Button } from './Button.js';
import { Sheet } from './Sheets/Sheet.js';
import { Text } from './Text.js';

// A web page may not open the browser's settings, so there the link shows the way.
export const SettingsLink = () => {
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
