import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';

test('the four steps', async ({ device, page }) => {
  await device.openApp();
  await expect(page.getByText('More watching.')).toBeVisible();
  await captureScreen(page, 'onboarding-name');

  await pressButton(page, 'Get started');
  for (const name of ['Netflix', 'Prime Video', 'Disney+', 'HBO Max']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'onboarding-platforms');

  await pressButton(page, 'Continue');
  await page.getByLabel('Type your city').fill('Mans');
  await captureScreen(page, 'onboarding-city-search');

  await pressButton(page, 'Mansfield, England');
  await captureScreen(page, 'onboarding-city');

  await page.getByLabel('Type your city').fill('Zzyzx');
  await captureScreen(page, 'onboarding-city-no-match');

  await pressButton(page, 'Clear search');
  await pressButton(page, 'Continue');
  for (const index of [0, 2, 4]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'onboarding-likes');

  await page.getByRole('searchbox').last().fill('zzqqxx');
  await expect(page.getByText('Nothing by that name')).toBeVisible();
  await captureScreen(page, 'onboarding-likes-no-match');
});

test('unreachable server', async ({ device, page }) => {
  await device.openApp();
  await setNetworkState(page, 'offline');
  await pressButton(page, 'Get started');
  await expect(page.getByText('Couldn’t load the platforms')).toBeVisible();
  await captureScreen(page, 'onboarding-platforms-error');
});

test.describe('in a country without platforms', () => {
  test.use({ locale: 'es-PE' });

  test('region prompt', async ({ device, page }) => {
    await device.openApp();
    await pressButton(page, 'Get started');
    await expect(page.getByText('not in your country yet')).toBeVisible();
    await captureScreen(page, 'onboarding-region-unsupported');

    await pressButton(page, 'Region: Choose a region');
    await captureScreen(page, 'onboarding-region-sheet');
  });
});
