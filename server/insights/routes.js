import { isLead } from '@tidyround/domain/people/roles';
import { uuid } from '@tidyround/domain/records/fields';
import { periodFields } from '@tidyround/domain/time/period';
import { createJobHandler } from '../workers/jobHandler.js';

const INSIGHTS_JOB = new URL('./insightsJob.js', import.meta.url);
const SITE_HISTORY_JOB = new URL('./siteHistoryJob.js', import.meta.url);
const SITE_PDF_JOB = new URL('./sitePdfJob.js', import.meta.url);

export const insightRoutes = context => [
  {
    method: 'GET',
    path: '/insights',
    allows: isLead,
    query: {
      ...periodFields,
      teamId: uuid.optional(),
      siteId: uuid.optional(),
    },
    handle: createJobHandler(context, INSIGHTS_JOB),
  },
  {
    method: 'GET',
    path: '/sites/:id/history',
    allows: isLead,
    query: periodFields,
    handle: createJobHandler(context, SITE_HISTORY_JOB),
  },
  {
    method: 'GET',
    path: '/sites/:id/pdf',
    allows: isLead,
    query: periodFields,
    handle: createJobHandler(context, SITE_PDF_JOB),
  },
];
