const androidPreset = require('jest-expo/android/jest-preset');

// Dates in tests are evaluated in one time zone with a non-integer UTC offset.
process.env.TZ = 'Asia/Kolkata';

const ESM_ONLY_PACKAGES = ['@exodus/bytes', 'mime', 'crypto-es'];
const [nodeModulesPattern, ...otherIgnorePatterns] = androidPreset.transformIgnorePatterns;

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/.phone/', '<rootDir>/.cache/', '<rootDir>/android/'],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${[...ESM_ONLY_PACKAGES, '@shopify/flash-list'].join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': androidPreset.transform['\\.[jt]sx?$'] },
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/utilities/set-up-screen-tests.ts'],
    },
  ],
};
