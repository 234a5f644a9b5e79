// Expo's rules, plus the layer boundaries and the APIs that Hermes lacks.
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEVICE_PACKAGES = [
  'firebase',
  'firebase/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'react-native-maps',
  'react-native-map-clustering',
  'expo-*',
  '!expo-blur',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-splash-screen',
  '!expo-status-bar',
];
const deviceImports = {
  group: DEVICE_PACKAGES,
  message: 'Use an adapter from src/adapters/, so that an entry point can pass in a stand-in.',
};
const reactImports = {
  group: ['react', 'react-native', '@react-navigation/*', '@tanstack/react-query'],
  message: 'Move this to a hook or component: the background task runs this layer with no React tree.',
};
const nodeImports = { group: ['node:*'], message: 'Move I/O to the caller: domain/ also runs on the phone.' };

function forbidImports(target, from) {
  return {
    target,
    from,
    message: 'Imports run one way: screens, components and hooks, services and store, domain.',
  };
}

const UI_DIRECTORIES = ['./src/screens', './src/navigation', './src/components', './src/hooks'];

module.exports = defineConfig([
  globalIgnores(['build/', 'functions/dist/', 'android/', 'ios/', '**/.expo/', 'assets/generated/']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/namespace': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'react/no-unescaped-entities': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports('./domain', ['./src', './functions', './scripts']),
            forbidImports('./src', ['./functions', './scripts']),
            forbidImports('./functions', ['./src', './scripts']),
            forbidImports(['./src/services', './src/store', './src/adapters'], UI_DIRECTORIES),
            forbidImports(['./src/components', './src/hooks'], ['./src/screens', './src/navigation']),
            {
              target: [...UI_DIRECTORIES, './src/services', './src/store', './App.js'],
              from: './src/adapters',
              message: 'Receive the adapter as an argument: only an entry point creates adapters.',
            },
            {
              target: ['./src', './domain', './functions', './scripts', './index.js', './App.js'],
              from: ['./dev', './bench', './__tests__'],
              message: 'Pass this in from a dev entry point: the release must work with dev/ deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'domain/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Use the createId adapter: Hermes has no global crypto.' },
        { name: '__DEV__', message: 'Pass the difference in from a dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Use [...array].sort(): Hermes lacks toSorted.' },
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: 'Use groupBy from domain/collections.js: Hermes lacks the built-in.',
        })),
        ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Use domain/format.js: Hermes has only Collator, NumberFormat and DateTimeFormat.',
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a stand-in from dev/browser/: the app is written for the phone.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceImports] }] },
  },
  {
    files: ['src/services/**', 'src/store/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceImports, reactImports, nodeImports] }] },
  },
  {
    files: ['*.config.js', 'functions/**', 'scripts/**', 'dev/**', 'bench/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  // The benchmark's own packages are installed only by `npm run bench`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
