import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { selectSteps } from './selectors.js';

/** The steps that the user can take now on an intervention. */
export const useSteps = intervention =>
  useRecordSelector(selectSteps, intervention, useRuleContext());
