import { createServer } from '../createServer.js';
import { startJobs } from '../jobs/schedule.js';
import { listenSettings } from './settings.js';

/** Listens and runs the timed jobs until the process is told to stop. */
export const serve = async services => {
  const { port, host, ...transport } = listenSettings();
  const api = await createServer({ ...transport, ...services });
  const url = await api.listen(port, host);
  const jobs = await startJobs(api.context);

  const stop = async () => {
    await Promise.all([api.close(), jobs.stop()]);
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  return { ...api, url };
};
