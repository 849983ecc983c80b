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
  checkResends,
  checkWrites,
} from './checks.js';
import { hireCrew, planWorkDay, runNextAction } from './crew.js';
import { FAULTS, heal, networkFor } from './faults.js';
import { checkPayroll } from './monthClose.js';
import { simulateUnseenPlanChanges } from './planChanges.js';
import { backUpServer, restoreServer } from './restores.js';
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
    const { inOrder, waitingPhotos, failedPhotos } = device.outbox();
    if ([...inOrder, ...waitingPhotos, ...failedPhotos].length === 0) return;
    // An edit on another device took these out of their record.
    for (const { id, state } of failedPhotos) {
      if (state === 'unlisted') await device.userSession().photos.discard(id);
    }
    device.passTime(0.2);
  }
  assert.fail(`The queue did not drain: ${JSON.stringify(device.outbox())}`);
};

/** Repeats until no deferred write is accepted, as one may wait for another device's. */
const drainQueues = async (devices, world) => {
  const countWaiting = () =>
    devices.reduce((sum, { outbox }) => sum + outbox().waiting.length, 0);
  let previousCount;
  let count = Infinity;
  do {
    await Promise.all(devices.map(device => drainQueue(device, world)));
    [previousCount, count] = [count, countWaiting()];
  } while (previousCount > count && (count > 0 || previousCount < Infinity));
};

const discardUnsentWrites = async (device, totals) => {
  const { rejectedWrites } = device.userSession();
  totals.deferredWrites += device.outbox().deferred.length;
  for (const { id } of device.outbox().deferred)
    await rejectedWrites.setAside(id);
  totals.rejectedWrites += device.outbox().refused.length;
  for (const { id } of device.outbox().refused)
    await rejectedWrites.discard(id);
};

const checkEverything = async (devices, world) => {
  const { totals } = world;
  await drainQueues(devices, world);
  for (const device of devices)
    totals.resentWrites += checkResends(device, world);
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

    await discardUnsentWrites(device, totals);
    device.witness = createWitness();
  }
  totals.photos = await checkPhotos(world);
};

/** Runs one work day of the crew, while the other devices save `writeCount` random writes. */
const simulateDay = async (
  devices,
  world,
  { writeCount, hasRestore, faultRate },
) => {
  const { random, crew, totals } = world;
  const isCrewDevice = ({ person }) => crew.people.includes(person);
  const workDay = await planWorkDay(world);
  await Promise.all(devices.filter(isCrewDevice).map(({ sync }) => sync()));

  const actionCount = writeCount + workDay.pendingActions.length;
  const getActionIndex = (minPercent, maxPercent) =>
    (actionCount * random.between(minPercent, maxPercent)) / 100;
  const operatorTasks = hasRestore
    ? [
        { actionIndex: getActionIndex(10, 30), run: backUpServer },
        { actionIndex: getActionIndex(50, 70), run: restoreServer },
      ]
    : [];
  await FAULTS['a sign-out with unsent work'](random.oneOf(devices), world);

  let savedCount = 0;
  let stepCount = 0;
  while (savedCount < writeCount || workDay.pendingActions.length > 0) {
    assert.ok(++stepCount < MAX_STEPS_PER_DAY, 'Devices refuse every write');
    const device = random.oneOf(devices);
    if (
      savedCount + workDay.pastActions.length >=
      operatorTasks[0]?.actionIndex
    ) {
      await operatorTasks.shift().run(devices, world);
    } else if (random.chance(faultRate)) {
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

  await checkEverything(devices, world);
  // A forgotten clock is flagged only some time after its slot.
  world.server.clock.advance(180);
  totals.ordinaryEntries += await checkHours(workDay, world);
  await checkPayroll(workDay, world);
};

/**
 * Eight devices save `operations` random writes in a new company, and a crew of
 * two records its real work on four more, while faults strike. Each day has a
 * restore from a backup of some hours before. The seed chooses the
 * taps and faults; the requests race as they will.
 */
export const simulate = async (
  server,
  {
    seed,
    operations,
    writesPerDay = 250,
    hasRestore = true,
    faultRate = 0.04,
    sabotage,
  },
) => {
  server.clock.set(START);
  const company = await createCompany(server);
  await company.manager.create('catalogue-items', {
    name: 'Bin bags',
    unit: 'roll',
  });
  const crew = await hireCrew(company);
  const totals = {
    writes: 0,
    faults: 0,
    signOuts: 0,
    resentWrites: 0,
    deferredWrites: 0,
    rejectedWrites: 0,
    photos: 0,
    ordinaryEntries: 0,
  };
  const world = {
    totals,
    sabotage,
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

  try {
    while (totals.writes < operations) {
      const writeCount = Math.min(writesPerDay, operations - totals.writes);
      await simulateDay(devices, world, { writeCount, hasRestore, faultRate });
    }
    await simulateUnseenPlanChanges(devices, world);
    return totals;
  } finally {
    devices.forEach(device => device.kill());
    await world.servers.stop();
  }
};
