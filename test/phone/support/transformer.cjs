const { transformSync } = require('@babel/core');
const { createTransformer } = require('babel-jest');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

// Babel takes a large part of a cold run, so each file gets only the transforms it needs.

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const TEST_DIRECTORY = path.join(ROOT_DIRECTORY, 'test');

const TYPED_FILE = /\.tsx?$/;
const FLOW_PRAGMA = /@flow\b/;
const ESM_OR_JSX_SYNTAX = /^\s*(import|export)\b|return \(</m;
const WORKLET_SYNTAX = /["'](worklet|react-native-reanimated)["']/;

// These keep listeners, paths or other state of one process: see processModules.js.
const PROCESS_MODULE_PATHS = [
  'index.js',
  'phone/',
  'dev/phone/',
  'node_modules/@dr.pogodin/',
  'node_modules/@notifee/',
  'node_modules/@react-native-community/netinfo/',
  'node_modules/@react-native-firebase/',
  'node_modules/react-native-background-fetch/',
].map(relativePath => path.join(ROOT_DIRECTORY, relativePath));

// As in Metro, a module loads on first use.
const isLazyImport = () => true;

const TYPED_OPTIONS = {
  plugins: [],
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        unstable_transformProfile: 'hermes-stable',
        lazyImportExportTransform: isLazyImport,
        customTransformOptions: {
          unstable_preserveAsync: true,
          unstable_preserveClassPrivate: true,
        },
      },
    ],
  ],
};

const UNTYPED_OPTIONS = {
  plugins: [
    [require('@babel/plugin-transform-react-jsx'), { runtime: 'automatic' }],
    [
      require('@babel/plugin-transform-modules-commonjs'),
      { lazy: isLazyImport, strictMode: false, allowTopLevelThis: true },
    ],
  ],
};

const COMMON_PLUGINS = [
  require('@babel/plugin-transform-dynamic-import'),
  require('@babel/plugin-transform-export-namespace-from'),
];

const transformAppModule = (source, filename) => {
  const isTyped = TYPED_FILE.test(filename) || FLOW_PRAGMA.test(source);
  if (!isTyped && !ESM_OR_JSX_SYNTAX.test(source)) return source;

  const { plugins, presets } = isTyped ? TYPED_OPTIONS : UNTYPED_OPTIONS;
  const workletPlugins = WORKLET_SYNTAX.test(source)
    ? ['react-native-worklets/plugin']
    : [];
  return transformSync(source, {
    filename,
    presets,
    plugins: [...COMMON_PLUGINS, ...workletPlugins, ...plugins],
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    comments: false,
    compact: false,
    // Stack traces then need no source map.
    retainLines: true,
  }).code;
};

const wrapProcessModule = (code, filePath) =>
  PROCESS_MODULE_PATHS.some(prefix => filePath.startsWith(prefix))
    ? `module.exports = { require, processFactory(module, exports, require) {${code}\n} };`
    : code;

// The tests' own imports must be eager, because some of them register hooks.
const testTransformer = createTransformer({
  configFile: false,
  plugins: [
    [
      require.resolve('@babel/plugin-transform-react-jsx'),
      { runtime: 'automatic' },
    ],
    require.resolve('@babel/plugin-transform-modules-commonjs'),
  ],
});

const CONFIGURATION_HASH = createHash('sha1')
  .update(readFileSync(__filename))
  .update(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json')));

const getCacheKey = (source, filePath) =>
  CONFIGURATION_HASH.copy().update(filePath).update(source).digest('hex');

// Jest caches per project, but the output is identical for iOS and Android.
const resultCache = new Map();

module.exports = {
  getCacheKey,

  process: (source, filePath, options) => {
    const key = getCacheKey(source, filePath);
    if (!resultCache.has(key)) {
      const result = filePath.startsWith(TEST_DIRECTORY)
        ? testTransformer.process(source, filePath, options)
        : {
            code: wrapProcessModule(
              transformAppModule(source, filePath),
              filePath,
            ),
          };
      resultCache.set(key, result);
    }
    return resultCache.get(key);
  },
};
