const fs = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// Each layer may import its own layer and the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['navigation', 'components', 'hooks', 'state'],
  ['api', 'persistence'],
  ['sql', 'services', 'format', 'theme'],
];
const getLayerPaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPaths(layer),
  from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
}));
const areaZones = fs
  .readdirSync(`${__dirname}/src/screens`)
  .map((area) => ({ target: `./src/screens/${area}`, from: './src/screens', except: [`./${area}`] }));
const developmentZone = { target: ['./src', './index.ts'], from: ['./dev', './test'] };

const HERMES_MESSAGE = 'Hermes does not implement this.';
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'screenshots', 'test-results'] },
  expoConfig,
  {
    // tsc reports unresolved names; these rules repeat that work by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: [developmentZone, ...layerZones, ...areaZones] }],
      'no-restricted-imports': [
        'error',
        ...[
          '@expo/vector-icons',
          '@expo-google-fonts/ibm-plex-sans',
          '@expo-google-fonts/jetbrains-mono',
          'date-fns',
        ].map((name) => ({ name, message: 'Import a subpath; the index bundles the whole package.' })),
        { name: '@shopify/flash-list', message: 'Use VirtualList.' },
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use Sheet, which the lock screen covers.' },
        {
          name: 'expo-router',
          importNames: ['useLocalSearchParams', 'useGlobalSearchParams'],
          message: 'These decode percent escapes twice. Use useRouteParams.',
        },
      ],
      'no-restricted-globals': ['error', ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'RegExp', property: 'escape' },
          ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
