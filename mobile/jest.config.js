const { haste } = require('@react-native/jest-preset/jest-preset');

/** Packages that ship only as ES modules, beside React Native's own. */
const UNCOMPILED = [
  '@exodus',
  '@gorhom',
  '@nodable',
  '@op-engineering',
  '@react-navigation',
  '@shopify',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'kdbush',
  'supercluster',
  'uuid',
];

const on = platform => ({
  displayName: platform,
  // It names the cache of compiled files, which the platforms share.
  id: 'sulear',
  preset: '@react-native/jest-preset',
  haste: { ...haste, defaultPlatform: platform },
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: '<rootDir>/src/testing/native/resolver.js',
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/src/testing/native/transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(@[^/]+/)?[^/]*react-native|${UNCOMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/src/testing/native/modules.ts',
  ],
});

module.exports = {
  projects: [on('ios'), on('android')],
  globalSetup: '<rootDir>/src/testing/native/start-server.js',
  globalTeardown: '<rootDir>/src/testing/native/stop-server.js',
  // Each worker would compile the same libraries again, which is most of a first run.
  maxWorkers: 1,
  testTimeout: 180_000,
};
