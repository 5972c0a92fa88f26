const { nodeProject } = require('./test/support/nodeProject');
const { screenProject } = require('./test/support/screenProject');

module.exports = {
  testTimeout: 120_000,
  // Jest would leave a core idle, which is half of a small machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(stress|phone|e2e|interop|corpus|server)/'],
    },
    { ...screenProject, displayName: 'screens', testMatch: ['**/*.test.tsx'] },
  ],
};
