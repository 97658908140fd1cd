const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gluestack-ui',
  '@gorhom',
  '@rnmapbox',
  '@shopify',
  '@exodus',
  '@firebase',
  'firebase',
  'flatbush',
  'flatqueue',
  'immer',
  'three',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['/dev/dist/'],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  transform: { '\\.m?js$': 'babel-jest' },
  testMatch: ['<rootDir>/{lib,store,documentEngine,companion,functions,dev}/**/*.test.js'],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/SkiaEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/loadTextDecoding.js',
      '<rootDir>/tests/support/setupPhoneTests.js',
    ],
    moduleNameMapper: {
      // Metro resolves this package to its source too.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index',
      '\\.(html|zip)$': '<rootDir>/tests/support/assetModuleId.js',
    },
    testMatch: [
      '<rootDir>/*.test.js',
      '<rootDir>/{components,contexts,features,navigation,services}/**/*.test.js',
    ],
  };
}

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
