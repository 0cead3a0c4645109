const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  globalSetup: '../support/buildBundle.js',
  outputDir: '../../test-results',
  timeout: 300_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' },
};
