import { defineConfig } from "@playwright/test";
import { CHROMIUM } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIR ?? "test-results",
  globalSetup: "./server/tests/support/prepare.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Istanbul",
    screenshot: "only-on-failure",
    launchOptions: CHROMIUM,
  },
});
