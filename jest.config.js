// Jest is here for one job: to run the iOS and Android component trees, which no browser test can.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phones/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|redux|immer|standard-navigation|react-error-boundary))',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phones/nativeModules.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
