const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

/** Each layer may import only the layers before it. */
const LAYERS = ['domain', 'services', 'state', 'hooks', 'components', 'screens', 'navigation'];

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
  })),
  { target: './src/domain', from: ['./src/constants', './src/i18n'] },
  {
    target: ['./App.js', './dev', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: './src/adapters',
  },
  {
    target: ['./App.js', './index.js', './src'],
    from: ['./dev', './test', './e2e', './benchmarks'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
    },
  },
  {
    files: ['App.js', 'src/{components,hooks,navigation,screens}/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal',
          message: 'A string outside <Text>, even a space, is an error on a phone.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from src/constants/palette.js.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(title|label|aria-label|message|caption|text|placeholder)$/] > Literal',
          message: 'Take user-visible text from the catalogs in src/i18n.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{benchmarks,e2e,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
]);
