const { suite } = require('../support/nodeProject');

module.exports = { ...suite('phone', 900_000), globalSetup: '<rootDir>/test/phone/support/globalSetup.ts' };
