import { createAppStore } from '../Redux/store.js';
import { commonServices } from './commonServices.js';
import { createSession } from './Session/session.js';
import { createSharedDevice } from './Session/sharedDevice.js';
import { createSignIn } from './Session/signIn.js';
import { createTokenStore } from './Session/tokenStore.js';
import { createDevice } from './Storage/device.js';
import { createKeyValueStorage } from './Storage/keyValueStorage.js';

/** The whole app but its screens. It imports no React Native, so it runs in Node too. */
export const createEngine = platformServices => {
  const services = { ...commonServices(), ...platformServices };
  const store = createAppStore(services);
  const keyValueStorage = createKeyValueStorage(services);
  const device = createDevice({ services, store, keyValueStorage });
  const dependencies = {
    services,
    store,
    keyValueStorage,
    device,
    tokenStore: createTokenStore(services),
  };
  const session = createSession(dependencies);
  let startPromise;

  return {
    services,
    store,
    device,
    ...createSignIn(dependencies, session),
    ...createSharedDevice(dependencies, session),
    signOut: session.signOut,
    stop: session.stop,

    /** The session of the active user, if there is one. */
    userSession: session.sessions.getActive,
    getUserSession: session.sessions.get,
    listUserSessions: session.sessions.list,

    /** Sends the field work of users who have signed out. It also runs by itself. */
    deliverFieldWork: session.deliverFieldWork,

    /** For a sign-in or sign-out that another browser tab has already stored. */
    resumeSession: session.resume,
    closeSession: session.sessions.remove,

    /** Opens what the device holds, with no network. After a failure it may be called again. */
    start: () =>
      (startPromise ??= device
        .load()
        .then(session.resume)
        .catch(error => {
          startPromise = undefined;
          throw error;
        })),
  };
};
