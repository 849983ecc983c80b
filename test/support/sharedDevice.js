import { selectIsShared } from '../../src/Redux/session.js';

export const PIN = '2580';

/** Signs `person` in on `device` beside its other users, with `pin`. A first user gets PIN. */
export const addUser = async (device, person, pin = PIN) => {
  const { engine } = device;
  if (device.userSession() && !selectIsShared(device.state())) {
    engine.startSharing();
    await engine.choosePin(PIN);
  }
  engine.lock();
  await device.signIn(person);
  if (device.state().session.status === 'choosingPin')
    await engine.choosePin(pin);
};

/** Locks `device`, enters `pin` for `person`, and returns the result. */
export const switchUser = ({ engine }, person, pin = PIN) => {
  engine.lock();
  return engine.unlock(person.id, pin);
};

export const syncAllUsers = ({ engine }) =>
  Promise.all(engine.listUserSessions().map(({ syncNow }) => syncNow()));
