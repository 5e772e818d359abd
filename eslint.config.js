const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

/** Directories of src, outermost first. A layer may import only from those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'database', 'rules'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@testing/*'],
  message: 'Release code must not import fakes.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native*', 'expo*'],
  message: 'This layer must stay independent of React and the device.',
};

/** Node, packages and test helpers, `@/`, then relative paths; alphabetical within each group. */
const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent'],
  pathGroups: [
    { pattern: '@testing/**', group: 'external' },
    { pattern: '@/**', group: 'internal' },
    { pattern: './**', group: 'parent', position: 'after' },
  ],
  pathGroupsExcludedImportTypes: [],
  distinctGroup: false,
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayer(layer, index) {
  const outerImports = {
    regex: `^@/(${LAYERS.slice(0, index).join('|')})/`,
    allowTypeImports: true,
    message: `Imports point inward: ${LAYERS.join(' → ')}.`,
  };
  const isPure = layer === 'database' || layer === 'rules';
  return restrictImports(`src/${layer}`, isPure ? [outerImports, REACT_IMPORTS] : [outerImports]);
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'server', 'src/store/api/generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', IMPORT_ORDER],
      // tsc checks these, without parsing every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports('src', []),
  LAYERS.map(restrictLayer),
  prettierConfig,
]);
