const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from its own row and from later rows.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'stores', 'contexts'],
  ['services'],
  ['db', 'domain'],
  ['constants', 'types', 'utils'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function toSourcePaths(directoryNames) {
  return directoryNames.map((directoryName) => `./src/${directoryName}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'ios', 'android', '**/*.generated.ts'] },
  expoConfig,
  {
    rules: {
      // These rules parse every imported package to check what tsc already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='AppText'] > JSXExpressionContainer > Literal",
          message: 'React Native cannot render a string outside a text component.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: toSourcePaths(['app', 'components', 'hooks', 'domain']), from: './src/db' },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'drizzle-orm*'] }] },
  },
]);
