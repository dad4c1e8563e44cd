const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dates without an explicit offset must not depend on the zone of the machine.
process.env.TZ = 'Asia/Singapore';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/libraryMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/resetState.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // The preset's asset transformer must also see OpenMoji's SVG files.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|openmoji|')
    ),
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file transforms React Native, which is slow without a cache.
  testTimeout: 60_000,
  // A worker's heap grows with each file, and Jest reports a leak if its exit takes over 500 ms.
  workerIdleMemoryLimit: '1GB',
};
