const { esModules, nodeProject } = require('./nodeProject');

// Expo's own fetch needs its native module, which Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Babel would write this into Expo's code.
process.env.EXPO_OS = 'ios';

const phoneLibraries = [
  '[^/]*react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
];

/** SWC compiles React Native in seconds, where Babel takes minutes. As under Metro, a module loads on first use. */
function swc(parser, { reactCompiler = false } = {}) {
  const transform = { useDefineForClassFields: false, react: { runtime: 'automatic' }, reactCompiler };
  const module = { type: 'commonjs', strictMode: false, lazy: { patterns: ['.'] } };
  return ['@swc/jest', { isModule: 'unknown', jsc: { parser, target: 'es2022', transform }, module }];
}

/** Jest settings for tests that mount screens or widgets. */
const screenProject = {
  rootDir: nodeProject.rootDir,
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: nodeProject.moduleNameMapper,
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  transform: {
    // Only Expo's Babel plugins can compile the iOS widget's layout and the grid's worklets.
    '/packages/(widgets/ios|ui/modules/ResultGrid)/': 'babel-jest',
    // As on the phone, the React Compiler decides what is drawn again.
    '/packages/ui/.+\\.tsx?$': swc({ syntax: 'typescript', tsx: true }, { reactCompiler: true }),
    '\\.ts$': swc({ syntax: 'typescript' }),
    '\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
    '\\.m?js$': swc({ syntax: 'flow', jsx: true, all: true, enums: true, components: true, patternMatching: true }),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${[...phoneLibraries, ...esModules].join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.js'],
};

module.exports = { screenProject };
