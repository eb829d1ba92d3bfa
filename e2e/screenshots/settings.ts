import { expect } from '@playwright/test';

import { TEST_CITY } from '../../test/builders';
import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { setBillingState } from '../support/fakes';
import { test } from '../support/fixtures';

test('settings', async ({ device, page }) => {
  await device.openApp({
    viewer: { profile: { bundleRoute: true }, city: TEST_CITY },
    path: '/settings',
    beforeRender: () => setBillingState(page, 'active'),
  });
  await expect(page.getByText('United Kingdom')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText('No account. No ads.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await pressButton(page, 'Erase my data');
  await captureScreen(page, 'settings-erase');
});

test('long name and many platforms', async ({ device, page }) => {
  const profile = {
    firstName: 'Maximiliana-Wilhelmina Featherstonehaugh',
    platformIds: ['netflix', 'prime-video', 'mubi', 'now', 'itvx', 'channel-4'],
  };
  await device.openApp({ viewer: { profile }, path: '/settings' });
  await expect(page.getByText('+3')).toBeVisible();
  await captureScreen(page, 'settings-long-name');
});

for (const [name, rowName] of [
  ['name', /^Maya/],
  ['platforms', /^Platforms/],
  ['city', /^City for weather/],
  ['privacy', /^Privacy/],
  ['credits', /^Credits/],
] as const) {
  test(`${name} page`, async ({ device, page }) => {
    await device.openApp({ viewer: { city: TEST_CITY }, path: '/settings' });
    await pressButton(page, rowName);
    await expect(getButton(page, 'Back')).toBeVisible();
    await captureScreen(page, `settings-${name}`);
  });
}
