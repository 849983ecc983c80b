import { voidCheck } from '@tidyround/domain/quality/checks';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';

export const VoidButton = ({ check: { id } }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        small
        kind="plain"
        tone="bad"
        icon="cancel"
        title={t('quality.void')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          command={voidCheck}
          fields={{ id, voided: true }}
          name="voidReason"
          title={t('quality.voidQuestion')}
          message={t('quality.voidWarning')}
          presets={Object.values(
            t('quality.voidPresets', { returnObjects: true }),
          )}
          confirmTitle={t('quality.void')}
          savedMessage={t('notices.quality.voided.title')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
