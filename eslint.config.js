const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'src/services/api/schema.ts', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'e2e/**', 'scripts/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**'], message: 'The app never imports from dev/.' }] },
      ],
    },
  },
]);
