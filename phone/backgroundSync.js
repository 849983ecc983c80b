import BackgroundFetch from 'react-native-background-fetch';
import { waitForState } from '../src/Redux/listeners.js';
import { selectOutbox } from '../src/Redux/selectors.js';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

const hasNothingToUpload = state =>
  !state.sync.isReachable || selectOutbox(state).waitingPhotos.length === 0;

const waitForUploads = ({ store, signal }) =>
  new Promise(resolve => {
    signal.addEventListener('abort', resolve);
    waitForState(store, hasNothingToUpload).then(resolve);
  });

/** Lends the engine whatever time the system gives an app that is not in front. */
export const syncInBackground = engine => {
  const { notifier, reportError } = engine.services;

  const sync = async () => {
    await engine.start();
    await Promise.all(
      engine.listUserSessions().map(({ syncNow }) => syncNow()),
    );
    await notifier.restoreReminders();
    await engine.deliverFieldWork();
    await Promise.all(engine.listUserSessions().map(waitForUploads));
    await notifier.settled();
  };

  const finish = taskId => BackgroundFetch.finish(taskId);

  const run = async taskId => {
    await sync().catch(reportError);
    finish(taskId);
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {
    // The user has switched background refresh off, as they may.
  });
};
