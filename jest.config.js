const { esModules, nodeProject } = require('./test/support/nodeProject');

// Expo's own fetch needs its native module, which Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const phoneLibraries = [
  '[^/]*react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(phone|e2e|interop|corpus|server)/'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: nodeProject.moduleNameMapper,
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${[...phoneLibraries, ...esModules].join('|')})/)`],
      setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.js'],
    },
  ],
};
