import { useNavigation } from '@react-navigation/native';
import { isRework } from '@tidyround/domain/interventions/interventions';
import { STEP_STATUSES } from '@tidyround/domain/interventions/steps';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { selectClockControl } from '../selectors.js';
import { useSteps } from '../useSteps.js';
import { useSubmitStep } from '../useSubmitStep.js';
import { useClockSwitch } from './ClockSwitch.js';
import { StepConfirmation } from './StepConfirmation.js';

const BUTTON_PROPS = {
  start: { icon: 'play' },
  pause: { icon: 'pause', kind: 'outline' },
  resume: { icon: 'play', kind: 'outline' },
  complete: { icon: 'check' },
  finish: { icon: 'stop' },
  stopClocks: { icon: 'stop' },
};

const SCANNABLE_STEPS = ['start', 'complete', 'finish'];

/**
 * One button per step that the user can take on `intervention`. For a visit
 * that nobody has started, pass `getVisitIntervention(visit)`.
 */
export const WorkActions = ({ intervention, onStarted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitStep = useSubmitStep(intervention);
  const site = useRecord('sites', intervention.siteId);
  const steps = useSteps(intervention);
  const { startsOwnClock, stopsCrewClocks, leadInterruption } =
    useRecordSelector(selectClockControl, intervention, useMe());

  // A sync can replace `intervention` or its steps while a confirmation is open.
  const [confirmation, setConfirmation] = useState(null);
  const isConfirmationValid =
    confirmation?.id === intervention.id && steps.includes(confirmation.step);
  if (confirmation && !isConfirmationValid) setConfirmation(null);

  const takeStep = async (step, precedingWrites) => {
    const isSaved = await submitStep(step, { precedingWrites });
    if (isSaved && step === 'start') onStarted?.(intervention.id);
    return isSaved;
  };
  const clockSwitch = useClockSwitch(writes => takeStep(steps[0], writes));

  const offersScan = step =>
    Boolean(site?.hasCode) && startsOwnClock && SCANNABLE_STEPS.includes(step);
  const openScanner = step => {
    setConfirmation(null);
    const opensWork = step === 'start' && onStarted && { opensWork: true };
    navigation.navigate('Scan', { id: intervention.id, step, ...opensWork });
  };
  const scanButtonProps = {
    icon: 'qrcode-scan',
    title: t('presence.scanToStart'),
    onPress: () => openScanner('start'),
  };

  const needsConfirmation = {
    start: !startsOwnClock,
    pause: stopsCrewClocks,
    finish: leadInterruption?.type === 'stop' || offersScan('finish'),
    complete: true,
    stopClocks: true,
  };
  const pressStep = step => {
    if (step === 'complete' && isRework(intervention)) {
      return navigation.navigate('CompleteRework', { id: intervention.id });
    }
    if (needsConfirmation[step]) {
      return setConfirmation({ step, id: intervention.id });
    }
    const runsOwnClock =
      startsOwnClock && STEP_STATUSES[step] === 'in_progress';
    return runsOwnClock ? clockSwitch.begin() : takeStep(step);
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
            {...(step === 'start' && offersScan(step) && scanButtonProps)}
          />
        ))}
      </Line>
      {clockSwitch.sheet}
      {isConfirmationValid && (
        <StepConfirmation
          intervention={intervention}
          step={confirmation.step}
          replacesLeadStop={leadInterruption?.type === 'stop'}
          onConfirm={() => takeStep(confirmation.step)}
          onScan={
            offersScan(confirmation.step) &&
            (() => openScanner(confirmation.step))
          }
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
