import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectCanCancel } from '../selectors.js';
import { useWorkContext } from '../useWorkContext.js';
import { CancelSheet } from './CancelSheet.js';

/** Lets the crew cancel a visit that nobody has started, such as at a locked site. */
export const CancelVisitButton = ({ intervention }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCancellable = useRecordSelector(
    selectCanCancel,
    intervention,
    useWorkContext(),
  );
  if (!isCancellable || intervention.status !== 'planned') return null;
  return (
    <>
      <Button
        small
        kind="plain"
        tone="bad"
        icon="cancel"
        title={t('interventions.cancel')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CancelSheet
          intervention={intervention}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
