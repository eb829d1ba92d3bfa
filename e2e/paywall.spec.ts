import { expect } from '@playwright/test';

import { getComposer } from './support/assistant';
import { getButton, openTab, pressButton } from './support/controls';
import { setBillingState } from './support/fakes';
import { test } from './support/fixtures';

test('check 5: a free viewer meets the paywall', async ({ device, page }) => {
  await device.openApp({ viewer: {} });

  await openTab(page, 'Ask');
  await expect(page.getByText('7 days free')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});

test('check 5: the trial opens the chat', async ({ device, page }) => {
  await device.openApp({ viewer: {} });
  await openTab(page, 'Ask');

  await pressButton(page, 'Start 7-day free trial');

  await expect(getComposer(page)).toBeVisible();
});

test('check 6: a viewer whose trial was used sees no trial badge', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {},
    beforeRender: () => setBillingState(page, 'trial-used'),
  });

  await openTab(page, 'Ask');

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText(/days free|free trial/)).toHaveCount(0);
});

async function buyFromTitleDetail(device) {
  const { page } = device;
  await device.openApp({ viewer: {}, path: '/titles/dune-2021' });
  await pressButton(page, /Is it worth my evening/);
  await pressButton(page, 'Start 7-day free trial');
}

test('a purchase begun from Title detail ends in the question about that title', async ({
  device,
  page,
}) => {
  await buyFromTitleDetail(device);

  await expect(getComposer(page)).toHaveValue(
    'Is Dune (2021) worth my evening?',
  );
});

test('the question from Title detail gets an answer', async ({
  device,
  page,
}) => {
  await buyFromTitleDetail(device);

  await pressButton(page, 'Send');

  await expect(page.getByTestId('assistant-message')).toContainText('Dune');
});
