// These packages ship ES modules or uncompiled JSX, so Babel must transform them.
const UNCOMPILED_PACKAGES = [
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  setupFilesAfterEnv: ['./test/jestSetup.ts'],
  // The first render in a file compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  testPathIgnorePatterns: ['/test/integration/'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};
