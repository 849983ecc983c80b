import { useLedPeople } from '../../Hooks/useLedPeople.js';
import { useMemo } from 'react';
import { optionsOf } from '../../Controls/Forms/options.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';

/** The other people whom this user leads, as a picker's options. */
export const useTeamOptions = () => {
  const records = useRecords();
  const people = useLedPeople();
  const me = useMe();
  return useMemo(
    () =>
      optionsOf(
        people.filter(({ id }) => id !== me.id),
        { subtitleOf: ({ teamId }) => records.get('teams', teamId)?.name },
      ),
    [people, records, me],
  );
};
