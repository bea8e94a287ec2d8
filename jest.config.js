// Date rules depend on the local zone; this one has both clock changes.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/London';

module.exports = {
  preset: 'react-native',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  resolver: 'react-native-worklets/jest/resolver.js',
  testTimeout: 120000,
  transform: { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@dr.pogodin|@exodus|lucide-react-native|@reduxjs/toolkit|immer|react-redux|react-error-boundary)/)',
  ],
};
