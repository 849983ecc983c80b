import { periodFields } from '@tidyround/domain/time/period';
import { createJobHandler } from '../workers/jobHandler.js';

const VISITS_JOB = new URL('./visitsJob.js', import.meta.url);

export const planningRoutes = context => [
  {
    method: 'GET',
    path: '/visits',
    query: periodFields,
    handle: createJobHandler(context, VISITS_JOB),
  },
];
