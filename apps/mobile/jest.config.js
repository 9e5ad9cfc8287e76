const { availableParallelism } = require('node:os');

// Name prefixes of the packages that ship syntax which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'fast-check',
  'pure-rand',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup-native-modules.ts'],
}));

module.exports = {
  // The first render of a test file loads the whole app, which an empty cache must first transform.
  testTimeout: 300_000,
  // The default leaves one core unused, which doubles the time on two cores.
  maxWorkers: Math.min(availableParallelism(), 6),
  // Freeing the heap of the screen tests takes a worker longer than the default 500 ms.
  workerGracefulExitTimeout: 5000,
  projects: [logicProject, ...platformProjects],
};
