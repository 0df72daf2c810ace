const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    '@sayem314/react-native-keep-awake',
    'react-native-background-fetch',
    'react-native-haptic-feedback',
    'react-native-iap',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-restart',
    'react-native-sensitive-info',
    'react-native-vision-camera',
    '**/native/*',
  ],
  message: 'Only src/services/native imports a device library.',
};
const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'I18nManager', 'Linking', 'Share'],
  message: 'Use the service that App receives.',
};
const DEV = {
  group: ['**/dev/*'],
  message: 'Shipped code must not import dev/.',
};
const SERVER = {
  group: ['**/server/*', '@gate-finder/server'],
  message: 'The app must not import the server.',
};
const APP = {group: ['**/src/*'], message: 'Only the app imports src/.'};
const IMPURE = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    'node:*',
    'axios',
    'pg',
    '**/services/*',
  ],
  message: 'src/model and common import no React, React Native or I/O.',
};

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns, paths}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'coverage'],
  rules: {
    'no-console': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest'}},
    {files: ['**/__tests__/**', 'e2e/**'], env: {jest: true, node: true}},
    {
      files: ['benchmarks/**', 'dev/**', 'scripts/**'],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
    restrictImports(
      ['App.tsx', 'src/**'],
      [DEVICE_LIBRARIES, DEV, SERVER],
      [DEVICE_APIS],
    ),
    restrictImports(['index.js', 'src/services/native/**'], [DEV, SERVER]),
    restrictImports(['src/model/**'], [DEVICE_LIBRARIES, DEV, SERVER, IMPURE]),
    restrictImports(
      ['common/**'],
      [DEVICE_LIBRARIES, DEV, SERVER, APP, IMPURE],
    ),
    restrictImports(['server/src/**'], [DEV, APP]),
  ],
};
