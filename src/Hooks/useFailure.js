import { Refusal, wordRefusal } from '@tidyround/domain/records/refusal';
import { NetworkFault } from '../API/client.js';
import { useServices } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { toast } from '../Controls/Toasts.js';

/** Gives the sentence for any error, and reports those that nobody expected. */
export const useWordFailure = () => {
  const { t } = useTranslation();
  const { reportError } = useServices();
  return error => {
    if (error instanceof Refusal || error instanceof NetworkFault)
      return wordRefusal(t, error);
    reportError(error);
    return t('refusals.device_failed');
  };
};

/** `attempt(work, message)` toasts the message or the failure, and says whether it worked. */
export const useAttempt = () => {
  const wordFailure = useWordFailure();
  return async (work, message) => {
    try {
      await work();
      if (message) toast(message);
      return true;
    } catch (error) {
      toast(wordFailure(error), 'bad');
      return false;
    }
  };
};
