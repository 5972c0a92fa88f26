const { suite } = require('../support/nodeProject');

// One file at a time, because some tests lock the catalog on purpose.
module.exports = {
  ...suite('server', 120_000),
  maxWorkers: 1,
  globalSetup: require.resolve('./support/askServerVersion'),
};
