import { Refusal } from '@tidyround/domain/records/refusal';
import assert from 'node:assert/strict';
import { seededRandom } from '../../dev/demo/studio.js';
import { createCompany } from '../support/company.js';
import { START } from '../support/server.js';
import { syncAllUsers } from '../support/sharedDevice.js';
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
import { activateUser, openDevice } from './devices.js';
import { FAULTS, heal } from './faults.js';
import { checkPayroll } from './monthClose.js';
import { simulateUnseenPlanChanges } from './planChanges.js';
import { backUpServer, restoreServer } from './restores.js';
import { openServers } from './servers.js';
import { createWitness, recordSavedWrites } from './witness.js';

const USERS_BY_DEVICE = [
  ['manager'],
  ['supervisor'],
  ['supervisor'],
  ['otherSupervisor'],
  ['agent'],
  ['agent', 'colleague'],
  ['outsider'],
];
const MAX_STEPS_PER_DAY = 10_000;
const FULL_DISK = 'The disk refused the write';

/** Returns a generator whose draws, however many a race causes, do not shift those of `random`. */
const forkRandom = random => seededRandom(random.between(1, 1e9));

// True when the screen would have said "saved".
const tap = async (device, world) => {
  const { person } = world.random.oneOf(device.users);
  const isSwitch = person !== device.person;
  if (!(await activateUser(device, person))) return false;
  if (isSwitch) world.totals.userSwitches++;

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

const drainQueue = async (device, user, world) => {
  for (let round = 0; round < 500; round++) {
    await heal(device, world);
    const { inOrder, waitingPhotos, failedPhotos } = user.outbox();
    if ([...inOrder, ...waitingPhotos, ...failedPhotos].length === 0) return;
    // An edit on another device took these out of their record.
    for (const { id, state } of failedPhotos) {
      if (state === 'unlisted') await user.userSession().photos.discard(id);
    }
    device.passTime(0.2);
  }
  assert.fail(`The queue did not drain: ${JSON.stringify(user.outbox())}`);
};

const drainDevice = async (device, world) => {
  for (const user of device.users) await drainQueue(device, user, world);
};

const listUsers = devices => devices.flatMap(({ users }) => users);

/** Repeats until no deferred write is accepted, as one may wait for another device's. */
const drainQueues = async (devices, world) => {
  const countWaiting = () =>
    listUsers(devices).reduce(
      (sum, { outbox }) => sum + outbox().waiting.length,
      0,
    );
  let previousCount;
  let count = Infinity;
  do {
    await Promise.all(devices.map(device => drainDevice(device, world)));
    [previousCount, count] = [count, countWaiting()];
  } while (previousCount > count && (count > 0 || previousCount < Infinity));
};

const discardUnsentWrites = async (user, totals) => {
  const { rejectedWrites } = user.userSession();
  totals.deferredWrites += user.outbox().deferred.length;
  for (const { id } of user.outbox().deferred)
    await rejectedWrites.setAside(id);
  totals.rejectedWrites += user.outbox().refused.length;
  for (const { id } of user.outbox().refused) await rejectedWrites.discard(id);
};

const checkCaches = async device => {
  await syncAllUsers(device);
  for (const user of device.users) await checkCache(user);
};

const checkEverything = async (devices, world) => {
  const { totals } = world;
  await drainQueues(devices, world);
  for (const user of listUsers(devices))
    totals.resentWrites += checkResends(user, world);
  for (const device of devices) {
    await checkCaches(device);
    // What is on its disk must say the same as what was in its memory.
    await device.restart();
    await checkCaches(device);
    assert.deepEqual(
      device.errors.filter(({ message }) => message !== FULL_DISK),
      [],
    );

    for (const user of device.users) {
      checkWrites(user);
      await checkRepeats(user, world);
      await discardUnsentWrites(user, totals);
      user.witness = createWitness();
    }
  }
  totals.photos = await checkPhotos(world);
};

/** Runs one work day of the crew, while the other devices save `writeCount` random writes. */
const simulateDay = async (
  devices,
  world,
  { writeCount, hasRestore, faultRate },
) => {
  const { random: dayRandom, crew, totals } = world;
  const isCrewDevice = ({ person }) => crew.people.includes(person);
  const workDay = await planWorkDay(world);
  await Promise.all(devices.filter(isCrewDevice).map(syncAllUsers));

  const actionCount = writeCount + workDay.pendingActions.length;
  const getActionIndex = (minPercent, maxPercent) =>
    (actionCount * dayRandom.between(minPercent, maxPercent)) / 100;
  const operatorTasks = hasRestore
    ? [
        { actionIndex: getActionIndex(10, 30), run: backUpServer },
        { actionIndex: getActionIndex(50, 70), run: restoreServer },
      ]
    : [];
  await FAULTS['a sign-out with unsent work'](dayRandom.oneOf(devices), world);

  let savedCount = 0;
  let stepCount = 0;
  while (savedCount < writeCount || workDay.pendingActions.length > 0) {
    assert.ok(++stepCount < MAX_STEPS_PER_DAY, 'Devices refuse every write');
    const random = forkRandom(dayRandom);
    world.random = random;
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
 * Seven devices save `operations` random writes in a new company, and a crew of
 * two records its real work on three more, while faults strike. One device of each
 * group is shared by two people. Each day has a restore from a backup of some hours
 * before. The seed chooses the taps and faults; the requests race as they will.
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
    userSwitches: 0,
    resentWrites: 0,
    deferredWrites: 0,
    rejectedWrites: 0,
    photos: 0,
    ordinaryEntries: 0,
  };
  const random = seededRandom(seed);
  const world = {
    totals,
    sabotage,
    server,
    company,
    crew,
    servers: await openServers(server, sabotage),
    editRequest: sabotage?.createRequestEditor?.(),
  };
  const peopleByDevice = [
    ...USERS_BY_DEVICE.map(names => names.map(name => company[name])),
    ...crew.people.map(person => [person]),
    crew.people,
  ];
  const devices = await Promise.all(
    peopleByDevice.map(people =>
      openDevice(people, { ...world, random: forkRandom(random) }),
    ),
  );

  try {
    while (totals.writes < operations) {
      const writeCount = Math.min(writesPerDay, operations - totals.writes);
      world.random = forkRandom(random);
      await simulateDay(devices, world, { writeCount, hasRestore, faultRate });
    }
    await simulateUnseenPlanChanges(devices, world);
    return totals;
  } finally {
    devices.forEach(device => device.kill());
    await world.servers.stop();
  }
};
