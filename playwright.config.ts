import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/server/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run -s export:browser && tsx dev/server/serve-build.ts ${port}`,
    port,
    // E2E_PORT can name a running `npm run dev`, which skips the build.
    reuseExistingServer: Boolean(process.env.E2E_PORT),
    timeout: 900_000,
  },
});
