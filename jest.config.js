// Date rules depend on the local zone; this one has both clock changes.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/London';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: 'react-native',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native[^/]*|react-native[^/]*|@react-navigation|@dr.pogodin|@exodus|lucide-react-native|@reduxjs/toolkit|immer|react-redux|react-error-boundary)/)',
    ],
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{js,jsx}']),
    createProject('android', ['<rootDir>/test/navigation/*.test.jsx']),
  ],
};
