const { availableParallelism } = require("node:os");
const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./scripts/chromium");

const port = Number(process.env.WEB_TEST_PORT ?? 8197);

module.exports = defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: availableParallelism() < 4 ? 2 : 4,
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Chicago",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `node scripts/serve.mjs ${port}`, port },
});
