import { useMemo } from 'react';
import { optionsOf } from '../../Controls/Forms/options.js';
import { useLedPeople } from '../../Hooks/useLedPeople.js';
import { useLookup, useMe } from '../../Hooks/useRecords.js';

/** The other people whom this user leads, as a picker's options. */
export const useTeamOptions = () => {
  const getTeam = useLookup('teams');
  const people = useLedPeople();
  const me = useMe();
  return useMemo(
    () =>
      optionsOf(
        people.filter(({ id }) => id !== me.id),
        { subtitleOf: ({ teamId }) => getTeam(teamId)?.name },
      ),
    [people, getTeam, me],
  );
};
