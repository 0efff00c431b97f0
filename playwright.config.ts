import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const PORT = 8099;

/** A zone in which it is now past noon, so that no test's records straddle midnight. */
const hoursBehindUtc = new Date().getUTCHours() - 13;
const timezoneId = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    timezoneId,
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium') },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: { width: 1280, height: 860 } } },
    {
      name: 'screenshots',
      testMatch: 'captureScreenshots.ts',
      use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    env: { CI: 'true' },
    stderr: 'ignore',
    timeout: 120_000,
  },
});
