const PRESET = 'module:@react-native/babel-preset';

// Metro defers only named imports, so a package's index would evaluate all its
// components at launch. This defers every import, in our code and in the listed
// packages, whose imports have no side effects.
const LAZY_IMPORTS = {
  exclude:
    /node_modules.(?!@rneui|@react-navigation|react-native-(calendars|svg)|zod)/,
  presets: [[PRESET, { lazyImportExportTransform: () => true }]],
};

module.exports = api => ({
  presets: [PRESET],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: api.caller(caller => caller?.name === 'metro')
    ? [LAZY_IMPORTS]
    : [],
});
