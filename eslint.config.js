const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** Top to bottom: a layer may import only the layers below it. */
const LAYERS = [
  ['src/root.tsx', 'src/views'],
  ['src/hooks'],
  ['src/services.ts'],
  ['src/store'],
  ['src/lib/device'],
  ['src/lib/!(device)', 'src/lib/!(device)/**'],
  ['src/sim'],
  ['src/formats'],
  ['src/engine'],
  ['src/model', 'src/util'],
];
const globsOf = layer =>
  layer.flatMap(path => (/[.!]/.test(path) ? [`./${path}`] : [`./${path}/**`]));
const zones = LAYERS.slice(1).flatMap((layer, i) =>
  globsOf(LAYERS.slice(0, i + 1).flat()).map(from => ({ target: globsOf(layer), from })),
);

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const OFFLINE = 'The app makes no network calls.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_CALLS =
  '/^(fetch|sendBeacon|downloadFileAsync|(reverseG|g)eocodeAsync|get(Expo|Device)PushTokenAsync|addPushTokenListener|(uns|s)ubscribe(To|From)TopicAsync|setAutoServerRegistrationEnabledAsync)$/';
const NO_NETWORK_IMPORTS = { group: ['expo/fetch', 'node:*'], message: OFFLINE };

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^~test/'] }] },
  },
  { files: ['**/*.{js,mjs,cjs}', 'e2e/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', ...NETWORK.map(name => ({ name, message: OFFLINE }))],
      'no-restricted-imports': ['error', { patterns: [NO_NETWORK_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        { selector: `Identifier[name=${NETWORK_CALLS}]`, message: OFFLINE },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes does not have it.',
        },
      ],
    },
  },
  {
    files: ['src/{lib,sim,formats,engine,model,util}/**/*.ts'],
    ignores: ['src/lib/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NO_NETWORK_IMPORTS,
            {
              regex: '^(react|expo|@react-|@expo)',
              message: 'This layer also runs on the command line.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/views/**/*.tsx', 'src/root.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'label',
              'detail',
              'value',
              'placeholder',
              'accessibility(Label|Hint)',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['title', 'label'] },
        },
      ],
    },
  },
]);
