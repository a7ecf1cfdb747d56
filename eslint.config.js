const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const featureNames = readdirSync(path.join(__dirname, 'app/src/features'));

const featureZones = featureNames.map((featureName) => ({
  target: `app/src/features/${featureName}`,
  from: 'app/src/features',
  except: [featureName, ...featureNames.map((name) => `${name}/index.js`)],
  message: 'A feature imports another feature only through its index.js.',
}));

const importZones = [
  ...featureZones,
  {
    target: ['app/src/app', 'app/src/root'],
    from: 'app/src/features',
    except: featureNames.map((name) => `${name}/index.js`),
    message: 'Import a feature through its index.js.',
  },
  {
    target: 'app/src/shared',
    from: ['app/src/features', 'app/src/root', 'app/src/app'],
    message: 'Shared code imports only shared code and assets.',
  },
  {
    target: 'app/src/features',
    from: ['app/src/root', 'app/src/app'],
    message: 'A feature does not import routes or the application root.',
  },
  {
    target: ['app/src', 'app/index.js'],
    from: ['app/dev', 'app/test'],
    message: 'Production code does not import dev/ or test/.',
  },
];

const ZOD_4_MODULES = ['zod', 'zod/v4', 'zod/mini', '@hookform/resolvers/zod'];

const TEST_FILES = ['app/**/*.test.js', 'app/test/**'];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/*.d.ts',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      camelcase: ['error', { properties: 'never', allow: ['unstable_settings'] }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'id-length': ['error', { exceptions: ['_', 't', 'x', 'y', 'z'], properties: 'never' }],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        { groups: ['builtin', 'external', ['parent', 'sibling', 'index']] },
      ],
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand the behaviour in as a service from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        ...ZOD_4_MODULES.map((name) => ({
          name,
          message: 'Use zod/v3 and standardSchemaResolver: Metro bundles every locale of Zod 4.',
        })),
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: TEST_FILES,
    ...jestPlugin.configs['flat/recommended'],
    settings: { jest: { version: 29 } },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: [...TEST_FILES, '**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**', 'e2e/benchmarks/**'], rules: { 'no-console': 'off' } },
  // Playwright's fixture callback `use` is not React's hook of that name.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['app/src/shared/api/generated/**'], rules: { 'max-lines': 'off' } },
]);
