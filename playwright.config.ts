import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './tests/support/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  // A second try on a busy machine. A test that needs it is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH, viewport: PHONE, locale: 'en-GB', actionTimeout: 15_000 },
});
