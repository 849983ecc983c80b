import { isAllowed } from '@tidyround/domain/records/permissions';
import { useToday } from '../Context/Clock.js';
import { useUserSession } from '../Context/Engine.js';
import { useAttempt } from './useFailure.js';
import { useMe, useRecordSelector } from './useRecords.js';

/** For buttons: `run(command, fields, message)` queues it and says whether that worked. */
export const useRun = () => {
  const { submit } = useUserSession();
  const attempt = useAttempt();
  return (command, fields, message) =>
    attempt(() => submit(command, fields), message);
};

const selectIsAllowed = (records, command, input, context) =>
  Boolean(context.actor && isAllowed(command, { ...context, records, input }));

/** Asks the command's own permission rule. */
export const useCan = (command, record, input = {}) =>
  useRecordSelector(selectIsAllowed, command, input, {
    record,
    actor: useMe(),
    today: useToday(),
    timeZone: useUserSession().account.timeZone,
  });
