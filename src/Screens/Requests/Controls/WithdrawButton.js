import { withdrawRequest } from '@tidyround/domain/requests/filing';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';

export const WithdrawButton = ({ request }) => {
  const { t } = useTranslation();
  const run = useRun();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!useCan(withdrawRequest, request) || request.status !== 'open')
    return null;

  const withdraw = async () => {
    const message = t('notices.request.withdrawn.title');
    if (await run(withdrawRequest, { id: request.id }, message)) goBack();
  };
  return (
    <>
      <Button
        small
        kind="plain"
        tone="bad"
        icon="undo-variant"
        title={t('requests.withdraw')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          tone="bad"
          title={t('requests.withdrawQuestion')}
          message={t('requests.withdrawWarning')}
          confirmTitle={t('requests.withdraw')}
          onConfirm={withdraw}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
