// The exhaustive tests, `*.soak.test.ts`: too long for `npm test`, and run by `.ci/run`.
const [core] = require('./jest.config').projects;

module.exports = {
  ...core,
  displayName: 'soak',
  testRegex: '\\.soak\\.test\\.ts$',
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 900_000,
};
