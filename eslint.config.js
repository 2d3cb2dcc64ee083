const expoConfig = require('eslint-config-expo/flat');
const jsdoc = require('eslint-plugin-jsdoc');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/tests/**', 'e2e/**'];

/** Each zone forbids the modules in `target` from importing the modules in `from`. */
const IMPORT_ZONES = [
  { target: './domain', from: '.', except: ['./domain'] },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './server', './tests', './e2e'] },
  {
    target: ['./src/screens', './src/components', './src/navigation'],
    from: ['./src/api', './src/sync', './src/adapters'],
  },
  { target: ['./src/components', './src/hooks', './src/stores'], from: './src/screens' },
  { target: ['./src/hooks', './src/stores'], from: './src/components' },
  {
    target: ['./src/sync', './src/api', './src/adapters', './src/utils'],
    from: ['./src/screens', './src/components', './src/hooks', './src/stores', './src/navigation'],
  },
  { target: './src/api', from: './src/sync' },
  {
    target: [
      './server/*.js',
      './server/{config,jobs,middleware,repositories,routes,services}/**/*',
    ],
    from: ['./server/dev', './server/tests', './server/benchmarks', './dev', './src'],
  },
  { target: ['./server/routes', './server/middleware'], from: './server/repositories' },
  {
    target: ['./server/services', './server/jobs'],
    from: ['./server/routes', './server/middleware'],
  },
  {
    target: './server/repositories',
    from: ['./server/routes', './server/middleware', './server/services', './server/jobs'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    plugins: { jsdoc },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'jsdoc/require-jsdoc': [
        'error',
        { publicOnly: true, require: { FunctionDeclaration: true, ArrowFunctionExpression: true } },
      ],

      'jsdoc/require-param-type': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['server/**', 'e2e/**', 'scripts/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: TEST_FILES, rules: { 'jsdoc/require-jsdoc': 'off' } },
]);
