import assert from 'node:assert/strict';
import { selectMe, selectOutbox } from '../../src/Redux/selectors.js';
import { createDevice } from '../support/device.js';
import { addUser, switchUser } from '../support/sharedDevice.js';
import { createWitness } from './witness.js';

/** One person's part of `device`, active or not: what the checks examine. */
const createDeviceUser = (device, person) => {
  const userSession = () => device.engine.getUserSession(person.id);
  const state = () => (userSession() ?? device.engine).store.getState();
  return {
    person,
    witness: createWitness(),
    userSession,
    state,
    outbox: () => selectOutbox(state()),
  };
};

/** A network over both servers, which loses and repeats messages as often as `device.loss` says. */
const createNetwork = (device, { random, servers, editRequest }) => {
  const usersByAuthorization = new Map();

  const recordTokens = response => {
    const { user, accessToken, deliveryToken } = JSON.parse(response.data);
    for (const token of [accessToken, deliveryToken])
      usersByAuthorization.set(`Bearer ${token}`, device.getUser(user));
  };

  return async (request, deliver) => {
    const sender = usersByAuthorization.get(request.headers.Authorization);
    const { person, witness } = sender ?? device.users[0];
    const isLost = () => random.chance(device.loss);
    const send = async () => {
      if (servers.urls().length === 0) throw new Error('No server is running');
      editRequest?.(request, person);
      request.baseURL = random.oneOf(servers.urls());
      const response = await deliver();
      if (request.url.startsWith('/auth/') && response.status === 200)
        recordTokens(response);
      witness.overhear(request, response);
      return response;
    };

    if (isLost()) throw new Error('The request was lost');
    if (isLost() && !request.params?.wait) await send();
    const response = await send();
    if (isLost()) throw new Error('The reply was lost');
    return response;
  };
};

const isActive = (device, person) =>
  device.userSession()?.account.user.id === person.id;

/** Makes `person` the active user, by their PIN if need be. Returns whether that worked. */
export const activateUser = async (device, person) => {
  if (isActive(device, person)) return true;
  if (!device.getUser(person).userSession()) return false;
  await switchUser(device, person);
  if (!isActive(device, person)) return false;
  assert.equal(selectMe(device.state()).id, person.id);
  assert.equal(
    device.state().view,
    device.getUser(person).state().view,
    'A user was shown the records of another',
  );
  return true;
};

export const signInMissingUsers = async device => {
  for (const { person, userSession } of device.users) {
    if (!userSession()) await addUser(device, person);
  }
};

/** Returns a device on which all of `people` are signed in. Its `person` is the active one. */
export const openDevice = async (people, world) => {
  const device = await createDevice(world.server);
  const resetKillSwitch = () => {
    device.isDead = false;
    device.death = new Promise(resolve => {
      device.die = () => {
        device.kill();
        resolve((device.isDead = true));
      };
    });
  };
  const users = people.map(person => createDeviceUser(device, person));
  const getActiveUser = () =>
    users.find(({ person }) => isActive(device, person)) ?? users[0];

  resetKillSwitch();
  Object.defineProperties(device, {
    person: { get: () => getActiveUser().person },
    witness: { get: () => getActiveUser().witness },
  });
  Object.assign(device, {
    users,
    getUser: ({ id }) => users.find(({ person }) => person.id === id),
    loss: 0,
    network: createNetwork(device, world),
    revive: () => {
      resetKillSwitch();
      return device.restart();
    },
  });
  await signInMissingUsers(device);
  return device;
};
