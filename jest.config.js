const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['app', 'components', 'dev', 'hooks', 'services', 'store', 'utils'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file includes the transformation of React Native's lazily loaded modules.
  testTimeout: 60_000,
};
