// These two libraries are native views, so mocks replace them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('../native/keyboardController.js'),
);
// Metro loads this package's source, whereas Jest would load its build.
jest.mock('react-native-camera-kit', () =>
  require('react-native-camera-kit/src'),
);
jest.unmock('react-native/Libraries/AppState/AppState');

// Responses from the real server update state outside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// react-native-drawer-layout triggers the first, and each launch after the first the second.
const IGNORED_WARNING =
  /^InteractionManager has been deprecated|^registerHeadlessTask .* multiple times/;
const { warn } = console;
console.warn = (message, ...args) => {
  if (!IGNORED_WARNING.test(message)) warn(message, ...args);
};

// React captures a stack trace per element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 10;

// Hermes lacks these. ESLint bans them in our code; deleting them covers libraries.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete globalThis.structuredClone;
delete globalThis.crypto;
delete globalThis.TextDecoder;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
