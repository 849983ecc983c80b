import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useUserSession } from '../../../Context/Engine.js';
import { selectRecords } from '../../../Redux/selectors.js';

/** Returns a stable function that reads the planning rules' context, for event handlers. */
export const useGetPlanContext = () => {
  const store = useStore();
  const {
    now: getNow,
    account: { timeZone },
  } = useUserSession();
  return useCallback(
    () => ({
      records: selectRecords(store.getState()),
      now: getNow(),
      timeZone,
    }),
    [store, getNow, timeZone],
  );
};
