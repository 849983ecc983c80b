import { Logger, run } from 'graphile-worker';
import { accountLogFlush } from '../auth/accountLog.js';
import { dueFollowUps } from './dueFollowUps.js';
import { expiredAnnouncements } from './expiredAnnouncements.js';
import { forgottenClocks } from './forgottenClocks.js';
import { housekeeping } from './housekeeping.js';
import { instructionReaders } from './instructionReaders.js';
import { leavers } from './leavers.js';
import { missingStarts } from './missingStarts.js';

/** Each job is `{ name, cron, run(context) }`, and is safe to run twice. */
const JOBS = [
  dueFollowUps,
  missingStarts,
  forgottenClocks,
  instructionReaders,
  expiredAnnouncements,
  leavers,
  housekeeping,
  accountLogFlush,
];

/** Runs the timed jobs. However many servers call this, one takes each run. */
export const startJobs = (context, jobs = JOBS) =>
  run({
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
    crontab: jobs.map(({ name, cron }) => `${cron} ${name} ?max=3`).join('\n'),
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, () => job.run(context)]),
    ),
  });
