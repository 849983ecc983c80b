import { recordsOwnTime } from '@tidyround/domain/interventions/taps';
import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useCooldown } from '../../../Hooks/useCooldown.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { selectMe, selectRecords } from '../../../Redux/selectors.js';
import { stepWrite } from '../stepWrite.js';
import { useSteps } from '../useSteps.js';
import { CompletionSummary } from './CompletionSummary.js';
import { useHandover } from './Handover.js';

const BUTTON_PROPS = {
  start: { icon: 'play' },
  pause: { icon: 'pause', kind: 'outline' },
  resume: { icon: 'play', kind: 'outline' },
  complete: { icon: 'check' },
  finish: { icon: 'stop' },
  stopClocks: { icon: 'stop' },
};

const buildStartWrite = ({ assignment, date }) => [
  startVisit,
  { assignmentId: assignment.id, date },
];

/**
 * One button per step that the user can take on `intervention`. Pass `visit`
 * when the intervention may not be stored yet.
 */
export const WorkActions = ({ intervention, visit, onStarted }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const steps = useSteps(intervention);
  const cooldown = useCooldown();
  const startsOwnClock = useSelector(state =>
    recordsOwnTime(intervention, 'in_progress', {
      records: selectRecords(state),
      actor: selectMe(state),
    }),
  );

  // A sync can replace `intervention` or its steps while a confirmation is open.
  const [confirmation, setConfirmation] = useState(null);
  const requestConfirmation = step =>
    setConfirmation({ step, id: intervention.id });
  const isConfirming = step =>
    confirmation?.step === step &&
    confirmation.id === intervention.id &&
    steps.includes(step);

  const submitStep = async (step, precedingWrites = []) => {
    cooldown.start();
    const write =
      step === 'start' && visit
        ? buildStartWrite(visit)
        : stepWrite(intervention, step);
    const isSaved = await attempt(
      () => submitAll([...precedingWrites, write]),
      t(`interventions.taken.${step}`),
    );
    if (isSaved && step === 'start') onStarted?.(intervention.id);
    return isSaved;
  };
  const handover = useHandover(writes => submitStep(steps[0], writes));

  const pressHandlers = {
    start: startsOwnClock ? handover.begin : () => requestConfirmation('start'),
    resume: startsOwnClock ? handover.begin : () => submitStep('resume'),
    pause: () => submitStep('pause'),
    finish: () => submitStep('finish'),
    stopClocks: () => submitStep('stopClocks'),
    complete: () => requestConfirmation('complete'),
  };

  if (steps.length === 0) return null;
  return (
    <>
      <Line gap={10} style={styles.row}>
        {steps.map(step => (
          <Button
            key={step}
            fill
            kind={startsOwnClock ? 'solid' : 'outline'}
            disabled={cooldown.isActive}
            title={t(`interventions.steps.${step}`)}
            onPress={pressHandlers[step]}
            {...BUTTON_PROPS[step]}
          />
        ))}
      </Line>
      {handover.sheet}
      {isConfirming('start') && (
        <ConfirmSheet
          title={t('interventions.startForCrewQuestion')}
          message={t('interventions.startForCrewHint')}
          confirmTitle={t('interventions.startConfirm')}
          onConfirm={() => submitStep('start')}
          onClose={() => setConfirmation(null)}
        />
      )}
      {isConfirming('complete') && (
        <ConfirmSheet
          title={t('interventions.completeQuestion')}
          confirmTitle={t('interventions.completeConfirm')}
          onConfirm={() => submitStep('complete')}
          onClose={() => setConfirmation(null)}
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
