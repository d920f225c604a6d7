const packagesToTransform = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  'quick-lru',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // React Native loads its components lazily, so with a cold cache the first
  // test of a file also waits for Babel.
  testTimeout: 180_000,
  // Debounces, animations and `waitFor` then do not depend on the machine's speed.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  moduleNameMapper: {
    // Metro resolves this package to its source, so the tests do too.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesToTransform.join('|')}))`,
  ],
};
