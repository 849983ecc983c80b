import { Refusal } from '@tidyround/domain/records/refusal';
import assert from 'node:assert/strict';
import { seededRandom } from '../../dev/demo/studio.js';
import { createCompany } from '../support/company.js';
import { createDevice } from '../support/device.js';
import { START } from '../support/server.js';
import { chooseAction } from './actions.js';
import {
  checkCache,
  checkHours,
  checkPhotos,
  checkRepeats,
  checkWrites,
} from './checks.js';
import { hireCrew, planWorkDay, runNextAction } from './crew.js';
import { FAULTS, heal, networkFor } from './faults.js';
import { openServers } from './servers.js';
import { createWitness, recordSavedWrites } from './witness.js';

const USERS = [
  'manager',
  'supervisor',
  'supervisor',
  'otherSupervisor',
  'agent',
  'agent',
  'colleague',
  'outsider',
];
const MAX_STEPS_PER_DAY = 10_000;
const FULL_DISK = 'The disk refused the write';

const openDevice = async (person, world) => {
  const device = await createDevice(world.server);
  const beBorn = () => {
    device.isDead = false;
    device.death = new Promise(resolve => {
      device.die = () => {
        device.kill();
        resolve((device.isDead = true));
      };
    });
  };
  beBorn();
  Object.assign(device, {
    person,
    loss: 0,
    witness: createWitness(),
    network: networkFor(device, world),
    revive: () => {
      beBorn();
      return device.restart();
    },
  });
  await device.signIn(person);
  return device;
};

// True when the screen would have said "saved".
const tap = async (device, world) => {
  const step = await chooseAction(device, world);
  if (!step || !device.userSession()) return false;
  try {
    await device.submit(...step);
  } catch (error) {
    if (
      error instanceof Refusal ||
      error.message === FULL_DISK ||
      !device.userSession()
    )
      return false;
    throw error;
  }
  recordSavedWrites(device);
  if (world.random.chance(0.1) && device.userSession()) await device.sync();
  return true;
};

const drainQueue = async (device, world) => {
  for (let round = 0; round < 500; round++) {
    await heal(device, world);
    const { waitingCount, failedPhotos } = device.outbox();
    if (waitingCount + failedPhotos.length === 0) return;
    for (const { id } of failedPhotos)
      await device.userSession().photos.retry(id);
    device.passTime(0.2);
  }
  assert.fail(`The queue did not drain: ${JSON.stringify(device.outbox())}`);
};

const checkEverything = async (devices, world, totals) => {
  await Promise.all(devices.map(device => drainQueue(device, world)));
  for (const device of devices) {
    await device.sync();
    await checkCache(device);
    // What is on its disk must say the same as what was in its memory.
    await device.restart();
    await device.sync();
    await checkCache(device);
    checkWrites(device);
    await checkRepeats(device, world);
    assert.deepEqual(
      device.errors.filter(({ message }) => message !== FULL_DISK),
      [],
    );

    const { refused } = device.outbox();
    totals.rejectedWrites += refused.length;
    for (const { id } of refused)
      await device.userSession().rejectedWrites.discard(id);
    device.witness = createWitness();
  }
  totals.photos = await checkPhotos(world);
};

/** Runs one work day of the crew, while the other devices save `writeCount` random writes. */
const simulateDay = async (devices, world, writeCount, totals) => {
  const { random, crew } = world;
  const isCrewDevice = ({ person }) => crew.people.includes(person);
  const workDay = await planWorkDay(world);
  await Promise.all(devices.filter(isCrewDevice).map(({ sync }) => sync()));

  let savedCount = 0;
  let stepCount = 0;
  while (savedCount < writeCount || workDay.pendingActions.length > 0) {
    assert.ok(++stepCount < MAX_STEPS_PER_DAY, 'Devices refuse every write');
    const device = random.oneOf(devices);
    if (random.chance(0.04)) {
      await random.oneOf(Object.values(FAULTS))(device, world);
      totals.faults++;
    } else if (random.chance(0.05)) {
      await heal(device, world);
    } else if (isCrewDevice(device)) {
      if (workDay.pendingActions.length > 0 && random.chance(0.1)) {
        await runNextAction(workDay, devices, world);
      }
    } else if (savedCount < writeCount && !device.isDead) {
      const isSaved = await Promise.race([
        tap(device, world),
        device.death.then(() => false),
      ]);
      if (isSaved) savedCount++;
    }
  }
  totals.writes += savedCount;

  await checkEverything(devices, world, totals);
  // A forgotten clock is flagged only some time after its slot.
  world.server.clock.advance(180);
  totals.ordinaryEntries += await checkHours(workDay, world);
};

/**
 * Eight devices save `operations` random writes in a new company, and a crew of
 * two records its real work on four more, while faults strike. The seed chooses
 * the taps and faults; the requests race as they will.
 */
export const simulate = async (
  server,
  { seed, operations, writesPerDay = 250, sabotage },
) => {
  server.clock.set(START);
  const company = await createCompany(server);
  await company.manager.create('catalogue-items', {
    name: 'Bin bags',
    unit: 'roll',
  });
  const crew = await hireCrew(company);
  const world = {
    server,
    company,
    crew,
    random: seededRandom(seed),
    servers: await openServers(server, sabotage),
    editRequest: sabotage?.createRequestEditor?.(),
  };
  const people = [
    ...USERS.map(name => company[name]),
    ...crew.people,
    ...crew.people,
  ];
  const devices = await Promise.all(
    people.map(person => openDevice(person, world)),
  );
  const totals = {
    writes: 0,
    faults: 0,
    rejectedWrites: 0,
    photos: 0,
    ordinaryEntries: 0,
  };

  try {
    while (totals.writes < operations) {
      const writeCount = Math.min(writesPerDay, operations - totals.writes);
      await simulateDay(devices, world, writeCount, totals);
    }
    return totals;
  } finally {
    devices.forEach(device => device.kill());
    await world.servers.stop();
  }
};
