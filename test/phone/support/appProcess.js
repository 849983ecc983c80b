import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  NativeModules,
} from 'react-native';
import appSettings from '../../../app.json';
import { createCameraModules } from '../native/camera.js';
import { createFileModules } from '../native/files.js';
import { createNetworkModules } from '../native/network.js';
import { createNotificationModules } from '../native/notifications.js';
import { createStorageModules } from '../native/storage.js';
import { createSystemModules } from '../native/system.js';
import { advanceTime, enqueueTask, resetTimers } from './eventLoop.js';
import { resetProcessModules } from './processModules.js';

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

// These return their result directly. Every other method runs on a native thread.
const SYNCHRONOUS_METHOD = /^(getConstants|on[A-Z]\w+)$/;

// The events to which the modules of a process subscribe for good.
const PROCESS_EVENTS = [
  'fetch',
  'netInfo.networkStatusDidChange',
  'app.notifee.notification-event',
  'app.notifee.notification-event-background',
];

const DEFAULT_APP_SETTINGS = { ...appSettings };

const neverSettle = () => new Promise(() => {});

/** Replaces Node's globals with React Native's. */
const installGlobals = () =>
  Object.assign(globalThis, {
    AbortController: require('abort-controller/dist/abort-controller'),
    FormData: require('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest')
      .default,
  });

/** Resets the state that React Native keeps, and returns a spy on its AppState subscriptions. */
const resetReactNative = phone => {
  AppState.currentState = phone.appState;
  Dimensions.set(NativeModules.DeviceInfo.getConstants().Dimensions);
  jest.clearAllMocks();
  return jest.spyOn(AppState, 'addEventListener');
};

/** Emulates a new app process with mocked native modules. Returns the function that kills it. */
export const startAppProcess = phone => {
  let isRunning = true;
  resetProcessModules();
  Object.assign(appSettings, DEFAULT_APP_SETTINGS, phone.appSettings);

  const bridge = {
    emitEvent: (name, payload) => {
      if (isRunning) DeviceEventEmitter.emit(name, payload);
    },
    addListener: (name, listener) =>
      DeviceEventEmitter.addListener(name, listener),
    runHeadlessTask: (name, payload) =>
      AppRegistry.startHeadlessTask(1, name, payload),
    suspend: () => {
      isRunning = false;
    },
    // After the kill nothing settles, which halts the app's pending async work.
    runTask: async task => {
      const result = await enqueueTask(() => isRunning && task());
      return isRunning ? result : neverSettle();
    },
  };

  const wrapMember = (name, member) => {
    if (typeof member !== 'function' || SYNCHRONOUS_METHOD.test(name))
      return member;
    return (...args) => {
      const run = () => bridge.runTask(() => member(...args));
      return phone.blockedMethods.get(name)?.then(run) ?? run();
    };
  };

  // Only a build with Firebase has this module.
  delete NativeModules.NativeRNFBTurboApp;
  for (const createModules of MODULE_FACTORIES) {
    for (const [moduleName, members] of Object.entries(
      createModules(phone, bridge),
    )) {
      // A loaded library keeps a reference to its module's object.
      NativeModules[moduleName] ??= {};
      Object.assign(NativeModules[moduleName], EVENT_EMITTER_METHODS);
      for (const [name, member] of Object.entries(members))
        NativeModules[moduleName][name] = wrapMember(name, member);
    }
  }
  installGlobals();
  const appStateSpy = resetReactNative(phone);

  return async () => {
    bridge.suspend();
    phone.unmountApp?.();
    phone.unmountApp = undefined;
    appStateSpy.mock.results.forEach(({ value }) => value.remove());
    PROCESS_EVENTS.forEach(name => DeviceEventEmitter.removeAllListeners(name));
    // Reanimated would wait for ever for a frame that is discarded.
    await advanceTime(100);
    resetTimers(Date.now());
  };
};
