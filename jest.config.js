const transform = { '\\.(m?js|tsx?)$': 'babel-jest' };

module.exports = {
  // The first render of the app transforms React Native, which exceeds the 5 s default.
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
      transform,
    },
    {
      displayName: 'integration',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/test/integration'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpIntegrationTests.ts'],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|lucide-react-native|standard-navigation))',
      ],
    },
  ],
};
