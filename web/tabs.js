import { isAnyOf } from '@reduxjs/toolkit';
import { pullCompleted, storageLoaded } from '../src/Redux/actions.js';
import { startListening } from '../src/Redux/listeners.js';
import { outboxChanged } from '../src/Redux/outbox.js';
import {
  activeUserChanged,
  signInEnded,
  userSessionCreated,
} from '../src/Redux/session.js';
import { syncRequested, syncRoundEnded } from '../src/Redux/sync.js';

const SESSION_TOPIC = 'session';

const isSharedAction = isAnyOf(
  outboxChanged,
  pullCompleted,
  syncRoundEnded,
  syncRequested,
);

/** Repeats the actions of one user's store in that user's store of every other tab. */
const shareUserStore = ({ store, signal, keyOf }, channel) => {
  const topic = keyOf('tabs');

  startListening(store, {
    predicate: action => isSharedAction(action) && !action.meta?.isRemote,
    effect: ({ type, payload }) =>
      channel.postMessage({ topic, action: { type, payload } }),
  });

  // Loading would overwrite an action that arrived while storage was being read.
  const loaded = new Promise(resolve =>
    startListening(store, {
      actionCreator: storageLoaded,
      effect: () => resolve(),
    }),
  );
  const handleMessage = async ({ data }) => {
    if (data.topic !== topic) return;
    await loaded;
    store.dispatch({ ...data.action, meta: { isRemote: true } });
  };
  channel.addEventListener('message', handleMessage, { signal });
};

/** Keeps `engine` in step with the other tabs on `channel`, which share its storage. */
export const connectTabs = (engine, channel) => {
  startListening(engine.store, {
    actionCreator: userSessionCreated,
    effect: ({ payload: userId }) =>
      shareUserStore(engine.getUserSession(userId), channel),
  });

  startListening(engine.store, {
    matcher: isAnyOf(activeUserChanged, signInEnded),
    effect: action => channel.postMessage({ topic: SESSION_TOPIC, action }),
  });

  channel.addEventListener('message', ({ data: { topic, action } }) => {
    if (topic !== SESSION_TOPIC) return;
    if (signInEnded.match(action))
      engine.closeSession(action.payload.userId, action.payload.endedBy);
    else engine.resumeSession().catch(engine.services.reportError);
  });
};
