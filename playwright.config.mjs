import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./tests/support/launchOptions.mjs";

const PORT = Number(process.env.E2E_PORT ?? 8091);

export default defineConfig({
  projects: [
    { name: "journeys", testDir: "tests/e2e" },
    { name: "screenshots", testDir: "tests/screenshots" },
  ],
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? "test-results",
  fullyParallel: true,
  workers: "100%",
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run start -w dev -- --port ${PORT}`,
    // Waiting for the bundle keeps Metro's first build out of the tests' time limit.
    url: `http://localhost:${PORT}/dev/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
