const { suite } = require('../support/nodeProject');

module.exports = suite('server', 120_000);
