const { availableParallelism } = require('node:os');

// Plans, day boundaries and clock changes are tested in British time on every machine.
process.env.TZ = 'Europe/London';

const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@lodev09',
  'firebase',
  '@firebase',
  'geodesy',
  'suncalc',
];

const babelOptions = {
  caller: { name: 'metro', bundler: 'metro', platform: 'android' },
  // Metro compiles import() itself; Jest needs Babel to.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

const sharedConfig = {
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', babelOptions],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dev/|dev/server/|functions/)?dist/'],
  clearMocks: true,
};

/** @type {import('jest').Config} */
module.exports = {
  // The first screen test of a run transpiles React Native, which is slow on two cores.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/domain,functions/src,scripts,test/build}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      // Android's segmented control and Back handling are JavaScript, so tests can drive them.
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
      testMatch: ['<rootDir>/{src,dev,test/acceptance}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/domain/'],
    },
  ],
};
