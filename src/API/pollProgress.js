import { z } from 'zod';

const POLL_INTERVAL_MS = 500;

const progressAnswer = z.object({ progress: z.looseObject({}).nullable() });

/**
 * Returns the result of `sendRequest(reportProgress)`, and meanwhile polls `path`
 * for the job's progress. `onProgress` is never called after that result.
 */
export const pollProgress = async ({ api, path, onProgress }, sendRequest) => {
  let isRunning = true;
  const reportProgress = progress => {
    if (isRunning && progress) onProgress(progress);
  };
  const timer = setInterval(async () => {
    // The request itself reports a lost connection.
    const response = await api({ path, answer: progressAnswer }).catch(
      () => ({}),
    );
    reportProgress(response.progress);
  }, POLL_INTERVAL_MS);

  try {
    return await sendRequest(reportProgress);
  } finally {
    isRunning = false;
    clearInterval(timer);
  }
};
