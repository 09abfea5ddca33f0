import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const PREVIEW_PORT = 8101;
const API_PORT = 8100;
const screenshotsDirectory = "e2e/screenshots";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Kolkata",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync("command -v chromium").toString().trim(),
      args: ["--use-fake-device-for-media-stream", "--disable-background-networking"],
    },
  },
  projects: [
    { name: "journeys", testDir: "e2e/journeys" },
    { name: "screenshots-light", testDir: screenshotsDirectory },
    { name: "screenshots-dark", testDir: screenshotsDirectory, use: { colorScheme: "dark" } },
    {
      name: "screenshots-small",
      testDir: screenshotsDirectory,
      grep: /full$/,
      use: { viewport: { width: 320, height: 568 } },
    },
    {
      name: "screenshots-large-text",
      testDir: screenshotsDirectory,
      grep: /full$/,
      use: { viewport: { width: 360, height: 780 } },
    },
  ],
  webServer: [
    {
      command: `rm -rf data/e2e && .venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT} --data-directory data/e2e 2> e2e.log`,
      cwd: "server",
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      command: `server/.venv/bin/python -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      stderr: "ignore",
    },
  ],
});
