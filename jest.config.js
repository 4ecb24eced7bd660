const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'lucide-react-native',
  'd3-',
  'internmap',
];

const projectConfig = {
  roots: ['<rootDir>/__tests__'],
  testEnvironment: 'node',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    '<rootDir>/test/loadCanvasKit.js',
    '<rootDir>/test/mockNativeModules.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
  ],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [
    {
      ...projectConfig,
      displayName: 'ios',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts?(x)', '!**/*.android.test.ts?(x)'],
    },
    {
      ...projectConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.android.test.ts?(x)', '**/phoneEntry.test.ts?(x)'],
    },
  ],
  // The first route test of a run also transforms React Native and the router.
  testTimeout: 600_000,
  // Each test file loads its own CanvasKit. Restarting a worker at this heap size frees them.
  workerIdleMemoryLimit: '500MB',
};
