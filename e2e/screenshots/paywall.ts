import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { setBillingState } from '../support/fakes';
import { test } from '../support/fixtures';

async function startTrial(page: Page): Promise<void> {
  await pressButton(page, 'Start 7-day free trial');
}

test('paywall: the trial and its outcomes', async ({ device, page }) => {
  await device.openApp({ viewer: {} });
  await openTab(page, 'Ask');
  await expect(page.getByText('7 days free')).toBeVisible();
  await captureScreen(page, 'paywall');

  await setBillingState(page, 'refused');
  await startTrial(page);
  await captureScreen(page, 'paywall-refused');

  await setBillingState(page, 'trial-eligible');
  await page.evaluate(() =>
    window.nightreelDev.services.billing.setPurchaseOutcome('pending'),
  );
  await startTrial(page);
  await captureScreen(page, 'paywall-pending');

  await pressButton(page, 'Terms');
  await captureScreen(page, 'paywall-terms');
});

test('paywall: no trial, long prices', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    beforeRender: () =>
      page.evaluate(() => {
        const rupiah = { currencyCode: 'IDR', trialPeriod: null };
        window.nightreelDev.services.billing.getPlans = async () => [
          {
            ...rupiah,
            id: 'yearly',
            displayPrice: 'Rp 499.000',
            price: 499000,
          },
          { ...rupiah, id: 'monthly', displayPrice: 'Rp 69.000', price: 69000 },
        ];
      }),
  });
  await openTab(page, 'Ask');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await captureScreen(page, 'paywall-no-trial');
});

test('paywall: loading', async ({ device, page }) => {
  await device.openApp({ viewer: {} });
  await page.evaluate(() => {
    window.nightreelDev.services.billing.getPlans = () => new Promise(() => {});
  });
  await openTab(page, 'Ask');
  await captureScreen(page, 'paywall-loading');
});

test('paywall: plans unavailable', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    path: '/ask',
    beforeRender: () =>
      page.evaluate(() =>
        window.nightreelDev.services.billing.setIsReachable(false),
      ),
  });
  await expect(page.getByText('Plans are unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');

  await pressButton(page, 'Close');
  await captureScreen(page, 'ask-locked');
});

test('paywall: subscription in Settings', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    path: '/settings',
    beforeRender: () => setBillingState(page, 'active'),
  });
  await expect(page.getByText(/Premium · renews/)).toBeVisible();
  await captureScreen(page, 'settings-premium');

  await page.getByText('Restore purchases').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-premium-rows');
});
