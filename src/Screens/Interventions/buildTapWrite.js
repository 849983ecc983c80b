import {
  STEP_STATUSES,
  buildStepWrite,
} from '@tidyround/domain/interventions/steps';

/**
 * Returns the `[command, fields]` of `step`. Finishing one's time on cancelled work
 * repeats the cancellation, because a tap for 'done' would count as a completion.
 */
export const buildTapWrite = (intervention, step, timeZone) => {
  const { outcome, cancelReason } = intervention;
  return step === 'finish' && outcome === 'cancelled' && cancelReason
    ? buildStepWrite(intervention, 'cancelled', { timeZone }, { cancelReason })
    : buildStepWrite(intervention, STEP_STATUSES[step], { timeZone });
};
