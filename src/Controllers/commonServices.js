import { Mutex } from 'async-mutex';
import axios from 'axios';

const sleep = (ms, signal) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, signal.aborted ? 0 : ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });

/** Locks for a platform that runs one instance of the app, which is always the leader. */
const createProcessLocks = () => {
  const mutexes = {};
  return {
    runExclusive: (name, operation) =>
      (mutexes[name] ??= new Mutex()).runExclusive(operation),
    runAsLeader: operation => operation(false),
  };
};

/** The services that an entry need not hand in. */
export const commonServices = () => ({
  // Wrapped, so that axios loads with the first request.
  http: { request: config => axios.request(config) },
  clock: { now: () => Date.now(), sleep },
  locks: createProcessLocks(),
  appState: { isInBackground: () => false, getChangeCount: () => 0 },
  reportError: error => console.error(error),
});
