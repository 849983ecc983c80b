import { isIos } from './support/phone.js';

// Jest loads React Native and the app again for each test file, which takes as long as
// ten tests. The suites therefore share this file. Select one with `-t '^photos '`.

const SUITES = [
  'launch',
  'photos',
  'pickers',
  'files',
  'scanner',
  'notifications',
  'reminders',
  'background',
  'screens',
];

const IOS_SUITES = ['modals'];

const ANDROID_SUITES = ['backButton', 'sheets'];

// These reach no platform-specific code, so one platform is enough.
const COMMON_SUITES = [
  'serverAddress',
  'privacyPolicy',
  'errors',
  'sharedPhone',
  'direction',
  'renderCounts',
  'hermes',
];

describe.each(
  isIos
    ? [...SUITES, ...IOS_SUITES]
    : [...SUITES, ...ANDROID_SUITES, ...COMMON_SUITES],
)('%s', name => {
  require(`./suites/${name}.js`);
});
