import { createStore } from '../Redux/store.js';
import { commonServices } from './commonServices.js';
import { createSession } from './Session/session.js';
import { createSignIn } from './Session/signIn.js';
import { createVault } from './Session/vault.js';
import { createDevice } from './Storage/device.js';
import { createShelves } from './Storage/shelves.js';

/** The whole app but its screens. It imports no React Native, so it runs in Node too. */
export const createEngine = handedIn => {
  const services = { ...commonServices(), ...handedIn };
  const store = createStore();
  const shelves = createShelves(services);
  const device = createDevice({ services, store, shelves });
  const shared = {
    services,
    store,
    shelves,
    device,
    vault: createVault(services),
  };
  const session = createSession(shared);
  let starting;

  return {
    services,
    store,
    device,
    ...createSignIn(shared, session),
    workspace: session.workspace,
    signOut: () => session.end(),
    stop: session.stop,

    /** Opens what the device holds, with no network. After a failure it may be called again. */
    start: () =>
      (starting ??= device
        .load()
        .then(session.resume)
        .catch(error => {
          starting = undefined;
          throw error;
        })),
  };
};
