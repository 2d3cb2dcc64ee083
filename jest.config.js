const TRANSFORMED_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
];

const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];
const modulePathIgnorePatterns = ['<rootDir>/server/'];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{screens,components,adapters}/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/mockNativeModules.js'],
  transform: { '\\.mjs$': babelTransform },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_MODULES.join('|')})`],
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{api,sync,stores,utils}/**/*.test.js'],
      transform: { '\\.js$': babelTransform },
      modulePathIgnorePatterns,
    },
  ],
};
