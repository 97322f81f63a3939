const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['dev', 'test', 'e2e', 'bench', 'scripts'],
  ['index.ts', 'app'],
  ['features'],
  ['components', 'hooks'],
  ['services', 'modules'],
  ['utils', 'locales'],
  ['types', 'constants'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const APP_SOURCE = LAYERS.slice(1)
  .flat()
  .map((name) => (name.endsWith('.ts') ? name : `${name}/**/*.{ts,tsx}`));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '**/.expo', 'screenshots', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**', 'test/acceptance/**', 'test/support/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: APP_SOURCE,
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles the whole barrel file.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the current instant from the Clock service.',
        },
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(NumberFormat|DateTimeFormat)$/]",
          message: 'Of Intl, only NumberFormat and DateTimeFormat are reliable on Hermes.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|groupBy|withResolvers|fromAsync)$/]',
          message: 'This method is missing from some Hermes releases.',
        },
      ],
    },
  },
]);
