// Tests of the app's sync code and the API contract against the real server.
module.exports = {
  ...require('../../jest.config'),
  rootDir: '../..',
  roots: ['test/integration'],
  testPathIgnorePatterns: [],
  globalSetup: './test/integration/startRealServer.ts',
  globalTeardown: './test/integration/stopRealServer.ts',
  // The tests share the server's settable clock.
  maxWorkers: 1,
};
