import { isClosed } from '@tidyround/domain/interventions/interventions';
import { runningInterventionOf } from '@tidyround/domain/interventions/steps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { Button } from '../../../Controls/Button.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { selectMe, selectRecords } from '../../../Redux/selectors.js';
import { stepWrite } from '../stepWrite.js';
import { CompletionSummary } from './CompletionSummary.js';

const HandoverSheet = ({ running, onChoose, onClose }) => {
  const { t } = useTranslation();
  const choice = step => ({
    title: t(`interventions.handover.${step}`),
    onPress: async () => {
      await onChoose([stepWrite(running, step)]);
      onClose();
    },
  });
  return (
    <Sheet title={t('interventions.handover.title')} onClose={onClose}>
      <CompletionSummary intervention={running} />
      <Button kind="outline" icon="pause" {...choice('pause')} />
      <Button
        icon="check"
        {...choice(isClosed(running) ? 'finish' : 'complete')}
      />
    </Sheet>
  );
};

/**
 * Nobody works in two places at once. `begin` calls `start` with the writes to
 * queue first, after asking in `sheet` what becomes of any running work.
 */
export const useHandover = start => {
  const store = useStore();
  const [running, setRunning] = useState(null);

  const begin = () => {
    const state = store.getState();
    const found = runningInterventionOf(
      selectRecords(state),
      selectMe(state).id,
    );
    return found ? setRunning(found) : start([]);
  };
  const sheet = running && (
    <HandoverSheet
      running={running}
      onChoose={start}
      onClose={() => setRunning(null)}
    />
  );
  return { begin, sheet };
};
