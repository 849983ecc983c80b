import { uuid } from '@tidyround/domain/records/fields';
import { periodFields } from '@tidyround/domain/time/period';
import { z } from 'zod';
import { SPREADSHEET_FORMATS } from '../documents/spreadsheet.js';
import { createJobHandler } from '../workers/jobHandler.js';

const HOURS_JOB = new URL('./hoursJob.js', import.meta.url);

export const createHoursRoutes = context => [
  {
    method: 'GET',
    path: '/hours',
    query: {
      ...periodFields,
      userId: uuid.optional(),
      siteId: uuid.optional(),
      teamId: uuid.optional(),
      format: z.enum(SPREADSHEET_FORMATS).optional(),
    },
    handle: createJobHandler(context, HOURS_JOB),
  },
];
