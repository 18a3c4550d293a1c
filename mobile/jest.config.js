// Expo's own fetch is native, and under Jest a silent stub. This leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The phone is in a zone that is not the brand's, and whose offset has changed over the years.
process.env.TZ = 'America/Caracas';

const [notInList, ...neverTransformed] = require('jest-expo/jest-preset').transformIgnorePatterns;

// The tests' own clean-up ends the app, in test/setup/app.tsx.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    notInList.replace('(?!(', '(?!(victory|d3-|internmap|@formatjs|nativewind|'),
    ...neverTransformed,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/native-modules.ts',
    '<rootDir>/test/setup/like-hermes.ts',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/setup/start.js',
  globalTeardown: '<rootDir>/test/setup/stop.js',
  testTimeout: 180_000,
  maxWorkers: 2,
  // Sentry and the query cache leave timers that only the end of the app would stop.
  forceExit: true,
};
