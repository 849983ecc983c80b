import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../../Context/Engine.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { stepWrite } from '../stepWrite.js';
import { useSteps } from '../useSteps.js';
import { CompletionSummary } from './CompletionSummary.js';
import { useHandover } from './Handover.js';

const LOOKS = {
  start: { icon: 'play' },
  pause: { icon: 'pause', kind: 'outline' },
  resume: { icon: 'play', kind: 'outline' },
  complete: { icon: 'check' },
  finish: { icon: 'stop' },
};

const DOUBLE_TAP_MS = 400;

// A step puts other buttons under the thumb, which a double tap must not reach.
const useRest = () => {
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  return [isResting, () => setIsResting(true)];
};

/** One row of the user's next steps. `start` is the write for a visit's first start. */
export const WorkActions = ({ intervention, start, onStarted }) => {
  const { t } = useTranslation();
  const { submitAll } = useWorkspace();
  const attempt = useAttempt();
  const steps = useSteps(intervention);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isResting, rest] = useRest();

  const take = async (step, earlierWrites = []) => {
    rest();
    const write = (step === 'start' && start) || stepWrite(intervention, step);
    const isSaved = await attempt(
      () => submitAll([...earlierWrites, write]),
      t(`interventions.taken.${step}`),
    );
    if (isSaved && step === 'start') onStarted?.(intervention.id);
    return isSaved;
  };
  const handover = useHandover(writes => take(steps[0], writes));

  const presses = {
    start: handover.begin,
    resume: handover.begin,
    pause: () => take('pause'),
    finish: () => take('finish'),
    complete: () => setIsConfirming(true),
  };

  if (steps.length === 0) return null;
  return (
    <>
      <Line gap={10} style={styles.row}>
        {steps.map(step => (
          <Button
            key={step}
            fill
            disabled={isResting}
            title={t(`interventions.steps.${step}`)}
            onPress={presses[step]}
            {...LOOKS[step]}
          />
        ))}
      </Line>
      {handover.sheet}
      {isConfirming && (
        <ConfirmSheet
          title={t('interventions.completeQuestion')}
          confirmTitle={t('interventions.completeConfirm')}
          onConfirm={() => take('complete')}
          onClose={() => setIsConfirming(false)}
        >
          <CompletionSummary intervention={intervention} />
        </ConfirmSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Full width both in a card's column and in a footer's row.
  row: { flexGrow: 1, flexShrink: 1 },
});
