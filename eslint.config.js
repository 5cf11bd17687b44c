import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];
const STAND_IN_IMPORTS = {
  regex: '^\\.\\.?/(.*/)?(dev|test|bench)/',
  message: 'Production source must not import from dev/, test/ or bench/.',
};

/** Forbids a workspace's production source from importing stand-ins and the listed workspaces. */
function restrictImports(files, forbiddenWorkspaces) {
  const workspaceImports = {
    regex: `^@portico/(${forbiddenWorkspaces.join('|')})(/|$)|^\\.\\./(.*/)?(server|web|mobile|client|domain)/src/`,
    message: 'Imports point one way: mobile and web -> client -> domain <- server.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [STAND_IN_IMPORTS, workspaceImports]}]},
  };
}

export default [
  {ignores: ['**/dist/', '**/build/', '**/test-results/', 'mobile/android/', 'mobile/ios/']},
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    plugins: {'import-x': importX},
    settings: {'import-x/extensions': ['.js', '.jsx'], 'import-x/ignore': ['node_modules']},
    rules: {
      eqeqeq: 'error',
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {files: ['**/src/**/*.{js,jsx}'], rules: {'no-console': 'error'}},
  {
    ignores: ['packages/*/src/**', 'web/src/**', 'mobile/src/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['packages/**', 'mobile/**'], languageOptions: {globals: globals['shared-node-browser']}},
  {files: ['web/**'], languageOptions: {globals: globals.browser}},
  {files: ['mobile/**'], languageOptions: {globals: {require: 'readonly'}}},
  {
    files: ['mobile/**/*.test.js', 'mobile/{test,bench}/**'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['{mobile,web,packages/client}/**/*.{js,jsx}'],
    ignores: ['web/test/**'],
    plugins: {react, 'react-hooks': reactHooks},
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    settings: {react: {version: 'detect'}},
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  restrictImports(['packages/domain/src/**'], ['client', 'server', 'web', 'mobile']),
  restrictImports(['packages/client/src/**'], ['server', 'web', 'mobile']),
  restrictImports(['server/src/**'], ['client', 'web', 'mobile']),
  restrictImports(['web/src/**'], ['server', 'mobile']),
  restrictImports(['mobile/src/**', 'mobile/index.js'], ['server', 'web']),
];
