import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/__tests__/**'];

/** Each layer of src/ may import only the layers after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'domain', 'utils'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports run ${APP_LAYERS.join(' -> ')}.`,
  })),
  {
    target: APP_LAYERS.map((layer) => `./src/${layer}`),
    from: ['./src/services', './src/widgets'],
    message: 'Receive platform adapters through the services object.',
  },
  {
    target: ['./index.js', './src', './server', './scripts'],
    from: './dev',
    message: 'A release must build with dev/ deleted.',
  },
  { target: './src', from: ['./server', './scripts'] },
  { target: './server', from: ['./src', './scripts'] },
];

const NATIVE_MODULES = {
  group: [
    'expo-*',
    '!expo-status-bar',
    '@expo/ui',
    '@maplibre/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-android-widget',
  ],
  message: 'Only src/services/ and src/widgets/ import native modules that need a stand-in.',
};

const FRAMEWORK_MODULES = {
  group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'axios'],
  message: 'src/domain/ and src/utils/ import no React, no Redux and no I/O.',
};

export default defineConfig([
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'dev/browser/public/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/extensions': ['error', 'always', { ignorePackages: true }],
      // The bundlers and Node resolve package exports; the plugin's resolver does not.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/generated/'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['*.config.*', 'bench/**', 'dev/**', 'e2e/**', 'plugins/**', 'scripts/**', 'server/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', 'src/widgets/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES] }] },
  },
  {
    files: ['src/domain/**', 'src/utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES, FRAMEWORK_MODULES] }],
    },
  },
]);
