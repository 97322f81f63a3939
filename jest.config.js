// Neither UTC nor the test clock's zone, so that code which reads the host's zone fails.
process.env.TZ = 'America/Los_Angeles';

const SHARED_CONFIG = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro resolves this path to the source file, whose worklets Babel can compile.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

const PLATFORM_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/services/native/**/*.test.ts'];

function createPlatformProject(platform) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TESTS,
    setupFiles: ['<rootDir>/test/support/setup-native.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...SHARED_CONFIG,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/services/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
