const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Jest has to know what to skip before any test runs. Its global set-up lacks our aliases, so another process asks. */
module.exports = function askServerVersion() {
  const script = path.join(__dirname, 'printServerVersion.ts');
  const version = execFileSync(process.execPath, ['--import', 'tsx', script], { encoding: 'utf8', timeout: 60_000 });
  process.env.CULVERT_TEST_SERVER_VERSION = version;
};
