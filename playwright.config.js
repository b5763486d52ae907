import { defineConfig } from "@playwright/test";
import { BROWSER } from "./e2e/support/browser.js";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  // Generous, since only a failure waits for them.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: BROWSER, actionTimeout: 20_000 },
});
