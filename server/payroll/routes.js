import { isManager } from '@tidyround/domain/people/roles';
import { uuid } from '@tidyround/domain/records/fields';
import { monthField } from '@tidyround/domain/time/months';
import { z } from 'zod';
import { SPREADSHEET_FORMATS } from '../documents/spreadsheet.js';
import { createJobHandler } from '../workers/jobHandler.js';

const PAYROLL_JOB = new URL('./payrollJob.js', import.meta.url);
const TIMESHEETS_JOB = new URL('./timesheetsJob.js', import.meta.url);
const MARGINS_JOB = new URL('./marginsJob.js', import.meta.url);

export const createPayrollRoutes = context => [
  {
    method: 'GET',
    path: '/payroll',
    query: {
      month: monthField,
      userId: uuid.optional(),
      format: z.enum(SPREADSHEET_FORMATS).optional(),
      by: z.enum(['person', 'week']).optional(),
    },
    handle: createJobHandler(context, PAYROLL_JOB),
  },
  {
    method: 'GET',
    path: '/timesheets',
    query: { month: monthField, userId: uuid.optional() },
    handle: createJobHandler(context, TIMESHEETS_JOB),
  },
  {
    method: 'GET',
    path: '/margins',
    allows: isManager,
    query: { month: monthField, siteId: uuid.optional() },
    handle: createJobHandler(context, MARGINS_JOB),
  },
];
