import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  // Workers inherit the directory, and runs that share a checkout each keep their own.
  outputDir: (process.env.E2E_OUTPUT ??= `test-results/${process.pid}`),
  globalSetup: './test/e2e/support/globalSetup.ts',
  // Each project has its own workers and servers, so the audited inbox lists no other test's files.
  projects: [
    {name: 'audit', testMatch: 'screens.spec.ts'},
    {name: 'app', testIgnore: 'screens.spec.ts'},
  ],
  reporter: 'list',
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Luxembourg',
    screenshot: 'only-on-failure',
  },
});
