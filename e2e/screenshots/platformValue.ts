import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { clearTitleCache } from '../support/library';
import { openPlatformValue } from '../support/lists';
import { holdRequests } from '../support/requests';

const WATCHLIST = [
  'whiplash-2014',
  'jaws-1975',
  'black-swan-2010',
  'severance-2022',
  'ali-wong-baby-cobra-2016',
  'hamilton-2020',
  'dune-2021',
  'arrival-2016',
  'coco-2017',
  'dark-2017',
  'chungking-express-1994',
  'bicycle-thieves-1948',
  'baby-reindeer-2024',
  'anatomy-of-a-fall-2023',
].map(titleId => ({ titleId }));

test('platform value', async ({ device, page }) => {
  const platformIds = ['netflix', 'prime-video', 'disney-plus', 'bbc-iplayer'];
  await device.openApp({
    viewer: {
      profile: {
        platformIds,
        monthlyPrices: { GB: { netflix: 12.99, 'disney-plus': 8.99 } },
      },
      watchlist: WATCHLIST,
    },
    path: '/settings',
  });
  await openPlatformValue(page);
  await expect(page.getByText(/^Ready to play/)).toBeVisible();
  await captureScreen(page, 'platform-value');
  await pressButton(page, /^Netflix: /);
  await captureScreen(page, 'platform-value-price');
  await pressButton(page, 'Close');
  await page.getByText(/^The bright part/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'platform-value-scrolled');
});

test('platform value without a watchlist', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/settings' });
  await openPlatformValue(page);
  await expect(page.getByText('Start with a watchlist')).toBeVisible();
  await captureScreen(page, 'platform-value-empty');
});

test('platform value without titles', async ({ device, page }) => {
  await device.openApp({ viewer: { watchlist: WATCHLIST }, path: '/settings' });
  await clearTitleCache(page);
  await setNetworkState(page, 'offline');
  await openPlatformValue(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'platform-value-error');

  await holdRequests(page, '**/titles/batch*');
  await setNetworkState(page, 'online');
  await captureScreen(page, 'platform-value-loading');
});
