import { getEntity } from '@tidyround/domain/commands/registry';
import { isInEveryWindow, windowStart } from '@tidyround/domain/records/window';
import { useCallback } from 'react';
import { useToday } from '../Context/Clock.js';
import { useUserSession } from '../Context/Engine.js';
import { useMe } from './useRecords.js';
import { useRemoteQuery } from './useRemoteQuery.js';

/** Reads from the server the part of a span of dates that is older than the device's window. */
export const useHistoryRange = (entity, from, to) => {
  const { history } = useUserSession();
  const { role } = useMe();
  const today = useToday();
  // `getEntity` loads every command's schema, which Home's recent dates do not need.
  const firstHeld = isInEveryWindow(from, today)
    ? from
    : windowStart(getEntity(entity), role, today);
  const last = to < firstHeld ? to : firstHeld;
  const load = useCallback(
    () => history.fetchList(entity, { from, to: last }),
    [history, entity, from, last],
  );
  return useRemoteQuery(from < firstHeld && load);
};
