const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const BASE_LAYERS = ['lib', 'constants'];
const SHARED_LAYERS = ['components', 'contexts', 'store', ...BASE_LAYERS];

/** For each source directory, the directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['features', ...SHARED_LAYERS],
  features: SHARED_LAYERS,
  components: SHARED_LAYERS,
  contexts: ['store', ...BASE_LAYERS],
  store: BASE_LAYERS,
  services: BASE_LAYERS,
  documentEngine: BASE_LAYERS,
  companion: BASE_LAYERS,
  functions: [],
  lib: BASE_LAYERS,
  constants: [],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'tests', 'benchmarks'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
}));
const featureZones = fs.readdirSync(path.join(__dirname, 'features')).map((featureName) => ({
  target: `features/${featureName}`,
  from: 'features',
  except: [featureName],
  message: 'Navigate by route name, or move the shared code down a layer.',
}));
const entryZone = { target: ['index.js', 'App.js'], from: ['dev', 'tests', 'benchmarks'] };

const TEST_FILES = ['**/*.test.js'];
const PHONE_FILES = [
  '{index,App}.js',
  `{navigation,features,services,${SHARED_LAYERS.join(',')}}/**/*.js`,
];
const GLOBALS_MISSING_ON_PHONE = [
  'Blob',
  'Buffer',
  'DOMParser',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'window',
];
const METHODS_MISSING_ON_PHONE = ['toSorted', 'groupBy', 'formatToParts', 'throwIfAborted'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'dev/public', 'test-results'] },
  expoConfig,
  {
    rules: {
      // These rules parse every imported package, which multiplies the run time.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, entryZone] },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONE],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_ON_PHONE.map((property) => ({ property })),
      ],
    },
  },
  {
    files: ['lib/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }] },
  },
  {
    files: [
      '*.config.js',
      '{dev,tests,benchmarks,plugins,scripts,companion,functions}/**/*.js',
      ...TEST_FILES,
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['documentEngine/**/*.js'],
    languageOptions: { globals: { ...globals.worker, __dirname: 'readonly' } },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^embedded:'] }] },
  },
  {
    // A Playwright fixture's `use` callback is not a React hook.
    files: ['{tests,benchmarks}/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
