const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.d.ts',
    'server/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and the rules parse every imported package to do the same.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...SOURCE_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SOURCE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.ts instead of branching.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['index.ts', 'app', 'src'],
              from: ['dev', 'test', 'e2e'],
              message: 'Production code must not import from dev/, test/ or e2e/.',
            },
            { target: 'src', from: 'app', message: 'Routes import from src/, not the reverse.' },
            {
              target: ['src/services', 'src/stores', 'src/schemas', 'src/utils'],
              from: ['src/hooks'],
              message: 'Hooks call services and stores, not the reverse.',
            },
            {
              target: 'src/components/ui',
              from: ['src/services', 'src/stores'],
              message: 'Shared UI components must not depend on the domain.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // jest.mock factories cannot use import statements.
    files: ['test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // A Playwright fixture's `use` callback is not React's `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
