const { createTransformer } = require('babel-jest');

// Matches Metro: compile for Hermes, and load each module on first use.
const babelTransformer = createTransformer({
  plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        unstable_transformProfile: 'hermes-stable',
        lazyImportExportTransform: () => true,
        // Node runs this syntax natively, and transforming it takes a third of Babel's time.
        customTransformOptions: {
          unstable_preserveAsync: true,
          unstable_preserveClassPrivate: true,
        },
      },
    ],
  ],
});

// Jest caches per project, but the output is identical for iOS and Android.
const resultCache = new Map();

module.exports = {
  getCacheKey: babelTransformer.getCacheKey,

  process: (source, filePath, options) => {
    const key = `${filePath}\0${source}`;
    if (!resultCache.has(key))
      resultCache.set(key, babelTransformer.process(source, filePath, options));
    return resultCache.get(key);
  },
};
