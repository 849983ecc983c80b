import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { buildTapWrite } from './buildTapWrite.js';

/** Returns `submitStep(step, { precedingWrites, fields })`, which resolves with whether it was saved. */
export const useSubmitStep = intervention => {
  const { t } = useTranslation();
  const { submitAll, account } = useUserSession();
  const attempt = useAttempt();

  return (step, { precedingWrites = [], fields } = {}) => {
    const [command, tapFields] = buildTapWrite(
      intervention,
      step,
      account.timeZone,
    );
    return attempt(
      () =>
        submitAll([...precedingWrites, [command, { ...tapFields, ...fields }]]),
      t(`interventions.taken.${step}`),
    );
  };
};
