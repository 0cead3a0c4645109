const os = require('node:os');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const which = require('which');
const { EXPO_PORT, PREVIEW_URL } = require('./e2e/support/addresses');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: {
    command: 'npm run dev -- --localhost',
    url: `${PREVIEW_URL}/status`,
    env: {
      EXPO_PORT: String(EXPO_PORT),
      DATA_DIRECTORY: path.join(os.tmpdir(), `evenkeel-e2e-${Date.now()}`),
    },
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    timeout: 300_000,
  },
});
