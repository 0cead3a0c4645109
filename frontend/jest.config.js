const TRANSFORMED_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation/.*',
  '@shopify/flash-list',
  '@formatjs/.*',
  'standard-navigation',
  'color.*',
  'yaml',
];
const LOGIC_DIRECTORIES = ['api', 'domain', 'locales', 'storage', 'styles', 'sync'];

/** Pages, components and device adapters run on each phone's preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhone.js'],
    testPathIgnorePatterns: LOGIC_DIRECTORIES.map((name) => `<rootDir>/${name}/`),
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

/** Code without React runs once, in Node. The sync tests use the real Go server. */
const logicProject = {
  displayName: 'logic',
  globalSetup: '<rootDir>/test/buildServer.js',
  testMatch: LOGIC_DIRECTORIES.map((name) => `<rootDir>/${name}/**/*.test.js`),
  transform: { '\\.js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: ['/node_modules/(?!(@formatjs|expo)/)'],
};

// Tests that depend on the phone's time zone are written for this one.
process.env.TZ = 'America/Chicago';

module.exports = {
  // A page's modules are transformed within the first test that opens it.
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
};
