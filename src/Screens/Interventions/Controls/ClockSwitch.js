import { useNavigation } from '@react-navigation/native';
import {
  isClosed,
  isRework,
} from '@tidyround/domain/interventions/interventions';
import { findRunningIntervention } from '@tidyround/domain/interventions/steps';
import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Column } from '../../../Controls/Layout.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { buildTapWrite } from '../buildTapWrite.js';
import { CompletionSummary } from './CompletionSummary.js';

const ClockSwitchSheet = ({ running, onChoose, onClose }) => {
  const { t } = useTranslation();
  const { account } = useUserSession();
  const navigation = useNavigation();
  const getButtonProps = step => ({
    title: t(`interventions.handover.${step}`),
    onPress: async () => {
      if (step === 'complete' && isRework(running)) {
        navigation.navigate('CompleteRework', { id: running.id });
      } else {
        await onChoose([buildTapWrite(running, step, account.timeZone)]);
      }
      onClose();
    },
  });
  const footer = (
    <Column fill gap={8}>
      <Button kind="outline" icon="pause" {...getButtonProps('pause')} />
      <Button
        icon="check"
        {...getButtonProps(isClosed(running) ? 'finish' : 'complete')}
      />
    </Column>
  );
  return (
    <Sheet
      title={t('interventions.handover.title')}
      footer={footer}
      onClose={onClose}
    >
      <CompletionSummary intervention={running} />
    </Sheet>
  );
};

/**
 * A user has at most one running clock. `begin` calls `onStart` with the writes
 * that stop the current one, which the user chooses in `sheet`.
 */
export const useClockSwitch = onStart => {
  const [promptedId, setPromptedId] = useState(null);
  const running = useRecordSelector(findRunningIntervention, useMe().id);
  const sheet = running?.id === promptedId && (
    <ClockSwitchSheet
      running={running}
      onChoose={onStart}
      onClose={() => setPromptedId(null)}
    />
  );
  return {
    begin: () => (running ? setPromptedId(running.id) : onStart([])),
    sheet,
  };
};
