const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // jsonc-parser's `main` is a UMD build whose inner requires Metro cannot follow; its `module` is plain.
  resolver: { resolverMainFields: ['react-native', 'browser', 'module', 'main'] },
});
