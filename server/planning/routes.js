import { isManager } from '@tidyround/domain/people/roles';
import { requiredText } from '@tidyround/domain/records/fields';
import { periodFields } from '@tidyround/domain/time/period';
import { z } from 'zod';
import { createJobHandler } from '../workers/jobHandler.js';

const VISITS_JOB = new URL('./visitsJob.js', import.meta.url);
const PUBLIC_HOLIDAYS_JOB = new URL('./publicHolidaysJob.js', import.meta.url);

export const createPlanningRoutes = context => [
  {
    method: 'GET',
    path: '/visits',
    query: periodFields,
    handle: createJobHandler(context, VISITS_JOB),
  },
  {
    method: 'GET',
    path: '/public-holidays',
    allows: isManager,
    query: {
      year: z
        .string()
        .regex(/^20\d\d$/)
        .transform(Number),
      country: requiredText(10).optional(),
      region: requiredText(10).optional(),
    },
    handle: createJobHandler(context, PUBLIC_HOLIDAYS_JOB),
  },
];
