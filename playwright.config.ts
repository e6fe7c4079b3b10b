import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_CONTEXT } from "./e2e/support/browser";

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "benchmark", testDir: "benchmarks", testMatch: "screens.ts", timeout: 1_200_000 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});
