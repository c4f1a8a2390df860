const {defineConfig} = require('@playwright/test');

const {getChromiumOptions} = require('./dev/chromiumOptions');
const {
  API_URL,
  PREVIEW_URL,
  TEST_PORTS,
  USES_RUNNING_SERVERS,
} = require('./e2e/support/addresses');

const testServers = [
  {
    name: 'server',
    command: 'poetry -C server run python -m dev --temporary-database',
    env: {
      API_PORT: String(TEST_PORTS.api),
      MAILBOX_PORT: String(TEST_PORTS.mailbox),
      SMTP_PORT: String(TEST_PORTS.smtp),
    },
    url: `${API_URL}/health`,
    timeout: 120000,
    // The server drops its temporary database on SIGTERM.
    gracefulShutdown: {signal: 'SIGTERM', timeout: 20000},
  },
  {
    name: 'preview',
    command: 'node e2e/support/startPreview.js',
    url: PREVIEW_URL,
    timeout: 600000,
  },
];

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: USES_RUNNING_SERVERS ? 1 : '50%',
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 1180, height: 820},
    locale: 'en-US',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  webServer: USES_RUNNING_SERVERS ? [] : testServers,
});
