// Schedules use local time, and the tests state their times in UTC.
process.env.TZ = 'UTC';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/android', '<rootDir>/dev/dist', '<rootDir>/dist'],
};

module.exports = {
  // The first screen render compiles React Native, which takes several seconds on a cold cache.
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,types,constants,dev}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: [
        '<rootDir>/**/*.test.tsx',
        '<rootDir>/{components,hooks,services,modules,plugins}/**/*.test.ts',
      ],
    },
  ],
};
