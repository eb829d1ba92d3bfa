import { defineConfig } from '@playwright/test';

import { MEDIUM_PHONE } from './dev/preview/phoneModels';
import { getLaunchOptions } from './e2e/support/chromium';
import type { DeviceOptions } from './e2e/support/fixtures';
import { SCREENSHOT_PROFILES } from './e2e/support/screenshotProfiles';
import { loadEnvironmentFile } from './scripts/support/environment';

loadEnvironmentFile();

export default defineConfig<DeviceOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'build/test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      use: {
        viewport: { width: MEDIUM_PHONE.width, height: MEDIUM_PHONE.height },
      },
    },
    ...SCREENSHOT_PROFILES.map(({ name, model, fontScale }) => ({
      name,
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: {
        viewport: { width: model.width, height: model.height },
        deviceScaleFactor: 2,
        fontScale,
      },
    })),
  ],
});
