import { useCallback } from 'react';
import { z } from 'zod';
import { useUserSession } from '../../Context/Engine.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';

const previewAnswer = z.looseObject({ totals: z.looseObject({}) });

const ENTITIES = [
  'assignments',
  'interventions',
  'quality-checks',
  'reports',
  'requests',
];

/** A site's visit `totals` for a period, and the records that its client's report could hold. */
export const useClientReport = (siteId, { from, to }) => {
  const { api } = useUserSession();
  const load = useCallback(
    () =>
      api({
        path: `/sites/${siteId}/client-report`,
        params: { from, to },
        answer: previewAnswer,
      }),
    [api, siteId, from, to],
  );
  return useRemoteQuery(load, ENTITIES);
};
