const UNCOMPILED_PACKAGES = ['.*react-native.*', '@?expo.*', '@react-navigation', 'standard-navigation', 'uuid'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.js'],
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^@domain/(.*)$': '<rootDir>/../domain/$1',
    '^uuid$': '<rootDir>/../node_modules/uuid/dist/cjs/index.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 60_000 };
