import { voidCheck } from '@tidyround/domain/quality/checks';
import { useTranslation } from '../../../Context/Language.js';
import { DestructiveButton } from '../../../Controls/Sheets/DestructiveButton.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';

export const VoidButton = ({ check: { id } }) => {
  const { t } = useTranslation();
  return (
    <DestructiveButton
      title={t('quality.void')}
      renderSheet={onClose => (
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
          onClose={onClose}
        />
      )}
    />
  );
};
