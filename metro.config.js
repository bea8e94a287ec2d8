const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's own list, plus Redux Toolkit: inlining one of its imports makes Metro
// resolve the CommonJS build as well, and bundle the library twice.
const nonInlinedRequires = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  '@reduxjs/toolkit',
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: true, nonInlinedRequires },
    }),
  },
});
