import { STEP_STATUSES } from '@tidyround/domain/interventions/steps';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { buildTapWrite } from '../buildTapWrite.js';
import { selectClockControl } from '../selectors.js';
import { useSteps } from '../useSteps.js';
import { useHandover } from './Handover.js';
import { StepConfirmation } from './StepConfirmation.js';

const BUTTON_PROPS = {
  start: { icon: 'play' },
  pause: { icon: 'pause', kind: 'outline' },
  resume: { icon: 'play', kind: 'outline' },
  complete: { icon: 'check' },
  finish: { icon: 'stop' },
  stopClocks: { icon: 'stop' },
};

/**
 * One button per step that the user can take on `intervention`. For a visit
 * that nobody has started, pass `interventionOf(visit)`.
 */
export const WorkActions = ({ intervention, onStarted }) => {
  const { t } = useTranslation();
  const { submitAll, account } = useUserSession();
  const attempt = useAttempt();
  const steps = useSteps(intervention);
  const { startsOwnClock, stopsCrewClocks, leadInterruption } =
    useRecordSelector(selectClockControl, intervention, useMe());

  // A sync can replace `intervention` or its steps while a confirmation is open.
  const [confirmation, setConfirmation] = useState(null);
  const isConfirmationValid =
    confirmation?.id === intervention.id && steps.includes(confirmation.step);
  if (confirmation && !isConfirmationValid) setConfirmation(null);

  const submitStep = async (step, precedingWrites = []) => {
    const isSaved = await attempt(
      () =>
        submitAll([
          ...precedingWrites,
          buildTapWrite(intervention, step, account.timeZone),
        ]),
      t(`interventions.taken.${step}`),
    );
    if (isSaved && step === 'start') onStarted?.(intervention.id);
    return isSaved;
  };
  const handover = useHandover(writes => submitStep(steps[0], writes));

  const needsConfirmation = {
    start: !startsOwnClock,
    pause: stopsCrewClocks,
    finish: leadInterruption?.type === 'stop',
    complete: true,
    stopClocks: true,
  };
  const pressStep = step => {
    if (needsConfirmation[step]) {
      return setConfirmation({ step, id: intervention.id });
    }
    const runsOwnClock =
      startsOwnClock && STEP_STATUSES[step] === 'in_progress';
    return runsOwnClock ? handover.begin() : submitStep(step);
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
            title={t(`interventions.steps.${step}`)}
            onPress={() => pressStep(step)}
            {...BUTTON_PROPS[step]}
          />
        ))}
      </Line>
      {handover.sheet}
      {isConfirmationValid && (
        <StepConfirmation
          intervention={intervention}
          step={confirmation.step}
          onConfirm={() => submitStep(confirmation.step)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Full width both in a card's column and in a footer's row.
  row: { flexGrow: 1, flexShrink: 1 },
});
