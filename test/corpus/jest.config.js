const { suite } = require('../support/nodeProject');

module.exports = suite('corpus', 60_000);
