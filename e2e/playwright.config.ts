import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.E2E_PORT ?? 8090);
/** A server that is already running the app, such as `npm start`. Without it the web build is exported. */
const runningServer = process.env.E2E_URL;

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  // A test that only passes the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: runningServer ?? `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: runningServer
    ? undefined
    : {
        command: `npm run export:web && npx sirv dist/web --single --quiet --port ${port}`,
        cwd: '..',
        port,
        timeout: 900_000,
      },
});
