import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { IconButton } from '../../Controls/Button.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { Text, joinLabels } from '../../Controls/Text.js';
import { useCan, useRun } from '../../Hooks/useCommands.js';

/** Runs the DELETE `command` on `record` after a confirmation. It draws nothing without the right. */
export const DeleteButton = ({
  command,
  record,
  name,
  question,
  message,
  doneMessage,
}) => {
  const { t } = useTranslation();
  const run = useRun();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!useCan(command, record)) return null;
  return (
    <>
      <IconButton
        icon="delete-outline"
        tone="muted"
        label={joinLabels(t('closures.delete'), name)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={question}
          message={message}
          tone="bad"
          confirmTitle={t('closures.delete')}
          onConfirm={() => run(command, { id: record.id }, doneMessage)}
          onClose={() => setIsConfirming(false)}
        >
          <Text tone="muted">{name}</Text>
        </ConfirmSheet>
      )}
    </>
  );
};
