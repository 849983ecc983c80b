import { z } from 'zod';
import { useApiQuery } from '../../Hooks/useApiQuery.js';

const previewAnswer = z.looseObject({ totals: z.looseObject({}) });

const ENTITIES = [
  'assignments',
  'interventions',
  'quality-checks',
  'reports',
  'requests',
];

/** A site's visit `totals` for a period, and the records that its client's report could hold. */
export const useClientReport = (siteId, { from, to }) =>
  useApiQuery({
    path: `/sites/${siteId}/client-report`,
    params: { from, to },
    answer: previewAnswer,
    entities: ENTITIES,
  });
