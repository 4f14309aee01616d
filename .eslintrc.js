const fs = require('node:fs');
const path = require('node:path');

const featureDirectories = fs
  .readdirSync(path.join(__dirname, 'src'))
  .filter(name => /^\d+-/.test(name));

const featureZones = featureDirectories.map(feature => ({
  target: [`./src/!(${feature}|navigation)/**`, './src/*.ts*'],
  from: `./src/${feature}`,
  message: 'Only src/navigation imports a feature directory.',
}));

// Data flows from screens through state/ to sync/, database/ and api/. No layer imports upward.
const layerZones = [
  { target: './src', from: ['./dev', './test'] },
  { target: './src/domain', from: './src', except: ['./domain', './api/schemas.ts'] },
  { target: './src/api', from: './src', except: ['./api', './domain', './platform/services.ts'] },
  {
    target: './src/database',
    from: './src',
    except: ['./database', './domain', './platform/services.ts'],
  },
  { target: ['./src/components/*.ts*', './src/components/form'], from: './src/state' },
  { target: './src/sync', from: ['./src/state', './src/components', './src/navigation'] },
  { target: './src/+([0-9])-*/**', from: ['./src/database', './src/sync', './src/api/client.ts'] },
  { target: ['./src/!(platform|widget)/**', './src/*.ts*'], from: './src/platform/native' },
];

const NATIVE_MODULES = [
  '@env',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@shopify/react-native-skia',
  'react-native-android-widget',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-notifications',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/build', '/server', 'src/api/generated.ts'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    '@typescript-eslint/no-empty-object-type': [
      'error',
      { allowInterfaces: 'with-single-extends' },
    ],
    '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
    'import/order': [
      'error',
      { groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: { order: 'asc' } },
    ],
  },
  overrides: [
    {
      files: ['*.js'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**', 'src/widget/**'],
      rules: { 'no-restricted-imports': ['error', { paths: NATIVE_MODULES }] },
    },
    {
      files: ['benchmarks/**', 'dev/**', 'test/e2e/**', 'test/scenes/**'],
      env: { browser: true },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
