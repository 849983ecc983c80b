import { useMemo } from 'react';
import { useLedPeople } from './useLedPeople.js';
import { useMe } from './useRecords.js';

/** The user, and the people whom they lead. */
export const useReachedPeople = () => {
  const me = useMe();
  const led = useLedPeople();
  return useMemo(() => [...new Set([me, ...led])], [me, led]);
};
