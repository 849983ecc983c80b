import { Mutex } from 'async-mutex';
import axios from 'axios';

const sleep = (ms, signal) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, signal.aborted ? 0 : ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });

/** Where the app runs once only, it always leads and has nobody to tell. */
const onlyTab = () => {
  const mutexes = {};
  return {
    lead: work => work(false),
    exclusive: (name, work) =>
      (mutexes[name] ??= new Mutex()).runExclusive(work),
    post: () => {},
    subscribe: () => () => {},
  };
};

/** The services that an entry need not hand in. */
export const commonServices = () => ({
  http: axios,
  clock: { now: () => Date.now(), sleep },
  tabs: onlyTab(),
  reportError: error => console.error(error),
});
