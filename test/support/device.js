import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { createEngine } from '../../src/Controllers/engine.js';
import {
  selectOutbox,
  selectRecords,
  selectSyncStates,
} from '../../src/Redux/selectors.js';
import { PASSWORD } from './company.js';
import { createDisk, memoryServices } from './memoryServices.js';
import { jpeg } from './pictures.js';

const { version: VERSION } = createRequire(import.meta.url)(
  '../../package.json',
);

const overHttp = axios.getAdapter('http');
const never = new Promise(() => {});

/** Networks: each takes a request and `deliver`, which carries it to the server. */
export const online = (request, deliver) => deliver();
export const offline = () => Promise.reject(new Error('No signal'));

/**
 * The app's real engine on stand-in storage. Its pauses end only when it is woken
 * or `passTime` is called, so that tests decide when it tries again.
 */
export const createDevice = async (
  server,
  { clockErrorMs = 0, services, disk = createDisk(), onEngineCreated } = {},
) => {
  const sleepers = new Set();
  let life;

  const device = {
    disk,
    network: online,
    clockErrorMs,
    /** Read at each launch, so that a test can upgrade the app. */
    appVersion: VERSION,
    /** Called with the method's name before each use of the disk. */
    onStep: () => {},
    /** "METHOD /path" of every request so far, waiting pulls left out. */
    requests: [],
    errors: [],

    state: () => device.engine.store.getState(),
    records: () => selectRecords(device.state()),
    outbox: () => selectOutbox(device.state()),
    syncStateOf: id => selectSyncStates(device.state()).get(id) ?? 'synced',
    userSession: () => device.engine.userSession(),
    submit: (...args) => device.userSession().submit(...args),
    sync: () => device.userSession().syncNow(),

    /** Resolves at the first state in which `holds` does. */
    until: holds =>
      new Promise(resolve => {
        const check = () => holds() && resolve(unsubscribe());
        const unsubscribe = device.engine.store.subscribe(check);
        check();
      }),

    signIn: async ({ login }, password = PASSWORD) => {
      await device.engine.signIn({ login, password });
      await device.sync();
    },

    /** Changes the network, and lets the app notice. */
    connect: network => {
      device.network = network;
      return device.sync();
    },

    takePhoto: async () => {
      const id = randomUUID();
      device.disk.keptPhotos.set(id, await jpeg());
      return id;
    },

    passTime: minutes => {
      server.clock.advance(minutes);
      sleepers.forEach(wake => wake());
      sleepers.clear();
    },

    kill: () => {
      life.isOver = true;
      device.engine.stop();
    },

    restart: () => {
      device.kill();
      return launch();
    },
  };

  const adapter = request => {
    request.line = `${request.method.toUpperCase()} ${request.url}`;
    if (!request.params?.wait) device.requests.push(request.line);
    return device.network(request, () => overHttp(request));
  };

  const sleep = (ms, signal) =>
    new Promise(wake => {
      sleepers.add(wake);
      signal.addEventListener('abort', wake);
      if (signal.aborted) setImmediate(wake);
    });

  const launch = () => {
    const thisLife = (life = { isOver: false });
    device.engine = createEngine({
      ...memoryServices(device.disk, name => {
        if (!thisLife.isOver) device.onStep(name);
        return thisLife.isOver && never;
      }),
      appVersion: device.appVersion,
      serverUrl: server.url,
      newId: randomUUID,
      http: axios.create({ adapter, proxy: false }),
      clock: {
        now: () => Date.parse(server.clock.now()) + device.clockErrorMs,
        sleep,
      },
      connectivity: { subscribe: () => () => {} },
      reportError: error => device.errors.push(error),
      ...services,
    });
    onEngineCreated?.(device.engine);
    return device.engine.start();
  };

  await launch();
  return device;
};
