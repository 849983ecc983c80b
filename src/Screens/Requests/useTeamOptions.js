import { leads } from '@tidyround/domain/people/roles';
import { useMemo } from 'react';
import { optionsOf } from '../../Controls/Forms/options.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';

/** The other people whom this user leads, as a picker's options. */
export const useTeamOptions = () => {
  const records = useRecords();
  const me = useMe();
  return useMemo(
    () =>
      optionsOf(
        records
          .all('users')
          .filter(({ id }) => id !== me.id && leads(records, me, id)),
        { subtitleOf: ({ teamId }) => records.get('teams', teamId)?.name },
      ),
    [records, me],
  );
};
