import { useRecordSelector } from '../../Hooks/useRecords.js';
import { selectSteps } from './selectors.js';
import { useWorkContext } from './useWorkContext.js';

/** The steps that the user can take now on an intervention. */
export const useSteps = intervention =>
  useRecordSelector(selectSteps, intervention, useWorkContext());
