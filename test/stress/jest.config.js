const { suite } = require('../support/nodeProject');

module.exports = suite('stress', 120_000);
