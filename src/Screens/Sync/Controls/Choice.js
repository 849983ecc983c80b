import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useAttempt } from '../../../Hooks/useFailure.js';

/** One of a card's buttons. They share a line, and wrap when their words are long. */
export const Choice = ({ onPress, ...button }) => {
  const attempt = useAttempt();
  return (
    <Button
      small
      style={{ flexGrow: 1 }}
      onPress={() => attempt(onPress)}
      {...button}
    />
  );
};

export const DiscardChoice = ({ question, onDiscard }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Choice
        kind="outline"
        tone="bad"
        title={t('common.discard')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          tone="bad"
          title={question}
          message={t('sync.discardWarning')}
          confirmTitle={t('sync.discardForGood')}
          onConfirm={() => attempt(onDiscard, t('sync.discarded'))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
