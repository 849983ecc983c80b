import { isManager } from '@tidyround/domain/people/roles';
import { createProgressTracker } from '../workers/progressTracker.js';

const EXPORT_JOB = new URL('./exportJob.js', import.meta.url);

export const createExportRoutes = context => {
  const { respondWithTrackedJob, sendProgress } =
    createProgressTracker(context);
  const sendExport = ({ caller }, res) =>
    respondWithTrackedJob(res, { url: EXPORT_JOB, input: { caller } });

  return [
    { method: 'GET', path: '/export', allows: isManager, handle: sendExport },
    {
      method: 'GET',
      path: '/export/progress',
      allows: isManager,
      handle: sendProgress,
    },
  ];
};
