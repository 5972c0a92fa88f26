const { suite } = require('../support/nodeProject');

module.exports = suite('interop', 180_000);
