import { STACKS, getStackEnvironment } from './dev/stack/stacks.js';

Object.assign(process.env, getStackEnvironment(STACKS.test), {
  // Keeps Node's fetch, since Expo's needs a native module.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
});

// Acceptance and adapter tests run under both presets, and the other screen tests under one.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['/test/acceptance/.*\\.test\\.js$', '\\.(phone|screen|ios)\\.test\\.js$'],
  android: ['/test/acceptance/.*\\.test\\.js$', '\\.(phone|android)\\.test\\.js$'],
};
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  '@formatjs',
];

const sharedConfig = {
  // Looking up a global inside Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  roots: ['<rootDir>/test'],
  cacheDirectory: '<rootDir>/.output/jest-cache',
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testRegex: '\\.test\\.js$',
  testPathIgnorePatterns: Object.values(TEST_PATTERNS_BY_PLATFORM).flat(),
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: null,
    testRegex: TEST_PATTERNS_BY_PLATFORM[platform],
    transform: {
      '\\.[jt]sx?$': ['<rootDir>/test/support/jest/phoneTransformer.cjs', { platform }],
    },
    resolver: '<rootDir>/test/support/jest/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpPhone.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

export default {
  testTimeout: 90_000,
  // React Query's cache timers would keep the process alive for five minutes.
  forceExit: true,
  testSequencer: '<rootDir>/test/support/jest/sequencer.cjs',
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
