const NATIVE_ADAPTER_TESTS = '<rootDir>/src/adapters/native/**/*.test.{ts,tsx}';
const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.tsx';

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/failOnConsole.ts',
      '<rootDir>/test/support/mockNativeViews.ts',
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rneui|@rnmapbox)',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first screen test compiles React Native, which is slow with a cold cache on two cores.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      // Global lookups are slow inside Jest's sandbox, and the query builder makes many.
      sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'Promise'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'ios', engine: 'hermes' } },
        ],
      },
    },
    createPlatformProject('ios', [
      NATIVE_ADAPTER_TESTS,
      ACCEPTANCE_TESTS,
      '<rootDir>/src/**/*.test.tsx',
    ]),
    createPlatformProject('android', [NATIVE_ADAPTER_TESTS, ACCEPTANCE_TESTS]),
  ],
};
