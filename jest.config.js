const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
  transformIgnorePatterns,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
};

const DOMAIN_TESTS = ['/domain/', '/src/utils/', '/src/theme/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Pure functions behave alike on both platforms, and run once with no React Native set-up.
    {
      displayName: 'domain',
      roots: ['<rootDir>/src'],
      testRegex: DOMAIN_TESTS.map((directory) => `${directory}.*\\.test\\.ts$`),
      moduleNameMapper: sharedOptions.moduleNameMapper,
    },
    { displayName: 'config', roots: ['<rootDir>/config'] },
    ...['ios', 'android'].map((platform) => ({
      ...sharedOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testPathIgnorePatterns: DOMAIN_TESTS,
    })),
  ],
};
