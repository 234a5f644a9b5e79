// Two projects: `node` for code that runs on the server or in scripts, `app` for code that runs on the phone.
const { availableParallelism } = require('node:os');

const NODE_TEST_DIRECTORIES = ['domain', 'functions', 'scripts', 'rules', 'browser'];

// Prefixes of packages that ship ES modules, Flow or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@likashefqet',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'entities',
  'expo',
  'firebase/',
  'geokdbush',
  'iconv-lite',
  'jose',
  'kdbush',
  'mimic-function',
  'p-',
  'polylabel',
  'quick-lru',
  'react-error-boundary',
  'react-native',
  'robust-predicates',
  'standard-navigation',
  'supercluster',
  'tinyqueue',
  'title-case',
  'uuid',
  'yocto-queue',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/bench/', '<rootDir>/functions/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // Jest's default on two cores is one worker, which idles while it waits for the emulators.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
      transform: {
        '\\.m?js$': [
          'babel-jest',
          { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
        ],
      },
      setupFiles: ['<rootDir>/__tests__/support/setupEnvironment.js'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/__tests__/${directory}/`),
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [
        '<rootDir>/__tests__/support/setupEnvironment.js',
        'react-native-gesture-handler/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/setupApp.js',
        '<rootDir>/__tests__/support/setupDevice.js',
      ],
    },
  ],
};
