const native = (name) => `<rootDir>/tests/routes/native/${name}`;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/routes'],
  testMatch: ['<rootDir>/tests/routes/**/*.test.tsx'],
  testEnvironment: '<rootDir>/tests/routes/support/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/routes/support/mockNative.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^expo-file-system$': native('fileSystem.ts'),
    '/ExpoSQLite$': native('sqlite.ts'),
    '/phone/ReaderPage$': native('ReaderPage.tsx'),
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|gifted-charts-core))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// forceExit: the app's own timers, such as the one for midnight, outlive a test.
module.exports = { forceExit: true, projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
