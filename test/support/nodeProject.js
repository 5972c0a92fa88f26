const path = require('node:path');
const { paths } = require('../../tsconfig.json').compilerOptions;

const aliases = Object.entries(paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  path.posix.join('<rootDir>', folder.replace('*', '$1')),
]);

/** Libraries that ship only as ES modules, which Jest has to compile. */
const esModules = ['@exodus', '@noble', 'ky', 'd3-[a-z]+', 'internmap', 'mdb-reader'];

/** Jest settings for tests that mount no screen. */
const nodeProject = {
  rootDir: path.join(__dirname, '../..'),
  testEnvironment: 'node',
  moduleNameMapper: Object.fromEntries(aliases),
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
};

/** Jest settings for a suite that has its own folder under test/ and its own command. */
function suite(folder, testTimeout) {
  return { ...nodeProject, testMatch: [`<rootDir>/test/${folder}/**/*.test.ts`], testTimeout };
}

module.exports = { esModules, nodeProject, suite };
