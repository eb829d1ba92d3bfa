import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openTab } from '../support/controls';
import { test } from '../support/fixtures';

const TITLE_FIELDS = {
  name: 'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb',
  rating: null,
};

test('long names without ratings', async ({ device, page }) => {
  await page.route(/recommendations\/home|\/search\?/, async route => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (_key, value) =>
      value?.availability ? { ...value, ...TITLE_FIELDS } : value,
    );
    await route.fulfill({ response, json });
  });
  await device.openApp({ viewer: {} });
  await expect(page.getByTestId('featured-carousel')).toBeVisible();
  await captureScreen(page, 'home-long-names');

  await openTab(page, 'Browse');
  await page.getByRole('searchbox').fill('st');
  await expect(page.getByTestId('search-results')).toBeVisible();
  await captureScreen(page, 'search-long-names');
});
