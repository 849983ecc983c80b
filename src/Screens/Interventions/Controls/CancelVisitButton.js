import { useTranslation } from '../../../Context/Language.js';
import { DestructiveButton } from '../../../Controls/Sheets/DestructiveButton.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { selectCanCancel } from '../selectors.js';
import { CancelSheet } from './CancelSheet.js';

/** Lets the crew cancel a visit that nobody has started, such as at a locked site. */
export const CancelVisitButton = ({ intervention }) => {
  const { t } = useTranslation();
  const isCancellable = useRecordSelector(
    selectCanCancel,
    intervention,
    useRuleContext(),
  );
  if (!isCancellable || intervention.status !== 'planned') return null;
  return (
    <DestructiveButton
      title={t('interventions.cancel')}
      renderSheet={onClose => (
        <CancelSheet intervention={intervention} onClose={onClose} />
      )}
    />
  );
};
