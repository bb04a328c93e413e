/** Tests of the code that Node runs as native ES modules: server/, scripts/ and dev/. */
export default {
  testEnvironment: 'node',
  transform: {},
  roots: ['<rootDir>/server', '<rootDir>/scripts', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '\\.feeds\\.test\\.js$'],
  testTimeout: 60_000,
};
