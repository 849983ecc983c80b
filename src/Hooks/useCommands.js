import { isAllowed } from '@tidyround/domain/records/permissions';
import { useSelector } from 'react-redux';
import { useToday } from '../Context/Clock.js';
import { useUserSession } from '../Context/Engine.js';
import { selectMe, selectRecords } from '../Redux/selectors.js';
import { useAttempt } from './useFailure.js';

/** For buttons: `run(command, fields, message)` queues it and says whether that worked. */
export const useRun = () => {
  const { submit } = useUserSession();
  const attempt = useAttempt();
  return (command, fields, message) =>
    attempt(() => submit(command, fields), message);
};

/** Asks the command's own permission rule. */
export const useCan = (command, record, input = {}) => {
  const { timeZone } = useUserSession().account;
  const today = useToday();
  return useSelector(state => {
    const actor = selectMe(state);
    const records = selectRecords(state);
    return Boolean(
      actor &&
      isAllowed(command, { actor, records, record, input, today, timeZone }),
    );
  });
};
