const { builtinModules } = require('node:module');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const hermesRules = require('./eslint.hermes');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];
const NODE_MODULES = ['node:*', ...builtinModules.map((name) => `/${name}`)];
const UI_LIBRARIES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '@tanstack/*', '@shopify/*'];
const DEVICE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-splash-screen',
  '!expo-status-bar',
  '!expo-system-ui',
  'llama.rn',
  'react-native-android-widget',
  'react-native-fast-tflite',
  'react-native-pdf',
  'react-native-wifi-p2p',
  'react-native-zip-archive',
];

/** Layers in import order: a layer imports only itself and the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'data', 'constants'];
const OUTER_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'platform'];

function createImportRule(files, directories, libraries) {
  const group = [...new Set([...directories.map((directory) => `@/${directory}/*`), ...libraries, '../*'])];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
  };
}

function createLayerRule(layer, layerIndex) {
  const isLogicLayer = layerIndex >= LAYERS.indexOf('lib');
  return createImportRule(
    [`${layer}/**`],
    [...OUTER_DIRECTORIES, ...LAYERS.slice(0, layerIndex)],
    [...NODE_MODULES, ...DEVICE_LIBRARIES, ...(isLogicLayer ? UI_LIBRARIES : [])],
  );
}

module.exports = defineConfig([
  { ignores: ['android/', 'dist/', '.cache/', '**/.expo/', 'dev/.phone/', 'test-results/', '**/*.generated.*'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      // These rules parse every dependency to repeat checks that tsc makes.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', ...[...LAYERS, 'platform'].map((directory) => `${directory}/**`)],
    ignores: TEST_FILES,
    rules: hermesRules,
  },
  ...LAYERS.map(createLayerRule),
  createImportRule(['platform/**'], ['dev', 'tests', 'benchmarks', 'app', 'hooks'], NODE_MODULES),
  createImportRule(['index.ts'], ['dev', 'tests', 'benchmarks'], NODE_MODULES),
  createImportRule(['dev/**'], ['platform', 'tests', 'benchmarks'], []),
  { files: ['dev/**', 'benchmarks/**', 'tests/**', 'training/**'], rules: { 'no-console': 'off' } },
]);
