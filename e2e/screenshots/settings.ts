import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const MANCHESTER = {
  name: 'Manchester',
  area: 'England',
  countryCode: 'GB',
  latitude: 53.48,
  longitude: -2.24,
};

test('settings', async ({ device, page }) => {
  await device.openApp({
    viewer: { profile: { bundleRoute: true }, city: MANCHESTER },
    path: '/settings',
    beforeRender: () =>
      page.evaluate(() =>
        window.nightreelDev.services.billing.setState('active'),
      ),
  });
  await expect(page.getByText('United Kingdom')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText('No account. No ads.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Erase my data' }).click();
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
    await device.openApp({ viewer: { city: MANCHESTER }, path: '/settings' });
    await page.getByRole('button', { name: rowName }).click();
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreen(page, `settings-${name}`);
  });
}
