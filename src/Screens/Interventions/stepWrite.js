import { changeStatus } from '@tidyround/domain/interventions/status';
import { STEP_STATUSES } from '@tidyround/domain/interventions/steps';

/** A step on an intervention, in the form that `submitAll` takes. */
export const stepWrite = ({ id }, step) => [
  changeStatus,
  { id, status: STEP_STATUSES[step] },
];
