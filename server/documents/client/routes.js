import { isLead, isManager } from '@tidyround/domain/people/roles';
import { monthField } from '@tidyround/domain/time/months';
import { periodFields } from '@tidyround/domain/time/period';
import { createJobHandler } from '../../workers/jobHandler.js';
import { createProgressTracker } from '../../workers/progressTracker.js';

const PREVIEW_JOB = new URL('./previewJob.js', import.meta.url);
const SITE_PDF_JOB = new URL('./sitePdfJob.js', import.meta.url);
const VISIT_PDF_JOB = new URL('./visitPdfJob.js', import.meta.url);
const COMPLAINT_PDF_JOB = new URL('./complaintPdfJob.js', import.meta.url);
const MONTH_ZIP_JOB = new URL('./monthZipJob.js', import.meta.url);

export const createClientDocumentRoutes = context => {
  const { respondWithTrackedJob, sendProgress } =
    createProgressTracker(context);
  return [
    {
      method: 'GET',
      path: '/sites/:id/client-report',
      allows: isLead,
      query: periodFields,
      handle: createJobHandler(context, PREVIEW_JOB),
    },
    {
      method: 'GET',
      path: '/sites/:id/pdf',
      allows: isLead,
      query: periodFields,
      handle: createJobHandler(context, SITE_PDF_JOB),
    },
    {
      method: 'GET',
      path: '/interventions/:id/pdf',
      allows: isLead,
      handle: createJobHandler(context, VISIT_PDF_JOB),
    },
    {
      method: 'GET',
      path: '/requests/:id/pdf',
      allows: isLead,
      handle: createJobHandler(context, COMPLAINT_PDF_JOB),
    },
    {
      method: 'GET',
      path: '/client-reports',
      allows: isManager,
      query: { month: monthField },
      handle: ({ caller, query }, res) =>
        respondWithTrackedJob(res, {
          url: MONTH_ZIP_JOB,
          input: { caller, query },
        }),
    },
    {
      method: 'GET',
      path: '/client-reports/progress',
      allows: isManager,
      handle: sendProgress,
    },
  ];
};
