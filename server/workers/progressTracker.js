import { respondWithJob } from './jobHandler.js';

/** Runs jobs whose caller polls another route, handled by `sendProgress`, meanwhile. */
export const createProgressTracker = context => {
  const progressByUser = new Map();
  return {
    respondWithTrackedJob: async (res, job) => {
      const userId = job.input.caller.actor.id;
      const onProgress = progress => progressByUser.set(userId, progress);
      try {
        await respondWithJob(context, res, { ...job, onProgress });
      } finally {
        progressByUser.delete(userId);
      }
    },

    sendProgress: ({ caller }, res) =>
      res.json({ progress: progressByUser.get(caller.actor.id) ?? null }),
  };
};
