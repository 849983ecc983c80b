import { createReport } from '@tidyround/domain/reports/reports';
import assert from 'node:assert/strict';
import { signInAgain } from '../support/company.js';
import { YEAR_MS } from '../support/durations.js';
import { syncAllUsers } from '../support/sharedDevice.js';
import { activateUser, signInMissingUsers } from './devices.js';
import { recordSavedWrites } from './witness.js';

const anAgent = ({ random, company }) =>
  random.oneOf([company.agent, company.colleague, company.outsider]);

const signOutWithUnsentWork = async (device, world) => {
  // A sign-out deletes the journal, which the coming restore needs.
  if (world.restoreBackup) return;
  await heal(device, world);
  device.loss = 1;
  device.unsentReportId = await device.submit(createReport, {
    title: 'Unsent at sign-out',
    photoIds: [await device.takePhoto()],
  });
  recordSavedWrites(device);
  await device.engine.signOut();
  world.totals.signOuts++;
};

const checkDelivery = async (device, { company }) => {
  await device.engine.deliverFieldWork();
  const { status } = await company.manager.get(
    `/reports/${device.unsentReportId}`,
  );
  assert.equal(status, 200, 'A report waited for its author to sign in');
  device.unsentReportId = undefined;
};

export const FAULTS = {
  'no signal': device => (device.loss = 1),
  'a weak signal': device => (device.loss = 0.3),
  'a full disk': device => (device.disk.isFull = true),
  'a wrong clock': (device, { random }) =>
    (device.clockErrorMs = random.oneOf([-57, 1, 0.001]) * YEAR_MS),
  'a kill at a storage step': (device, { random }) => {
    let steps = random.between(1, 8);
    device.onStep = () => --steps === 0 && device.die();
  },
  'expired tokens': (device, { server }) => server.clock.advance(16),
  'a team move': (device, world) => {
    const { manager, north, south } = world.company;
    return manager.edit('users', anAgent(world).id, {
      teamId: world.random.oneOf([north, south]).id,
    });
  },
  'a disabled account': (device, world) => {
    // Earlier work must be dated before it, on a device whose clock is a second ahead too.
    world.server.clock.advance(0.1);
    return world.company.manager.edit('users', anAgent(world).id, {
      active: false,
    });
  },
  'a sign-out with unsent work': signOutWithUnsentWork,
  'a server restart': (device, { servers }) => servers.restartOne(),
};

const enableAccount = async (person, { company, server }) => {
  const { id, active } = await company.manager.read(`/users/${person.id}`);
  if (active) return;
  await company.manager.edit('users', id, { active: true });
  await signInAgain(server.context, person);
};

/** Ends every fault of this device, signs its users in again if need be, and activates `person`. */
export const heal = async (device, world, person = device.person) => {
  Object.assign(device, { loss: 0, onStep: () => {} });
  device.disk.isFull = false;
  for (const user of device.users) await enableAccount(user.person, world);

  if (device.isDead) await device.revive();
  if (device.unsentReportId) await checkDelivery(device, world);
  await syncAllUsers(device);
  await signInMissingUsers(device);
  await activateUser(device, person);
  device.hasEndedSignIn = false;
};
