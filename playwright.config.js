const { defineConfig } = require('@playwright/test');

const launchOptions = require('./scripts/chromium.cjs');

const PORT = Number(process.env.PORT ?? 8137);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `node scripts/serve.mjs ${process.env.BUILT ? '--built' : ''}`,
    env: { PORT: String(PORT) },
    port: PORT,
    timeout: 600_000,
  },
});
