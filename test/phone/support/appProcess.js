import { createCameraModules } from '../native/camera.js';
import { createFileModules } from '../native/files.js';
import { createNetworkModules } from '../native/network.js';
import { createNotificationModules } from '../native/notifications.js';
import { createStorageModules } from '../native/storage.js';
import { createSystemModules } from '../native/system.js';

const MODULE_FACTORIES = [
  createStorageModules,
  createFileModules,
  createCameraModules,
  createNetworkModules,
  createNotificationModules,
  createSystemModules,
];

const EVENT_EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
};

const { setTimeout, setInterval, fetch } = globalThis;

/** Replaces Node's globals with React Native's, and records each timer in `timers`. */
const installGlobals = (phone, timers) => {
  const trackTimer = timer => {
    timers.push(timer);
    return timer;
  };
  Object.assign(globalThis, {
    setTimeout: (...args) => trackTimer(setTimeout(...args)),
    setInterval: (...args) => trackTimer(setInterval(...args)),
    AbortController: require('abort-controller/dist/abort-controller'),
    FormData: require('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
      .default,
    // Only the tests call 127.0.0.1. A library's request is recorded and rejected.
    fetch: async (url, options) => {
      const { hostname, origin } = new URL(url);
      if (hostname === '127.0.0.1') return fetch(url, options);
      phone.requestedOrigins.add(origin);
      throw new Error(`No route to ${origin}`);
    },
  });
};

/**
 * Emulates a new app process: an empty module registry and mocked native modules.
 * Returns the function that kills it.
 */
export const startAppProcess = phone => {
  let isRunning = true;
  const timers = [];
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
  } = require('react-native');

  const bridge = {
    emitEvent: (name, payload) => {
      if (isRunning) DeviceEventEmitter.emit(name, payload);
    },
    runHeadlessTask: (name, payload) =>
      AppRegistry.startHeadlessTask(1, name, payload),
  };

  // After the kill, native calls never settle, which halts any pending async work.
  const guardMethod =
    method =>
    (...args) =>
      isRunning ? method(...args) : new Promise(() => {});

  for (const createModules of MODULE_FACTORIES) {
    for (const [name, members] of Object.entries(
      createModules(phone, bridge),
    )) {
      NativeModules[name] = { ...EVENT_EMITTER_METHODS };
      for (const [key, member] of Object.entries(members))
        NativeModules[name][key] =
          typeof member === 'function' ? guardMethod(member) : member;
    }
  }
  installGlobals(phone, timers);

  return () => {
    isRunning = false;
    phone.unmountApp?.();
    phone.unmountApp = undefined;
    phone.abortRequests();
    timers.forEach(clearTimeout);
  };
};
