// These packages ship ES modules, Flow or TypeScript, which Jest cannot load as is,
// or hold state that each launch resets.
const UNTRANSPILED_PACKAGES = [
  '@sindresorhus/transliterate',
  '@?react-native',
  '@noble',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@shopify/flash-list',
  '@dr.pogodin',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['test/phone'],
  fakeTimers: {
    doNotFake: [
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
    ],
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/phone/support/setup.js'],
  transform: { '^.+\\.(js|ts|tsx)$': './test/phone/support/transformer.cjs' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './test/phone/support/startServer.js',
  globalTeardown: './test/phone/support/stopServer.js',
  // Each additional worker would transform every module again.
  maxWorkers: 1,
  // Only ends a test that hangs: no test measures time.
  testTimeout: 600_000,
};
