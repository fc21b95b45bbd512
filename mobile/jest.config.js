const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = ['flatqueue', 'match-sorter'];

module.exports = {
  testTimeout: 60_000,
  globalSetup: './test/globalSetup.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['./test/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
    ),
  })),
};
