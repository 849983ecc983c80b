import { withdrawRequest } from '@tidyround/domain/requests/filing';
import { useTranslation } from '../../../Context/Language.js';
import { DestructiveButton } from '../../../Controls/Sheets/DestructiveButton.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';

export const WithdrawButton = ({ request }) => {
  const { t } = useTranslation();
  const run = useRun();
  const goBack = useGoBack();
  if (!useCan(withdrawRequest, request) || request.status !== 'open')
    return null;

  const handleConfirm = async () => {
    const message = t('notices.request.withdrawn.title');
    if (await run(withdrawRequest, { id: request.id }, message)) goBack();
  };
  return (
    <DestructiveButton
      icon="undo-variant"
      title={t('requests.withdraw')}
      renderSheet={onClose => (
        <ConfirmSheet
          tone="bad"
          title={t('requests.withdrawQuestion')}
          message={t('requests.withdrawWarning')}
          confirmTitle={t('requests.withdraw')}
          onConfirm={handleConfirm}
          onClose={onClose}
        />
      )}
    />
  );
};
