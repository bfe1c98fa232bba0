import core from 'eslint-config-expo/flat/utils/core.js';
import expo from 'eslint-config-expo/flat/utils/expo.js';
import react from 'eslint-config-expo/flat/utils/react.js';
import globals from 'globals';

// Imports run down this list, never up.
const LAYERS = [
  'navigation',
  'screens',
  'games',
  'components',
  'context',
  'sync',
  'stores',
  'course',
  'services',
  'learning',
  'config',
  'locales',
  'theme',
  'utils',
];
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  { target: './functions', from: './src' },
];

const extensions = ['.js', '.web.js', '.json'];
const tests = ['**/*.test.js', '**/testing/**', 'scripts/jest/**'];

// The other hook rules serve the React Compiler, which the app does not use.
const keptHookRules = ['react-hooks/rules-of-hooks', 'react-hooks/exhaustive-deps'];
const reactRules = Object.entries(react[0].rules).filter(
  ([name]) => name.startsWith('react/') || keptHookRules.includes(name),
);

export default [
  { ignores: ['generated/', 'dist/', 'public/', 'test-results/', '.*/'] },
  ...core.map(({ settings: _withTypeScriptResolver, ...part }) => part),
  { ...react[0], rules: Object.fromEntries(reactRules) },
  ...expo,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        __DEV__: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: { 'import/ignore': ['node_modules'], 'import/resolver': { node: { extensions } } },
    rules: {
      // The resolver cannot read packages' export maps; the bundlers check those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'functions/**'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['functions/core/**', 'src/learning/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo|@?firebase|zustand)' }] }] },
  },
  {
    // These pass in Node and browsers, and can fail on a phone.
    files: ['src/**', 'functions/core/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted' }, { object: 'Intl', property: 'Segmenter' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal, JSXText[value=/\\S/]',
          message: 'Text comes from src/locales and goes in a Label.',
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'functions/**', 'e2e/**', '*.config.*', ...tests],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.web.js', 'e2e/**', 'scripts/bench/**', 'scripts/sweep/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: tests, languageOptions: { globals: globals.jest } },
];
