import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/helpers/chromium";
import { API_PORT, API_URL, PREVIEW_URL, SERVER_DIRECTORY } from "./e2e/helpers/environment";

// Every worker shares one server process.
const MAX_WORKER_COUNT = 3;

const launchOptions = { executablePath: findChromium() };

export default defineConfig({
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  globalSetup: "./e2e/helpers/global-setup.ts",
  webServer: {
    name: "server",
    command: "poetry run python -m dev.e2e ../apps/mobile/test-results/server.log",
    cwd: SERVER_DIRECTORY,
    env: { PORT: String(API_PORT) },
    url: `${API_URL}/health`,
    wait: { stdout: /Database: (?<e2e_database_url>\S+)/ },
    timeout: 180_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
  },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts", fullyParallel: true },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.ts",
      timeout: 300_000,
      // Signing in as a seeded user ends that user's session in any other worker.
      workers: 1,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
    },
    {
      name: "benchmark",
      testDir: "e2e/benchmark",
      testMatch: "run.ts",
      timeout: 600_000,
      // A phone sends no CORS preflight, which would add a round trip to each new URL.
      use: { launchOptions: { ...launchOptions, args: ["--disable-web-security"] } },
    },
  ],
});
