const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, APP_PORT, apiUrl, appUrl } = require('./e2e/support/environment');

const COLD_BUILD_TIMEOUT_MS = 10 * 60_000;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432?sslmode=disable',
);
databaseUrl.pathname = '/fablelamp_e2e';

const webServer = [
  {
    command: 'go -C server run ./dev',
    url: `${apiUrl}/health`,
    env: {
      PORT: String(API_PORT),
      DATABASE_URL: databaseUrl.href,
      DEV_DATA_DIRECTORY: '.data/e2e',
      LLM_BASE_URL: '',
    },
    timeout: COLD_BUILD_TIMEOUT_MS,
  },
  {
    cwd: 'dev',
    // Without --clear, Metro's cache would keep the API port of an earlier export.
    command: `expo export --platform web --clear && serve dist --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT}`,
    url: appUrl,
    env: { PORT: String(API_PORT), NO_UPDATE_CHECK: '1' },
    timeout: COLD_BUILD_TIMEOUT_MS,
  },
];

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: process.env.E2E_APP_URL ? undefined : webServer,
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e' },
    { name: 'bench', testMatch: '*.bench.js', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      timeout: 600_000,
      use: { savesScreenshots: true },
    },
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screens',
      timeout: 600_000,
      use: { savesScreenshots: true, textScale: 2 },
    },
  ],
});
