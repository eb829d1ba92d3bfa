import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { goBack, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { startMovieNight } from '../support/suggestions';

test('a toast above pinned buttons', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  await pressButton(page, 'Watchlist');
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'tonight-toast');
});

test('a toast above movie night’s buttons', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/movie-night' });
  await startMovieNight(page);
  await page.getByTestId('movie-night-name').click();
  await pressButton(page, 'Watchlist');
  await goBack(page);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'movie-night-toast');
});
