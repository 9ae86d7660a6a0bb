const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY =
  'uuid|p-limit|yocto-queue|d3-array|internmap|@exodus/bytes|@shopify/flash-list|react-error-boundary';
const PHONE_TESTS = '<rootDir>/src/(views|hooks|store|lib/device)';
const [allowed, ...rest] = transformIgnorePatterns;
const aliases = { '^~/(.*)$': '<rootDir>/src/$1', '^~test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'core',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', PHONE_TESTS, '\\.soak\\.test\\.ts$'],
      moduleNameMapper: aliases,
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY}))`],
      // Globals are slow to reach from Jest's sandbox, and the engine reads these for every sample.
      sandboxInjectedGlobals: ['Math', 'Number'],
      setupFiles: ['<rootDir>/test/seed.js'],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/{views,hooks,store,lib/device}/**/*.test.ts?(x)'],
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper: aliases,
      transformIgnorePatterns: [allowed.replace('(?!(', `(?!(${ESM_ONLY}|`), ...rest],
      sandboxInjectedGlobals: ['Math', 'Number'],
      setupFiles: ['<rootDir>/test/seed.js', '<rootDir>/test/listLayout.js'],
    },
  ],
};
