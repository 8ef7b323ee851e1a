const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**'];

/** From the lowest layer up. A layer may import only itself and the layers before it. */
const LAYERS = [
  ['constants'],
  ['domain'],
  ['types'],
  ['services'],
  ['app/store', 'app/config'],
  ['components', 'hooks'],
];

const layerZones = LAYERS.flatMap((target, layerIndex) => [
  { target, from: ['platform', ...LAYERS.slice(layerIndex + 1).flat()] },
  { target, from: 'app', except: ['./store', './config'] },
]);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report', 'coverage']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'app', from: 'platform' },
            { target: 'platform', from: ['app', 'components', 'hooks', 'services'] },
            {
              target: [...LAYERS.flat(), 'app', 'platform', 'index.ts', 'ProductionApp.tsx'],
              from: ['dev', 'tests', 'e2e', 'scripts'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{constants,domain,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|firebase)', message: 'Use types/ instead.' }] },
      ],
    },
  },
]);
