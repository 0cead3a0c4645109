const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['frontend/**/*.test.js', 'frontend/test/**'];

/** Forbids frontend/<layer> to import from frontend/<each of forbiddenLayers>. */
function forbidImports(layer, forbiddenLayers) {
  return { target: `./frontend/${layer}`, from: forbiddenLayers.map((name) => `./frontend/${name}`) };
}

const UI_LAYERS = ['pages', 'navigation', 'components', 'hooks', 'context'];
const LAYER_ZONES = [
  { target: './frontend', from: ['./dev', './e2e', './frontend/test'] },
  forbidImports('domain', [...UI_LAYERS, 'storage', 'sync', 'api', 'services']),
  forbidImports('api', [...UI_LAYERS, 'storage', 'sync']),
  forbidImports('storage', [...UI_LAYERS, 'sync']),
  forbidImports('sync', UI_LAYERS),
  forbidImports('context', ['pages', 'navigation', 'components', 'services']),
  forbidImports('hooks', ['pages', 'navigation', 'services']),
  forbidImports('components', ['pages', 'navigation', 'services']),
  forbidImports('pages', ['services']),
];

// Metro does not tree-shake, so a package's root import bundles all of it.
const ROOT_IMPORTS = [
  { name: 'date-fns', message: "Import one function, such as 'date-fns/format'." },
  { name: '@expo/vector-icons', message: 'Use components/Icon.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.d.ts', '.data', 'playwright-report', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS }],
    },
  },
  {
    files: ['frontend/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  {
    files: ['frontend/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: ROOT_IMPORTS, patterns: ['react*', 'expo*', 'axios'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], [callee.object.name='Date'][callee.property.name='now']",
          message: 'Domain functions take the time as a parameter.',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', 'scripts/**', 'e2e/**', 'benchmarks/**', '**/*.config.js', 'frontend/config/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixture callback is named `use`.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
