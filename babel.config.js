const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // With the runtime's version, Babel imports its helpers instead of inlining them.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Bundles only the Paper modules that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
