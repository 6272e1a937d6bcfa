import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  outputDir: "test-results/browser",
  globalSetup: "./test/browser/support/exportApp.ts",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  // A worker holds up to two servers' pools, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Winnipeg",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
