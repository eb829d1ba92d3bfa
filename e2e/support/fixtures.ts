import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type Page } from '@playwright/test';

import type { TestSettings } from '../../dev/preview/previewWindow';
import { createDevice, type Device } from './device';

export interface DeviceOptions {
  /** The system text size: 2 is 200%. */
  fontScale: number;
}

interface Fixtures {
  testSettings: TestSettings;
  /** Drives the same page as the `page` fixture. */
  device: Device;
  /** Shares only the server and the fake cloud with `device`. */
  secondDevice: Device;
}

/** Fails the test if the page logs an error or a warning, or throws. */
async function provideDevice(
  page: Page,
  testSettings: TestSettings,
  runTest: (device: Device) => Promise<void>,
): Promise<void> {
  const consoleProblems: string[] = [];
  page.on('pageerror', error =>
    consoleProblems.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(`${message.text()} (${message.location().url})`);
    }
  });
  await runTest(await createDevice(page, testSettings));
  expect(consoleProblems, 'console errors and warnings').toEqual([]);
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  fontScale: [1, { option: true }],
  testSettings: ({ fontScale }, runTest) =>
    runTest({
      serverUrl: process.env.E2E_SERVER_URL,
      cloudIdPrefix: `${randomUUID()}/`,
      fontScale,
    }),
  device: ({ page, testSettings }, runTest) =>
    provideDevice(page, testSettings, runTest),
  async secondDevice({ browser, testSettings }, runTest) {
    const context = await browser.newContext();
    try {
      await provideDevice(await context.newPage(), testSettings, runTest);
    } finally {
      await context.close();
    }
  },
});
