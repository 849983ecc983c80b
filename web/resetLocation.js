import { startListening } from '../src/Redux/listeners.js';
import { deviceLocked } from '../src/Redux/session.js';

/** Keeps the page that one user of a shared browser had open from the next. */
export const resetLocationOnLock = ({ store, services }) =>
  startListening(store, {
    actionCreator: deviceLocked,
    effect: () => {
      history.replaceState(null, '', '/app/');
      services.setDocumentTitle();
    },
  });
