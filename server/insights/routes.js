import { isLead } from '@tidyround/domain/people/roles';
import { requiredText, uuid } from '@tidyround/domain/records/fields';
import { periodFields } from '@tidyround/domain/time/period';
import { z } from 'zod';
import { createJobHandler } from '../workers/jobHandler.js';

const FIGURE_RECORDS_JOB = new URL('./figureRecordsJob.js', import.meta.url);
const INSIGHTS_JOB = new URL('./insightsJob.js', import.meta.url);
const SITE_HISTORY_JOB = new URL('./siteHistoryJob.js', import.meta.url);

export const createInsightRoutes = context => [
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
    path: '/insights/records',
    allows: isLead,
    query: {
      ...periodFields,
      kind: z
        .enum(['visits', 'checks', 'orders', 'requests'])
        .default('visits'),
      teamId: uuid.optional(),
      siteId: uuid.optional(),
      userId: uuid.optional(),
      label: requiredText(200).optional(),
    },
    handle: createJobHandler(context, FIGURE_RECORDS_JOB),
  },
  {
    method: 'GET',
    path: '/sites/:id/history',
    allows: isLead,
    query: { ...periodFields, teamId: uuid.optional() },
    handle: createJobHandler(context, SITE_HISTORY_JOB),
  },
];
